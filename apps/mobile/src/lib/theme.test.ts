import { readFileSync } from "node:fs"
import { join } from "node:path"

import { STANDARD_FONT_SIZES_PT } from "./appearance"
import { themesByName } from "./theme"

const stylesheet = readFileSync(join(__dirname, "../../global.css"), "utf8")

function readColors(themeName) {
  const [, declarations] = stylesheet.match(new RegExp(`@variant ${themeName} {([^}]*)}`))
  return Object.fromEntries(
    [...declarations.matchAll(/--color-([\w-]+): (#\w+)/g)].map(([, token, color]) => [
      token.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
      color,
    ]),
  )
}

test.each(["light", "dark"])("the %s colours equal those in global.css", (themeName) => {
  expect(themesByName[themeName].colors).toEqual(readColors(themeName))
})

test("the standard font sizes equal those in global.css", () => {
  const fontSizes = [...stylesheet.matchAll(/(--text-\w+): (\d+)px/g)].map(
    ([, variable, sizePt]) => [variable, Number(sizePt)],
  )
  expect(STANDARD_FONT_SIZES_PT).toEqual(Object.fromEntries(fontSizes))
})

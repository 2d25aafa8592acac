import { disciplines } from "../../catalog"
import { ensureContrast, getContrastRatio, mixColors, shadeColor } from "./color"
import { getDisciplineColor } from "./get-discipline-color"
import { SCENE_PALETTES } from "./scene-palettes"

test("shadeColor lightens for a positive amount and darkens for a negative one", () => {
  expect([shadeColor("#808080", 0.5), shadeColor("#808080", -0.5)]).toEqual(["#c0c0c0", "#404040"])
})

test("mixColors names a colour that is not six hexadecimal digits", () => {
  expect(() => mixColors("red", "#ffffff", 0.5)).toThrow("received red")
})

test("black on white has a contrast ratio of 21", () => {
  expect(getContrastRatio("#000000", "#ffffff")).toBeCloseTo(21)
})

test("ensureContrast keeps a colour that already has the contrast", () => {
  expect(ensureContrast("#2f6fed", "#ffffff", 3)).toBe("#2f6fed")
})

test.each([
  ["light", "text", 4.5],
  ["light", "line", 3],
  ["dark", "text", 4.5],
  ["dark", "line", 3],
])("every discipline's %s %s colour has a contrast of %d", (theme, usage, minRatio) => {
  const { background, muted } = SCENE_PALETTES[theme]
  const ratios = disciplines.flatMap(({ id }) =>
    [background, muted].map((surface) =>
      getContrastRatio(getDisciplineColor(id, theme, usage), surface),
    ),
  )
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio)
})

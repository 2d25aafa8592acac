import path from "node:path"

import { FLOWS } from "../flows"
import { test } from "../support/app-test"
import { expectAccessible } from "../support/expect-accessible"
import { expectTextFits } from "../support/expect-text-fits"
import { formatScreenName, runFlow, type Variant } from "../support/run-flow"

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")

/** Each size appears in both themes and at both text sizes. */
const VARIANTS: Variant[] = [
  { size: "small", theme: "dark", textSize: "Presentation" },
  { size: "tablet", theme: "light", textSize: "Presentation" },
  { size: "phone", theme: "dark", textSize: "Standard" },
  { size: "small", theme: "light", textSize: "Standard" },
  { size: "tablet", theme: "dark", textSize: "Standard" },
  { size: "phone", theme: "light", textSize: "Presentation" },
]

for (const variant of VARIANTS) {
  const variantName = `${variant.size}-${variant.theme}-${variant.textSize.toLowerCase()}`
  for (const flow of FLOWS) {
    test(`${flow.title}, ${variantName}`, async ({ page }) => {
      await runFlow(page, flow, variant, async (routeName, stateName) => {
        const screenName = formatScreenName(routeName, stateName)
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variantName, `${screenName}.png`),
        })
        await expectTextFits(page, screenName)
        await expectAccessible(page, screenName)
      })
    })
  }
}

import path from "node:path"

import type { Page } from "@playwright/test"

import { openApp, tapControl } from "./actions"
import { test } from "./app-test"
import { VIEWPORTS } from "./viewports"

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")

const VARIANTS = [
  { size: "phone", theme: "light", textSize: "Standard" },
  { size: "phone", theme: "dark", textSize: "Standard" },
  { size: "small", theme: "light", textSize: "Standard" },
  { size: "small", theme: "dark", textSize: "Presentation" },
  { size: "tablet", theme: "dark", textSize: "Standard" },
  { size: "tablet", theme: "light", textSize: "Presentation" },
] as const

type ScreenshotFlow = (page: Page, saveScreenshot: (name: string) => Promise<void>) => Promise<void>

/** Runs `runFlow` from Home once for each variant. Files go to `screenshots/<variant>/<name>.png`. */
export function defineScreenshots(
  { title, scenarioName }: { title: string; scenarioName?: string },
  runFlow: ScreenshotFlow,
) {
  for (const { size, theme, textSize } of VARIANTS) {
    const variantName = `${size}-${theme}-${textSize.toLowerCase()}`
    test(`${title}, ${variantName}`, async ({ page }) => {
      await page.setViewportSize(VIEWPORTS[size])
      await page.emulateMedia({ colorScheme: theme })
      await openApp(page, scenarioName)
      await tapControl(page, "tab", "Settings")
      await tapControl(page, "radio", textSize)
      await tapControl(page, "tab", "Home")
      await runFlow(page, async (name) => {
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) })
      })
    })
  }
}

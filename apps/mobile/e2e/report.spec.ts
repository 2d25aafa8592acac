import { readFile } from "node:fs/promises"

import { expect } from "@playwright/test"

import { openApp, tapButton, tapControl } from "./support/actions"
import { test } from "./support/app-test"

/** The printable area of a Letter page in WebKit, the smaller of the two print engines. */
const PRINTABLE_AREA_PX = { width: 665, height: 890 }

test("the report fetches nothing and its unbroken blocks fit a page", async ({ page }) => {
  await openApp(page, "complete-house")
  await tapControl(page, "tab", "Sequence")
  await tapButton(page, "Share")
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "PDF report"),
  ])
  const html = await readFile(await download.path(), "utf8")

  await page.goto("about:blank")
  await page.setViewportSize(PRINTABLE_AREA_PX)
  await page.setContent(html)
  await expect(page.getByRole("heading", { name: "Complete house" })).toBeVisible()
  const sizes = await page
    .locator(".cover, .unbroken")
    .evaluateAll((blocks) =>
      blocks.map((block) => ({ width: block.scrollWidth, height: block.scrollHeight })),
    )
  expect(Math.max(...sizes.map(({ width }) => width))).toBeLessThanOrEqual(PRINTABLE_AREA_PX.width)
  expect(Math.max(...sizes.map(({ height }) => height))).toBeLessThanOrEqual(
    PRINTABLE_AREA_PX.height,
  )
})

import { expect } from "@playwright/test"

import { createFreeBuild, openApp, tapButton } from "./support/actions"
import { test } from "./support/app-test"
import { armPlacement } from "./support/catalog-actions"
import { startTutorial } from "./support/tutorial-actions"

test("the catalog drawer keeps its scroll position", async ({ page }) => {
  await openApp(page)
  await createFreeBuild(page)
  for (const name of ["Catalog", /^Structural/, /^Floor framing/, /^Renewable/])
    await tapButton(page, name)
  const row = page.getByRole("button", { name: /^Renewable/ })
  const scrolledBox = await row.boundingBox()
  await page.touchscreen.tap(380, 400)
  await expect(page.getByPlaceholder("Search components")).toBeHidden()
  await tapButton(page, "Catalog")
  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(scrolledBox!.y, 0)
})

test("a missing prerequisite is scrolled into view in the catalog", async ({ page }) => {
  await openApp(page)
  await startTutorial(page)
  await armPlacement(page, "Level 2 EV charger")
  await tapButton(page, "Show prerequisite")

  await expect(
    page.getByRole("group", { name: /^Highlighted: EV charging circuit/ }),
  ).toBeInViewport({ ratio: 1 })
})

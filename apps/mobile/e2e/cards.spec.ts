import { expect } from "@playwright/test"

import { openApp, tapButton } from "./support/actions"
import { test } from "./support/app-test"
import { armPlacement, openCatalogItem } from "./support/catalog-actions"
import { expectAccessible } from "./support/expect-accessible"

test("a footing is typed key by key and placed without the canvas", async ({ page }) => {
  await openApp(page)
  await tapButton(page, "New free build")
  await tapButton(page, "Create project")
  await openCatalogItem(page, "Strip footing")

  for (const [name, text] of Object.entries({
    "Footing width": "0,35",
    Length: "10.25",
    "Distance east": "-0.5",
  })) {
    const field = page.getByRole("textbox", { name })
    await field.clear()
    await field.pressSequentially(text, { delay: 50 })
    await expect(field).toHaveValue(text)
  }
  await expectAccessible(page)
  await tapButton(page, "Place")

  await expect(page.getByRole("img", { name: /85\.7 kPa, limit 75 kPa/ })).toBeVisible()
  await expect(page.getByRole("heading", { name: "FAIL" })).toBeVisible()
})

test("a missing prerequisite is scrolled into view in the catalog", async ({ page }) => {
  await openApp(page)
  await tapButton(page, "Start tutorial")
  await tapButton(page, "Create project")
  await armPlacement(page, "Level 2 EV charger")
  await expectAccessible(page)
  await tapButton(page, "Show prerequisite")

  await expect(
    page.getByRole("group", { name: /^Highlighted: EV charging circuit/ }),
  ).toBeInViewport({ ratio: 1 })
  await expectAccessible(page)
})

import { expect } from "@playwright/test"

import { createFreeBuild, getField, openApp, tapButton } from "./support/actions"
import { test } from "./support/app-test"
import { dragOnPlan, tapPlan } from "./support/canvas-actions"
import { openCatalogItem } from "./support/catalog-actions"

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await createFreeBuild(page)
})

test("a dragged footing fails, passes once widened, and is there after a reload", async ({
  page,
}) => {
  const sheet = page.getByRole("dialog")
  for (const name of ["Catalog", "Structural", "Foundations"]) await tapButton(page, name)
  await tapButton(page, "Strip footing")
  for (const name of ["What it is", "Purpose", "Where it is used"]) {
    await expect(sheet.getByRole("heading", { name })).toBeVisible()
  }
  await getField(page, "Footing width").fill("0.3")
  await tapButton(page, "Place")
  await dragOnPlan(page, { x: 0, y: 12 }, { x: 7.5, y: 12 })

  await expect(sheet.getByRole("heading", { name: "FAIL" })).toBeVisible()
  await expect(sheet).toContainText(/30.*÷.*0\.30.*=\s100\skPa/)
  await expect(sheet).toContainText(/at least 0\.40\sm/)

  await tapButton(page, "Adjust inputs")
  await getField(page, "Footing width").fill("0.45")
  await tapButton(page, "Edit")
  await expect(sheet.getByRole("heading", { name: "PASS" })).toBeVisible()
  await tapButton(page, "Keep")

  await page.reload()
  await page.getByText("1 PASS").tap()
  await tapPlan(page, { x: 4, y: 12 })
  await expect(page.getByText("7.50 m")).toBeVisible()
  await expect(page.getByRole("button", { name: "Check result: PASS" })).toBeVisible()
  await tapButton(page, "Card")
  await expect(getField(page, "Footing width")).toHaveValue("0.45 m")
})

test("a footing is typed key by key and placed without the canvas", async ({ page }) => {
  await openCatalogItem(page, "Strip footing")

  for (const [name, text] of Object.entries({
    "Footing width": "0,35",
    Length: "10.25",
    "Distance east": "-0.5",
  })) {
    const field = getField(page, name)
    await field.clear()
    await field.pressSequentially(text, { delay: 50 })
    await expect(field).toHaveValue(text)
  }
  await tapButton(page, "Place")

  await expect(page.getByRole("img", { name: /85\.7 kPa, limit 75 kPa/ })).toBeVisible()
  await expect(page.getByRole("heading", { name: "FAIL" })).toBeVisible()
})

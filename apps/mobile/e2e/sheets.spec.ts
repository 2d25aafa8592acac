import { expect } from "@playwright/test"

import { openApp, tapButton } from "./support/actions"
import { test } from "./support/app-test"

test("dragging a sheet's header down closes it", async ({ page }) => {
  await openApp(page)
  await tapButton(page, "New free build")
  const heading = page.getByRole("heading", { name: "New project" })
  await heading.hover()
  await page.mouse.down()
  await page.mouse.move(180, 400, { steps: 10 })
  await page.mouse.up()
  await expect(heading).toBeHidden()
})

test("a double tap on Create project does not press the toolbar under the sheet", async ({
  page,
}) => {
  await openApp(page)
  await tapButton(page, "New free build")
  const bounds = (await page.getByRole("button", { name: "Create project" }).boundingBox())!
  const touchPoints = [{ x: bounds.x + 150, y: bounds.y + 20 }]
  const session = await page.context().newCDPSession(page)
  // Explicit timestamps keep the taps 150 ms apart however long the first one takes to handle.
  const startTimeS = Date.now() / 1000
  for (const timestamp of [startTimeS, startTimeS + 0.15]) {
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp })
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp: timestamp + 0.05,
    })
    await expect(page.getByRole("button", { name: "Catalog", exact: true })).toBeVisible()
  }
  await tapButton(page, "Back")
  await expect(page.getByRole("button", { name: /^Actions for/ })).toHaveCount(1)
})

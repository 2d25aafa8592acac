import { expect } from "@playwright/test"

import { openApp, tapButton, tapControl } from "./support/actions"
import { test } from "./support/app-test"
import { expectAccessible } from "./support/expect-accessible"

for (const colorScheme of ["light", "dark"] as const) {
  test(`the tabs and project sheets are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme })
    await openApp(page)
    await expectAccessible(page)
    await openApp(page, "corrupt-project")
    await expectAccessible(page)
    for (const [role, name] of [
      ["button", "New project"],
      ["button", "Close"],
      ["button", "Actions for Solar cottage"],
      ["button", "Project settings"],
      ["button", "Close"],
      ["tab", "Sequence"],
      ["button", /^Switch project/],
      ["button", "Close"],
      ["tab", "Settings"],
      ["button", "About"],
    ] as const) {
      await tapControl(page, role, name)
      await expectAccessible(page)
    }
  })
}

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

test("a hundred projects scroll to the end with a window of rows mounted", async ({ page }) => {
  await openApp(page, "many-projects")
  const rowMenus = page.getByRole("button", { name: /^Actions for/ })
  await rowMenus.first().hover()
  const seenNames = new Set<string | null>()
  await expect(async () => {
    const names = await rowMenus.evaluateAll((menus) => menus.map((menu) => menu.ariaLabel))
    for (const name of names) seenNames.add(name)
    await page.mouse.wheel(0, 500)
    expect(seenNames.size).toBe(100)
  }).toPass({ intervals: [200] })
  expect(await rowMenus.count()).toBeLessThan(60)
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

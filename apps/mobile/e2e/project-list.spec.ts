import { expect } from "@playwright/test"

import { openApp } from "./support/actions"
import { test } from "./support/app-test"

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

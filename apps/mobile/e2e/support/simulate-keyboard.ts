import { expect, type Locator } from "@playwright/test"

/** The approximate fraction of the window's height that an on-screen keyboard covers. */
const KEYBOARD_HEIGHT_RATIO = 0.4
const LAYOUT_TIMEOUT_MS = 300

/** Runs `inspectScreen` with `field` focused and the viewport shortened by a keyboard's height. */
export async function simulateKeyboard(field: Locator, inspectScreen: () => Promise<void>) {
  const page = field.page()
  const { width, height } = page.viewportSize()!
  await field.focus()
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) })
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS)
  await field.evaluate((input) => input.scrollIntoView({ block: "center" }))
  await expect.soft(field).toBeInViewport({ ratio: 0.95 })
  await inspectScreen()
  await page.setViewportSize({ width, height })
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS)
}

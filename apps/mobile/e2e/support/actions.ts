import type { Page } from "@playwright/test"

type Role = Parameters<Page["getByRole"]>[0]

/** Longer than the interval in which a button ignores a second tap. */
const TAP_INTERVAL_MS = 400

export async function openApp(page: Page, scenarioName?: string) {
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : "/")
  await page.getByRole("heading", { name: "Projects", exact: true }).waitFor()
}

export async function tapControl(page: Page, role: Role, name: string | RegExp) {
  await page.getByRole(role, { name, exact: true }).tap()
  await page.waitForTimeout(TAP_INTERVAL_MS)
}

export function tapButton(page: Page, name: string | RegExp) {
  return tapControl(page, "button", name)
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true })
}

/** Creates a free build with the default settings from the empty Home screen. */
export async function createFreeBuild(page: Page) {
  await tapButton(page, "New free build")
  await tapButton(page, "Create project")
}

import type { Page } from "@playwright/test"

import { tapButton } from "./actions"

export const TUTORIAL_STEP_COUNT = 14

/** Creates a tutorial with the default settings from the empty Home screen. */
export async function startTutorial(page: Page) {
  await tapButton(page, "Start tutorial")
  await tapButton(page, "Create project")
}

/** Places the current step and waits for its review. */
export async function openReview(page: Page) {
  await tapButton(page, "Next step")
  await page.getByRole("dialog").waitFor()
}

/** Goes through every page of the open review and on to the next step. */
export async function finishReview(page: Page, inspectPage?: () => Promise<void>) {
  await inspectPage?.()
  while (await page.getByRole("button", { name: "Next result" }).isVisible()) {
    await tapButton(page, "Next result")
    await inspectPage?.()
  }
  await tapButton(page, /^(Continue|Finish)$/)
}

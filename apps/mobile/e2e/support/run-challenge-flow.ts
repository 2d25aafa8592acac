import { expect, type Page } from "@playwright/test"

import { tapButton } from "./actions"

/** From Home, solves one challenge and starts another. `onScreen` runs on each screen on the way. */
export async function runChallengeFlow(page: Page, onScreen: (name: string) => Promise<void>) {
  await tapButton(page, "Challenges")
  await tapButton(page, "Soft ground, Not started")
  await onScreen("challenge-brief")
  await tapButton(page, "Start")
  await onScreen("challenge-start")
  await tapButton(page, "Deselect")
  await tapButton(page, "Brief and hints")
  await tapButton(page, "Show hint 1 of 3")
  await onScreen("challenge-hints")
  await tapButton(page, "Restart")
  await onScreen("challenge-restart")
  await tapButton(page, "Restart challenge")

  await tapButton(page, "Card")
  await page.getByRole("textbox", { name: "Footing width" }).fill("0.6")
  await tapButton(page, "Edit")
  await tapButton(page, "Keep")
  await expect(page.getByRole("heading", { name: "Solved", exact: true })).toBeVisible()
  await onScreen("challenge-solved")
  await tapButton(page, "Next challenge")
  await tapButton(page, "Close")
  await onScreen("challenges")

  await tapButton(page, "Before the drywall, Not started")
  await tapButton(page, "Start")
  await onScreen("challenge-goals")
  await tapButton(page, "Call the inspection")
  await onScreen("challenge-inspection")
  await tapButton(page, "Call now")
}

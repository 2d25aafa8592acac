import { expect } from "@playwright/test"

import { getField, tapButton } from "../support/actions"
import type { Flow } from "../support/run-flow"

/** Solves one challenge and fails the inspection of another. */
export const challengeFlow: Flow = {
  title: "challenges",
  async visitScreens(page, inspectScreen) {
    await tapButton(page, "Challenges")
    await tapButton(page, "Soft ground, Not started")
    await inspectScreen("Challenge", "brief")
    await tapButton(page, "Start")
    await inspectScreen("Build", "challenge-start")
    await tapButton(page, "Deselect")
    await tapButton(page, "Brief and hints")
    await tapButton(page, "Show hint 1 of 3")
    await inspectScreen("Challenge", "hints")
    await tapButton(page, "Restart")
    await inspectScreen("Challenge", "restart")
    await tapButton(page, "Restart challenge")

    await tapButton(page, "Card")
    await getField(page, "Footing width").fill("0.6")
    await page.getByText(/^PASS · .* of limit/).waitFor()
    await inspectScreen("EngineeringCard", "inputs")
    await tapButton(page, "Edit")
    await tapButton(page, "Keep")
    await expect(page.getByRole("heading", { name: "Solved", exact: true })).toBeVisible()
    await inspectScreen("Challenge", "solved")
    await tapButton(page, "Next challenge")
    await tapButton(page, "Close")
    await inspectScreen("Challenges")

    await tapButton(page, "Before the drywall, Not started")
    await tapButton(page, "Start")
    await inspectScreen("Build", "challenge-goals")
    await tapButton(page, "Call the inspection")
    await inspectScreen("Build", "challenge-inspection")
    await tapButton(page, "Call now")
    await expect(page.getByText(/The drain narrows/)).toBeVisible()
    await inspectScreen("Issues", "inspection")
  },
}

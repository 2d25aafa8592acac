import type { Page } from "@playwright/test"

import { tapButton } from "./actions"
import { armPlacement } from "./catalog-actions"

async function placeAtCenter(page: Page, itemName: string) {
  await armPlacement(page, itemName)
  await tapButton(page, "Place at centre")
}

/** From an empty Home through the Issues, Conflict and Connect sheets, visiting each state. */
export async function runCoordinationFlow(page: Page, visitState: (name: string) => Promise<void>) {
  await tapButton(page, "New free build")
  await tapButton(page, "Create project")
  await tapButton(page, "Issues, 0 open")
  await visitState("issues-all-clear")
  await tapButton(page, "Close")

  await placeAtCenter(page, "Beam (girder)")
  await tapButton(page, "Keep")
  await placeAtCenter(page, "Branch drain")
  await tapButton(page, "Review")
  await placeAtCenter(page, "Supply trunk duct")
  await visitState("conflict")
  await tapButton(page, "Reroute")

  await placeAtCenter(page, "Kitchen sink")
  await tapButton(page, "Change")
  await visitState("connect")
  await tapButton(page, "Disconnect from branch drain")
  await tapButton(page, "Close")

  await tapButton(page, /^Issues, /)
  await visitState("issues")
}

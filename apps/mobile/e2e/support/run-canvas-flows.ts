import type { Page } from "@playwright/test"

import { tapButton, tapControl } from "./actions"
import { dragOnPlan, tapPlan } from "./canvas-actions"
import { armPlacement } from "./catalog-actions"

type InspectState = (stateName: string) => Promise<void>

export async function createFreeBuild(page: Page) {
  await tapButton(page, "New free build")
  await tapButton(page, "Create project")
}

/** From a fresh install: places, selects and traces components on an empty lot. */
export async function runEditingFlow(page: Page, inspectState: InspectState) {
  await createFreeBuild(page)
  await inspectState("build-empty")
  await armPlacement(page, "Exterior stud wall")
  await dragOnPlan(page, { x: 0, y: 0 }, { x: 0, y: 12 })
  await armPlacement(page, "Exterior stud wall")
  await dragOnPlan(page, { x: 0, y: 12 }, { x: 7.5, y: 12 }, () => inspectState("build-drag"))
  await armPlacement(page, "Beam (girder)")
  await dragOnPlan(page, { x: 2, y: 6 }, { x: 8, y: 6 })
  await tapButton(page, "Keep")
  await inspectState("build-selection")
  await tapButton(page, "Trace")
  await inspectState("build-trace-broken")
  await armPlacement(page, "Drain stack")
  await tapPlan(page, { x: 7, y: 3 })
  await tapButton(page, "Keep")
  await armPlacement(page, "Toilet")
  await tapPlan(page, { x: 0.5, y: 3 })
  await tapButton(page, "Connect")
  await inspectState("build-connect")
}

/** From the complete-house scenario: visits both views, the timeline and the view sheets. */
export async function runViewingFlow(page: Page, inspectState: InspectState) {
  await tapButton(page, "Complete house")
  await tapButton(page, "Timeline")
  await inspectState("build-complete")
  await tapButton(page, "Rough-In")
  await inspectState("build-rough-in")
  await tapButton(page, "Timeline")
  await tapControl(page, "radio", "Plan")
  await tapButton(page, "Storey 1")
  await inspectState("storey-picker")
  await tapControl(page, "radio", "Storey 2")
  await inspectState("build-plan")
  await tapButton(page, "View options")
  await tapControl(page, "switch", "Isolate Structural")
  await inspectState("view-options")
  await tapButton(page, "Done")
  await tapPlan(page, { x: 0, y: 6 })
  await inspectState("component-chooser")
  await tapButton(page, "Exterior stud wall")
  await tapButton(page, "Trace")
  await tapControl(page, "radio", "3D")
  await inspectState("build-trace")
}

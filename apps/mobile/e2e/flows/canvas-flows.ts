import { createFreeBuild, tapButton, tapControl } from "../support/actions"
import { dragOnPlan, tapPlan } from "../support/canvas-actions"
import { armPlacement } from "../support/catalog-actions"
import type { Flow } from "../support/run-flow"

export const editingFlow: Flow = {
  title: "editing on the plan",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    await inspectScreen("Build", "empty")
    await armPlacement(page, "Exterior stud wall")
    await dragOnPlan(page, { x: 0, y: 12 }, { x: 7.5, y: 12 }, () => inspectScreen("Build", "drag"))
    await armPlacement(page, "Beam (girder)")
    await dragOnPlan(page, { x: 2, y: 6 }, { x: 8, y: 6 })
    await tapButton(page, "Keep")
    await inspectScreen("Build", "selection")
    await tapButton(page, "Trace")
    await inspectScreen("Build", "trace-broken")
    await armPlacement(page, "Drain stack")
    await tapPlan(page, { x: 7, y: 3 })
    await tapButton(page, "Keep")
    await armPlacement(page, "Toilet")
    await tapPlan(page, { x: 0.5, y: 3 })
    await tapButton(page, "Connect")
    await inspectScreen("Build", "connect")
    await tapButton(page, "Project menu")
    await inspectScreen("ProjectMenu")
    await tapButton(page, "Close")
    await tapButton(page, "Sequence")
    await inspectScreen("BuildSequence")
    await tapButton(page, "Back")
    await tapButton(page, "Undo")
    await inspectScreen("Build", "toast")
  },
}

export const viewingFlow: Flow = {
  title: "viewing a house",
  scenarioName: "complete-house",
  async visitScreens(page, inspectScreen) {
    await tapButton(page, "Complete house")
    await inspectScreen("Build", "house")
    await tapButton(page, "Timeline")
    await inspectScreen("Build", "complete")
    await tapButton(page, "Rough-In")
    await inspectScreen("Build", "rough-in")
    await tapButton(page, "Timeline")
    await tapControl(page, "radio", "Plan")
    await tapButton(page, "Storey 1")
    await inspectScreen("StoreyPicker")
    await tapControl(page, "radio", "Storey 2")
    await inspectScreen("Build", "plan")
    await tapButton(page, "View options")
    await tapControl(page, "switch", "Isolate Structural")
    await inspectScreen("ViewOptions")
    await tapButton(page, "Done")
    await tapPlan(page, { x: 0, y: 6 })
    await inspectScreen("ComponentChooser")
    await tapButton(page, "Exterior stud wall")
    await tapButton(page, "Trace")
    await tapControl(page, "radio", "3D")
    await inspectScreen("Build", "trace")
  },
}

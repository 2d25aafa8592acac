import { defineScreenshots } from "../support/define-screenshots"
import { runEditingFlow, runViewingFlow } from "../support/run-canvas-flows"

defineScreenshots({ title: "editing on the plan" }, runEditingFlow)
defineScreenshots({ title: "viewing a house", scenarioName: "complete-house" }, runViewingFlow)

import { defineScreenshots } from "../support/define-screenshots"
import { runCoordinationFlow } from "../support/run-coordination-flow"

defineScreenshots({ title: "coordination" }, runCoordinationFlow)

import { tapButton, tapControl } from "../support/actions"
import { armPlacement } from "../support/catalog-actions"
import type { Flow } from "../support/run-flow"
import {
  finishReview,
  openReview,
  startTutorial,
  TUTORIAL_STEP_COUNT,
} from "../support/tutorial-actions"

/** The empty lot, the frame, a rough-in trade and the final inspection. */
const INSPECTED_STEP_NUMBERS = new Set([1, 5, 10, 14])

export const tutorialFlow: Flow = {
  title: "tutorial",
  async visitScreens(page, inspectScreen) {
    await startTutorial(page)
    for (let stepNumber = 1; stepNumber <= TUTORIAL_STEP_COUNT; stepNumber++) {
      await openReview(page)
      if (INSPECTED_STEP_NUMBERS.has(stepNumber)) {
        await tapButton(page, "Close")
        await inspectScreen("Build", `tutorial-step-${stepNumber}`)
        await openReview(page)
        await inspectScreen("TutorialReview", `step-${stepNumber}`)
      }
      await finishReview(page)
    }
    await inspectScreen("TutorialComplete")
  },
}

export const lessonFlow: Flow = {
  title: "lessons and a blocked move",
  async visitScreens(page, inspectScreen) {
    await startTutorial(page)
    await tapButton(page, "Lesson and steps")
    await inspectScreen("TutorialLesson")
    await tapControl(page, "radio", "All steps")
    await inspectScreen("TutorialLesson", "all-steps")
    await tapButton(page, "Step 4, Foundations")
    await inspectScreen("TutorialLesson", "later-step")
    await tapButton(page, "Close")
    await tapButton(page, "Mode")
    await inspectScreen("ModeSwitch")
    await tapButton(page, "Cancel")
    await armPlacement(page, "Floor joist")
    await inspectScreen("BlockedMove")
    await tapButton(page, "Show prerequisite")
    await inspectScreen("Build", "catalog-prerequisite")
  },
}

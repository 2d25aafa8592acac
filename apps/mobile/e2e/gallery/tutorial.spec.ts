import { tapButton, tapControl } from "../support/actions"
import { test } from "../support/app-test"
import { defineScreenshots } from "../support/define-screenshots"
import { finishReview, openReview, startTutorial } from "../support/tutorial-actions"

defineScreenshots({ title: "tutorial" }, async (page, saveScreenshot) => {
  test.slow()
  await startTutorial(page)
  for (let stepNumber = 1; stepNumber <= 14; stepNumber++) {
    await openReview(page)
    await tapButton(page, "Close")
    await saveScreenshot(`tutorial-step-${stepNumber}`)
    if (stepNumber === 5) {
      await tapButton(page, "Lesson and steps")
      await saveScreenshot("tutorial-lesson")
      await tapControl(page, "radio", "All steps")
      await saveScreenshot("tutorial-step-list")
      await tapButton(page, "Close")
      await tapButton(page, "Mode")
      await saveScreenshot("mode-switch")
      await tapButton(page, "Cancel")
    }
    await openReview(page)
    await saveScreenshot(`tutorial-review-${stepNumber}`)
    await finishReview(page)
  }
  await saveScreenshot("tutorial-complete")
})

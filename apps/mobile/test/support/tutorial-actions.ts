import type { NewDocumentOptions } from "@housewright/domain/commands"

import { createTestTutorial } from "../../../../packages/domain/test/create-test-tutorial"
import { pressButton, selectOption } from "./control-actions"
import { renderBuild } from "./render-app"

/** Opens a tutorial in Build with every step before `stepNumber` finished. */
export function renderTutorialAtStep(
  stepNumber: number,
  options: Partial<NewDocumentOptions> = {},
) {
  const tutorial = createTestTutorial(options)
  tutorial.finishThroughStep(stepNumber - 1)
  return renderBuild(tutorial.document)
}

/** Opens a step's lesson from the banner's step list. */
export async function openStepLesson(stepNumber: number) {
  await pressButton("Lesson and steps")
  await selectOption("All steps")
  await pressButton(new RegExp(`^Step ${stepNumber},`))
}

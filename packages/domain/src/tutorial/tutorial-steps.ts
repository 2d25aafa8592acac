import { interiorSteps } from "./interior-steps"
import { shellSteps } from "./shell-steps"
import type { TutorialStep } from "./types"

export const tutorialSteps: readonly TutorialStep[] = [...shellSteps, ...interiorSteps]

export function getTutorialStep(stepNumber: number): TutorialStep {
  const step = tutorialSteps[stepNumber - 1]
  if (!step) {
    throw new RangeError(`stepNumber must be 1 to ${tutorialSteps.length}, received ${stepNumber}`)
  }
  return step
}

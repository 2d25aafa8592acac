import { TUTORIAL_STEP_COUNT } from "../catalog"
import type { ProjectDocument } from "../commands"
import type { Project, StepStatus } from "../project"
import { areStepResultsViewed } from "./result-groups"
import { getTutorialStep, tutorialSteps } from "./tutorial-steps"

const STEP_NUMBERS = tutorialSteps.map((step) => step.number)

export function getStepStatus(project: Partial<Project>, stepNumber: number): StepStatus {
  return project.stepStatuses?.[stepNumber - 1] ?? "pending"
}

/** The steps before `stepNumber` that have not been placed. */
export function listSkippedSteps(project: Project, stepNumber: number): number[] {
  return STEP_NUMBERS.filter(
    (number) => number < stepNumber && getStepStatus(project, number) === "pending",
  )
}

/** The steps, other than the current one, that must still be reviewed for completion. */
export function listUnreviewedSteps(project: Project): number[] {
  return STEP_NUMBERS.filter(
    (number) => number !== project.tutorialStep && getStepStatus(project, number) !== "reviewed",
  )
}

/** False while the current step is placed and has results to view. */
export function canJumpForward(document: ProjectDocument): boolean {
  const { project } = document
  return getStepStatus(project, project.tutorialStep) !== "placed" || areStepResultsViewed(document)
}

/** True when the project is complete and no earlier step is being revisited. */
export function isTutorialFinished({ completedAt, tutorialStep }: Project): boolean {
  return completedAt !== null && tutorialStep === TUTORIAL_STEP_COUNT
}

/** True when the project is at a tutorial step whose work is inside the walls. */
export function isXrayStep({ mode, tutorialStep }: Project): boolean {
  return mode === "tutorial" && getTutorialStep(tutorialStep).view === "xray"
}

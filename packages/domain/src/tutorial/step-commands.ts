import { TUTORIAL_STEP_COUNT } from "../catalog"
import type { CommandOfType, ProjectChanges, ProjectDocument } from "../commands"
import type { DomainContext, PlacedComponent, Project, StepStatus } from "../project"
import { planStepComponents } from "./plan-step-components"
import { areStepResultsViewed } from "./result-groups"
import { getStepStatus, listSkippedSteps, listUnreviewedSteps } from "./step-progress"

type BatchCommand = CommandOfType<"applyBatch">

function createBatch(
  projectChanges: ProjectChanges,
  components: readonly PlacedComponent[] = [],
): BatchCommand {
  return { type: "applyBatch", components, deletedIds: [], projectChanges }
}

function setStepStatuses(
  project: Project,
  stepNumbers: readonly number[],
  status: StepStatus,
): StepStatus[] {
  return project.stepStatuses.map((current, index) =>
    stepNumbers.includes(index + 1) ? status : current,
  )
}

/** Places what is missing from the current step and from every step that was skipped before it. */
export function createPlaceStepCommand(
  document: ProjectDocument,
  context: DomainContext,
): BatchCommand {
  const { project } = document
  const pendingSteps = listSkippedSteps(project, project.tutorialStep + 1)
  return createBatch(
    { stepStatuses: setStepStatuses(project, pendingSteps, "placed") },
    planStepComponents(document, [...pendingSteps, project.tutorialStep], context),
  )
}

/** Goes to `stepNumber` and places nothing. */
export function createGoToStepCommand(stepNumber: number): BatchCommand {
  return createBatch({ tutorialStep: stepNumber })
}

/** Goes to `stepNumber` and places every pending step before it. No result counts as viewed. */
export function createBuildUpToCommand(
  document: ProjectDocument,
  stepNumber: number,
  context: DomainContext,
): BatchCommand {
  const { project } = document
  const skippedSteps = listSkippedSteps(project, stepNumber)
  return createBatch(
    { tutorialStep: stepNumber, stepStatuses: setStepStatuses(project, skippedSteps, "placed") },
    planStepComponents(document, skippedSteps, context),
  )
}

function isStepPlacedByLatestEntry({ project, history }: ProjectDocument): boolean {
  const entry = history.entries[history.cursor - 1]
  return (
    entry !== undefined &&
    getStepStatus(entry.before.project, project.tutorialStep) === "pending" &&
    getStepStatus(entry.after.project, project.tutorialStep) === "placed"
  )
}

/**
 * Marks the current step reviewed and moves on, in the undo entry that placed it. The project is
 * complete once every step is reviewed. Until then, the last step leads back to the first that is
 * not. Returns null while the step is pending or has unviewed results.
 */
export function createAdvanceCommand(
  document: ProjectDocument,
  context: DomainContext,
): BatchCommand | null {
  const { project } = document
  const isViewed = areStepResultsViewed(document)
  if (!isViewed || getStepStatus(project, project.tutorialStep) === "pending") return null

  const [firstUnreviewedStep] = listUnreviewedSteps(project)
  const completesProject = firstUnreviewedStep === undefined && project.completedAt === null
  const hasNextStep = project.tutorialStep < TUTORIAL_STEP_COUNT && !completesProject
  return {
    ...createBatch({
      tutorialStep: hasNextStep
        ? project.tutorialStep + 1
        : (firstUnreviewedStep ?? TUTORIAL_STEP_COUNT),
      stepStatuses: setStepStatuses(project, [project.tutorialStep], "reviewed"),
      completedAt: completesProject ? context.getTimestamp() : project.completedAt,
    }),
    amendsLastEntry: isStepPlacedByLatestEntry(document),
  }
}

/** Returns the project to an empty site at step 1. */
export function createResetCommand({ project, components }: ProjectDocument): BatchCommand {
  const stepStatuses = project.stepStatuses.map((): StepStatus => "pending")
  return {
    ...createBatch({ tutorialStep: 1, stepStatuses, completedAt: null }),
    deletedIds: components.map(({ id }) => id),
  }
}

import { TUTORIAL_STEP_COUNT } from "../catalog"
import { listIssues, type ProjectDocument } from "../commands"
import { formatCount, joinPhrases } from "../units"
import { listStepResultGroups } from "./result-groups"
import { getStepStatus, isTutorialFinished } from "./step-progress"
import { getTutorialStep } from "./tutorial-steps"

export function formatStepPosition(stepNumber: number): string {
  return `Step ${stepNumber} of ${TUTORIAL_STEP_COUNT}`
}

/** As in "step 2", "steps 2 and 5" or "steps 1 to 8". `stepNumbers` must be ascending. */
export function formatStepList(stepNumbers: readonly number[]): string {
  const [first = 0] = stepNumbers
  if (stepNumbers.length < 2) return `step ${first}`
  const last = first + stepNumbers.length - 1
  const isRange = stepNumbers.length > 2 && stepNumbers.at(-1) === last
  return `steps ${isRange ? `${first} to ${last}` : joinPhrases(stepNumbers.map(String), "and")}`
}

/** "Complete" or, for example, "Complete, 2 open issues". */
export function formatCompletion(issueCount: number): string {
  return issueCount === 0 ? "Complete" : `Complete, ${formatCount(issueCount, "open issue")}`
}

/** The banner's sentence: the step's summary, or what is left to do once it is built. */
export function describeCurrentStep(document: ProjectDocument): string {
  const { project } = document
  if (isTutorialFinished(project)) {
    return `${formatCompletion(listIssues(document).issueCount)}. Tap any part of the house to look at it, or tap here to revisit a step.`
  }
  const groups = listStepResultGroups(document)
  const unviewedCount = groups.filter((group) => !group.isViewed).length
  const isPlaced = getStepStatus(project, project.tutorialStep) === "placed"
  const isPartlyReviewed = isPlaced && unviewedCount > 0 && unviewedCount < groups.length
  return isPartlyReviewed
    ? `This step is built, with ${formatCount(unviewedCount, "result")} left to view. “Next step” picks up where you stopped.`
    : getTutorialStep(project.tutorialStep).summary
}

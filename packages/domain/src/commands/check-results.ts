import { isDeepEqual } from "../collections"
import type { CheckResult, ComponentEvaluation } from "../project"

export type ResultTimestamps = Pick<CheckResult, "ranAt" | "viewedAt">

/** A component has one current result, so the id follows from the component's. */
export function createResult(
  evaluation: ComponentEvaluation,
  { ranAt, viewedAt }: ResultTimestamps,
): CheckResult {
  return { ...evaluation, id: `${evaluation.checkType}:${evaluation.componentId}`, ranAt, viewedAt }
}

/** Keeps every result whose inputs are unchanged. A check is a pure function of its inputs. */
export function mergeResults(
  previousResults: ReadonlyMap<string, CheckResult>,
  evaluations: readonly ComponentEvaluation[],
  timestamp: string,
): ReadonlyMap<string, CheckResult> {
  const resultsByComponentId = new Map<string, CheckResult>()
  for (const evaluation of evaluations) {
    const previousResult = previousResults.get(evaluation.componentId)
    const result =
      previousResult && isDeepEqual(previousResult.inputs, evaluation.inputs)
        ? previousResult
        : createResult(evaluation, { ranAt: timestamp, viewedAt: null })
    resultsByComponentId.set(evaluation.componentId, result)
  }
  return resultsByComponentId
}

/** The results that went from PASS to FAIL or back. A new result has not flipped. */
export function findFlippedResults(
  previousResults: ReadonlyMap<string, CheckResult>,
  results: ReadonlyMap<string, CheckResult>,
): CheckResult[] {
  return [...results.values()].filter((result) => {
    const previousResult = previousResults.get(result.componentId)
    return previousResult !== undefined && previousResult.outcome !== result.outcome
  })
}

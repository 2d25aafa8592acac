import { getItemNoun } from "../../catalog"
import { type CheckEvaluation, summarizeCheck } from "../../checks"
import type { PlacedComponent } from "../../project"
import { createMessage, type Message } from "../../units"
import type { Attempt, GoalResult } from "../types"

const MET: GoalResult = { isMet: true, status: null }
export const UNMET: GoalResult = { isMet: false, status: null }

export function createUnmetResult(status: string | Message): GoalResult {
  return { isMet: false, status: createMessage`${status}` }
}

/** The first unmet result, or else `MET`. */
export function requireAll(results: readonly GoalResult[]): GoalResult {
  return results.find((result) => !result.isMet) ?? MET
}

export function requireCondition(isMet: boolean, unmetStatus: string | Message): GoalResult {
  return isMet ? MET : createUnmetResult(unmetStatus)
}

/** Met when `result` passes. The status gives its figures either way. */
export function requirePassingResult(result: CheckEvaluation): GoalResult {
  return { isMet: result.outcome === "pass", status: createMessage`${summarizeCheck(result)}.` }
}

/** Met when `components` is not empty and none of them has a failed check. */
export function requirePassing(
  attempt: Attempt,
  components: readonly PlacedComponent[],
): GoalResult {
  for (const { id, itemId } of components) {
    const result = attempt.resultsByComponentId.get(id)
    if (result?.outcome === "fail") {
      return createUnmetResult(
        createMessage`The ${getItemNoun(itemId)} fails. ${summarizeCheck(result)}.`,
      )
    }
  }
  return components.length > 0 ? MET : UNMET
}

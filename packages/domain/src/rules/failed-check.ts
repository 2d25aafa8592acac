import { hasTrait } from "../catalog"
import { CHECK_NAMES, type CheckEvaluation, summarizeCheck } from "../checks"
import { memoizeByReference } from "../collections"
import type { RuleFlag } from "../project"
import type { Message } from "../units"
import { createFlag } from "./create-flag"
import type { CheckedComponent, CheckGroup, RuleContext } from "./types"

/** A connected array shares its inverter's result, and the inverter alone carries the flag. */
function isFlaggedElsewhere({ component, derivedInputs }: CheckedComponent): boolean {
  return hasTrait(component.itemId, "solarArray") && derivedInputs.inverterKwAc !== undefined
}

const describeFailure = memoizeByReference((evaluation: CheckEvaluation): Message => [
  `${CHECK_NAMES[evaluation.checkType]} fails. `,
  ...summarizeCheck(evaluation),
  ".",
])

function flagFailures({ checkedComponents }: CheckGroup): RuleFlag[] {
  return checkedComponents
    .filter((checked) => checked.evaluation.outcome === "fail" && !isFlaggedElsewhere(checked))
    .map(({ component, evaluation }) =>
      createFlag("failed-check", component, {
        severity: "error",
        message: describeFailure(evaluation),
        remedy: ["Open the result for the working and the smallest change that passes."],
        action: { type: "showResult" },
        dueStep: null,
      }),
    )
}

export function flagFailedChecks({ checkGroups, callMemoized }: RuleContext): RuleFlag[] {
  return checkGroups.flatMap((group) => callMemoized(flagFailures, group))
}

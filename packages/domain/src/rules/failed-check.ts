import { hasTrait } from "../catalog"
import { CHECK_NAMES, summarizeCheck } from "../checks"
import type { RuleFlag } from "../project"
import { createFlag } from "./create-flag"
import type { CheckedComponent, RuleContext } from "./types"

/** A connected array shares its inverter's result, and the inverter alone carries the flag. */
function isFlaggedElsewhere({ component, derivedInputs }: CheckedComponent): boolean {
  return hasTrait(component.itemId, "solarArray") && derivedInputs.inverterKwAc !== undefined
}

function flagFailures(checkedComponents: readonly CheckedComponent[]): RuleFlag[] {
  return checkedComponents
    .filter((checked) => checked.evaluation.outcome === "fail" && !isFlaggedElsewhere(checked))
    .map(({ component, evaluation }) =>
      createFlag("failed-check", component, {
        severity: "error",
        message: [
          `${CHECK_NAMES[evaluation.checkType]} fails. `,
          ...summarizeCheck(evaluation),
          ".",
        ],
        remedy: ["Open the result for the working and the smallest change that passes."],
        action: { type: "showResult" },
        dueStep: null,
      }),
    )
}

export function flagFailedChecks({ checkedByCheckType, callMemoized }: RuleContext): RuleFlag[] {
  return [...checkedByCheckType.values()].flatMap((checked) => callMemoized(flagFailures, checked))
}

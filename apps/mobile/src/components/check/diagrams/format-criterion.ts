import { type Criterion, describeCriterion } from "@housewright/domain/checks"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"

interface CriterionText {
  readonly valueText: string
  readonly limitText: string
}

/** A criterion's two figures, with enough digits to tell a failing value from its limit. */
export function formatCriterion(criterion: Criterion, unitSystem: UnitSystem): CriterionText {
  const { value, limit } = describeCriterion(criterion)
  return {
    valueText: formatMessage([value], unitSystem),
    limitText: formatMessage([limit], unitSystem),
  }
}

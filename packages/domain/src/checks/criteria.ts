import { isAtLeast, isAtMost, type QuantityKind } from "../units"
import type { Criterion, CriterionId, Verdict } from "./types"

/** Keeps the utilization finite when a value that has a minimum is zero. */
const MAX_UTILIZATION = 1e6

export function requireAtMost(
  id: CriterionId,
  kind: QuantityKind,
  value: number,
  limit: number,
): Criterion {
  const outcome = isAtMost(value, limit) ? "pass" : "fail"
  return { id, kind, value, limit, comparison: "atMost", utilization: value / limit, outcome }
}

export function requireAtLeast(
  id: CriterionId,
  kind: QuantityKind,
  value: number,
  limit: number,
): Criterion {
  const outcome = isAtLeast(value, limit) ? "pass" : "fail"
  const utilization = Math.min(limit / value, MAX_UTILIZATION)
  return { id, kind, value, limit, comparison: "atLeast", utilization, outcome }
}

/**
 * The criterion with the highest utilization governs. A secondary criterion governs only when it
 * fails, because a correct design normally meets it exactly, as 14 AWG wire does on 15 A.
 */
export function createVerdict(
  primaryCriteria: readonly [Criterion, ...Criterion[]],
  secondaryCriteria: readonly Criterion[] = [],
): Verdict {
  const failedCriteria = secondaryCriteria.filter((criterion) => criterion.outcome === "fail")
  const { id, outcome, value, limit, utilization } = [...primaryCriteria, ...failedCriteria].reduce(
    (highest, next) => (next.utilization > highest.utilization ? next : highest),
  )
  const criteria = [...primaryCriteria, ...secondaryCriteria]
  return { outcome, criteria, governingCriterionId: id, value, limit, utilization }
}

/** A whole percentage that is above 100 exactly when the outcome is a failure. */
export function getPercentUsed({
  utilization,
  outcome,
}: Pick<Criterion, "utilization" | "outcome">): number {
  const percent = Math.round(utilization * 100)
  return outcome === "fail" ? Math.max(percent, 101) : percent
}

export function getCriterion({ criteria }: Verdict, criterionId: CriterionId): Criterion {
  const criterion = criteria.find(({ id }) => id === criterionId)
  if (!criterion) {
    const ids = criteria.map(({ id }) => id).join(", ")
    throw new RangeError(`criterionId must be one of ${ids}, received "${criterionId}"`)
  }
  return criterion
}

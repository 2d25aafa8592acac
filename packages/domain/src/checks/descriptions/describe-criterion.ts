import { formatQuantity, UNIT_SYSTEMS } from "../../units"
import { getPercentUsed } from "../criteria"
import type { Criterion, CriterionId } from "../types"
import type { DescribedCriterion } from "./types"

/** Enough to separate any two values that differ by more than the comparison tolerance. */
const MAX_EXTRA_DIGITS = 9
const MAX_DISPLAYED_PERCENT = 999

/** `reference` completes the caption "133% …". */
const TEXT_BY_CRITERION_ID: Readonly<Record<CriterionId, { label: string; reference: string }>> = {
  bearingPressure: { label: "Bearing pressure", reference: "of what the soil can carry" },
  bending: { label: "Bending stress", reference: "of the allowable bending stress" },
  deflection: { label: "Deflection", reference: "of the sag allowed" },
  shear: { label: "Shear stress", reference: "of the allowable shear stress" },
  serviceCurrent: { label: "Service current", reference: "of the panel’s rating" },
  circuitLoad: { label: "Circuit load", reference: "of what the circuit may carry" },
  wireProtection: {
    label: "Breaker on this wire",
    reference: "of the largest breaker for this wire",
  },
  velocity: { label: "Air velocity", reference: "of the speed that stays quiet" },
  drainLoad: { label: "Drain load", reference: "of what the pipe can drain" },
  toiletDrainSize: {
    label: "Size for a toilet",
    reference: "of this diameter is needed for a toilet",
  },
  thermalResistance: { label: "Total R-value", reference: "of this R-value is required" },
  maxDcAcRatio: { label: "DC/AC ratio", reference: "of the highest ratio allowed" },
  minDcAcRatio: { label: "DC/AC ratio", reference: "of this array is needed to fill the inverter" },
}

function isDisplayedAsLimit({ value, limit, kind }: Criterion, extraDigits: number): boolean {
  return UNIT_SYSTEMS.some(
    (unitSystem) =>
      formatQuantity(value, kind, unitSystem, extraDigits) ===
      formatQuantity(limit, kind, unitSystem, extraDigits),
  )
}

/** The digits to add so that a failing value differs from its limit in both unit systems. */
export function countExtraDigits(criterion: Criterion): number {
  if (criterion.outcome === "pass") return 0
  let extraDigits = 0
  while (extraDigits < MAX_EXTRA_DIGITS && isDisplayedAsLimit(criterion, extraDigits)) extraDigits++
  return extraDigits
}

/** "89%", or "Over 999%" for a result that is far beyond its limit. */
export function formatPercentUsed(result: Pick<Criterion, "utilization" | "outcome">): string {
  const percent = getPercentUsed(result)
  return percent > MAX_DISPLAYED_PERCENT ? `Over ${MAX_DISPLAYED_PERCENT}%` : `${percent}%`
}

export function describeCriterion(criterion: Criterion): DescribedCriterion {
  const { id, kind, value, limit, comparison, utilization, outcome } = criterion
  const { label, reference } = TEXT_BY_CRITERION_ID[id]
  const extraDigits = countExtraDigits(criterion)
  const percentText = formatPercentUsed(criterion)
  return {
    id,
    comparison,
    utilization,
    outcome,
    label,
    value: { kind, value, extraDigits },
    limit: { kind, value: limit, extraDigits },
    limitLabel: comparison === "atMost" ? "limit" : "minimum",
    percentText,
    caption: `${percentText} ${reference}`,
  }
}

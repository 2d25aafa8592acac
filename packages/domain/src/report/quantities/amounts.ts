import { formatNumber, getDisplayAmount, getUnitSymbol, type UnitSystem } from "../../units"
import type { Amount } from "./types"

/** Decimals on a larger amount would claim more precision than the model has. */
const MIN_WHOLE_AMOUNT = 1000

const DECIMALS_BY_KIND: Readonly<Record<Amount["kind"], number>> = {
  volume: 2,
  area: 1,
  decimalLength: 1,
  count: 0,
}

export function getAmountUnit({ kind }: Amount, unitSystem: UnitSystem): string {
  return kind === "count" ? "each" : getUnitSymbol(kind, unitSystem)
}

/** The number without its unit. */
export function formatAmountNumber({ kind, value }: Amount, unitSystem: UnitSystem): string {
  const displayAmount = getDisplayAmount(value, kind, unitSystem)
  const decimals = displayAmount >= MIN_WHOLE_AMOUNT ? 0 : DECIMALS_BY_KIND[kind]
  return formatNumber(displayAmount, decimals, decimals)
}

/** "4.95 m³", or a bare number for a count. */
export function formatAmount(amount: Amount, unitSystem: UnitSystem): string {
  return `${formatAmountNumber(amount, unitSystem)} ${getUnitSymbol(amount.kind, unitSystem)}`.trim()
}

import { formatCount, formatMessage, type UnitSystem } from "../../units"
import type { QuantityRow } from "./types"

/** "2×6 studs · 54 pieces". Empty for a row with neither a size nor pieces. */
export function describeQuantityRow(
  { size, pieceCount }: QuantityRow,
  unitSystem: UnitSystem,
): string {
  return [formatMessage(size, unitSystem), pieceCount && formatCount(pieceCount, "piece")]
    .filter(Boolean)
    .join(" · ")
}

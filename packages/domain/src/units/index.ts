export { clampValue, isAtLeast, isAtMost, isInRange, isIntegerInRange } from "./compare"
export * from "./conversions"
export { createMessage } from "./create-message"
export { createQuantity } from "./create-quantity"
export { getDisplayAmount, getUnitSymbol, UNIT_SYSTEMS } from "./display-units"
export { formatFraction, formatNumber } from "./format-number"
export {
  formatFootprint,
  formatInputText,
  formatMessage,
  formatQuantity,
  formatRange,
} from "./format-quantity"
export { parseQuantity } from "./parse-quantity"
export { formatCount, joinPhrases } from "./phrases"
export { roundDownToMultiple, roundUpToMultiple } from "./round-to-multiple"
export { stepQuantity } from "./step-quantity"
export type * from "./types"

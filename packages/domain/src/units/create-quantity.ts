import type { Quantity, QuantityKind } from "./types"

export function createQuantity(value: number, kind: QuantityKind): Quantity {
  return { kind, value }
}

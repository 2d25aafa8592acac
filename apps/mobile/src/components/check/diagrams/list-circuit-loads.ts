import { getItemNoun } from "@housewright/domain/catalog"
import type { BranchCircuitEvaluation } from "@housewright/domain/checks"
import { groupValues } from "@housewright/domain/collections"
import type { DerivedInput } from "@housewright/domain/project"
import { formatCount, removeFloatError } from "@housewright/domain/units"

import type { DiagramPalette } from "./diagram-palette"

interface CircuitLoad {
  readonly name: string
  readonly color: string
  /** One value per device. */
  readonly valuesVa: readonly number[]
}

/** The devices on a circuit by kind, then its other load. A typed connected load has no devices. */
export function listCircuitLoads(
  { inputs: { loadVa, otherLoadVa = 0 } }: BranchCircuitEvaluation,
  modelLoad: DerivedInput | undefined,
  palette: DiagramPalette,
): CircuitLoad[] {
  const connectedVa = removeFloatError(loadVa - otherLoadVa)
  const otherLoad = { name: "Other", color: palette.appliance, valuesVa: [otherLoadVa] }
  if (!modelLoad?.terms || modelLoad.value !== connectedVa) {
    return [{ name: "Connected", color: palette.electric, valuesVa: [connectedVa] }, otherLoad]
  }
  const colors = [palette.electric, palette.air, palette.kitchen, palette.water, palette.batt]
  const termsByItemId = groupValues(modelLoad.terms, (term) => term.itemId)
  const deviceLoads = [...termsByItemId].map(([itemId, terms], index) => ({
    name: formatCount(terms.length, getItemNoun(itemId)),
    color: colors[index] ?? palette.steel,
    valuesVa: terms.map((term) => term.value),
  }))
  return [...deviceLoads, otherLoad]
}

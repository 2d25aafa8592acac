import { getStoredInput, type PlacedComponent, type RuleFlag } from "../project"
import { filterByTrait, type Network } from "../systems"
import { createMessage, createQuantity } from "../units"
import { createFlag } from "./create-flag"
import type { RuleContext } from "./types"

function getDiameterMm(drain: PlacedComponent): number {
  return getStoredInput(drain, "nominalDiameterMm")
}

function flagDrains(drainage: Network): RuleFlag[] {
  return filterByTrait(drainage.components, "drain").flatMap((drain) => {
    const inlets = filterByTrait(drainage.servedByComponent.get(drain) ?? [], "drain")
    const inletDiameterMm = Math.max(0, ...inlets.map(getDiameterMm))
    if (inletDiameterMm <= getDiameterMm(drain)) return []
    const inletSize = createQuantity(inletDiameterMm, "pipeSize")
    const outletSize = createQuantity(getDiameterMm(drain), "pipeSize")
    return createFlag("drain-narrows", drain, {
      severity: "error",
      message: createMessage`The drain narrows from ${inletSize} to ${outletSize} here, where solids would catch.`,
      remedy: createMessage`Make this pipe at least ${inletSize}.`,
      action: { type: "openCard" },
      dueStep: null,
    })
  })
}

export function flagNarrowingDrains({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagDrains, networks.drain)
}

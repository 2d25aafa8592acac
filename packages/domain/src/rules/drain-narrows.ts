import { getStoredInput, type PlacedComponent, type RuleFlag } from "../project"
import { filterByTrait, type Network } from "../systems"
import { createQuantity } from "../units"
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
    return createFlag("drain-narrows", drain, {
      severity: "error",
      message: [
        "The drain narrows from ",
        inletSize,
        " to ",
        createQuantity(getDiameterMm(drain), "pipeSize"),
        " here, where solids would catch.",
      ],
      remedy: ["Make this pipe at least ", inletSize, "."],
      action: { type: "openCard" },
      dueStep: null,
    })
  })
}

export function flagNarrowingDrains({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagDrains, networks.drain)
}

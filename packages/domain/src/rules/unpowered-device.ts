import { getItemNoun, hasTrait } from "../catalog"
import type { PlacedComponent, RuleFlag } from "../project"
import { findBreaks, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

/** A break at a circuit, or at a junction box that feeds one, is flagged on the circuit. */
function isCircuitBreak(component: PlacedComponent, power: Network): boolean {
  const servedComponents = hasTrait(component.itemId, "junction")
    ? (power.servedByComponent.get(component) ?? [])
    : []
  return [component, ...servedComponents].some(({ itemId }) => hasTrait(itemId, "circuit"))
}

function flagBreaks(power: Network): RuleFlag[] {
  return findBreaks(power)
    .filter((component) => !isCircuitBreak(component, power))
    .map((device) =>
      createConnectionFlag("unpowered-device", device, "power", {
        severity: "warning",
        message: [`This ${getItemNoun(device.itemId)} has no power.`],
      }),
    )
}

export function flagUnpoweredDevices({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagBreaks, networks.power)
}

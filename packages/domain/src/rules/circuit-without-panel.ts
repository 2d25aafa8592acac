import type { PlacedComponent, RuleFlag } from "../project"
import { filterByTrait, findLoops, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagCircuits(circuits: readonly PlacedComponent[], cause: string): RuleFlag[] {
  return filterByTrait(circuits, "circuit").map((circuit) =>
    createConnectionFlag("circuit-without-panel", circuit, "power", {
      severity: "error",
      message: [`This circuit never reaches a panel${cause}.`],
      remedy: ["Connect it to a service panel. Until then nothing on it has power."],
    }),
  )
}

function flagBreaks(power: Network): RuleFlag[] {
  const circuitsOnDeadJunctions = filterByTrait(power.unconnectedComponents, "junction").flatMap(
    (junction) => power.servedByComponent.get(junction) ?? [],
  )
  return [
    ...flagCircuits(power.unconnectedComponents, ""),
    ...flagCircuits(circuitsOnDeadJunctions, ": nothing feeds its junction box"),
    ...flagCircuits(findLoops(power).flat(), ": its path runs in a loop"),
  ]
}

/** Flags the circuits at a break. Circuits and devices that they feed are left unflagged. */
export function flagCircuitsWithoutPanel({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagBreaks, networks.power)
}

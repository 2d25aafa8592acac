import type { PlacedComponent, RuleFlag } from "../project"
import { filterByTrait, listServedComponents, type Network } from "../systems"
import { createFlag, suggestItem } from "./create-flag"
import { hasFoundation } from "./has-foundation"
import type { RuleContext } from "./types"

const RULE_ID = "drain-without-vent"
const MESSAGE = ["This drain has no vent, so draining water can suck its traps dry."]

/** The building drains that carry fixtures but have no stack that a vent could rise from. */
function findDrainsWithoutStack(drainage: Network): PlacedComponent[] {
  return filterByTrait(drainage.components, "sewer")
    .flatMap((sewer) => drainage.servedByComponent.get(sewer) ?? [])
    .filter((drain) => {
      const upstream = listServedComponents(drainage, drain)
      return (
        filterByTrait(upstream, "fixture").length > 0 &&
        filterByTrait(upstream, "drainStack").length === 0
      )
    })
}

function flagDrains(drainage: Network, vents: Network): RuleFlag[] {
  const stackFlags = filterByTrait(vents.components, "drainStack")
    .filter((stack) => !vents.servedByComponent.has(stack))
    .map((stack) =>
      createFlag(RULE_ID, stack, {
        severity: "warning",
        message: MESSAGE,
        remedy: ["Place a vent through the roof and connect it to this stack."],
        ...suggestItem("vent"),
      }),
    )
  const drainFlags = findDrainsWithoutStack(drainage).map((drain) =>
    createFlag(RULE_ID, drain, {
      severity: "warning",
      message: MESSAGE,
      remedy: ["Connect a drain stack to it, and vent that stack through the roof."],
      ...suggestItem("drainStack"),
    }),
  )
  return [...stackFlags, ...drainFlags]
}

export function flagDrainsWithoutVent({ index, networks, callMemoized }: RuleContext): RuleFlag[] {
  return hasFoundation(index) ? callMemoized(flagDrains, networks.drain, networks.vent) : []
}

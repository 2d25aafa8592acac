import type { ConnectionKind } from "../catalog"
import type { RuleFlag } from "../project"
import { findBreaks, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

/** The connections that have no rule of their own. */
const MESSAGES_BY_KIND: readonly (readonly [ConnectionKind, string])[] = [
  ["ground", "This is not bonded to the grounding system."],
  ["solar", "Solar power stops here and never reaches a panel."],
  ["sprinkler", "No water reaches this part of the sprinkler system."],
  ["exhaust", "Its moist air and lint have no way outdoors."],
  ["refrigerant", "The refrigerant loop is open here, so no heat can be moved."],
  ["control", "This is not wired to any equipment, so it controls nothing."],
  ["data", "No signal reaches this part of the network."],
]

function flagBreaks(network: Network, message: string): RuleFlag[] {
  return findBreaks(network).map((component) =>
    createConnectionFlag(`missing-${network.kind}-connection`, component, network.kind, {
      severity: "warning",
      message: [message],
    }),
  )
}

export function flagMissingConnections({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return MESSAGES_BY_KIND.flatMap(([kind, message]) =>
    callMemoized(flagBreaks, networks[kind], message),
  )
}

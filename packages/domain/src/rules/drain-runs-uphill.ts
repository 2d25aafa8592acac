import { getItemNoun } from "../catalog"
import type { RuleFlag } from "../project"
import type { Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagConnections(drainage: Network): RuleFlag[] {
  return [...drainage.targetsByComponent]
    .filter(([component, target]) => target.storey > component.storey)
    .map(([component, target]) =>
      createConnectionFlag("drain-runs-uphill", component, "drain", {
        severity: "error",
        message: [
          `This ${getItemNoun(component.itemId)} empties into a pipe on storey ${target.storey}, and waste water cannot flow uphill.`,
        ],
        remedy: ["Connect it to a drain on its own storey or a lower one."],
      }),
    )
}

export function flagUphillDrains({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagConnections, networks.drain)
}

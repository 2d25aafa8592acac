import { getItemNoun } from "../catalog"
import type { RuleFlag } from "../project"
import { filterByTrait, findBreaks, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import { hasFoundation } from "./has-foundation"
import type { RuleContext } from "./types"

function flagBreaks(drainage: Network): RuleFlag[] {
  return filterByTrait(findBreaks(drainage), "drain").map((drain) =>
    createConnectionFlag("drain-without-sewer", drain, "drain", {
      severity: "warning",
      message: [`This ${getItemNoun(drain.itemId)} never reaches the sewer.`],
    }),
  )
}

export function flagDrainsWithoutSewer({ index, networks, callMemoized }: RuleContext): RuleFlag[] {
  return hasFoundation(index) ? callMemoized(flagBreaks, networks.drain) : []
}

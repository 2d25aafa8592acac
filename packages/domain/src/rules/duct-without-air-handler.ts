import { getItemNoun } from "../catalog"
import type { RuleFlag } from "../project"
import { findBreaks, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagBreaks(air: Network): RuleFlag[] {
  return findBreaks(air).map((component) =>
    createConnectionFlag("duct-without-air-handler", component, "air", {
      severity: "warning",
      message: [
        `This ${getItemNoun(component.itemId)} never reaches an air handler, so no air moves through it.`,
      ],
    }),
  )
}

export function flagDuctsWithoutAirHandler({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagBreaks, networks.air)
}

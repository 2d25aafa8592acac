import { getItemNoun } from "../catalog"
import type { RuleFlag } from "../project"
import { findBreaks, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import { hasFoundation } from "./has-foundation"
import type { RuleContext } from "./types"

/** A fixture that lacks both supplies gets one flag, which asks for the cold water first. */
function flagBreaks(coldWater: Network, hotWater: Network): RuleFlag[] {
  const coldBreaks = new Set(findBreaks(coldWater))
  return [...new Set([...coldBreaks, ...findBreaks(hotWater)])].map((component) => {
    const lacksColdWater = coldBreaks.has(component)
    return createConnectionFlag(
      "no-water-supply",
      component,
      lacksColdWater ? "coldWater" : "hotWater",
      {
        severity: "warning",
        message: [
          `This ${getItemNoun(component.itemId)} has no ${lacksColdWater ? "" : "hot "}water supply.`,
        ],
      },
    )
  })
}

export function flagMissingWaterSupply({ index, networks, callMemoized }: RuleContext): RuleFlag[] {
  return hasFoundation(index) ? callMemoized(flagBreaks, networks.coldWater, networks.hotWater) : []
}

import { getItemNoun } from "../catalog"
import type { RuleFlag } from "../project"
import { filterByTrait, type Network } from "../systems"
import { createConnectionFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagFixtures(drainage: Network): RuleFlag[] {
  return filterByTrait(drainage.unconnectedComponents, "fixture").map((fixture) =>
    createConnectionFlag("no-sanitary-connection", fixture, "drain", {
      severity: "error",
      message: [`This ${getItemNoun(fixture.itemId)} has no sanitary connection.`],
      remedy: ["Connect it to a drain stack or a branch drain, so that its waste water can leave."],
    }),
  )
}

export function flagFixturesWithoutDrain({ networks, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagFixtures, networks.drain)
}

import { groupValues } from "../collections"
import { createPlanIndex } from "../geometry"
import { getPlanRectangles, type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { getItemNoun, isAreaCovered, SUPPORT_TOLERANCE_M } from "../systems"
import { createFlag, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

function groupByStorey(components: readonly PlacedComponent[]): Map<number, PlacedComponent[]> {
  return groupValues(components, (component) => component.storey)
}

function groupBearingOpenings(
  openings: readonly PlacedComponent[],
  bearingWalls: readonly PlacedComponent[],
): Map<number, PlacedComponent[]> {
  const bearingWallIds = new Set(bearingWalls.map((wall) => wall.id))
  return groupByStorey(openings.filter(({ hostId }) => hostId && bearingWallIds.has(hostId)))
}

function flagStorey(
  openings: readonly PlacedComponent[],
  headers: readonly PlacedComponent[],
): RuleFlag[] {
  const searchHeaders = createPlanIndex(headers, (header) => header)
  const lacksHeader = (opening: PlacedComponent): boolean => {
    const covers = searchHeaders(opening, SUPPORT_TOLERANCE_M).flatMap(getPlanRectangles)
    return !isAreaCovered(opening, covers, SUPPORT_TOLERANCE_M)
  }
  return openings.filter(lacksHeader).map((opening) =>
    createFlag("opening-without-header", opening, {
      severity: "warning",
      message: [`This ${getItemNoun(opening.itemId)} cuts a bearing wall, and no header spans it.`],
      remedy: ["Put a header over its full width, to carry the load of the studs that were cut."],
      ...suggestItem("header"),
    }),
  )
}

export function flagOpeningsWithoutHeader({ index, callMemoized }: RuleContext): RuleFlag[] {
  const openingsByStorey = callMemoized(
    groupBearingOpenings,
    selectByTrait(index, "opening"),
    selectByTrait(index, "bearingWall"),
  )
  const headersByStorey = callMemoized(groupByStorey, selectByTrait(index, "header"))
  return [...openingsByStorey].flatMap(([storey, openings]) =>
    callMemoized(flagStorey, openings, headersByStorey.get(storey) ?? []),
  )
}

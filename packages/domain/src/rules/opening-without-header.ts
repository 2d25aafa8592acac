import { getItemNoun } from "../catalog"
import { groupValues } from "../collections"
import { createPlanIndex, isAreaCovered } from "../geometry"
import { getPlanRectangles, type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { SUPPORT_TOLERANCE_M } from "../systems"
import { createFlag, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

function groupByStorey(components: readonly PlacedComponent[]): Map<number, PlacedComponent[]> {
  return groupValues(components, (component) => component.storey)
}

function selectBearingOpenings(
  openings: readonly PlacedComponent[],
  bearingWalls: readonly PlacedComponent[],
): PlacedComponent[] {
  const bearingWallIds = new Set(bearingWalls.map((wall) => wall.id))
  return openings.filter(({ hostId }) => hostId && bearingWallIds.has(hostId))
}

function selectUncovered(
  openings: readonly PlacedComponent[],
  headers: readonly PlacedComponent[],
): PlacedComponent[] {
  const searchHeaders = createPlanIndex(headers, (header) => header)
  return openings.filter((opening) => {
    const covers = searchHeaders(opening, SUPPORT_TOLERANCE_M).flatMap(getPlanRectangles)
    return !isAreaCovered(opening, covers, SUPPORT_TOLERANCE_M)
  })
}

function flagOpenings(
  openings: readonly PlacedComponent[],
  uncovered: readonly PlacedComponent[],
): RuleFlag[] {
  const uncoveredOpenings = new Set(uncovered)
  return openings
    .filter((opening) => uncoveredOpenings.has(opening))
    .map((opening) =>
      createFlag("opening-without-header", opening, {
        severity: "warning",
        message: [
          `This ${getItemNoun(opening.itemId)} cuts a bearing wall, and no header spans it.`,
        ],
        remedy: ["Put a header over its full width, to carry the load of the studs that were cut."],
        ...suggestItem("header"),
      }),
    )
}

export function flagOpeningsWithoutHeader({ index, callMemoized }: RuleContext): RuleFlag[] {
  const openings = callMemoized(
    selectBearingOpenings,
    selectByTrait(index, "opening"),
    selectByTrait(index, "bearingWall"),
  )
  const headersByStorey = callMemoized(groupByStorey, selectByTrait(index, "header"))
  const uncovered = [...callMemoized(groupByStorey, openings)].flatMap(([storey, storeyOpenings]) =>
    callMemoized(selectUncovered, storeyOpenings, headersByStorey.get(storey) ?? []),
  )
  return callMemoized(flagOpenings, openings, uncovered)
}

import { getPlanRectangles, type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { createPlanIndex, getItemNoun, isAreaCovered, SUPPORT_TOLERANCE_M } from "../systems"
import { createFlag, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

function flagOpenings(
  openings: readonly PlacedComponent[],
  bearingWalls: readonly PlacedComponent[],
  headers: readonly PlacedComponent[],
): RuleFlag[] {
  const bearingWallIds = new Set(bearingWalls.map((wall) => wall.id))
  const searchHeaders = createPlanIndex(headers, (header) => header)
  const hasHeader = (opening: PlacedComponent): boolean => {
    const covers = searchHeaders(opening, SUPPORT_TOLERANCE_M)
      .filter((header) => header.storey === opening.storey)
      .flatMap(getPlanRectangles)
    return isAreaCovered(opening, covers, SUPPORT_TOLERANCE_M)
  }
  return openings
    .filter(
      (opening) => opening.hostId && bearingWallIds.has(opening.hostId) && !hasHeader(opening),
    )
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
  return callMemoized(
    flagOpenings,
    selectByTrait(index, "opening"),
    selectByTrait(index, "bearingWall"),
    selectByTrait(index, "header"),
  )
}

import { getItemNoun, type ItemId } from "../../catalog"
import { getEdges, getSegmentRectangle, isAreaCovered, type Rectangle } from "../../geometry"
import { getFootprint, getPlanRectangles } from "../../project"
import type { Attempt, GoalResult } from "../types"
import { createUnmetResult, requireAll, requireCondition, requirePassing } from "./goal-results"
import { selectPlaced } from "./select-components"

const COVER_TOLERANCE_M = 0.15
const WALL_LINE_WIDTH_M = 0.01

function requireCover(
  attempt: Attempt,
  itemId: ItemId,
  areas: readonly Rectangle[],
  gapStatus: string,
): GoalResult {
  const components = selectPlaced(attempt, itemId)
  if (components.length === 0) return createUnmetResult(`Place the ${getItemNoun(itemId)}.`)
  const covers = components.flatMap(getPlanRectangles)
  return requireAll([
    requireCondition(
      areas.every((area) => isAreaCovered(area, covers, COVER_TOLERANCE_M)),
      gapStatus,
    ),
    requirePassing(attempt, components),
  ])
}

/** Met when components of an area item cover the footprint, and none fails its check. */
export function requireFootprintCover(attempt: Attempt, itemId: ItemId): GoalResult {
  return requireCover(
    attempt,
    itemId,
    [getFootprint(attempt.project)],
    `Part of the house has no ${getItemNoun(itemId)}.`,
  )
}

/** Met when components of a line item follow every side of the footprint, and none fails its check. */
export function requirePerimeterCover(attempt: Attempt, itemId: ItemId): GoalResult {
  const sides = getEdges(getFootprint(attempt.project)).map((edge) =>
    getSegmentRectangle(edge, WALL_LINE_WIDTH_M),
  )
  return requireCover(
    attempt,
    itemId,
    sides,
    `A stretch of the outside wall has no ${getItemNoun(itemId)}.`,
  )
}

import { groupValues, sumValues } from "../collections"
import { getSegmentLength, type Segment, splitIntoRuns } from "../geometry"
import {
  getFootprint,
  hasPlacedTrait,
  type PlacedComponent,
  type RuleFlag,
  selectByTrait,
} from "../project"
import { findPerimeterGaps } from "../systems"
import { createQuantity } from "../units"
import { createFlag, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

function findGaps(walls: readonly PlacedComponent[], widthM: number, depthM: number): Segment[] {
  const runs = walls.flatMap((wall) => splitIntoRuns(wall.path ?? []))
  return findPerimeterGaps(runs, getFootprint({ widthM, depthM }))
}

function flagStorey(
  walls: readonly PlacedComponent[],
  segments: readonly Segment[],
  hasRoof: boolean,
): RuleFlag[] {
  const [firstWall] = walls
  if (!firstWall || segments.length === 0) return []
  const gapM = sumValues(segments, getSegmentLength)
  return [
    createFlag("open-perimeter", firstWall, {
      severity: hasRoof ? "error" : "warning",
      message: [
        "Walls are open along ",
        createQuantity(gapM, "length"),
        ", so the envelope has a gap.",
      ],
      remedy: ["Draw exterior walls along the marked gap until they close a loop."],
      ...suggestItem("exteriorWall"),
      segments,
    }),
  ]
}

/** One flag for each storey that has exterior walls but no closed loop of them. */
export function flagOpenPerimeters({ index, settings, callMemoized }: RuleContext): RuleFlag[] {
  const wallsByStorey = groupValues(selectByTrait(index, "exteriorWall"), (wall) => wall.storey)
  const hasRoof = hasPlacedTrait(index, "roofFraming")
  return [...wallsByStorey.values()].flatMap((walls) =>
    flagStorey(walls, callMemoized(findGaps, walls, settings.widthM, settings.depthM), hasRoof),
  )
}

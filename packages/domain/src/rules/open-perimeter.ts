import { groupValues } from "../collections"
import { getSegmentLength, splitIntoRuns } from "../geometry"
import {
  getFootprint,
  hasPlacedTrait,
  type HouseSettings,
  type PlacedComponent,
  type RuleFlag,
  selectByTrait,
} from "../project"
import { findPerimeterGaps } from "../systems"
import { createQuantity } from "../units"
import { createFlag, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

function flagStorey(
  walls: readonly PlacedComponent[],
  settings: HouseSettings,
  hasRoof: boolean,
): RuleFlag[] {
  const runs = walls.flatMap((wall) => splitIntoRuns(wall.path ?? []))
  const segments = findPerimeterGaps(runs, getFootprint(settings))
  const [firstWall] = walls
  if (!firstWall || segments.length === 0) return []
  const gapM = segments.reduce((totalM, segment) => totalM + getSegmentLength(segment), 0)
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
    callMemoized(flagStorey, walls, settings, hasRoof),
  )
}

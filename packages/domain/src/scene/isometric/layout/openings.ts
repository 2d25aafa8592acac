import {
  areRunsInLine,
  getCenter,
  getCrossAxis,
  getFloorLevelM,
  getIntervalLength,
  getLongerAxis,
  intersectIntervals,
  type StraightRun,
} from "../../../geometry"
import { type ComponentDraft, getBodySize, getElevationRange } from "../../../project"
import { getShapeKind } from "./get-shape-kind"
import { getRuns } from "./runs"
import { findWall, type Wall, WALL_REACH_M } from "./walls"

/** Under a header with nothing installed yet, an exterior opening of this width is a doorway. */
const DOORWAY_WIDTHS_M = { min: 0.9, max: 1.15 }
const DEFAULT_SILL_HEIGHT_M = 0.9

/** A window, door or header in a wall. Heights are above the storey's floor. */
export interface Opening extends StraightRun {
  readonly sillM: number
  readonly headM: number
  readonly isHeader: boolean
}

/** The wall that holds a window or door, whichever way the item faces. */
export function findOpeningWall(draft: ComponentDraft, walls: readonly Wall[]): Wall | null {
  const axis = getLongerAxis(draft)
  return (
    findWall(walls, getCenter(draft), axis) ?? findWall(walls, getCenter(draft), getCrossAxis(axis))
  )
}

/** The stretch of `wall` that a window or door occupies, or its own centre line without a wall. */
export function getOpeningRun(draft: ComponentDraft, wall: Wall | null): StraightRun {
  const center = getCenter(draft)
  const axis = wall?.axis ?? getLongerAxis(draft)
  const { widthM } = getBodySize(draft)
  return {
    axis,
    offsetM: wall?.offsetM ?? center[getCrossAxis(axis)],
    startM: center[axis] - widthM / 2,
    endM: center[axis] + widthM / 2,
  }
}

export function listOpenings(drafts: readonly ComponentDraft[], walls: readonly Wall[]): Opening[] {
  return drafts.flatMap((draft) => {
    const { minZ, maxZ } = getElevationRange(draft)
    const floorM = getFloorLevelM(draft.storey)
    const isHeader = getShapeKind(draft) === "header"
    const runs = isHeader ? getRuns(draft) : [getOpeningRun(draft, findOpeningWall(draft, walls))]
    const heights = isHeader
      ? { sillM: DEFAULT_SILL_HEIGHT_M, headM: minZ - floorM }
      : { sillM: minZ - floorM, headM: maxZ - floorM }
    return runs.map((run) => ({ ...run, ...heights, isHeader }))
  })
}

function isDoorwayHeader(header: Opening, isExterior: boolean): boolean {
  const widthM = getIntervalLength(header)
  return !isExterior || (widthM >= DOORWAY_WIDTHS_M.min && widthM <= DOORWAY_WIDTHS_M.max)
}

/** The holes in `run`: one per window and door, and one under each header that has neither. */
export function findHoles(
  run: StraightRun,
  openings: readonly Opening[],
  isExterior: boolean,
): Opening[] {
  const holes = openings.flatMap((opening) => {
    const interval = areRunsInLine(run, opening, WALL_REACH_M) && intersectIntervals(run, opening)
    return interval ? [{ ...opening, ...interval }] : []
  })
  const filledHoles = holes.filter((hole) => !hole.isHeader)
  const emptyHoles = holes
    .filter(
      (hole) => hole.isHeader && !filledHoles.some((filled) => intersectIntervals(filled, hole)),
    )
    .map((hole) => (isDoorwayHeader(hole, isExterior) ? { ...hole, sillM: 0 } : hole))
  return [...filledHoles, ...emptyHoles]
}

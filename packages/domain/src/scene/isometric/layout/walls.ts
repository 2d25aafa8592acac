import { hasTrait } from "../../../catalog"
import {
  type Axis,
  FLOOR_DEPTH_M,
  getCrossAxis,
  getFloorLevelM,
  isNearInterval,
  type Point,
} from "../../../geometry"
import type { ComponentDraft } from "../../../project"
import type { Sign } from "../drawing"
import { findOutwardSide, getRuns, type Run } from "./runs"

/** Distance from an exterior wall's centre line to the face of its siding. */
export const CLADDING_FACE_M = 0.12
export const LINING_THICKNESS_M = 0.013
/** An item this close to a wall's centre line belongs to that wall. */
export const WALL_REACH_M = 0.3
export const FOUNDATION_TOP_M = getFloorLevelM(1) - FLOOR_DEPTH_M

export interface Wall extends Run {
  readonly isExterior: boolean
  readonly outwardSide: Sign
}

export function listWalls(drafts: readonly ComponentDraft[], center: Point): Wall[] {
  const perimeter = drafts
    .filter((draft) => hasTrait(draft.itemId, "exteriorWall"))
    .flatMap(getRuns)
  return drafts.flatMap((draft) =>
    getRuns(draft).map((run) => ({
      ...run,
      isExterior: hasTrait(draft.itemId, "exteriorWall"),
      outwardSide: findOutwardSide(run, perimeter, center),
    })),
  )
}

/** The nearest wall along `axis` whose centre line passes within `reachM` of `point`. */
export function findWall(
  walls: readonly Wall[],
  point: Point,
  axis: Axis,
  reachM = WALL_REACH_M,
): Wall | null {
  const offsetM = point[getCrossAxis(axis)]
  let nearestWall: Wall | null = null
  let nearestDistanceM = reachM
  for (const wall of walls) {
    if (wall.axis !== axis) continue
    const distanceM = Math.abs(wall.offsetM - offsetM)
    if (distanceM <= nearestDistanceM && isNearInterval(point[axis], wall, 0)) {
      nearestWall = wall
      nearestDistanceM = distanceM
    }
  }
  return nearestWall
}

/** Distance from the centre line of `wall` to its finished surface on `side`. */
export function getWallFaceM(wall: Wall, side: number): number {
  return wall.isExterior && side === wall.outwardSide
    ? CLADDING_FACE_M
    : wall.widthM / 2 + LINING_THICKNESS_M
}

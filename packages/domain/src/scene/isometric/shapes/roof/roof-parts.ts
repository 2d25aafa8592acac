import {
  containsPoint,
  createBox,
  getCenter,
  getCrossAxis,
  getLongerAxis,
  intersectRectangles,
} from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import { type Range, splitRange } from "../../../common"
import { createAxisFrame, expandBox, type Painter, type Part, type Vector3 } from "../../drawing"
import {
  createGable,
  type Gable,
  getRoofHeightM,
  type HouseLayout,
  WALL_REACH_M,
} from "../../layout"
import { getPlanRanges, type PlanRanges } from "../plan-ranges"

export const EAVES_OVERHANG_M = 0.5
const RAKE_OVERHANG_M = 0.4
/** A line or point item this close to a roof's framing belongs to that roof. */
export const ROOF_REACH_M = 0.8

/** A piece of one roof. x runs along the ridge, and y is the signed distance from it. */
export interface RoofPatch extends PlanRanges {
  readonly gable: Gable
}

/** All parts of a roof share one box, so that their layers alone set the order among them. */
export function createRoofPart(
  gable: Gable,
  layer: number,
  drawContent: (painter: Painter) => void,
): Part {
  const { rectangle, ridgeAxis, ridgeOffsetM, plateLevelM } = gable
  const box = createBox(rectangle, plateLevelM, plateLevelM + getRoofHeightM(gable, 0))
  return {
    box,
    extent: expandBox(box, ROOF_REACH_M),
    layer,
    frame: createAxisFrame(ridgeAxis, ridgeOffsetM, 1, plateLevelM),
    drawContent,
  }
}

function getGableRanges(gable: Gable): PlanRanges {
  return getPlanRanges(gable.rectangle, gable.ridgeAxis, gable.ridgeOffsetM)
}

export function findGable(draft: ComponentDraft, layout: HouseLayout): Gable | null {
  return (
    layout.gables.find((gable) => containsPoint(gable.rectangle, getCenter(draft), ROOF_REACH_M)) ??
    null
  )
}

/** The share of an area item on each roof. With no framing under it, it forms a roof of its own. */
export function readRoofPatches(draft: ComponentDraft, layout: HouseLayout): RoofPatch[] {
  const patches = layout.gables.flatMap((gable) => {
    const overlap = intersectRectangles(gable.rectangle, draft)
    return overlap
      ? [{ gable, ...getPlanRanges(overlap, gable.ridgeAxis, gable.ridgeOffsetM) }]
      : []
  })
  if (patches.length > 0) return patches
  const gable = createGable(draft, getCrossAxis(getLongerAxis(draft)), draft.storey)
  return [{ gable, ...getGableRanges(gable) }]
}

function extendAtLimits(range: Range, limits: Range, overhangM: number): Range {
  return [
    range[0] - limits[0] < WALL_REACH_M ? limits[0] - overhangM : range[0],
    limits[1] - range[1] < WALL_REACH_M ? limits[1] + overhangM : range[1],
  ]
}

/** Adds eaves and rakes at each edge where `patch` reaches the edge of its roof. */
export function addOverhang({ gable, x, y }: RoofPatch): RoofPatch {
  const limits = getGableRanges(gable)
  return {
    gable,
    x: extendAtLimits(x, limits.x, RAKE_OVERHANG_M),
    y: extendAtLimits(y, limits.y, EAVES_OVERHANG_M),
  }
}

export function splitAtRidge(y: Range): Range[] {
  return splitRange(y, [0])
}

export function getRoofVertex(gable: Gable, x: number, y: number, liftM = 0): Vector3 {
  return [x, y, getRoofHeightM(gable, y) + liftM]
}

/** The line across the roof at `x`, which bends at the ridge. */
export function getRoofProfile(gable: Gable, x: number, y: Range, liftM = 0): Vector3[] {
  return [y[0], ...splitAtRidge(y).map((slope) => slope[1])].map((vertexY) =>
    getRoofVertex(gable, x, vertexY, liftM),
  )
}

/** The level line along the roof at `y`. */
export function getRoofCourse(gable: Gable, x: Range, y: number, liftM = 0): Vector3[] {
  return [getRoofVertex(gable, x[0], y, liftM), getRoofVertex(gable, x[1], y, liftM)]
}

/** A rectangle on one slope. */
export function createSlope(gable: Gable, x: Range, y: Range, liftM = 0): Vector3[] {
  return [
    ...getRoofCourse(gable, x, y[0], liftM),
    ...getRoofCourse(gable, x, y[1], liftM).reverse(),
  ]
}

/** The vertical strip that hangs `depthM` below `edge`. */
export function createSkirt(edge: readonly Vector3[], depthM: number): Vector3[] {
  return [...edge, ...edge.map(([x, y, z]): Vector3 => [x, y, z - depthM]).reverse()]
}

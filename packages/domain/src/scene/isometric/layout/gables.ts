import {
  type Axis,
  getAreaRun,
  getCenter,
  getCrossAxis,
  getRectangleDistance,
  getRoofRiseM,
  getZoneDatumM,
  intersectIntervals,
  type Rectangle,
  type StraightRun,
  uniteRectangles,
} from "../../../geometry"
import { type ComponentDraft, getSpanAxis } from "../../../project"
import { JUNCTION_TOLERANCE_M } from "./runs"
import { WALL_REACH_M } from "./walls"

/** Height of the roof surface above the wall plate, at the wall's centre line. */
const HEEL_HEIGHT_M = 0.2

/** A 6 in 12 slope projects to a level line, which looks like a cropped picture. */
const PITCH_EXAGGERATION = 1.2

/** One pitched roof: framing areas that abut and span the same way. */
export interface Gable {
  readonly rectangle: Rectangle
  readonly ridgeAxis: Axis
  /** The house coordinate of the ridge, across `ridgeAxis`. */
  readonly ridgeOffsetM: number
  readonly halfSpanM: number
  readonly plateLevelM: number
}

export function createGable({ x, y, w, h }: Rectangle, spanAxis: Axis, storey: number): Gable {
  const rectangle = { x, y, w, h }
  return {
    rectangle,
    ridgeAxis: getCrossAxis(spanAxis),
    ridgeOffsetM: getCenter(rectangle)[spanAxis],
    halfSpanM: (spanAxis === "x" ? w : h) / 2,
    plateLevelM: getZoneDatumM("roof", storey),
  }
}

export function listGables(roofFraming: readonly ComponentDraft[]): Gable[] {
  let gables: Gable[] = []
  for (const draft of roofFraming) {
    const spanAxis = getSpanAxis(draft)
    const neighbors = gables.filter(
      (gable) =>
        gable.ridgeAxis !== spanAxis &&
        getRectangleDistance(gable.rectangle, draft) <= JUNCTION_TOLERANCE_M,
    )
    const rectangle = uniteRectangles([draft, ...neighbors.map((gable) => gable.rectangle)])
    gables = [
      ...gables.filter((gable) => !neighbors.includes(gable)),
      createGable(rectangle, spanAxis, draft.storey),
    ]
  }
  return gables
}

/** True when `run` lies in plan under one of the two triangular ends of a roof. */
export function isUnderGableEnd(run: StraightRun, { rectangle, ridgeAxis }: Gable): boolean {
  const ridge = getAreaRun(rectangle, ridgeAxis)
  return (
    run.axis !== ridgeAxis &&
    [ridge.startM, ridge.endM].some((endM) => Math.abs(endM - run.offsetM) <= WALL_REACH_M) &&
    intersectIntervals(getAreaRun(rectangle, run.axis), run) !== null
  )
}

/** Height of the top of the framing above the wall plate, at a plan distance from the ridge. */
export function getRoofHeightM({ halfSpanM }: Gable, ridgeDistanceM: number): number {
  return (
    HEEL_HEIGHT_M +
    PITCH_EXAGGERATION * getRoofRiseM(2 * halfSpanM) * (1 - Math.abs(ridgeDistanceM) / halfSpanM)
  )
}

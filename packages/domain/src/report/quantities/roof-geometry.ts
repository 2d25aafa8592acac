import { memoizeByReference, sumValues } from "../../collections"
import {
  containsPoint,
  getCenter,
  getRoofRiseM,
  type Rectangle,
  type StraightRun,
} from "../../geometry"
import { type ComponentIndex, selectByTrait } from "../../project"
import { type Gable, isUnderGableEnd, listGables } from "../../scene"
import { clampValue } from "../../units"

const getGables = memoizeByReference((index: ComponentIndex): readonly Gable[] =>
  listGables(selectByTrait(index, "roofFraming")),
)

/** Sloped length per unit of plan length, on the roof under the centre of `area`. */
export function getSlopeFactor(area: Rectangle, index: ComponentIndex): number {
  const center = getCenter(area)
  const gable = getGables(index).find(({ rectangle }) => containsPoint(rectangle, center))
  const halfSpanM = gable?.halfSpanM ?? Math.min(area.w, area.h) / 2
  return Math.hypot(1, getRoofRiseM(2 * halfSpanM) / halfSpanM)
}

/** The signed area of the gable's triangle between its ridge and `positionM`. */
function integrateGableHeight({ ridgeOffsetM, halfSpanM }: Gable, positionM: number): number {
  const distanceM = clampValue(positionM - ridgeOffsetM, -halfSpanM, halfSpanM)
  return getRoofRiseM(2 * halfSpanM) * distanceM * (1 - Math.abs(distanceM) / (2 * halfSpanM))
}

/** The area of the gable ends above a wall of the top storey. */
export function computeGableEndAreaM2(run: StraightRun, index: ComponentIndex): number {
  return sumValues(
    getGables(index).filter((gable) => isUnderGableEnd(run, gable)),
    (gable) => integrateGableHeight(gable, run.endM) - integrateGableHeight(gable, run.startM),
  )
}

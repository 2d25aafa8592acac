import { hasTrait } from "../../catalog"
import { memoizeByReference, sumValues } from "../../collections"
import {
  areRunsInLine,
  createPlanIndex,
  getArea,
  getAreaRun,
  getCrossAxis,
  getLongerAxis,
  getRunBounds,
  intersectIntervals,
  type Interval,
  type Rectangle,
  splitIntoRuns,
  type StraightRun,
  subtractIntervals,
  subtractRectangles,
} from "../../geometry"
import {
  type ComponentIndex,
  getBodySize,
  getElevationRange,
  type PlacedComponent,
  selectByItemIds,
  selectByTrait,
} from "../../project"
import { SUPPORT_TOLERANCE_M } from "../../systems"

/** Less than one grid step, so that parallel walls on adjacent grid lines stay distinct. */
const SAME_WALL_TOLERANCE_M = 0.1

const getOpeningSearch = memoizeByReference((index: ComponentIndex) =>
  createPlanIndex(selectByTrait(index, "opening"), (opening) => opening),
)

/** The components of the same item and storey that were placed before `component`. */
function listEarlierSiblings(component: PlacedComponent, index: ComponentIndex): PlacedComponent[] {
  const siblings = selectByItemIds(index, [component.itemId])
  return siblings
    .slice(0, siblings.indexOf(component))
    .filter((sibling) => sibling.storey === component.storey)
}

/** The parts of an area component that no earlier sibling covers. */
export function listUncoveredAreas(component: PlacedComponent, index: ComponentIndex): Rectangle[] {
  return subtractRectangles(component, listEarlierSiblings(component, index))
}

/** The stretches of a line component that no earlier sibling covers. */
export function listUncoveredRuns(
  component: PlacedComponent,
  index: ComponentIndex,
): StraightRun[] {
  const earlierRuns = listEarlierSiblings(component, index).flatMap(({ path }) =>
    splitIntoRuns(path ?? []),
  )
  return splitIntoRuns(component.path ?? []).flatMap((run) => {
    const covers = earlierRuns.filter((cover) => areRunsInLine(run, cover, SAME_WALL_TOLERANCE_M))
    return subtractIntervals(run, covers).map((interval) => ({ ...run, ...interval }))
  })
}

/** A rectangle in elevation: x runs along the wall and y is the height above grade. */
function createFace({ startM, endM }: Interval, component: PlacedComponent): Rectangle {
  const { minZ, maxZ } = getElevationRange(component)
  return { x: startM, y: minZ, w: endM - startM, h: maxZ - minZ }
}

/** One face of `wall` along `run`, less its windows and doors. */
function computeFaceAreaM2(wall: PlacedComponent, run: StraightRun, index: ComponentIndex): number {
  const openingFaces = getOpeningSearch(index)(getRunBounds(run), SUPPORT_TOLERANCE_M)
    .filter((opening) => getLongerAxis(opening) === run.axis)
    .map((opening) => createFace(getAreaRun(opening, run.axis), opening))
  return sumValues(subtractRectangles(createFace(run, wall), openingFaces), getArea)
}

/** The wall face of a line component or the plan area of an area component, net of overlaps. */
export function computeNetAreaM2(component: PlacedComponent, index: ComponentIndex): number {
  if (!component.path) return sumValues(listUncoveredAreas(component, index), getArea)
  return sumValues(listUncoveredRuns(component, index), (run) =>
    computeFaceAreaM2(component, run, index),
  )
}

/** The faces of `wall` that lie in `area`. An exterior wall has only one face indoors. */
export function computeIndoorFaceAreaM2(
  wall: PlacedComponent,
  area: Rectangle,
  index: ComponentIndex,
): number {
  const halfWidthM = getBodySize(wall).widthM / 2
  const maxFaceCount = hasTrait(wall.itemId, "exteriorWall") ? 1 : 2
  return sumValues(splitIntoRuns(wall.path ?? []), (run) => {
    const interval = intersectIntervals(run, getAreaRun(area, run.axis))
    if (!interval) return 0
    const { startM, endM } = getAreaRun(area, getCrossAxis(run.axis))
    const faceOffsetsM = [run.offsetM - halfWidthM, run.offsetM + halfWidthM].filter(
      (offsetM) => offsetM >= startM && offsetM < endM,
    )
    const faceCount = Math.min(faceOffsetsM.length, maxFaceCount)
    return faceCount * computeFaceAreaM2(wall, { ...run, ...interval }, index)
  })
}

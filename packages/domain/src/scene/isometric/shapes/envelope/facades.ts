import { getFloorLevelM, getZoneDatumM, subtractIntervals } from "../../../../geometry"
import { type ComponentDraft, getElevationRange } from "../../../../project"
import { expandRange, getIntervalRange, type Range, splitRange } from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  LAYERS,
  type Painter,
  type Part,
  type Sign,
  type Vector3,
} from "../../drawing"
import {
  findHoles,
  type Gable,
  getRoofHeightM,
  getRuns,
  type HouseLayout,
  isUnderGableEnd,
  type Opening,
  type Run,
} from "../../layout"
import { createRoofPart } from "../roof/roof-parts"

/** One straight stretch of a layer on the outside of a wall. */
export interface Facade extends Run {
  readonly outwardSide: Sign
  readonly holes: readonly Opening[]
  /** The roof whose end stands on this stretch. */
  readonly gable: Gable | null
}

export interface WallPanel {
  readonly x: Range
  readonly z: Range
}

/** A facade in its own frame: y points outward and z is the height above the storey's floor. */
export interface FacadePlane extends WallPanel {
  readonly y: number
}

export function readFacades(draft: ComponentDraft, layout: HouseLayout): Facade[] {
  const plateLevelM = getZoneDatumM("roof", draft.storey)
  return getRuns(draft).map((run) => ({
    ...run,
    outwardSide: layout.getOutwardSide(run, draft.storey),
    holes: findHoles(run, layout.getOpenings(draft.storey), true),
    gable:
      layout.gables.find(
        (gable) => gable.plateLevelM === plateLevelM && isUnderGableEnd(run, gable),
      ) ?? null,
  }))
}

/** The plane extends past each end by its distance from the centre line, which closes corners. */
function getFacadePlane(draft: ComponentDraft, facade: Facade): FacadePlane {
  const { minZ, maxZ } = getElevationRange(draft)
  const floorM = getFloorLevelM(draft.storey)
  const y = facade.widthM / 2
  return { x: expandRange(getIntervalRange(facade), y), y, z: [minZ - floorM, maxZ - floorM] }
}

/** The box has no thickness, so a wall's layers sort by position from either side. */
export function createFacadePart(
  draft: ComponentDraft,
  facade: Facade,
  drawContent: (painter: Painter, plane: FacadePlane) => void,
): Part {
  const plane = getFacadePlane(draft, facade)
  const frame = createAxisFrame(
    facade.axis,
    facade.offsetM,
    facade.outwardSide,
    getFloorLevelM(draft.storey),
  )
  return createPart(
    frame,
    createRangeBox(plane.x, [plane.y, plane.y], plane.z),
    LAYERS.skin,
    (painter) => drawContent(painter, plane),
  )
}

/** The triangle between a facade and its roof, or nothing when the facade is not a gable end. */
export function createGableParts(
  draft: ComponentDraft,
  facade: Facade,
  layer: number,
  drawContent: (painter: Painter, plane: FacadePlane, gable: Gable) => void,
): Part[] {
  const { gable } = facade
  if (!gable) return []
  const wall = createFacadePart(draft, facade, (painter, plane) =>
    drawContent(painter, plane, gable),
  )
  return [
    {
      ...createRoofPart(gable, layer, wall.drawContent),
      frame: wall.frame,
      outward: wall.frame.yAxis,
    },
  ]
}

export function getGableOutline({ x, y, z }: FacadePlane, gable: Gable): Vector3[] {
  const profile = [x[0], ...splitRange(x, [gable.ridgeOffsetM]).map((piece) => piece[1])]
  return [
    [x[0], y, z[1]],
    ...profile.map((positionM): Vector3 => [
      positionM,
      y,
      z[1] + getRoofHeightM(gable, positionM - gable.ridgeOffsetM),
    ]),
    [x[1], y, z[1]],
  ]
}

/** Rectangles that together cover `panel` except for `holes`. */
export function cutHoles({ x, z }: WallPanel, holes: readonly Opening[]): WallPanel[] {
  const piers = subtractIntervals({ startM: x[0], endM: x[1] }, holes).map((interval) => ({
    x: getIntervalRange(interval),
    z,
  }))
  const spandrels = holes.flatMap((hole): WallPanel[] => [
    { x: getIntervalRange(hole), z: [z[0], hole.sillM] },
    { x: getIntervalRange(hole), z: [hole.headM, z[1]] },
  ])
  return [...piers, ...spandrels.filter((panel) => panel.z[1] > panel.z[0])]
}

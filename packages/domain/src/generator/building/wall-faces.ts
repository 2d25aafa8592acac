import type { ItemId } from "../../catalog"
import {
  clampToInterval,
  type CompassDirection,
  createBox,
  EPSILON_M,
  getFloorLevelM,
  getRunPoint,
  intersectIntervals,
  type Interval,
  type Point,
  type StraightRun,
  UNIT_VECTORS,
  WALL_HEIGHT_M,
} from "../../geometry"
import {
  type ComponentDraft,
  getBodySize,
  getFacing,
  hasFacing,
  type PlacedComponent,
  translateComponent,
  withOptions,
} from "../../project"
import {
  type FloorPlan,
  getEdge,
  isCollinear,
  isExteriorSide,
  OPPOSITE_SIDES,
  type Room,
  sortSidesByDistance,
} from "../layout"
import type { DraftFields, HouseBuilder } from "./house-builder"
import { withRoundedCenter } from "./round-geometry"

/** From a wall's centre line to its finished inside face, and to the face of its siding. */
export const INSIDE_FACE_OFFSET_M = 0.075
const OUTSIDE_FACE_OFFSET_M = 0.125
const CORNER_CLEARANCE_M = 0.1
const SEARCH_STEP_M = 0.05
const STANDING_DEPTH_M = 0.55
const STANDING_HEIGHTS_M = { min: 0.05, max: 0.3 }

/** A length of wall, seen from the side that `facing` points to. */
export interface WallFace extends StraightRun {
  readonly facing: CompassDirection
  /** From the centre line to the back of a component. Null centres the component in the wall. */
  readonly setbackM: number | null
}

/** The walls on one side of a room. Empty where the room is open. */
export function listInsideFaces(plan: FloorPlan, room: Room, side: CompassDirection): WallFace[] {
  const edge = getEdge(room, side)
  const face = { ...edge, facing: OPPOSITE_SIDES[side], setbackM: INSIDE_FACE_OFFSET_M }
  if (isExteriorSide(plan, room, side)) return [face]
  return plan.interiorWalls
    .filter((wall) => wall.storey === room.storey && isCollinear(wall, edge))
    .map((wall) => intersectIntervals(wall, edge))
    .filter((interval) => interval !== null)
    .map((interval) => ({ ...face, ...interval }))
}

export function getOutsideFace(plan: FloorPlan, side: CompassDirection): WallFace {
  return { ...getEdge(plan.footprint, side), facing: side, setbackM: OUTSIDE_FACE_OFFSET_M }
}

/** Positions within `range`, from the nearest to `preferredM` outward to both ends. */
export function* generatePositions(
  range: Interval,
  preferredM: number,
  stepM = SEARCH_STEP_M,
): Generator<number> {
  if (range.endM < range.startM - EPSILON_M) return
  const originM = clampToInterval(preferredM, range)
  yield originM
  for (let distanceM = 0; distanceM < range.endM - range.startM; distanceM += stepM) {
    if (originM + distanceM < range.endM) yield Math.min(originM + distanceM + stepM, range.endM)
    if (originM - distanceM > range.startM)
      yield Math.max(originM - distanceM - stepM, range.startM)
  }
}

/** Copies of `draft` with their backs to each of `faces` in turn, starting opposite `target`. */
export function* generateWallCandidates(
  draft: ComponentDraft,
  faces: Iterable<WallFace>,
  target: Point,
): Generator<ComponentDraft> {
  const { widthM, depthM } = getBodySize(draft)
  const marginM = widthM / 2 + CORNER_CLEARANCE_M
  for (const face of faces) {
    const turnedDraft = hasFacing(draft.itemId)
      ? withOptions(draft, { facing: face.facing })
      : draft
    const normal = UNIT_VECTORS[face.facing]
    const distanceM = face.setbackM === null ? 0 : face.setbackM + depthM / 2
    const range = { startM: face.startM + marginM, endM: face.endM - marginM }
    for (const positionM of generatePositions(range, target[face.axis])) {
      const { x, y } = getRunPoint(face, positionM)
      const center = { x: x + normal.x * distanceM, y: y + normal.y * distanceM }
      yield withRoundedCenter(turnedDraft, center)
    }
  }
}

export interface WallPreference {
  /** Tried in order. The room's other sides follow, from the nearest to `target`. */
  readonly sides: readonly CompassDirection[]
  readonly target: Point
}

function* generateInsideFaces(
  plan: FloorPlan,
  room: Room,
  { sides, target }: WallPreference,
): Generator<WallFace> {
  for (const side of new Set([...sides, ...sortSidesByDistance(room, target)]))
    yield* listInsideFaces(plan, room, side)
}

/** Adds a component against a wall of the first of `rooms` that has space for it. */
export function addAgainstWall(
  house: HouseBuilder,
  itemId: ItemId,
  rooms: readonly Room[],
  getPreference: (room: Room) => WallPreference,
  fields?: DraftFields,
): PlacedComponent {
  for (const room of rooms) {
    const preference = getPreference(room)
    const draft = house.createDraft(itemId, room.storey, fields)
    const faces = generateInsideFaces(house.plan, room, preference)
    const candidates = generateWallCandidates(draft, faces, preference.target)
    const component = house.addIfClear(candidates, room.label)
    if (component) return component
  }
  throw new RangeError(
    `rooms must have clear wall space for "${itemId}", received ${rooms.length} without any for settings ${JSON.stringify(house.settings)}`,
  )
}

/** Adds a component outside the east wall of the site or, when that is full, the north or west. */
export function addOutsideWall(
  house: HouseBuilder,
  itemId: ItemId,
  target: Point,
  fields?: DraftFields,
): PlacedComponent {
  const { plan } = house
  const { equipmentSide, streetSide } = plan
  const sides = [equipmentSide, OPPOSITE_SIDES[streetSide], OPPOSITE_SIDES[equipmentSide]]
  const faces = sides.map((side) => getOutsideFace(plan, side))
  const draft = house.createDraft(itemId, 1, fields)
  const component = house.addFirstClear(generateWallCandidates(draft, faces, target), "outside")
  // Nothing is mounted above or below it, so that each symbol can be read on the plan.
  house.reserveBox(createBox(component, 0, getFloorLevelM(1) + WALL_HEIGHT_M))
  return component
}

/** Keeps equipment, but not a floor register, from the place where a person uses `fixture`. */
export function reserveStandingSpace(house: HouseBuilder, fixture: ComponentDraft): void {
  const normal = UNIT_VECTORS[getFacing(fixture)]
  const offset = { x: normal.x * STANDING_DEPTH_M, y: normal.y * STANDING_DEPTH_M }
  const floorZ = getFloorLevelM(fixture.storey)
  house.reserveBox(
    createBox(
      translateComponent(fixture, offset),
      floorZ + STANDING_HEIGHTS_M.min,
      floorZ + STANDING_HEIGHTS_M.max,
    ),
  )
}

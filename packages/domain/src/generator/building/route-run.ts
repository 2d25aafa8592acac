import type { ItemId } from "../../catalog"
import {
  type Axis,
  findNearestPoint,
  getBoundingRectangle,
  getCenter,
  getPointDistance,
  type PathVertex,
  type Point,
  type Rectangle,
} from "../../geometry"
import {
  type ComponentDraft,
  getComponentSegments,
  getElevationRange,
  type PlacedComponent,
} from "../../project"
import { clampValue } from "../../units"
import { getFirst, getPassageLineM, type Room } from "../layout"
import type { ComponentLocation, DraftFields, HouseBuilder } from "./house-builder"
import { withRoundedPath } from "./round-geometry"

/** A smaller difference in height is made up by the fitting, so it needs no vertical segment. */
const MIN_DROP_M = 0.15

export interface RunRoute {
  readonly source: PlacedComponent
  /** Where the run leaves `source`. Defaults to its centre. */
  readonly start?: Point
  /** Where the run leaves the level of `source` for its own. Defaults to `start`. */
  readonly risePoint?: Point
  /** Points to pass before the first device. */
  readonly waypoints?: readonly Point[]
  /** The components that the run passes, in order. Each is connected to it. */
  readonly devices: readonly PlacedComponent[]
  /** The axis that each step follows before it turns. Defaults to y. */
  readonly firstAxis?: Axis
  readonly fields?: DraftFields
}

/** Joins `points` with orthogonal segments. */
export function routeThroughPoints(points: readonly Point[], firstAxis: Axis): Point[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1]
    if (!previous) return [point]
    const corner = firstAxis === "x" ? { x: point.x, y: previous.y } : { x: previous.x, y: point.y }
    return [corner, point]
  })
}

function routeAtElevation(
  points: readonly Point[],
  firstAxis: Axis,
  elevationM: number,
): PathVertex[] {
  return routeThroughPoints(points, firstAxis).map((point) => ({ ...point, elevationM }))
}

/** A run drops at the `center` of an indoor device, and inside the wall for an outdoor one. */
function getDropPoint(center: Point, { w, h }: Rectangle): Point {
  return { x: clampValue(center.x, 0, w), y: clampValue(center.y, 0, h) }
}

/** The vertical distance from the level `runZ` to the nearest part of `component`. */
function getDropM(runZ: number, component: ComponentDraft): number {
  const { minZ, maxZ } = getElevationRange(component)
  const dropM = clampValue(runZ, minZ, maxZ) - runZ
  return Math.abs(dropM) < MIN_DROP_M ? 0 : dropM
}

/** Adds a cable or flexible pipe that rises or drops from its own level to each component on it. */
export function addRun(
  house: HouseBuilder,
  itemId: ItemId,
  { storey, label }: ComponentLocation,
  {
    source,
    start = getCenter(source),
    risePoint = start,
    waypoints = [],
    devices,
    firstAxis = "y",
    fields,
  }: RunRoute,
): PlacedComponent {
  const draft = house.createDraft(itemId, storey, { ...fields, connectedTo: [source.id] })
  const runZ = getElevationRange(draft).minZ
  const path: PathVertex[] = [
    ...routeAtElevation([start, risePoint], firstAxis, getDropM(runZ, source)),
    ...routeThroughPoints([risePoint, ...waypoints], firstAxis),
  ]
  let position = waypoints.at(-1) ?? risePoint
  for (const device of devices) {
    const center = getCenter(device)
    const dropPoint = getDropPoint(center, house.plan.footprint)
    path.push(...routeThroughPoints([position, dropPoint], firstAxis))
    path.push(...routeAtElevation([dropPoint, center], firstAxis, getDropM(runZ, device)))
    position = center
  }
  const run = house.addDraft(withRoundedPath(draft, path), label)
  house.connectComponents(devices, run)
  return run
}

/** Orders `points` along x, starting from the end that is nearer to `origin`. */
export function sortFromNearerEnd<Value extends Point>(
  points: readonly Value[],
  origin: Point,
): Value[] {
  const direction = origin.x > getCenter(getBoundingRectangle(points)).x ? -1 : 1
  return [...points].sort((first, second) => direction * (first.x - second.x))
}

/** Adds a circuit in the ceiling, which follows the hall from `panel` to the nearest of `devices`. */
export function addCeilingCircuit(
  house: HouseBuilder,
  itemId: ItemId,
  room: Room,
  panel: PlacedComponent,
  devices: readonly PlacedComponent[],
): void {
  const sortedDevices = sortFromNearerEnd(devices, panel)
  const { x } = getCenter(getFirst(sortedDevices, "devices"))
  addRun(house, itemId, room, {
    source: panel,
    waypoints: [{ x, y: getPassageLineM(room.wing) }],
    devices: sortedDevices,
    fields: { verticalZone: "ceilingCavity" },
  })
}

/** The general circuit on storey 1 that passes closest to `target`, and its nearest point. */
export function findCircuitTap(
  house: HouseBuilder,
  target: Point,
): { source: PlacedComponent; start: Point } {
  const taps = house
    .selectComponents("branch-circuit")
    .filter(({ storey }) => storey === 1)
    .flatMap((source) =>
      getComponentSegments(source).map((segment) => ({
        source,
        start: findNearestPoint(target, segment),
      })),
    )
    .sort(
      (first, second) =>
        getPointDistance(first.start, target) - getPointDistance(second.start, target),
    )
  return getFirst(taps, "branch circuits")
}

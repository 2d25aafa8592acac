import {
  type CompassDirection,
  getIntervalLength,
  type Interval,
  type Rectangle,
} from "../../geometry"
import { divideInterval, divideIntervalByLength, getEdge } from "./edges"
import type { Cell, FloorPlan, WingCells } from "./types"

const MAX_BAY_WIDTH_M = 5.2
const MAX_SIDE_HALL_BAY_WIDTH_M = 3.4
/** The distance from the start of a kitchen wall to its window's centre that leaves a range clear. */
export const MIN_SINK_OFFSET_M = 1.6

function listServiceBays(cell: Cell): Interval[] {
  const widthM = getIntervalLength(cell)
  if (cell.kind !== "kitchen" || widthM >= 2 * MIN_SINK_OFFSET_M) {
    return divideIntervalByLength(cell, MAX_BAY_WIDTH_M)
  }
  return [{ startM: cell.startM + 2 * MIN_SINK_OFFSET_M - widthM, endM: cell.endM }]
}

function listLongSideBays(
  footprint: Rectangle,
  { wing, serviceCells, frontCells }: WingCells,
  side: "north" | "south",
  streetSide: CompassDirection,
): Interval[] {
  if (side === wing.serviceSide) return serviceCells.flatMap(listServiceBays)
  if (wing.style === "sideHall") {
    return serviceCells.flatMap((cell) => divideIntervalByLength(cell, MAX_SIDE_HALL_BAY_WIDTH_M))
  }
  const cells = wing.style === "studio" ? [getEdge(footprint, side)] : frontCells
  const bays = cells.flatMap((cell) => divideIntervalByLength(cell, MAX_BAY_WIDTH_M))
  const hasPairedWindows =
    side === streetSide && (wing.style === "studio" || bays.length === cells.length)
  return hasPairedWindows ? bays.flatMap((bay) => divideInterval(bay, 2)) : bays
}

/** Bays follow the cells and bands, which all storeys share, so the windows line up vertically. */
export function planFacades(
  footprint: Rectangle,
  cellsByWing: readonly WingCells[],
  streetSide: CompassDirection,
): FloorPlan["facadeBaysBySide"] {
  const listBays = (side: "north" | "south", wings: readonly WingCells[]): Interval[] =>
    wings.flatMap((cells) => listLongSideBays(footprint, cells, side, streetSide))
  const gableBays = cellsByWing
    .flatMap(({ wing }) => [wing.serviceBand, wing.isMain ? wing.hallBand : null, wing.frontBand])
    .filter((band) => band !== null)
  return {
    north: listBays("north", cellsByWing.slice(0, 1)),
    east: gableBays,
    south: listBays("south", cellsByWing.slice(-1)),
    west: gableBays,
  }
}

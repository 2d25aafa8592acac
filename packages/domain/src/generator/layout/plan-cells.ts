import { sumValues } from "../../collections"
import { EPSILON_M, getIntervalLength, roundToMillimeters } from "../../geometry"
import { clampValue } from "../../units"
import { divideInterval } from "./edges"
import { STANDARD_SERVICE_DEPTH_M } from "./plan-wings"
import type { Cell, CellKind, Wing, WingCells } from "./types"

export const MAX_AIR_SYSTEM_AREA_M2 = 150
const AREA_PER_BATHROOM_M2 = 90
const MAX_BATHROOM_CELL_COUNT = 2
/** Bathrooms are spread over this western fraction of the band, among the bedrooms. */
const BATHROOM_ORDER_RANGE = 0.75
/** A smaller footprint has one open room on each storey. */
const MIN_DIVIDED_AREA_M2 = 30
/** In a shallower band, the drains of a bathroom would meet the ducts of a utility room below it. */
const MIN_STACKED_WET_DEPTH_M = 3.6
const MIN_BEDROOM_WIDTH_M = 2.6
const STUDIO_BEDROOM_WIDTH_M = 2.7
/** Keeps the first utility room near the middle of the part that it serves. */
const MAX_END_ROOM_WIDTH_M = 4.5
const MIN_LIVING_WIDTH_M = 3.9
/** A living room that the stair hall keeps narrow is made longer instead. */
const MIN_NARROW_LIVING_WIDTH_M = 5

export interface CellOptions {
  readonly lengthM: number
  readonly storeyCount: number
  readonly roomWidthM: number
}

interface CellRequest {
  readonly kind: CellKind
  readonly minWidthM: number
  readonly preferredWidthM: number
  /** Takes a share of the length that remains when every cell has its preferred width. */
  readonly isFlexible?: boolean
  /** Sorts the cells from west (0) to east (1 or more). */
  readonly order: number
}

function getWingArea(wing: Wing, { lengthM }: CellOptions): number {
  return getIntervalLength(wing.extent) * lengthM
}

function countBathrooms(wing: Wing, options: CellOptions): number {
  return Math.ceil((getWingArea(wing, options) * options.storeyCount) / AREA_PER_BATHROOM_M2)
}

/** The top storey needs no utility room, because its air handler stands on the storey below. */
export function hasBathroomOverUtility(wing: Wing, options: CellOptions): boolean {
  const bathroomCount = countBathrooms(wing, options)
  return (
    options.storeyCount > 1 &&
    bathroomCount > options.storeyCount &&
    getWingArea(wing, options) <= MAX_AIR_SYSTEM_AREA_M2 &&
    getIntervalLength(wing.serviceBand) >= MIN_STACKED_WET_DEPTH_M
  )
}

function repeatRequest(
  count: number,
  createRequest: (index: number) => CellRequest,
): CellRequest[] {
  return Array.from({ length: count }, (_, index) => createRequest(index))
}

function requestBathrooms(wing: Wing, options: CellOptions): CellRequest[] {
  const bathroomCount =
    countBathrooms(wing, options) - Number(hasBathroomOverUtility(wing, options))
  // An inner wing has few bedrooms.
  const maxCount = wing.isInner ? 1 : MAX_BATHROOM_CELL_COUNT
  const count = Math.min(Math.ceil(bathroomCount / options.storeyCount), maxCount)
  const isShallow = getIntervalLength(wing.serviceBand) < STANDARD_SERVICE_DEPTH_M - EPSILON_M
  return repeatRequest(count, (index) => ({
    kind: "bathroom",
    minWidthM: isShallow ? 2.3 : 1.8,
    preferredWidthM: isShallow ? 2.4 : 1.9,
    order: (BATHROOM_ORDER_RANGE * (index + 1)) / (count + 1),
  }))
}

/** One utility room near the middle of each air system's part of the wing. */
function requestUtilityRooms(wing: Wing, options: CellOptions): CellRequest[] {
  const areaM2 = getWingArea(wing, options)
  const count = Math.ceil(areaM2 / MAX_AIR_SYSTEM_AREA_M2)
  const hasTwoAirHandlers = options.storeyCount > 1 && 2 * areaM2 > MAX_AIR_SYSTEM_AREA_M2
  return repeatRequest(count, (index) => ({
    kind: "utility",
    minWidthM: hasTwoAirHandlers ? 2.2 : 1.7,
    preferredWidthM: 2.2,
    order: (index + 0.5) / count,
  }))
}

function getEndRoomWidthM({ style }: Wing, { roomWidthM }: CellOptions): number {
  // A studio's living room is only as long as the cells after the bedroom.
  return style === "studio" ? STUDIO_BEDROOM_WIDTH_M : Math.min(roomWidthM, MAX_END_ROOM_WIDTH_M)
}

function requestBedrooms(wing: Wing, count: number, options: CellOptions): CellRequest[] {
  return repeatRequest(count, (index) => ({
    kind: "bedroom",
    minWidthM: MIN_BEDROOM_WIDTH_M,
    preferredWidthM: index === 0 ? getEndRoomWidthM(wing, options) : options.roomWidthM,
    isFlexible: wing.style !== "studio",
    order: index === 0 ? 0 : (index + 0.5) / (count + 1),
  }))
}

const STAIR: CellRequest = { kind: "stair", minWidthM: 1.7, preferredWidthM: 2.1, order: 1 }
const KITCHEN: CellRequest = {
  kind: "kitchen",
  minWidthM: 2.4,
  preferredWidthM: 3.9,
  isFlexible: true,
  order: 2,
}
const LIVING: CellRequest = {
  kind: "living",
  minWidthM: 3.4,
  preferredWidthM: 4.6,
  isFlexible: true,
  order: 3,
}

function sumWidths(requests: readonly CellRequest[], key: "minWidthM" | "preferredWidthM"): number {
  return sumValues(requests, (request) => request[key])
}

/** Takes cells in order of need, for as long as they fit. */
function selectServiceRequests(wing: Wing, options: CellOptions): CellRequest[] {
  const requests = requestBathrooms(wing, options)
  const addIfFitting = (additions: readonly CellRequest[]): void => {
    const widthM = sumWidths([...requests, ...additions], "minWidthM")
    if (widthM <= options.lengthM + EPSILON_M) requests.push(...additions)
  }
  const addBedrooms = (): void => {
    const spareWidthM = options.lengthM - sumWidths(requests, "preferredWidthM")
    const innerCount = Math.round(
      (spareWidthM - getEndRoomWidthM(wing, options)) / options.roomWidthM,
    )
    addIfFitting(requestBedrooms(wing, 1 + Math.max(0, innerCount), options))
  }

  if (wing.stairLocation === "serviceBand") requests.push(STAIR)
  if (wing.style === "sideHall" || !wing.isMain) requests.push(LIVING)
  addIfFitting(requestUtilityRooms(wing, options))
  if (getWingArea(wing, options) < MIN_DIVIDED_AREA_M2) {
    addIfFitting([KITCHEN])
  } else if (wing.frontBand === null && options.storeyCount === 1) {
    // The only bedroom takes priority, because the kitchen can share the living room.
    const widthM = sumWidths([...requests, KITCHEN], "minWidthM") + MIN_BEDROOM_WIDTH_M
    if (widthM <= options.lengthM) requests.push(KITCHEN)
    addBedrooms()
  } else {
    if (wing.isMain) addIfFitting([KITCHEN])
    addBedrooms()
  }
  return requests.sort((first, second) => first.order - second.order)
}

/** Grows every cell toward its preferred width, then shares the rest among the flexible ones. */
function fitCells(requests: readonly CellRequest[], lengthM: number): Cell[] {
  const minLengthM = sumWidths(requests, "minWidthM")
  const preferredLengthM = sumWidths(requests, "preferredWidthM")
  const growthFraction = Math.min(1, (lengthM - minLengthM) / (preferredLengthM - minLengthM))
  const flexible = requests.some(({ isFlexible }) => isFlexible)
    ? requests.filter(({ isFlexible }) => isFlexible)
    : requests
  const surplusM = Math.max(0, lengthM - preferredLengthM) / flexible.length

  let endM = 0
  return requests.map((request) => {
    const { kind, minWidthM, preferredWidthM } = request
    const startM = endM
    endM += minWidthM + growthFraction * (preferredWidthM - minWidthM)
    if (flexible.includes(request)) endM += surplusM
    return { kind, startM: roundToMillimeters(startM), endM: roundToMillimeters(endM) }
  })
}

/** Equal bays, of which the eastern ones form the living room on storey 1. */
function planFrontCells(wing: Wing, { lengthM, roomWidthM }: CellOptions): Cell[] {
  const bayCount = Math.max(2, Math.round(lengthM / roomWidthM))
  const livingWidthM =
    wing.stairLocation === "hall" ? MIN_NARROW_LIVING_WIDTH_M : MIN_LIVING_WIDTH_M
  const livingBayCount = clampValue(Math.ceil((livingWidthM * bayCount) / lengthM), 1, bayCount - 1)
  return divideInterval({ startM: 0, endM: lengthM }, bayCount).map((bay, index) => ({
    ...bay,
    kind: index < bayCount - livingBayCount ? "bedroom" : "living",
  }))
}

export function planCells(wing: Wing, options: CellOptions): WingCells {
  const serviceCells = fitCells(selectServiceRequests(wing, options), options.lengthM)
  const frontCells = wing.frontBand ? planFrontCells(wing, options) : []
  const needsKitchen = wing.isMain && !serviceCells.some(({ kind }) => kind === "kitchen")
  return {
    wing,
    serviceCells,
    frontCells: frontCells.map((cell, index) =>
      needsKitchen && index === 0 ? { ...cell, kind: "kitchen" } : cell,
    ),
  }
}

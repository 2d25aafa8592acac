import { getArea, getIntervalLength, type Rectangle, uniteRectangles } from "../../geometry"
import { createRectangle, getEdge, isCollinear, SIDES } from "./edges"
import { type CellOptions, hasBathroomOverUtility } from "./plan-cells"
import type { BandName, Cell, CellKind, Room, RoomUse, WingCells } from "./types"

/** The length of hall wall that a door needs. */
const MIN_FRONTAGE_M = 1
const MIN_BEDROOM_AREA_M2 = 6.5
/** A hall band this wide is used as a room. */
const MIN_FURNISHED_HALL_WIDTH_M = 3

export type UnlabeledRoom = Omit<Room, "label">

interface StoreyContext extends WingCells {
  readonly footprint: Rectangle
  readonly options: CellOptions
  readonly storey: number
}

function chooseHallUse({ wing, storey }: StoreyContext): RoomUse {
  if (wing.style === "studio") return storey === 1 ? "living" : "bedroom"
  if (getIntervalLength(wing.hallBand) < MIN_FURNISHED_HALL_WIDTH_M) return "hall"
  if (storey > 1) return "living"
  return wing.isMain && wing.stairLocation === null ? "dining" : "hall"
}

function chooseUse(kind: CellKind, context: StoreyContext): RoomUse {
  const { wing, options, storey } = context
  switch (kind) {
    case "stair":
      return "hall"
    case "hall":
      return chooseHallUse(context)
    case "utility":
      return storey === options.storeyCount && hasBathroomOverUtility(wing, options)
        ? "bathroom"
        : "utility"
    case "kitchen":
    case "living":
      if (storey === 1 && wing.isMain) return kind
      return wing.style === "studio" ? "study" : "bedroom"
    case "bedroom":
    case "bathroom":
      return kind
  }
}

function createRoom(
  rectangle: Rectangle,
  cellKind: CellKind,
  band: BandName,
  context: StoreyContext,
): UnlabeledRoom {
  const { wing, storey, footprint } = context
  const frontSide = wing.serviceSide === "north" ? "south" : "north"
  const outerSide = band === "front" ? frontSide : wing.serviceSide
  const exteriorSides = SIDES.filter((side) =>
    isCollinear(getEdge(rectangle, side), getEdge(footprint, side)),
  )
  // The east end of a band that adjoins another wing is the route between the two halls.
  const joinsWings =
    band !== "hall" && exteriorSides.includes("east") && !exteriorSides.includes(outerSide)

  let use = chooseUse(cellKind, context)
  if (use === "bedroom" && joinsWings) use = "living"
  if (use === "bedroom" && exteriorSides.length === 0) use = "storage"
  const isOpen = band === "hall" || use === "hall" || use === "living" || use === "kitchen"
  return { ...rectangle, storey, use, cellKind, wing, band, isOpen, outerSide }
}

function extendRoom(room: UnlabeledRoom, additions: readonly Rectangle[]): UnlabeledRoom {
  return { ...room, ...uniteRectangles([room, ...additions]) }
}

/** Joins the living bays. With bedrooms upstairs, the other bays become a study and a dining room. */
function arrangeEntranceRooms(
  frontRooms: readonly UnlabeledRoom[],
  storeyCount: number,
): UnlabeledRoom[] {
  const [livingRoom, ...otherLivingBays] = frontRooms.filter(({ use }) => use === "living")
  const otherRooms = frontRooms
    .filter(({ use }) => use !== "living")
    .map((room, index, rooms): UnlabeledRoom => {
      if (storeyCount === 1 || room.use !== "bedroom") return room
      if (index === 0) return { ...room, use: "study" }
      return index === rooms.length - 1 ? { ...room, use: "dining" } : room
    })
  return livingRoom ? [...otherRooms, extendRoom(livingRoom, otherLivingBays)] : otherRooms
}

/** Of the rooms at one end of the hall, the one that can include that end and block no door. */
function selectEndRoom(endRooms: readonly (UnlabeledRoom | undefined)[]): UnlabeledRoom[] {
  const [shorter, longer] = endRooms
    .filter((room) => room !== undefined)
    .sort((first, second) => first.w - second.w)
  if (shorter?.use !== "bedroom") return []
  return !longer || longer.w - shorter.w >= MIN_FRONTAGE_M ? [shorter] : []
}

/** The rooms that extend across the hall band, which leaves a hall only as long as its doors need. */
function selectRoomsAcrossHall(
  serviceRooms: readonly UnlabeledRoom[],
  frontRooms: readonly UnlabeledRoom[],
  { wing, storey }: StoreyContext,
): { westRooms: UnlabeledRoom[]; eastRooms: UnlabeledRoom[] } {
  const westRooms = selectEndRoom([serviceRooms[0], frontRooms[0]])
  if (wing.style === "studio" || wing.stairLocation === "hall") return { westRooms, eastRooms: [] }
  if (storey > 1 || !wing.isMain) {
    return { westRooms, eastRooms: selectEndRoom([serviceRooms.at(-1), frontRooms.at(-1)]) }
  }
  const entranceRooms = wing.style === "sideHall" ? serviceRooms : frontRooms
  const eastRooms = entranceRooms.filter(({ use }) => use === "living" || use === "kitchen")
  return { westRooms, eastRooms }
}

/** The rooms that tile one wing of one storey. */
export function planRooms(context: StoreyContext): UnlabeledRoom[] {
  const { wing, storey, options } = context
  const { serviceBand, hallBand, frontBand } = wing
  const createBandRooms = (cells: readonly Cell[], band: "service" | "front"): UnlabeledRoom[] => {
    const extent = band === "front" && frontBand ? frontBand : serviceBand
    return cells.map((cell) => createRoom(createRectangle(cell, extent), cell.kind, band, context))
  }
  const serviceRooms = createBandRooms(context.serviceCells, "service")
  const frontBays = createBandRooms(context.frontCells, "front")
  const frontRooms =
    storey === 1 && wing.isMain ? arrangeEntranceRooms(frontBays, options.storeyCount) : frontBays

  const { westRooms, eastRooms } = selectRoomsAcrossHall(serviceRooms, frontRooms, context)
  const rooms = [...serviceRooms, ...frontRooms].map((room) =>
    westRooms.includes(room) || eastRooms.includes(room)
      ? extendRoom(room, [createRectangle(getEdge(room, "north"), hallBand)])
      : room,
  )
  const hall = createRectangle(
    { startM: westRooms[0]?.w ?? 0, endM: eastRooms[0]?.x ?? options.lengthM },
    hallBand,
  )
  if (hall.w > 0) rooms.push(createRoom(hall, "hall", "hall", context))
  return rooms.map((room) =>
    room.use === "bedroom" && getArea(room) < MIN_BEDROOM_AREA_M2
      ? { ...room, use: "study" }
      : room,
  )
}

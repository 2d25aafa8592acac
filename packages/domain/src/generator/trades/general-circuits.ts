import { sumValues } from "../../collections"
import { getArea, getCenter, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import {
  addCeilingCircuit,
  generateWallCandidates,
  type HouseBuilder,
  listInsideFaces,
} from "../building"
import {
  getCeilingLineM,
  getCyclicElement,
  getFirst,
  listCeilingRows,
  type Room,
  type RoomUse,
} from "../layout"

const MAX_AREA_PER_CIRCUIT_M2 = 40
/** Leaves capacity for the lights, a range hood and a media enclosure. */
const MAX_RECEPTACLE_COUNT = 4
/** These rooms have GFCI outlets on circuits of their own, or none. */
const USES_WITHOUT_RECEPTACLES: readonly RoomUse[] = [
  "bathroom",
  "utility",
  "kitchen",
  "storage",
  "hall",
]
const RECEPTACLES_PER_ROOM = 2

function countReceptacles({ use }: Room): number {
  return USES_WITHOUT_RECEPTACLES.includes(use) ? 0 : RECEPTACLES_PER_ROOM
}

/** Divides a row of rooms into runs of neighbours that one 15 A circuit can serve. */
function groupRooms(rooms: readonly Room[], maxAreaM2: number): Room[][] {
  const groups: Room[][] = []
  for (const room of rooms) {
    const group = groups.at(-1)
    const members = [...(group ?? []), room]
    const areaM2 = sumValues(members, getArea)
    const receptacleCount = sumValues(members, countReceptacles)
    const hasCapacity = areaM2 <= maxAreaM2 && receptacleCount <= MAX_RECEPTACLE_COUNT
    if (group && hasCapacity) group.push(room)
    else groups.push([room])
  }
  return groups
}

/** A light in the middle, and receptacles on the two end walls in line with it. */
function addRoomDevices(house: HouseBuilder, room: Room): PlacedComponent[] {
  const center: Point = { x: getCenter(room).x, y: getCeilingLineM(room) }
  const draft = house.createDraft("receptacle", room.storey)
  const sides = (["west", "east"] as const).slice(0, countReceptacles(room))
  const receptacles = sides.flatMap((side) => {
    const faces = [side, room.outerSide].flatMap((wallSide) =>
      listInsideFaces(house.plan, room, wallSide),
    )
    return house.addIfClear(generateWallCandidates(draft, faces, center), room.label) ?? []
  })
  const light = house.addPoint("light-fixture", room, center)
  return [light, ...receptacles, ...house.selectInRoom(room, "range-hood", "media-enclosure")]
}

/** Lights and receptacles, on circuits that run in the ceiling along each row of rooms. */
export function addGeneralCircuits(house: HouseBuilder): void {
  const { plan } = house
  const panels = house.selectComponents("service-panel")
  const groups = plan.storeys
    .flatMap((storey) => listCeilingRows(plan, storey))
    .flatMap((rooms) => groupRooms(rooms, MAX_AREA_PER_CIRCUIT_M2 * plan.coverageFactor))
  groups.forEach((rooms, index) => {
    const panel = getCyclicElement(panels, index)
    const devices = rooms.flatMap((room) => addRoomDevices(house, room))
    addCeilingCircuit(house, "branch-circuit", getFirst(rooms, "rooms"), panel, devices)
  })
}

import { getCenter, getRunPoint } from "../../geometry"
import { addAgainstWall, type HouseBuilder, reserveStandingSpace } from "../building"
import { getEdge, getFirst, type Room } from "../layout"

/** From the wall behind the bathtub to the centre of each fixture on the plumbing wall. */
const TOILET_OFFSET_M = 1.25
const LAVATORY_OFFSET_M = 1.9
const MIN_PLUMBING_WALL_LENGTH_M = 2.2

function addBathroom(house: HouseBuilder, room: Room, hasBathtub: boolean): void {
  const door = getFirst(house.selectInRoom(room, "interior-door"), `doors of ${room.label}`)
  const sideAwayFromDoor = getCenter(door).x > getCenter(room).x ? "west" : "east"
  const isShallow = room.h < MIN_PLUMBING_WALL_LENGTH_M
  const plumbingSide = isShallow ? room.outerSide : sideAwayFromDoor
  const bathtubSide = isShallow ? sideAwayFromDoor : room.outerSide

  const wall = getEdge(room, plumbingSide)
  const startsAtBathtub = bathtubSide === "north" || bathtubSide === "west"
  const fixtures = [
    { itemId: "bathtub", side: bathtubSide, offsetM: 0 },
    { itemId: "toilet", side: plumbingSide, offsetM: TOILET_OFFSET_M },
    { itemId: "lavatory", side: plumbingSide, offsetM: LAVATORY_OFFSET_M },
  ] as const
  const placedFixtures = fixtures.slice(hasBathtub ? 0 : 1).map(({ itemId, side, offsetM }) => {
    const target = getRunPoint(wall, startsAtBathtub ? wall.startM + offsetM : wall.endM - offsetM)
    return addAgainstWall(house, itemId, [room], () => ({ sides: [side], target }))
  })
  for (const fixture of placedFixtures) reserveStandingSpace(house, fixture)
}

/** The bathtub crosses the far end, and the toilet and lavatory share the wall away from the door. */
export function addBathrooms(house: HouseBuilder): void {
  const { rooms } = house.plan
  const hasUtilityRoom = rooms.some(({ use }) => use === "utility")
  for (const room of rooms.filter(({ use }) => use === "bathroom")) {
    // Without a utility room, the laundry takes the place of the bathtub on storey 1.
    addBathroom(house, room, hasUtilityRoom || room.storey > 1)
  }
}

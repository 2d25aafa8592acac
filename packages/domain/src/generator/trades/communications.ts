import { getCenter } from "../../geometry"
import {
  addAgainstWall,
  addOutsideWall,
  addRun,
  getStoreyLocation,
  type HouseBuilder,
} from "../building"
import { getCeilingLineM, getEdge, getLivingRoom, getPassage, listInteriorSides } from "../layout"

const ACCESS_POINT_WALL_DISTANCE_M = 0.5
const OUTLET_OFFSET_M = 0.35

/** The provider's entry and the media enclosure, with a cable to each device. */
export function addCommunications(house: HouseBuilder): void {
  const { plan } = house
  const demarcation = addOutsideWall(
    house,
    "network-demarcation",
    getCenter(house.getComponent("meter-base")),
    {
      connectedTo: [house.getComponent("grounding-electrode").id],
    },
  )
  const livingRoom = getLivingRoom(plan)
  const source = addAgainstWall(
    house,
    "media-enclosure",
    [plan.mainWing.style === "sideHall" ? getPassage(plan, plan.mainWing, 1) : livingRoom],
    (room) => ({ sides: listInteriorSides(plan, room), target: getCenter(demarcation) }),
    { connectedTo: [demarcation.id] },
  )

  const outlet = addAgainstWall(house, "data-outlet", [livingRoom], (room) => ({
    sides: ["west", "east"],
    target: { x: getCenter(room).x, y: getCeilingLineM(room) + OUTLET_OFFSET_M },
  }))
  const underFloor = { verticalZone: "floorCavity" } as const
  addRun(house, "coaxial-cable", livingRoom, { source, devices: [outlet], fields: underFloor })
  addRun(
    house,
    "data-cable",
    { storey: 1, label: "entrance" },
    {
      source,
      devices: [house.getComponent("video-doorbell")],
      firstAxis: getEdge(plan.footprint, plan.streetSide).axis,
      fields: underFloor,
    },
  )

  for (const storey of plan.storeys) {
    const room = getPassage(plan, plan.mainWing, storey)
    const center = { x: room.x + ACCESS_POINT_WALL_DISTANCE_M, y: getCeilingLineM(room) }
    addRun(house, "data-cable", getStoreyLocation(storey), {
      source,
      devices: [house.addPoint("wireless-access-point", room, center)],
      fields: { verticalZone: "ceilingCavity" },
    })
  }
}

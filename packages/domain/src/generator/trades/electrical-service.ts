import { getArea, getCenter, getRunPoint, UNIT_VECTORS } from "../../geometry"
import { getFacing } from "../../project"
import { getMaxInverterKw, PANEL_RATINGS_A } from "../../reference"
import { addAgainstWall, addOutsideWall, type HouseBuilder, SITE_LOCATION } from "../building"
import { type FloorPlan, getEdge, getFirst, isExteriorSide, type Room } from "../layout"

const MAX_AREA_PER_PANEL_M2 = 350
const GROUND_ROD_DISTANCE_M = 0.6

/** The rooms on the wall that has the meters, open ones first. A centre hall only ends there. */
function selectPanelRooms(plan: FloorPlan): Room[] {
  const isPreferred = ({ isOpen, band }: Room): boolean =>
    isOpen && (band !== "hall" || plan.mainWing.style !== "centerHall")
  return plan.rooms
    .filter((room) => room.storey === 1 && isExteriorSide(plan, room, plan.equipmentSide))
    .reverse()
    .sort((first, second) => Number(isPreferred(second)) - Number(isPreferred(first)))
}

/** A panel back to back with its meter for each 350 m². The first is large enough for the inverter. */
export function addElectricalService(house: HouseBuilder, inverterKwAc: number): void {
  const { plan } = house
  const panelCount = Math.ceil((getArea(plan.footprint) * plan.topStorey) / MAX_AREA_PER_PANEL_M2)
  const rooms = selectPanelRooms(plan)
  for (let index = 0; index < panelCount; index++) {
    const ratingsA = PANEL_RATINGS_A.filter(
      (ratingA) => index > 0 || getMaxInverterKw(ratingA) >= inverterKwAc,
    )
    const panel = addAgainstWall(
      house,
      "service-panel",
      [...rooms.slice(index), ...rooms],
      (room) => {
        const wall = getEdge(room, plan.equipmentSide)
        return { sides: [plan.equipmentSide], target: getRunPoint(wall, wall.startM) }
      },
      {
        inputs: {
          panelRatingA: getFirst(ratingsA, `panel ratings for inverterKwAc ${inverterKwAc}`),
        },
      },
    )
    const meter = addOutsideWall(house, "meter-base", getCenter(panel))
    house.connectComponents([panel], meter)

    const { x, y } = getCenter(meter)
    const normal = UNIT_VECTORS[getFacing(meter)]
    const rod = { x: x + normal.x * GROUND_ROD_DISTANCE_M, y: y + normal.y * GROUND_ROD_DISTANCE_M }
    house.addPoint("grounding-electrode", SITE_LOCATION, rod, { connectedTo: [meter.id] })
  }
}

import { groupValues } from "../../collections"
import { expandRectangle, getCenter } from "../../geometry"
import { type ComponentDraft, getFacing, type PlacedComponent } from "../../project"
import {
  addAgainstWall,
  addCeilingCircuit,
  addOutsideWall,
  addRun,
  generatePositions,
  type HouseBuilder,
  withRoundedCenter,
} from "../building"
import {
  getCyclicElement,
  getEdge,
  getFirst,
  getKitchen,
  OPPOSITE_SIDES,
  type Room,
} from "../layout"

const OUTLET_TO_FIXTURE_M = 0.55
const FAN_WALL_DISTANCE_M = 0.35
const FAN_SEARCH_STEP_M = 0.2
const CHARGER_CORNER_DISTANCE_M = 0.5
const MIN_DOUBLE_POLE_BREAKER_A = 15

/** A GFCI outlet on the wall behind `fixture`, `offsetM` along it. */
function addOutletBeside(
  house: HouseBuilder,
  room: Room,
  fixture: PlacedComponent,
  offsetM: number,
): PlacedComponent {
  const { x, y } = getCenter(fixture)
  return addAgainstWall(house, "gfci-receptacle", [room], () => ({
    sides: [OPPOSITE_SIDES[getFacing(fixture)]],
    target: { x: x + offsetM, y: y + offsetM },
  }))
}

/** Toward the east wall and the bathtub, which leaves the middle of the ceiling to the light. */
function* generateFans(house: HouseBuilder, room: Room): Generator<ComponentDraft> {
  const draft = house.createDraft("bath-exhaust-fan", room.storey)
  const ceiling = expandRectangle(room, -FAN_WALL_DISTANCE_M)
  const outerEdge = getEdge(ceiling, room.outerSide)
  const sideEdge = getEdge(ceiling, "east")
  for (const x of generatePositions(outerEdge, outerEdge.endM, FAN_SEARCH_STEP_M)) {
    for (const y of generatePositions(sideEdge, outerEdge.offsetM, FAN_SEARCH_STEP_M)) {
      yield withRoundedCenter(draft, { x, y })
    }
  }
}

function addKitchenCircuits(house: HouseBuilder, source: PlacedComponent): void {
  const kitchen = getKitchen(house.plan)
  for (const offsetM of [-OUTLET_TO_FIXTURE_M, OUTLET_TO_FIXTURE_M]) {
    const outlet = addOutletBeside(house, kitchen, house.getComponent("kitchen-sink"), offsetM)
    addRun(house, "small-appliance-circuit", kitchen, {
      source,
      devices: [outlet],
      fields: { verticalZone: "floorCavity" },
    })
  }
}

/** One circuit for the laundry, and one for the bathrooms of each wing and storey. */
function addWetRoomCircuits(house: HouseBuilder, source: PlacedComponent): void {
  const { plan } = house

  const washer = house.getComponent("washer-standpipe")
  for (const room of plan.rooms) {
    if (house.selectInRoom(room, washer.itemId).length === 0) continue
    const devices = [addOutletBeside(house, room, washer, 0)]
    addCeilingCircuit(house, "dedicated-circuit", room, source, devices)
  }

  const bathrooms = plan.rooms.filter(({ use }) => use === "bathroom")
  for (const rooms of groupValues(bathrooms, ({ storey, y }) => `${storey},${y}`).values()) {
    const devices = rooms.flatMap((room) => [
      ...house
        .selectInRoom(room, "lavatory")
        .map((lavatory) => addOutletBeside(house, room, lavatory, 0)),
      house.addFirstClear(generateFans(house, room), room.label),
    ])
    addCeilingCircuit(house, "dedicated-circuit", getFirst(rooms, "rooms"), source, devices)
  }
}

function addDoublePoleCircuit(
  house: HouseBuilder,
  source: PlacedComponent,
  appliance: PlacedComponent,
): void {
  addRun(
    house,
    "appliance-circuit-240v",
    { storey: appliance.storey, label: appliance.itemId },
    {
      source,
      devices: [appliance],
      fields: { inputs: { breakerRatingA: MIN_DOUBLE_POLE_BREAKER_A } },
      // An outdoor unit is reached along the inside of the wall.
      firstAxis:
        appliance.itemId === "heat-pump"
          ? getEdge(house.plan.footprint, house.plan.equipmentSide).axis
          : "y",
    },
  )
}

/** The main panel has the appliances and the charger, so the other panels take air systems first. */
export function addApplianceCircuits(house: HouseBuilder): void {
  const { footprint, equipmentSide } = house.plan
  const mainPanel = house.getComponent("service-panel")
  addKitchenCircuits(house, mainPanel)
  addWetRoomCircuits(house, mainPanel)
  const appliances = house.selectComponents("electric-range", "clothes-dryer", "water-heater")
  for (const appliance of appliances) {
    addDoublePoleCircuit(house, mainPanel, appliance)
  }

  const panels = house.selectComponents("service-panel").reverse()
  for (const itemId of ["air-handler", "heat-pump"] as const) {
    house.selectComponents(itemId).forEach((unit, index) => {
      addDoublePoleCircuit(house, getCyclicElement(panels, index), unit)
    })
  }

  const driveway = {
    x: footprint.w - CHARGER_CORNER_DISTANCE_M,
    y: footprint.h - CHARGER_CORNER_DISTANCE_M,
  }
  addRun(
    house,
    "ev-circuit",
    { storey: 1, label: "outside" },
    {
      source: mainPanel,
      devices: [addOutsideWall(house, "ev-charger", driveway)],
      firstAxis: getEdge(footprint, equipmentSide).axis,
    },
  )
}

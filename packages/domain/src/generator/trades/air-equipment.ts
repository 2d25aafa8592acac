import type { ItemId } from "../../catalog"
import {
  expandRectangle,
  getArea,
  getCenter,
  getIntervalCenter,
  type Interval,
} from "../../geometry"
import { type ComponentDraft, type PlacedComponent } from "../../project"
import { AIRFLOW_M3_PER_S_PER_M2, getZoneRow } from "../../reference"
import { roundUpToMultiple } from "../../units"
import {
  addAgainstWall,
  addRun,
  type DraftFields,
  generateWallCandidates,
  getOutsideFace,
  type HouseBuilder,
  selectPassingSize,
  type WallFace,
} from "../building"
import {
  createRectangle,
  type FloorPlan,
  getEdge,
  getLivingRoom,
  getPassage,
  MAX_AIR_SYSTEM_AREA_M2,
  OPPOSITE_SIDES,
  type Room,
  sortSidesByDistance,
  type Wing,
} from "../layout"
import { DRIVEWAY_OVERLAP_M } from "./site"

/** Electrical input for heating or cooling in climate zones 1 to 8. */
const CONDITIONING_VA_PER_M2 = [30, 28, 25, 30, 38, 45, 52, 60]
/** Backup strips in the air handler supply the rest. */
const MAX_COMPRESSOR_VA_PER_M2 = 30
/** The service calculation counts this fraction of the backup heat. */
const BACKUP_DEMAND_FRACTION = 0.65
const MIN_COMPRESSOR_VA = 1000
const BLOWER_VA = 500
const NAMEPLATE_STEP_VA = 100

const HEAT_PUMP_ROW_SETBACKS_M = [0.55, 1.7]
const HEAT_PUMP_GAP_M = 0.25
const RETURN_GRILLE_OFFSET_M = 0.1
const RETURN_PLENUM_DROP_M = 0.85

/** An air handler and the part of a wing that it serves on one or more storeys. */
interface AirZone extends Interval {
  readonly wing: Wing
  readonly storeys: readonly number[]
  readonly areaM2: number
  readonly equipmentRoom: Room
}

export interface AirSystem extends AirZone {
  readonly airHandler: PlacedComponent
  /** Feeds the upper storeys. Null when the system serves storey 1 alone. */
  readonly riser: PlacedComponent | null
}

function planAirZones(plan: FloorPlan, wing: Wing): AirZone[] {
  const utilityRooms = plan.rooms.filter((room) => room.wing === wing && room.use === "utility")
  const groundRooms =
    utilityRooms.length > 0
      ? utilityRooms.filter(({ storey }) => storey === 1)
      : [getLivingRoom(plan)]
  return groundRooms.flatMap((room, index) => {
    const getBoundaryM = (neighbor: Room | undefined, wallM: number): number =>
      neighbor ? (getCenter(neighbor).x + getCenter(room).x) / 2 : wallM
    const extent = {
      startM: getBoundaryM(groundRooms[index - 1], 0),
      endM: getBoundaryM(groundRooms[index + 1], plan.footprint.w),
    }
    const storeyAreaM2 = getArea(createRectangle(extent, wing.extent))
    const storeyCount = Math.max(1, Math.floor(MAX_AIR_SYSTEM_AREA_M2 / storeyAreaM2))
    return plan.storeys
      .filter((storey) => (storey - 1) % storeyCount === 0)
      .map((firstStorey) => {
        const storeys = plan.storeys.slice(firstStorey - 1, firstStorey - 1 + storeyCount)
        // Ducts run under the floor, so an upper storey's air handler stands on the storey below.
        const roomBelow = utilityRooms.find(
          ({ x, storey }) => x === room.x && storey === firstStorey - 1,
        )
        const areaM2 = storeyAreaM2 * storeys.length
        return { ...extent, wing, storeys, areaM2, equipmentRoom: roomBelow ?? room }
      })
  })
}

/** The options of a duct that is large enough for `areaM2`, so that it reserves enough space. */
function estimateDuctOptions(
  house: HouseBuilder,
  itemId: ItemId,
  areaM2: number,
): DraftFields["selectedOptions"] {
  const draft = house.createDraft(itemId, 1)
  const airflowM3PerS = { value: areaM2 * AIRFLOW_M3_PER_S_PER_M2, source: [] }
  return selectPassingSize(draft, { airflowM3PerS }, house.settings).selectedOptions
}

/** From the top of the air handler to a high grille in the hall wall. */
function addReturnDuct(house: HouseBuilder, zone: AirZone, airHandler: PlacedComponent): void {
  const room = zone.equipmentRoom
  const center = getCenter(airHandler)
  const grilleY =
    room.band === "hall"
      ? getCenter(room).y
      : getEdge(expandRectangle(room, -RETURN_GRILLE_OFFSET_M), OPPOSITE_SIDES[room.outerSide])
          .offsetM
  const path = [
    { ...center, elevationM: -RETURN_PLENUM_DROP_M },
    center,
    { x: center.x, y: grilleY },
  ]
  house.addLine("return-duct", room, path, {
    verticalZone: "room",
    selectedOptions: estimateDuctOptions(house, "return-duct", zone.areaM2),
    connectedTo: [airHandler.id],
  })
}

/**
 * In rows beside the east wall of the site, north of the driveway, and then behind the house. A house
 * of several wings has too many for one row, so each stands at the side wall nearer its air handler.
 */
function generateHeatPumpCandidates(
  house: HouseBuilder,
  draft: ComponentDraft,
  airHandler: PlacedComponent,
): Iterable<ComponentDraft> {
  const { plan } = house
  const { footprint, equipmentSide, streetSide } = plan
  const rearSide = OPPOSITE_SIDES[streetSide]
  const isSingleRow = plan.wings.length === 1
  const target = isSingleRow
    ? (house.selectComponents("heat-pump").at(-1) ?? footprint)
    : getCenter(airHandler)
  const sides = isSingleRow
    ? [equipmentSide]
    : sortSidesByDistance(footprint, target).filter(
        (side) => side !== streetSide && side !== rearSide,
      )
  const sideFaces = sides
    .map((side) => getOutsideFace(plan, side))
    .map((face) => ({ ...face, endM: face.endM - DRIVEWAY_OVERLAP_M }))
  const faces = [...sideFaces, getOutsideFace(plan, rearSide)].flatMap((face) =>
    HEAT_PUMP_ROW_SETBACKS_M.map((setbackM): WallFace => ({ ...face, setbackM })),
  )
  return generateWallCandidates(draft, faces, target)
}

function addHeatPump(
  house: HouseBuilder,
  room: Room,
  airHandler: PlacedComponent,
  loadVa: number,
): void {
  const draft = house.createDraft("heat-pump", 1, { inputs: { loadVa } })
  const heatPump = house.addFirstClear(
    generateHeatPumpCandidates(house, draft, airHandler),
    "outside",
  )
  house.reserveDraft({ ...heatPump, ...expandRectangle(heatPump, HEAT_PUMP_GAP_M) })
  const firstAxis = getEdge(house.plan.footprint, house.plan.equipmentSide).axis
  addRun(house, "refrigerant-line", room, { source: airHandler, devices: [heatPump], firstAxis })
}

function addThermostat(house: HouseBuilder, zone: AirZone, airHandler: PlacedComponent): void {
  const { wing, equipmentRoom, storeys } = zone
  const passage = getPassage(house.plan, wing, Math.min(...storeys))
  const preference = {
    sides: [wing.serviceSide],
    target: { x: equipmentRoom.x, y: getIntervalCenter(wing.hallBand) },
  }
  addAgainstWall(house, "thermostat", [passage], () => preference, { connectedTo: [airHandler.id] })
}

function addAirSystem(house: HouseBuilder, zone: AirZone): AirSystem {
  const { equipmentRoom: room, storeys, areaM2 } = zone
  const totalVa = areaM2 * getZoneRow(CONDITIONING_VA_PER_M2, house.settings.climateZone)
  const compressorVa = Math.max(
    MIN_COMPRESSOR_VA,
    Math.min(totalVa, areaM2 * MAX_COMPRESSOR_VA_PER_M2),
  )
  const airHandlerVa = Math.max(BLOWER_VA, (totalVa - compressorVa) / BACKUP_DEMAND_FRACTION)

  // A riser is on the west wall, so that its trunks pass clear of a stairwell to the east.
  const upperStoreys = storeys.filter((storey) => storey > 1)
  const sides = [upperStoreys.length > 0 ? "west" : "east", "south"] as const
  const hallCorner = { x: room.x, y: getEdge(room, OPPOSITE_SIDES[room.outerSide]).offsetM }
  const airHandler = addAgainstWall(
    house,
    "air-handler",
    [room],
    () => ({ sides, target: hallCorner }),
    {
      inputs: { loadVa: roundUpToMultiple(airHandlerVa, NAMEPLATE_STEP_VA) },
    },
  )
  addReturnDuct(house, zone, airHandler)
  addHeatPump(house, room, airHandler, roundUpToMultiple(compressorVa, NAMEPLATE_STEP_VA))
  const riser =
    upperStoreys.length === 0
      ? null
      : addAgainstWall(
          house,
          "duct-riser",
          [room],
          () => ({ sides, target: getCenter(airHandler) }),
          {
            selectedOptions: estimateDuctOptions(
              house,
              "duct-riser",
              (areaM2 * upperStoreys.length) / storeys.length,
            ),
            // It ends under the floor cavity of the highest storey that it feeds.
            endStorey: Math.max(...upperStoreys) - 1,
            connectedTo: [airHandler.id],
          },
        )
  addThermostat(house, zone, airHandler)
  return { ...zone, airHandler, riser }
}

/** An air handler, a return, a heat pump and a thermostat for each zone. */
export function addAirEquipment(house: HouseBuilder): AirSystem[] {
  const { plan } = house
  return plan.wings
    .flatMap((wing) => planAirZones(plan, wing))
    .map((zone) => addAirSystem(house, zone))
}

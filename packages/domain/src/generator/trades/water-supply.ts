import { getCatalogItem } from "../../catalog"
import { getCenter, getRunPoint, type Point } from "../../geometry"
import type { PlacedComponent } from "../../project"
import { addAgainstWall, addRun, type HouseBuilder, SITE_LOCATION } from "../building"
import { getEdge, selectEquipmentRooms } from "../layout"
import { FRONT_YARD_DEPTH_M } from "./site"
import type { WetRoom } from "./wet-rooms"

/** From the buried service line up to the floor of storey 1. */
const SERVICE_RISE_M = 1.8

/** Each pipe runs at its own distance from the drain, toward the hall. */
const PIPES = [
  {
    itemId: "cold-water-pipe",
    kind: "coldWater",
    sourceItemId: "main-shutoff-valve",
    offsetM: 0.15,
  },
  { itemId: "hot-water-pipe", kind: "hotWater", sourceItemId: "water-heater", offsetM: 0.25 },
] as const

function addWaterService(house: HouseBuilder, waterHeater: PlacedComponent): PlacedComponent {
  const { plan } = house
  const valve = addAgainstWall(house, "main-shutoff-valve", selectEquipmentRooms(plan), () => ({
    sides: ["east"],
    target: getCenter(waterHeater),
  }))
  const center = getCenter(valve)
  const frontWall = getEdge(plan.footprint, plan.streetSide)
  const street = { ...frontWall, offsetM: frontWall.offsetM + FRONT_YARD_DEPTH_M }
  const path = [
    getRunPoint(street, center[street.axis]),
    center,
    { ...center, elevationM: SERVICE_RISE_M },
  ]
  house.connectComponents([valve], house.addLine("water-service", SITE_LOCATION, path))
  return valve
}

/** One pipe to the lowest wet room at each chase. The rooms above it are fed up the chase. */
export function addWaterSupply(house: HouseBuilder, wetRooms: readonly WetRoom[]): void {
  const waterHeater = house.getComponent("water-heater")
  const valve = addWaterService(house, waterHeater)
  addRun(
    house,
    "cold-water-pipe",
    { storey: waterHeater.storey, label: "water-heater" },
    { source: valve, devices: [waterHeater] },
  )

  for (const { itemId, kind, sourceItemId, offsetM } of PIPES) {
    const pipesByChase = new Map<string, PlacedComponent>()
    for (const { room, chase, fixtures } of wetRooms) {
      const devices = fixtures.filter((fixture) =>
        getCatalogItem(fixture.itemId).connections.some((connection) => connection.kind === kind),
      )
      const chaseKey = `${chase.x},${chase.y}`
      const riserPoint: Point = {
        x: chase.x,
        y: chase.y + (room.wing.serviceSide === "north" ? offsetM : -offsetM),
      }
      const pipeBelow = pipesByChase.get(chaseKey)
      const isKitchen = fixtures.some((fixture) => fixture.itemId === "kitchen-sink")
      const route = pipeBelow
        ? { source: pipeBelow, start: riserPoint }
        : { source: house.getComponent(sourceItemId), waypoints: isKitchen ? [] : [riserPoint] }
      pipesByChase.set(chaseKey, addRun(house, itemId, room, { ...route, devices, firstAxis: "x" }))
    }
  }
}

import { assignHosts, findSettingsError } from "../commands"
import type { DomainContext, HouseSettings, PlacedComponent } from "../project"
import { HouseBuilder, orientComponent, sizeComponents } from "./building"
import { createFloorPlan } from "./layout"
import { addAirEquipment } from "./trades/air-equipment"
import { addAlarms } from "./trades/alarms"
import { addApplianceCircuits } from "./trades/appliance-circuits"
import { addBathrooms } from "./trades/bathrooms"
import { addCommunications } from "./trades/communications"
import { addDoors } from "./trades/doors"
import { addDrainage } from "./trades/drainage"
import { addDuctwork } from "./trades/ductwork"
import { addElectricalService } from "./trades/electrical-service"
import { addEnvelope } from "./trades/envelope"
import { addFinishes } from "./trades/finishes"
import { addFireProtection } from "./trades/fire-protection"
import { addFoundation } from "./trades/foundation"
import { addFraming } from "./trades/framing"
import { addGeneralCircuits } from "./trades/general-circuits"
import { addGirders } from "./trades/girders"
import { addInspections } from "./trades/inspections"
import { addKitchen } from "./trades/kitchen"
import { addRoof } from "./trades/roof"
import { addSite } from "./trades/site"
import { addSolar, designSolar } from "./trades/solar"
import { addStairs } from "./trades/stairs"
import { addUtilityAppliances } from "./trades/utility-appliances"
import { addWaterSupply } from "./trades/water-supply"
import { listWetRooms } from "./trades/wet-rooms"
import { addWindows } from "./trades/windows"

function addShell(house: HouseBuilder): void {
  addSite(house)
  addFoundation(house)
  addGirders(house)
  addFraming(house)
  addRoof(house)
  addEnvelope(house)
}

function addInterior(house: HouseBuilder): void {
  addStairs(house)
  addDoors(house)
  addKitchen(house)
  addBathrooms(house)
  addWindows(house)
  addFinishes(house)
}

function addMechanicalSystems(house: HouseBuilder): void {
  const airSystems = addAirEquipment(house)
  addUtilityAppliances(house)
  const wetRooms = listWetRooms(house)
  addDrainage(house, wetRooms)
  addWaterSupply(house, wetRooms)
  addDuctwork(house, airSystems)
  addFireProtection(house)
}

function addElectricalSystems(house: HouseBuilder): void {
  const solarDesign = designSolar(house.plan, house.settings.climateZone)
  addElectricalService(house, solarDesign.inverterKwAc)
  addSolar(house, solarDesign)
  addCommunications(house)
  addGeneralCircuits(house)
  addApplianceCircuits(house)
  addAlarms(house)
}

/**
 * A complete house on a crawlspace with a trussed roof, connected and sized to pass every check.
 * Each component takes the best position that is still free, so the least movable are added first.
 */
export function generateHouse(
  { widthM, depthM, storeys, climateZone }: HouseSettings,
  context: DomainContext,
): PlacedComponent[] {
  const settings = { widthM, depthM, storeys, climateZone }
  if (findSettingsError(settings)) {
    throw new RangeError(
      `settings must be within the project limits, received ${JSON.stringify(settings)}`,
    )
  }
  const plan = createFloorPlan(settings)
  const house = new HouseBuilder(plan, settings, context)
  addShell(house)
  addInterior(house)
  addMechanicalSystems(house)
  addElectricalSystems(house)
  addInspections(house)
  const components = house.listComponents().map((component) => orientComponent(plan, component))
  return assignHosts(sizeComponents(settings, components))
}

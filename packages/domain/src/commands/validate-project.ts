import type { HouseSettings } from "../project"
import { climateZones } from "../reference"
import { createQuantity, isInRange, isIntegerInRange, type Message } from "../units"

export const FOOTPRINT_RANGE_M = { min: 4, max: 30 }
export const STOREY_RANGE = { min: 1, max: 3 }
const CLIMATE_ZONE_RANGE = { min: 1, max: climateZones.length }
export const MAX_COMPONENT_COUNT = 2500

export function findSettingsError(settings: HouseSettings): Message | null {
  if (![settings.widthM, settings.depthM].every((sideM) => isInRange(sideM, FOOTPRINT_RANGE_M))) {
    return [
      "Each side of the house must be from ",
      createQuantity(FOOTPRINT_RANGE_M.min, "length"),
      " to ",
      createQuantity(FOOTPRINT_RANGE_M.max, "length"),
      ".",
    ]
  }
  if (!isIntegerInRange(settings.storeys, STOREY_RANGE)) {
    return [`A house has ${STOREY_RANGE.min} to ${STOREY_RANGE.max} storeys.`]
  }
  if (!isIntegerInRange(settings.climateZone, CLIMATE_ZONE_RANGE)) {
    return [`The climate zone must be from ${CLIMATE_ZONE_RANGE.min} to ${CLIMATE_ZONE_RANGE.max}.`]
  }
  return null
}

export function findComponentCountError(componentCount: number): Message | null {
  if (componentCount <= MAX_COMPONENT_COUNT) return null
  return [
    "A project holds up to ",
    createQuantity(MAX_COMPONENT_COUNT, "count"),
    " components, and this would make ",
    createQuantity(componentCount, "count"),
    ". Delete some first.",
  ]
}

import type { HouseSettings } from "../project"
import { createQuantity, isAtLeast, isAtMost, type Message, type QuantityRange } from "../units"

export const FOOTPRINT_RANGE_M = { min: 4, max: 30 }
export const STOREY_RANGE = { min: 1, max: 3 }
const CLIMATE_ZONE_RANGE = { min: 1, max: 8 }
export const TUTORIAL_STEP_COUNT = 14
export const MAX_COMPONENT_COUNT = 2500

const MAX_NAME_LENGTH = 60

/** One character as a reader counts it: a flag, or a code point with its modifiers and joins. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200D.|[\u0300-\u036F]|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]){0,10}/gu

export type NameValidation =
  | { readonly isValid: true; readonly value: string }
  | { readonly isValid: false; readonly reason: string }

export function validateProjectName(text: string): NameValidation {
  const value = text.replace(/\s+/g, " ").trim()
  const characterCount = value.match(GRAPHEME_PATTERN)?.length ?? 0
  if (characterCount === 0) return { isValid: false, reason: "Enter a name for the project." }
  if (characterCount > MAX_NAME_LENGTH) {
    return {
      isValid: false,
      reason: `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${characterCount}.`,
    }
  }
  return { isValid: true, value }
}

export function isInRange(value: number, range: QuantityRange): boolean {
  return isAtLeast(value, range.min) && isAtMost(value, range.max)
}

export function isIntegerInRange(value: number, range: QuantityRange): boolean {
  return Number.isInteger(value) && isInRange(value, range)
}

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

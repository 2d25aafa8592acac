export const verticalZones = [
  "underground",
  "foundation",
  "floorCavity",
  "wallCavity",
  "room",
  "ceilingCavity",
  "roof",
] as const

export type VerticalZone = (typeof verticalZones)[number]

/** The floor of the excavation and the crawlspace, and the top of the footings. */
export const EXCAVATION_LEVEL_M = -0.5
/** Joists and subfloor. */
export const FLOOR_DEPTH_M = 0.3
export const WALL_HEIGHT_M = 2.45
export const STOREY_HEIGHT_M = WALL_HEIGHT_M + FLOOR_DEPTH_M

const FIRST_FLOOR_LEVEL_M = 0.8
const ROOF_RISE_PER_SPAN = 0.25
const MAX_ROOF_RISE_M = 5

/** Height of the top of a storey's subfloor above grade. */
export function getFloorLevelM(storey: number): number {
  return FIRST_FLOOR_LEVEL_M + (storey - 1) * STOREY_HEIGHT_M
}

/** The height that an item's `body.offsetM` is measured from. */
export function getZoneDatumM(zone: VerticalZone, storey: number): number {
  switch (zone) {
    case "underground":
      return EXCAVATION_LEVEL_M
    case "foundation":
      return 0
    case "floorCavity":
    case "wallCavity":
    case "room":
      return getFloorLevelM(storey)
    case "ceilingCavity":
    case "roof":
      return getFloorLevelM(storey) + WALL_HEIGHT_M
  }
}

/** A 6 in 12 gable, which flattens toward 4 in 12 on the widest houses. */
export function getRoofRiseM(spanM: number): number {
  return Math.min(spanM * ROOF_RISE_PER_SPAN, MAX_ROOF_RISE_M)
}

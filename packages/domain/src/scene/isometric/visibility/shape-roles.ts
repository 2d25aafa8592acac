import type { ShapeKind } from "../../../catalog"

/**
 * - `service` stays solid in X-ray.
 * - `frame` is made of members, and fades in X-ray.
 * - `surface` is a broad face. It fades further, and only a tap directly on it selects it.
 * - `infill` is a surface inside an assembly. It is omitted instead of faded, as the layers would
 *   add up to a haze.
 */
export type ShapeRole = "service" | "frame" | "surface" | "infill"

export const ROLES_BY_KIND: Readonly<Record<ShapeKind, ShapeRole>> = {
  assembly: "infill",
  backfill: "surface",
  bead: "infill",
  block: "frame",
  blocking: "infill",
  cabinet: "frame",
  cable: "service",
  deck: "surface",
  door: "frame",
  duct: "service",
  edgeInsulation: "infill",
  excavation: "surface",
  fasteners: "frame",
  fence: "frame",
  floorBatts: "infill",
  flooring: "infill",
  groundCover: "infill",
  gutter: "frame",
  header: "frame",
  joists: "frame",
  lawn: "surface",
  lining: "infill",
  looseFill: "infill",
  lot: "surface",
  marking: "frame",
  model: "service",
  paving: "surface",
  pipe: "service",
  post: "frame",
  rafters: "frame",
  rails: "frame",
  ridgeVent: "frame",
  rod: "service",
  roofSkin: "infill",
  roofVent: "service",
  room: "infill",
  shingles: "surface",
  siding: "surface",
  slab: "surface",
  solarArray: "surface",
  stair: "frame",
  stakeout: "frame",
  studWall: "frame",
  testPit: "frame",
  trench: "surface",
  truss: "frame",
  wallBatts: "infill",
  wallSkin: "infill",
  window: "frame",
}

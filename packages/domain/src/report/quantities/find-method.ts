import type { CatalogItem, ItemShape } from "../../catalog"
import { joistMethod, memberMethod, spacedCountMethod, studWallMethod } from "./framing-methods"
import { countMethod, lengthMethod } from "./product-methods"
import {
  insulationMethod,
  liningMethod,
  planAreaMethod,
  roofAreaMethod,
  wallAreaMethod,
} from "./surface-methods"
import type { MeasurementMethod } from "./types"
import { volumeMethod } from "./volume-method"

const UNMEASURED_SHAPES: readonly ItemShape[] = [
  "boundary",
  "marking",
  "stakeout",
  "room",
  "inspection",
  "gauge",
]

const SHAPES_BY_METHOD: readonly (readonly [MeasurementMethod, readonly ItemShape[]])[] = [
  [volumeMethod, ["concrete", "paving", "pit", "trench", "fill"]],
  [memberMethod, ["member", "header"]],
  [joistMethod, ["joists", "rafters"]],
  [studWallMethod, ["studWall"]],
  [spacedCountMethod, ["truss", "fasteners"]],
  [planAreaMethod, ["ground", "lawn", "deck", "membrane"]],
  [roofAreaMethod, ["roofPlane", "shingles", "rails"]],
  [wallAreaMethod, ["wallSkin", "siding"]],
  [liningMethod, ["lining"]],
  [insulationMethod, ["assembly"]],
]

function isInsulation({ traits, appearance }: CatalogItem): boolean {
  return traits.includes("insulation") || appearance.kind === "edgeInsulation"
}

/** Returns null for an item that is not a material, such as a room or an inspection. */
export function findMethod(item: CatalogItem): MeasurementMethod | null {
  if (UNMEASURED_SHAPES.includes(item.shape)) return null
  if (isInsulation(item)) return insulationMethod
  const method = SHAPES_BY_METHOD.find(([, shapes]) => shapes.includes(item.shape))?.[0]
  const isRun = item.placementKind === "line" || item.placementKind === "riser"
  return method ?? (isRun ? lengthMethod : countMethod)
}

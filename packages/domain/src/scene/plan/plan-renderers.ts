import type { CatalogItem, ItemShape } from "../../catalog"
import type { ComponentDraft } from "../../project"
import type { ScenePath } from "../types"
import {
  drawBatts,
  drawCable,
  drawDashedOutline,
  drawDuct,
  drawFasteners,
  drawFence,
  drawMember,
  drawPipe,
  drawTintedBody,
  drawWall,
  drawWallLayer,
} from "./draw-lines"
import { drawStair } from "./draw-stair"
import {
  drawBoundary,
  drawDottedOutline,
  drawFaintOutline,
  drawJoists,
  drawPaving,
  drawRails,
  drawRoofFraming,
  drawSolarArray,
  drawStakeout,
  drawSurface,
} from "./draw-surfaces"
import { drawDoor, drawSymbol, drawWindow } from "./draw-symbol"
import type { PlanStyle } from "./plan-style"
import { PLAN_SYMBOLS, type PlanSymbol } from "./plan-symbols"

/** In painting order. */
export const planLayers = [
  "site",
  "foundation",
  "surface",
  "framing",
  "duct",
  "pipe",
  "cable",
  "labelMask",
  "casework",
  "partition",
  "wall",
  "wallDetail",
  "opening",
  "fixture",
  "device",
] as const

type PlanLayer = (typeof planLayers)[number]

interface PlanRenderer {
  readonly layer: PlanLayer
  readonly drawPaths: (draft: ComponentDraft, style: PlanStyle) => ScenePath[]
}

function createSymbolRenderer(symbol: PlanSymbol, layer: PlanLayer = "device"): PlanRenderer {
  return { layer, drawPaths: (draft, style) => drawSymbol(symbol, draft, style) }
}

const SURFACE_RENDERER: PlanRenderer = { layer: "surface", drawPaths: drawSurface }
const OVERHEAD_RENDERER: PlanRenderer = { layer: "surface", drawPaths: drawDashedOutline }
const WALL_LAYER_RENDERER: PlanRenderer = { layer: "casework", drawPaths: drawWallLayer }

const RENDERERS_BY_SHAPE: Readonly<Record<ItemShape, PlanRenderer>> = {
  boundary: { layer: "site", drawPaths: drawBoundary },
  marking: { layer: "site", drawPaths: drawDottedOutline },
  pit: { layer: "site", drawPaths: drawDashedOutline },
  stakeout: { layer: "site", drawPaths: drawStakeout },
  fence: { layer: "site", drawPaths: drawFence },
  ground: { layer: "site", drawPaths: drawSurface },
  trench: { layer: "site", drawPaths: drawDashedOutline },
  fill: { layer: "site", drawPaths: drawTintedBody },
  lawn: { layer: "site", drawPaths: drawDottedOutline },
  paving: { layer: "site", drawPaths: drawPaving },
  concrete: { layer: "foundation", drawPaths: drawTintedBody },
  deck: { layer: "surface", drawPaths: drawFaintOutline },
  room: { layer: "surface", drawPaths: drawFaintOutline },
  lining: { layer: "surface", drawPaths: drawFaintOutline },
  membrane: SURFACE_RENDERER,
  roofPlane: OVERHEAD_RENDERER,
  shingles: OVERHEAD_RENDERER,
  gutter: OVERHEAD_RENDERER,
  ridgeVent: OVERHEAD_RENDERER,
  rails: { layer: "surface", drawPaths: drawRails },
  solarArray: { layer: "surface", drawPaths: drawSolarArray },
  joists: { layer: "surface", drawPaths: drawJoists },
  truss: { layer: "surface", drawPaths: drawRoofFraming },
  rafters: { layer: "surface", drawPaths: drawRoofFraming },
  member: { layer: "framing", drawPaths: drawMember },
  duct: { layer: "duct", drawPaths: drawDuct },
  pipe: { layer: "pipe", drawPaths: drawPipe },
  cable: { layer: "cable", drawPaths: drawCable },
  stair: { layer: "casework", drawPaths: drawStair },
  cabinet: { layer: "casework", drawPaths: drawTintedBody },
  wallSkin: WALL_LAYER_RENDERER,
  siding: WALL_LAYER_RENDERER,
  assembly: WALL_LAYER_RENDERER,
  studWall: { layer: "partition", drawPaths: drawWall },
  header: { layer: "wallDetail", drawPaths: drawTintedBody },
  fasteners: { layer: "wallDetail", drawPaths: drawFasteners },
  insulation: { layer: "wallDetail", drawPaths: drawBatts },
  bead: { layer: "wallDetail", drawPaths: drawCable },
  window: { layer: "opening", drawPaths: drawWindow },
  door: { layer: "opening", drawPaths: drawDoor },
  range: createSymbolRenderer(PLAN_SYMBOLS.range, "fixture"),
  laundry: createSymbolRenderer(PLAN_SYMBOLS.laundry, "fixture"),
  airHandler: createSymbolRenderer(PLAN_SYMBOLS.airHandler, "fixture"),
  heatPump: createSymbolRenderer(PLAN_SYMBOLS.fan, "fixture"),
  tank: createSymbolRenderer(PLAN_SYMBOLS.tank, "fixture"),
  sink: createSymbolRenderer(PLAN_SYMBOLS.sink, "fixture"),
  basin: createSymbolRenderer(PLAN_SYMBOLS.basin, "fixture"),
  toilet: createSymbolRenderer(PLAN_SYMBOLS.toilet, "fixture"),
  tub: createSymbolRenderer(PLAN_SYMBOLS.tub, "fixture"),
  inspection: createSymbolRenderer(PLAN_SYMBOLS.inspection),
  gauge: createSymbolRenderer(PLAN_SYMBOLS.gauge),
  meter: createSymbolRenderer(PLAN_SYMBOLS.meter),
  enclosure: createSymbolRenderer(PLAN_SYMBOLS.enclosure),
  rod: createSymbolRenderer(PLAN_SYMBOLS.rod),
  device: createSymbolRenderer(PLAN_SYMBOLS.device),
  outlet: createSymbolRenderer(PLAN_SYMBOLS.outlet),
  light: createSymbolRenderer(PLAN_SYMBOLS.light),
  grille: createSymbolRenderer(PLAN_SYMBOLS.grille),
  fan: createSymbolRenderer(PLAN_SYMBOLS.fan),
  hood: createSymbolRenderer(PLAN_SYMBOLS.hood),
  valve: createSymbolRenderer(PLAN_SYMBOLS.valve),
  sprinklerHead: createSymbolRenderer(PLAN_SYMBOLS.sprinklerHead),
  sign: createSymbolRenderer(PLAN_SYMBOLS.sign),
  detector: createSymbolRenderer(PLAN_SYMBOLS.detector),
  bell: createSymbolRenderer(PLAN_SYMBOLS.bell),
  charger: createSymbolRenderer(PLAN_SYMBOLS.charger),
}

/** Shapes that are usually lines, when they stand upright. */
const RISER_RENDERERS_BY_SHAPE: Readonly<Partial<Record<ItemShape, PlanRenderer>>> = {
  member: createSymbolRenderer(PLAN_SYMBOLS.post),
  duct: createSymbolRenderer(PLAN_SYMBOLS.grille),
  pipe: createSymbolRenderer(PLAN_SYMBOLS.pipeRiser),
}

/** Shapes that are usually lines, when they cover an area. */
const AREA_RENDERERS_BY_SHAPE: Readonly<Partial<Record<ItemShape, PlanRenderer>>> = {
  concrete: SURFACE_RENDERER,
  fill: SURFACE_RENDERER,
  assembly: SURFACE_RENDERER,
  insulation: SURFACE_RENDERER,
}

export function getPlanRenderer(item: CatalogItem): PlanRenderer {
  const renderer = RENDERERS_BY_SHAPE[item.shape]
  if (item.placementKind === "riser") return RISER_RENDERERS_BY_SHAPE[item.shape] ?? renderer
  if (item.placementKind === "area") return AREA_RENDERERS_BY_SHAPE[item.shape] ?? renderer
  if (item.traits.includes("foundationWall")) return RENDERERS_BY_SHAPE.member
  if (item.traits.includes("bearingWall")) return { ...renderer, layer: "wall" }
  const isInsideWall = renderer.layer === "framing" && item.verticalZone === "wallCavity"
  return isInsideWall ? RENDERERS_BY_SHAPE.bead : renderer
}

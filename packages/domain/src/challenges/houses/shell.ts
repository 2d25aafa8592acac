import type { ItemId } from "../../catalog"
import { type Axis, type CompassDirection, expandRectangle } from "../../geometry"
import { getFootprint, type HouseSettings } from "../../project"
import { getDefaultLayers } from "../../reference"
import type { StartingComponent } from "../types"
import {
  type ComponentFields,
  type Coordinates,
  createArea,
  createLine,
  createPoint,
} from "./create-component"

/** One closed line around the footprint. */
function createPerimeter(
  itemId: ItemId,
  { widthM, depthM }: HouseSettings,
  fields?: ComponentFields,
): StartingComponent {
  return createLine(
    itemId,
    [
      [0, 0],
      [widthM, 0],
      [widthM, depthM],
      [0, depthM],
      [0, 0],
    ],
    fields,
  )
}

/** One line for each side of the footprint, with an id such as "strip-footing/1-south". */
function createSides(
  itemId: ItemId,
  { widthM, depthM }: HouseSettings,
  fields: ComponentFields = {},
): StartingComponent[] {
  const verticesBySide: Record<CompassDirection, Coordinates[]> = {
    north: [
      [0, 0],
      [widthM, 0],
    ],
    east: [
      [widthM, 0],
      [widthM, depthM],
    ],
    south: [
      [0, depthM],
      [widthM, depthM],
    ],
    west: [
      [0, 0],
      [0, depthM],
    ],
  }
  return Object.entries(verticesBySide).map(([side, vertices]) =>
    createLine(itemId, vertices, { id: `${itemId}/${fields.storey ?? 1}-${side}`, ...fields }),
  )
}

function createSiteWork(settings: HouseSettings): StartingComponent[] {
  const { widthM, depthM } = settings
  const footprint = getFootprint(settings)
  return [
    createArea("lot-boundary", expandRectangle(footprint, 2.5)),
    createArea("utility-locate", { x: -2, y: depthM + 1, w: 3, h: 1.25 }),
    createPoint("soil-test-pit", [-1.5, 1]),
    createLine("silt-fence", [
      [-2.25, depthM],
      [-2.25, -2.25],
      [widthM + 2.25, -2.25],
    ]),
    createArea("rough-grading", expandRectangle(footprint, 1.25)),
    createArea("building-stakeout", expandRectangle(footprint, 1)),
    createArea("foundation-excavation", expandRectangle(footprint, 0.75)),
    createPerimeter("footing-trench", settings),
  ]
}

/** The site work and a crawlspace foundation, up to the anchor bolts. */
export function createFoundation(
  settings: HouseSettings,
  footingInputs: StartingComponent["inputs"] = {},
): StartingComponent[] {
  return [
    ...createSiteWork(settings),
    ...createSides("strip-footing", settings, { inputs: footingInputs }),
    ...createSides("foundation-wall", settings),
    createPerimeter("anchor-bolt", settings),
  ]
}

/** A crawlspace post and its pad, with the ids "post/<label>" and "pad-footing/<label>". */
export function createPier(
  label: string,
  center: Coordinates,
  padWidthM: number,
): StartingComponent[] {
  return [
    createPoint("pad-footing", center, {
      id: `pad-footing/${label}`,
      inputs: { widthM: padWidthM },
    }),
    createPoint("post", center, { id: `post/${label}` }),
  ]
}

function getShorterAxis({ widthM, depthM }: HouseSettings): Axis {
  return widthM < depthM ? "x" : "y"
}

/** Joists across the shorter side, without a subfloor. */
export function createFloorFraming(settings: HouseSettings, storey: number): StartingComponent[] {
  return [
    ...(storey === 1 ? [createPerimeter("sill-plate", settings)] : []),
    createArea("floor-joist", getFootprint(settings), {
      id: `floor-joist/${storey}`,
      storey,
      selectedOptions: { spanDirection: getShorterAxis(settings), section: "spf-1-2x10" },
    }),
    createPerimeter("rim-joist", settings, { id: `rim-joist/${storey}`, storey }),
  ]
}

/** The floor and exterior stud walls of storey 1. */
export function createGroundStorey(settings: HouseSettings): StartingComponent[] {
  return [
    ...createFloorFraming(settings, 1),
    createArea("subfloor", getFootprint(settings)),
    ...createSides("exterior-stud-wall", settings),
  ]
}

/** A one-storey house from the site to the roof sheathing. Its floor still needs a girder. */
export function createFrame(settings: HouseSettings): StartingComponent[] {
  const footprint = getFootprint(settings)
  const spanDirection = getShorterAxis(settings)
  return [
    ...createFoundation(settings),
    createPerimeter("backfill", settings),
    ...createGroundStorey(settings),
    ...createSides("wall-sheathing", settings),
    createArea("roof-truss", footprint, { selectedOptions: { spanDirection } }),
    createArea("roof-sheathing", footprint),
  ]
}

/** House wrap, siding, an insulated shingle roof and the finished ground. */
export function createExterior(settings: HouseSettings): StartingComponent[] {
  const footprint = getFootprint(settings)
  return [
    ...createSides("water-resistive-barrier", settings),
    ...createSides("lap-siding", settings),
    createArea("roof-underlayment", footprint),
    createArea("asphalt-shingle", footprint),
    createArea("roof-assembly", footprint, {
      layers: getDefaultLayers("roof", settings.climateZone),
    }),
    createArea("final-grading", expandRectangle(footprint, 2.5)),
  ]
}

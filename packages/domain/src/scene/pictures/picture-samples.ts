import { getCatalogItem, type ItemId, type ShapeKind } from "../../catalog"
import { getCenter } from "../../geometry"
import {
  type ComponentDraft,
  createDraft,
  getFootprint,
  type HouseSettings,
  positionAt,
  withOptions,
  withPath,
  withRectangle,
} from "../../project"

/** A small piece of house that shows an item. Areas fill it and lines run along its front edge. */
export interface PictureSample {
  readonly widthM: number
  readonly depthM: number
  /** Items drawn in grey around the subject, to show where it belongs. */
  readonly contextItemIds?: readonly ItemId[]
  /** Width of the turf around the sample. Absent means no ground. */
  readonly yardM?: number
  /** Lines run through the middle instead, which on a roof is the ridge. */
  readonly isCentered?: boolean
  /** The subject stops short of the right edge, to show the context behind it. */
  readonly isCutBack?: boolean
  readonly selectedOptions?: Readonly<Record<string, string>>
}

const MEMBER: PictureSample = { widthM: 1.3, depthM: 1.3 }
const FLOOR: PictureSample = { widthM: 1.7, depthM: 1.7 }
const SITE: PictureSample = { widthM: 2.8, depthM: 2.8, yardM: 0.3 }
const WALL: PictureSample = {
  widthM: 2.44,
  depthM: 2,
  isCutBack: true,
  contextItemIds: ["exterior-stud-wall"],
}
const ROOF_FRAME: PictureSample = {
  widthM: 4.4,
  depthM: 1.3,
  selectedOptions: { spanDirection: "x" },
}
const ROOF: PictureSample = {
  widthM: 2.4,
  depthM: 3.4,
  isCentered: true,
  contextItemIds: ["roof-truss"],
}
const SHINGLED_ROOF: PictureSample = {
  ...ROOF,
  widthM: 3.3,
  contextItemIds: ["roof-truss", "asphalt-shingle"],
}

const SAMPLES_BY_KIND: Readonly<Partial<Record<ShapeKind, PictureSample>>> = {
  backfill: { widthM: 2, depthM: 0.1, yardM: 1, contextItemIds: ["foundation-wall"] },
  cabinet: { widthM: 1.5, depthM: 1 },
  deck: { ...FLOOR, isCutBack: true, contextItemIds: ["floor-joist"] },
  edgeInsulation: { ...MEMBER, contextItemIds: ["foundation-wall"] },
  excavation: { widthM: 1.6, depthM: 1.6, yardM: 0.9 },
  fence: { widthM: 3, depthM: 0.6, yardM: 0.4, isCentered: true },
  floorBatts: { ...FLOOR, contextItemIds: ["floor-joist"] },
  flooring: { ...FLOOR, isCutBack: true, contextItemIds: ["floor-joist", "subfloor"] },
  joists: { widthM: 1.3, depthM: 1.6 },
  lining: { ...WALL, contextItemIds: ["partition-wall"] },
  looseFill: { ...ROOF_FRAME, widthM: 3, depthM: 1.4, contextItemIds: ["rafter"] },
  lot: { ...SITE, yardM: 0.1 },
  marking: SITE,
  paving: { ...SITE, depthM: 4.2 },
  rafters: { ...ROOF_FRAME, widthM: 3, depthM: 1.7 },
  ridgeVent: SHINGLED_ROOF,
  roofSkin: ROOF,
  shingles: ROOF,
  siding: WALL,
  solarArray: SHINGLED_ROOF,
  stair: { widthM: 1.3, depthM: 3.6, selectedOptions: { facing: "north" } },
  stakeout: { widthM: 4.6, depthM: 4.6, yardM: 0.3 },
  studWall: { widthM: 2.44, depthM: 2 },
  testPit: { widthM: 1, depthM: 2.2, yardM: 0.5, isCentered: true },
  trench: { widthM: 1.8, depthM: 0.1, yardM: 0.7 },
  truss: { ...ROOF_FRAME, depthM: 0.02 },
  wallBatts: WALL,
  wallSkin: WALL,
}

export function getPictureSample(itemId: ItemId): PictureSample {
  return SAMPLES_BY_KIND[getCatalogItem(itemId).appearance.kind] ?? MEMBER
}

export function getSampleSettings({ widthM, depthM }: PictureSample): HouseSettings {
  return { widthM, depthM, storeys: 1, climateZone: 4 }
}

export function createSampleDraft(itemId: ItemId, sample: PictureSample): ComponentDraft {
  const settings = getSampleSettings(sample)
  const footprint = getFootprint(settings)
  const draft = withOptions(createDraft(itemId, settings), sample.selectedOptions ?? {})
  const y = sample.isCentered ? footprint.h / 2 : footprint.h
  switch (getCatalogItem(itemId).placementKind) {
    case "area":
      return withRectangle(draft, footprint)
    case "line":
      return withPath(draft, [
        { x: 0, y },
        { x: footprint.w, y },
      ])
    case "point":
    case "riser":
      return positionAt(draft, { x: getCenter(footprint).x, y })
  }
}

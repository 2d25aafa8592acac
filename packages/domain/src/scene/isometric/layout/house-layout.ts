import { getCatalogItem, hasTrait, type ItemId, type ShapeKind } from "../../../catalog"
import { haveSameElements, memoizeByKey } from "../../../collections"
import { getCenter, type Rectangle, type StraightRun, uniteRectangles } from "../../../geometry"
import { type ComponentDraft, getFootprint } from "../../../project"
import type { FootprintSize, Sign } from "../drawing"
import { type Gable, listGables } from "./gables"
import { getShapeKind } from "./get-shape-kind"
import { listOpenings, type Opening } from "./openings"
import { findOutwardSide, getRuns, type Run } from "./runs"
import { listWalls, type Wall } from "./walls"

/** The kinds whose position changes the shape of other components. */
const LAYOUT_KINDS: ReadonlySet<ShapeKind> = new Set<ShapeKind>([
  "block",
  "door",
  "header",
  "paving",
  "rafters",
  "slab",
  "stair",
  "studWall",
  "truss",
  "window",
])

/** What one component's shape may know about the rest of the house. */
export interface HouseLayout {
  readonly footprint: Rectangle
  /** The footprint, and any walls that were built beyond it. */
  readonly outline: Rectangle
  /** The components that the layout was derived from. */
  readonly sources: readonly ComponentDraft[]
  readonly gables: readonly Gable[]
  readonly foundationWalls: readonly Wall[]
  readonly getWalls: (storey: number) => readonly Wall[]
  readonly getOutwardSide: (run: StraightRun, storey: number) => Sign
  readonly getOpenings: (storey: number) => readonly Opening[]
  readonly getRectangles: (kind: ShapeKind, storey: number) => readonly Rectangle[]
  readonly getItemRuns: (itemId: ItemId, storey: number) => readonly Run[]
}

export function isOutdoorEquipment(draft: ComponentDraft): boolean {
  const { appearance, verticalZone } = getCatalogItem(draft.itemId)
  return appearance.kind === "model" && verticalZone === "foundation"
}

function selectLayoutSources(drafts: readonly ComponentDraft[]): ComponentDraft[] {
  return drafts.filter(
    (draft) => LAYOUT_KINDS.has(getShapeKind(draft)) || isOutdoorEquipment(draft),
  )
}

export function createHouseLayout(
  size: FootprintSize,
  sources: readonly ComponentDraft[],
): HouseLayout {
  const footprint = getFootprint(size)
  const center = getCenter(footprint)
  const selectSources = (storey: number, ...kinds: ShapeKind[]): ComponentDraft[] =>
    sources.filter((draft) => draft.storey === storey && kinds.includes(getShapeKind(draft)))
  const getWalls = memoizeByKey((storey: number) =>
    listWalls(selectSources(storey, "studWall"), center),
  )
  const getPerimeter = memoizeByKey((storey: number) =>
    getWalls(storey).filter((wall) => wall.isExterior),
  )
  return {
    footprint,
    outline: uniteRectangles([footprint, ...selectSources(1, "studWall")]),
    sources,
    gables: listGables(sources.filter((draft) => hasTrait(draft.itemId, "roofFraming"))),
    foundationWalls: listWalls(
      sources.filter((draft) => hasTrait(draft.itemId, "foundationWall")),
      center,
    ),
    getWalls,
    getOutwardSide: (run, storey) => findOutwardSide(run, getPerimeter(storey), center),
    getOpenings: memoizeByKey((storey: number) =>
      listOpenings(selectSources(storey, "window", "door", "header"), getWalls(storey)),
    ),
    getRectangles: memoizeByKey((kind: ShapeKind, storey: number) =>
      selectSources(storey, kind).map(({ x, y, w, h }) => ({ x, y, w, h })),
    ),
    getItemRuns: memoizeByKey((itemId: ItemId, storey: number) =>
      sources
        .filter((draft) => draft.itemId === itemId && draft.storey === storey)
        .flatMap(getRuns),
    ),
  }
}

let latestLayout: HouseLayout | null = null

/** Returns the previous layout object until a source changes, so most edits revalidate no shape. */
export function getHouseLayout(
  size: FootprintSize,
  drafts: readonly ComponentDraft[],
): HouseLayout {
  const sources = selectLayoutSources(drafts)
  if (
    latestLayout?.footprint.w !== size.widthM ||
    latestLayout.footprint.h !== size.depthM ||
    !haveSameElements(latestLayout.sources, sources)
  ) {
    latestLayout = createHouseLayout(size, sources)
  }
  return latestLayout
}

import { getCatalogItem } from "../../catalog"
import {
  type Box,
  createBox,
  EPSILON_M,
  expandRectangle,
  getBoundingRectangle,
  getBoxRectangle,
  getCorners,
  getPointDistance,
  type Point,
  uniteRectangles,
} from "../../geometry"
import {
  type ComponentDraft,
  getComponentBoxes,
  getElevationRange,
  type HouseSettings,
} from "../../project"
import { clampValue } from "../../units"
import { formatPolyline, SCENE_PALETTES } from "../common"
import {
  closeOutline,
  createPart,
  createSheet,
  drawBoxes,
  expandBox,
  HOUSE_FRAME,
  intersectBoxes,
  LAYERS,
  projectViewPoint,
  uniteBoxes,
  type Vector3,
  type View,
} from "../isometric/drawing"
import { createHouseLayout } from "../isometric/layout"
import { createViewPart, paintParts } from "../isometric/rendering"
import { listStraightTubes } from "../isometric/shapes"
import type { Scene, SceneTheme } from "../types"
import { listConflictParts } from "./conflict-parts"
import { getPictureBounds } from "./get-picture-bounds"

/** How much of each component is shown beyond the overlap. */
const REACH_M = 1.5
const MARKER_MARGIN_M = 0.05
const MARKER_OPACITY = 0.7
const MARKER_COLOR = "#ff4545"
const NOMINAL_SCALE = 70
const PREVIEW_LINE = { strokeWidth: 0.028, strokeDasharray: "0.08 0.09" }

interface ConflictSceneOptions {
  readonly settings: HouseSettings
  readonly componentA: ComponentDraft
  readonly componentB: ComponentDraft
  /** One of the two components as Reroute or Resize would leave it. */
  readonly preview: ComponentDraft | null
  readonly theme: SceneTheme
}

function findOverlap(first: ComponentDraft, second: ComponentDraft): Box | undefined {
  return getComponentBoxes(first).flatMap((firstBox) =>
    getComponentBoxes(second).flatMap((secondBox) => intersectBoxes(firstBox, secondBox) ?? []),
  )[0]
}

/** The centre line of a run or riser, or the outline of any other item's base. */
function listPreviewVertices(preview: ComponentDraft): Vector3[] {
  const { placementKind } = getCatalogItem(preview.itemId)
  if (placementKind === "line" || placementKind === "riser")
    return listStraightTubes(preview).flatMap(({ start, end }) => [start, end])
  const { x, y, w, h } = preview
  return closeOutline(createSheet([x, x + w], [y, y + h], getElevationRange(preview).minZ))
}

/** The plan positions that `preview` adds, which the picture must include. */
function listNewPositions(
  preview: ComponentDraft,
  originals: readonly ComponentDraft[],
): readonly Point[] {
  const oldVertices = originals.flatMap((original) => original.path ?? [])
  return (preview.path ?? getCorners(preview)).filter((vertex) =>
    oldVertices.every((oldVertex) => getPointDistance(vertex, oldVertex) > EPSILON_M),
  )
}

/** A close-up of two components that overlap, with the overlap in red and the preview dashed. */
export function buildConflictScene({
  settings,
  componentA,
  componentB,
  preview,
  theme,
}: ConflictSceneOptions): Scene {
  const components = [componentA, componentB]
  const overlap = findOverlap(componentA, componentB)
  const focus = overlap ?? uniteBoxes(components.flatMap(getComponentBoxes))
  const surroundings = expandBox(focus, REACH_M)
  const region = createBox(
    getBoundingRectangle([
      ...getCorners(getBoxRectangle(surroundings)),
      ...(preview ? listNewPositions(preview, components) : []),
    ]),
    surroundings.minZ,
    surroundings.maxZ,
  )

  const view: View = {
    ...settings,
    rotation: 0,
    theme,
    scale: NOMINAL_SCALE,
    resolutionM: 1 / NOMINAL_SCALE,
    isCloseUp: true,
  }
  const layout = createHouseLayout(settings, [])
  const viewParts = components
    .flatMap((component) => listConflictParts(component, layout, focus, region))
    .map((part) => createViewPart(part, view))
  const markers = (overlap ? [expandBox(overlap, MARKER_MARGIN_M)] : []).map((box) =>
    createViewPart(
      createPart(HOUSE_FRAME, box, LAYERS.object, (painter) =>
        drawBoxes(painter, [box], MARKER_COLOR, MARKER_OPACITY),
      ),
      view,
    ),
  )
  const paths = [...paintParts(viewParts), ...paintParts(markers)]
  const bounds = getPictureBounds([...viewParts, ...markers])
  if (!preview) return { paths, labels: [], bounds }

  const previewPoints = listPreviewVertices(preview).map(([x, y, z]) =>
    projectViewPoint(
      { x: clampValue(x, region.minX, region.maxX), y: clampValue(y, region.minY, region.maxY) },
      Math.min(z, region.maxZ),
    ),
  )
  return {
    paths: [
      ...paths,
      {
        d: formatPolyline(previewPoints),
        stroke: SCENE_PALETTES[theme].foreground,
        ...PREVIEW_LINE,
      },
    ],
    labels: [],
    bounds: uniteRectangles([
      bounds,
      expandRectangle(getBoundingRectangle(previewPoints), PREVIEW_LINE.strokeWidth),
    ]),
  }
}

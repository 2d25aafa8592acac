import { getCatalogItem, type ItemId } from "../../catalog"
import { memoizeByKey } from "../../collections"
import { expandRectangle } from "../../geometry"
import { getFootprint } from "../../project"
import { mergePaths, mixColors } from "../common"
import {
  getItemColor,
  HOUSE_FRAME,
  isGroundLayer,
  LAYERS,
  type Part,
  projectViewBox,
  uniteBoxes,
  type View,
} from "../isometric/drawing"
import { createHouseLayout } from "../isometric/layout"
import { MODELS_BY_NAME } from "../isometric/models"
import {
  createViewPart,
  drawMarks,
  formatMark,
  NO_CLIP,
  paintParts,
  styleMark,
  type ViewPart,
} from "../isometric/rendering"
import { createModelPart, createSitePart, getParts } from "../isometric/shapes"
import type { Scene, ScenePath, SceneTheme } from "../types"
import { getPictureBounds } from "./get-picture-bounds"
import { createSampleDraft, getPictureSample, getSampleSettings } from "./picture-samples"

/** Lines are as heavy as in a picture of this size, which suits both a list row and a card. */
const NOMINAL_SIZE_PT = 90
/** Coordinates stay exact when a card shows the picture this many times its nominal size. */
const MAX_ENLARGEMENT = 4
const FULL_RESOLUTION_M = 0.001
const SAMPLE_GROUND_DEPTH_M = 0.55
/** A layer on a wall covers this share of the sample, so that the studs behind it show. */
const COVERED_WIDTH_RATIO = 2 / 3
const SILHOUETTE = { color: "#a9a9a9", widthPt: 0.9 }
const CONTEXT_GREY_RATIO = 0.72
const CONTEXT_GREYS: Readonly<Record<SceneTheme, string>> = { light: "#9da0a6", dark: "#55585e" }

interface PictureParts {
  readonly subjectParts: readonly Part[]
  readonly contextParts: readonly Part[]
  /** Parts are cut off below this elevation. */
  readonly groundLevelM: number
}

function listPictureParts(itemId: ItemId): PictureParts {
  const { model } = getCatalogItem(itemId).appearance
  if (model) {
    const part = createModelPart(
      HOUSE_FRAME,
      MODELS_BY_NAME[model],
      LAYERS.object,
      getItemColor(itemId),
    )
    return { subjectParts: [part], contextParts: [], groundLevelM: NO_CLIP.minZ }
  }
  const sample = getPictureSample(itemId)
  const settings = getSampleSettings(sample)
  const subject = createSampleDraft(
    itemId,
    sample.isCutBack ? { ...sample, widthM: sample.widthM * COVERED_WIDTH_RATIO } : sample,
  )
  const context = (sample.contextItemIds ?? []).map((contextItemId) =>
    createSampleDraft(contextItemId, sample),
  )
  const layout = createHouseLayout(settings, [subject, ...context])
  const subjectParts = getParts(subject, layout)
  const contextParts = context.flatMap((draft) => getParts(draft, layout))
  if (sample.yardM === undefined) return { subjectParts, contextParts, groundLevelM: NO_CLIP.minZ }

  // The turf is lowered to the subject's own ground, such as the floor of the excavation.
  const surfaceM = subjectParts.find((part) => isGroundLayer(part.layer))?.box.maxZ ?? 0
  const site = createSitePart(
    expandRectangle(getFootprint(settings), sample.yardM),
    SAMPLE_GROUND_DEPTH_M,
  )
  const ground = { ...site, frame: { ...site.frame, elevationM: surfaceM } }
  return { subjectParts: [ground, ...subjectParts], contextParts, groundLevelM: surfaceM }
}

/** A thin line around the whole picture, without which white trim vanishes on a light tile. */
function outlineFaces(viewParts: readonly ViewPart[], { scale }: View): ScenePath {
  const faces = viewParts.flatMap(drawMarks).filter((mark) => mark.strokeWidth === 0)
  return {
    d: faces.map((mark) => formatMark(mark, scale * MAX_ENLARGEMENT)).join(""),
    stroke: SILHOUETTE.color,
    strokeWidth: SILHOUETTE.widthPt / scale,
  }
}

/** The picture of a catalog item, for its row in the catalog and its card. */
export const buildItemPicture = memoizeByKey((itemId: ItemId, theme: SceneTheme): Scene => {
  const { subjectParts, contextParts, groundLevelM } = listPictureParts(itemId)
  const extent = projectViewBox(uniteBoxes(subjectParts.map((part) => part.box)))
  const view: View = {
    widthM: 0,
    depthM: 0,
    rotation: 0,
    // The light theme's turf stands out on a tile of either theme.
    theme: "light",
    scale: NOMINAL_SIZE_PT / Math.max(extent.w, extent.h),
    resolutionM: FULL_RESOLUTION_M,
    isCloseUp: true,
  }
  const context = contextParts.map((part) =>
    createViewPart(part, view, { ...NO_CLIP, minZ: groundLevelM }),
  )
  const viewParts = [...context, ...subjectParts.map((part) => createViewPart(part, view))]
  const getColor = (viewPart: ViewPart, color: string): string =>
    context.includes(viewPart) ? mixColors(color, CONTEXT_GREYS[theme], CONTEXT_GREY_RATIO) : color
  const paths = paintParts(viewParts, (viewPart) =>
    drawMarks(viewPart).map((mark) =>
      styleMark({ ...mark, color: getColor(viewPart, mark.color) }, view.scale * MAX_ENLARGEMENT),
    ),
  )
  const silhouette = theme === "light" ? mergePaths([outlineFaces(viewParts, view)]) : []
  return { paths: [...silhouette, ...paths], labels: [], bounds: getPictureBounds(viewParts) }
})

import { hasTrait } from "../../catalog"
import { type Box, createBox, createCenteredRectangle, getCenter } from "../../geometry"
import {
  type ComponentDraft,
  getComponentBoxes,
  getElevationRange,
  type HouseSettings,
} from "../../project"
import { formatPolyline, SCENE_PALETTES, shadeColor } from "../common"
import {
  drawBoxes,
  expandBox,
  getItemColor,
  HOUSE_FRAME,
  intersectBoxes,
  LAYERS,
  createPart,
  type Part,
  projectViewBox,
  projectViewPoint,
  uniteBoxes,
  type Vector3,
  type View,
} from "../isometric/drawing"
import { createHouseLayout, getShapeKind } from "../isometric/layout"
import { createViewPart, paintParts } from "../isometric/rendering"
import { createBoxPart, getParts, listTubes } from "../isometric/shapes"
import type { Scene, SceneTheme } from "../types"
import { getPictureBounds } from "./get-picture-bounds"

export interface ConflictSceneOptions {
  readonly settings: HouseSettings
  readonly componentA: ComponentDraft
  readonly componentB: ComponentDraft
  readonly preview: ComponentDraft | null
  readonly theme: SceneTheme
}

export function buildConflictScene({
  settings,
  componentA,
  componentB,
  theme,
}: ConflictSceneOptions): Scene {
  const layout = createHouseLayout(settings, [])
  const view: View = {
    ...settings,
    rotation: 0,
    theme,
    scale: 80,
    resolutionM: 0.01,
    hasOpaqueSkins: true,
  }
  const viewParts = [componentA, componentB]
    .flatMap((draft) => getParts(draft, layout))
    .map((part) => createViewPart(part, view))
  return { paths: paintParts(viewParts), labels: [], bounds: getPictureBounds(viewParts) }
}

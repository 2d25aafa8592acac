import {
  convertToScreenPoint,
  getDrawnRegion,
  getResizeHandles,
  hasExtent,
} from "@housewright/domain/editing"
import { expandRectangle, intersectRectangles, type Point } from "@housewright/domain/geometry"
import { type ComponentDraft, getComponentIndex } from "@housewright/domain/project"
import {
  buildViewHighlight,
  drawHandles,
  isInView,
  SCENE_PALETTES,
  type SceneView,
} from "@housewright/domain/scene"
import { clampValue } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { ScenePaths } from "@/components/scene/scene-paths"

import { DimensionPill } from "./dimension-pill"
import { type LayerProps, SceneLayer } from "./scene-layer"
import type { ActiveTool } from "./use-active-tool"
import type { DragPreview } from "./use-canvas-tool"

interface ToolLayerProps extends LayerProps {
  readonly view: SceneView
  readonly tool: ActiveTool
  readonly dragPreview: DragPreview | null
}

interface HighlightProps extends LayerProps {
  readonly view: SceneView
  readonly drafts: readonly ComponentDraft[]
  readonly tone?: "foreground" | "pass" | "fail"
  readonly handlePositions?: readonly Point[]
}

/** Contains the halo, the handles and the symbols that are drawn larger than their parts. */
const HIGHLIGHT_MARGIN_PT = 16
const SELECTION_PILL_GAP_PT = 14
const FINGER_PILL_GAP_PT = 48
const PILL_EDGE_MARGIN_PT = 72

function Highlight({
  view,
  drafts,
  tone = "foreground",
  handlePositions = [],
  camera,
  viewport,
}: HighlightProps): ReactElement | null {
  if (drafts.length === 0) return null
  const { paths, bounds } = buildViewHighlight(view, drafts, SCENE_PALETTES[view.theme][tone])
  const region = intersectRectangles(
    expandRectangle(bounds, HIGHLIGHT_MARGIN_PT / view.scale),
    getDrawnRegion(camera, viewport),
  )
  if (!region) return null
  return (
    <SceneLayer testID="canvas-highlight" camera={camera} viewport={viewport} region={region}>
      <ScenePaths paths={[...paths, ...drawHandles(view, handlePositions)]} />
    </SceneLayer>
  )
}

function getPillAnchor(
  { camera, viewport }: LayerProps,
  draft: ComponentDraft,
  fingerPoint?: Point,
): Point {
  const { x, y } = convertToScreenPoint(
    camera,
    viewport,
    fingerPoint ?? { x: draft.x + draft.w / 2, y: draft.y },
  )
  if (!fingerPoint) return { x, y: y - SELECTION_PILL_GAP_PT }
  return {
    x: clampValue(x, PILL_EDGE_MARGIN_PT, viewport.width - PILL_EDGE_MARGIN_PT),
    y: y - FINGER_PILL_GAP_PT,
  }
}

/** Draws the selection, drag preview, connection targets or trace over the house. */
export function ToolLayer({
  tool,
  dragPreview,
  ...layerProps
}: ToolLayerProps): ReactElement | null {
  const { view } = layerProps
  const { componentsById } = getComponentIndex(view.components)
  const selectInView = (componentIds: readonly string[]): ComponentDraft[] =>
    componentIds
      .flatMap((id) => componentsById.get(id) ?? [])
      .filter((component) => isInView(view, component))

  if (tool.type === "connecting") {
    return (
      <>
        <Highlight
          {...layerProps}
          tone="pass"
          drafts={selectInView(tool.targets.map(({ id }) => id))}
        />
        <Highlight {...layerProps} drafts={selectInView([tool.component.id])} />
      </>
    )
  }
  if (tool.type === "tracing") {
    const stepIds = tool.traces.flatMap(({ steps }) => steps.map(({ componentId }) => componentId))
    const breakIds = tool.traces
      .filter(({ breakMessage }) => breakMessage)
      .flatMap(({ steps }) => steps.at(-1)?.componentId ?? [])
    return (
      <>
        <Highlight {...layerProps} drafts={selectInView(stepIds)} />
        <Highlight {...layerProps} tone="fail" drafts={selectInView(breakIds)} />
      </>
    )
  }

  const draft = dragPreview?.draft ?? (tool.type === "editing" ? tool.component : null)
  if (!draft) return null
  const isResizable = view.viewMode === "plan" && hasExtent(draft)
  const handles = isResizable ? getResizeHandles(draft) : []
  return (
    <>
      <Highlight
        {...layerProps}
        drafts={[draft]}
        handlePositions={handles.map(({ position }) => position)}
      />
      {isResizable && (
        <DimensionPill
          draft={draft}
          anchor={getPillAnchor(layerProps, draft, dragPreview?.fingerPoint)}
        />
      )}
    </>
  )
}

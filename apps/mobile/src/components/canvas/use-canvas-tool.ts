import { getCatalogItem } from "@housewright/domain/catalog"
import {
  applyEditDrag,
  createDragDraft,
  createTapDraft,
  type EditingContext,
  getDragRegions,
  TOUCH_REACH_PT,
} from "@housewright/domain/editing"
import { expandRectangle, type Point, type Rectangle } from "@housewright/domain/geometry"
import { type ComponentDraft, getCanvasBounds } from "@housewright/domain/project"
import { findComponentsAt, isInView, type SceneView } from "@housewright/domain/scene"
import { useRef, useState } from "react"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useHaptics } from "@/hooks/use-haptics"
import { useRunCommand } from "@/hooks/use-run-command"
import { useCanvasView } from "@/hooks/use-stores"

import type { ActiveTool } from "./use-active-tool"
import type { ToolHandlers } from "./use-canvas-gesture"
import { usePlaceDrafts } from "./use-place-drafts"

/** The result of the drag in progress. It reaches the document at release. */
export interface DragPreview {
  readonly draft: ComponentDraft
  readonly fingerPoint: Point
}

function getToolRegions(view: SceneView, tool: ActiveTool): Rectangle[] {
  if (view.viewMode !== "plan") return []
  if (tool.type === "editing") return getDragRegions(tool.component, view)
  if (tool.type !== "placing") return []
  return [expandRectangle(getCanvasBounds(view.settings), TOUCH_REACH_PT / view.scale)]
}

function createEditingContext(view: SceneView, editedDraft: ComponentDraft): EditingContext {
  const neighbors = view.components.filter(
    (component) => component !== editedDraft && isInView(view, component),
  )
  return { settings: view.settings, neighbors, scale: view.scale }
}

function applyDrag(
  view: SceneView,
  tool: ActiveTool,
  startPoint: Point,
  point: Point,
): ComponentDraft | null {
  if (tool.type === "placing") {
    return createDragDraft(tool.draft, startPoint, point, createEditingContext(view, tool.draft))
  }
  if (tool.type !== "editing") return null
  return applyEditDrag(
    tool.component,
    startPoint,
    point,
    createEditingContext(view, tool.component),
  )
}

/** Turns taps and drags into selections, drag previews and commands. */
export function useCanvasTool(
  view: SceneView,
  tool: ActiveTool,
): { toolHandlers: ToolHandlers; dragPreview: DragPreview | null } {
  const navigation = useAppNavigation()
  const selectComponent = useCanvasView((state) => state.selectComponent)
  const runCommand = useRunCommand()
  const placeDrafts = usePlaceDrafts()
  const playHaptic = useHaptics()
  const [dragPreview, setDragPreview] = useState<DragPreview | null>(null)
  const previewBoundsKey = useRef<string | null>(null)

  function selectAt(point: Point): void {
    const components = findComponentsAt(view, point)
    const [first] = components
    // Surfaces lie under every point of a house, so a tap on one first clears the selection.
    const isOffSelection = tool.type === "editing" && first !== tool.component
    if (!first || (isOffSelection && getCatalogItem(first.itemId).placementKind === "area")) {
      selectComponent(null)
    } else if (components.length === 1) {
      selectComponent(first.id)
    } else {
      navigation.navigate("ComponentChooser", { componentIds: components.map(({ id }) => id) })
    }
  }

  function handleTap(point: Point): void {
    if (!navigation.isFocused()) return
    if (tool.type === "placing") {
      placeDrafts([createTapDraft(tool.draft, point, createEditingContext(view, tool.draft))])
    } else if (tool.type === "connecting") {
      const [target] = findComponentsAt(
        { ...view, components: tool.targets, activeDisciplineId: null },
        point,
      )
      if (!target) return
      selectComponent(tool.component.id)
      runCommand({ type: "connect", componentId: tool.component.id, targetId: target.id })
    } else {
      selectAt(point)
    }
  }

  function handleDragUpdate(startPoint: Point, fingerPoint: Point): void {
    const draft = applyDrag(view, tool, startPoint, fingerPoint)
    if (!draft) return
    const boundsKey = [draft.x, draft.y, draft.w, draft.h].join()
    if (boundsKey === previewBoundsKey.current) return
    previewBoundsKey.current = boundsKey
    playHaptic("light")
    setDragPreview({ draft, fingerPoint })
  }

  function clearDragPreview(): void {
    previewBoundsKey.current = null
    setDragPreview(null)
  }

  function handleDragEnd(startPoint: Point, endPoint: Point): void {
    clearDragPreview()
    const draft = applyDrag(view, tool, startPoint, endPoint)
    if (!draft) return
    if (tool.type !== "editing") placeDrafts([draft])
    else runCommand({ type: "edit", edits: [{ componentId: tool.component.id, draft }] })
  }

  const toolHandlers = {
    dragRegions: getToolRegions(view, tool),
    onTap: handleTap,
    onDragUpdate: handleDragUpdate,
    onDragEnd: handleDragEnd,
    onDragCancel: clearDragPreview,
  }
  return { toolHandlers, dragPreview }
}

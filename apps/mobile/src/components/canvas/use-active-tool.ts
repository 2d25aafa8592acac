import { type Trace, traceComponent } from "@housewright/domain/analysis"
import { listConnections } from "@housewright/domain/commands"
import { moveDraftToStorey } from "@housewright/domain/editing"
import type { ComponentDraft, PlacedComponent } from "@housewright/domain/project"
import { isInView } from "@housewright/domain/scene"

import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"

import { useSceneView } from "./use-scene-view"

export type ActiveTool =
  | { readonly type: "idle" }
  | { readonly type: "placing"; readonly draft: ComponentDraft }
  | { readonly type: "editing"; readonly component: PlacedComponent }
  | {
      readonly type: "connecting"
      readonly component: PlacedComponent
      readonly targets: readonly PlacedComponent[]
    }
  | {
      readonly type: "tracing"
      readonly component: PlacedComponent
      readonly traces: readonly Trace[]
    }

const IDLE_TOOL: ActiveTool = { type: "idle" }

/** The canvas tool resolved against the document. It is idle when its component is gone or hidden. */
export function useActiveTool(): ActiveTool {
  const document = useDocument()
  const view = useSceneView()
  const tool = useCanvasView((state) => state.tool)

  if (tool.type === "idle") return IDLE_TOOL
  if (tool.type === "placing") {
    if (view.viewMode !== "plan") return IDLE_TOOL
    return { type: "placing", draft: moveDraftToStorey(tool.draft, view.storey, view.settings) }
  }
  const component = document.analysis.index.componentsById.get(tool.componentId)
  if (!component) return IDLE_TOOL
  switch (tool.type) {
    case "editing":
      return isInView(view, component) ? { type: "editing", component } : IDLE_TOOL
    case "connecting": {
      const candidates = listConnections(document, component).flatMap(
        (connection) => connection.candidates,
      )
      return {
        type: "connecting",
        component,
        targets: candidates.map((candidate) => candidate.component),
      }
    }
    case "tracing":
      return { type: "tracing", component, traces: traceComponent(document.analysis, component.id) }
  }
}

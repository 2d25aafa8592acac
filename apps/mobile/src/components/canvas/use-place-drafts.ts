import { type ComponentDraft, isOnStorey } from "@housewright/domain/project"

import { useRunCommand } from "@/hooks/use-run-command"
import { useStores } from "@/hooks/use-stores"

/** Returns a function that completes the armed placement and selects a single new component. */
export function usePlaceDrafts(): (drafts: readonly ComponentDraft[]) => void {
  const { canvasView, projects } = useStores()
  const runCommand = useRunCommand()

  return (drafts) => {
    // The store is read at call time, so that the second of two quick taps finds the tool idle.
    const { tool, storey, setTool, setViewOptions, selectComponent } = canvasView.getState()
    if (tool.type !== "placing") return
    const outcome = runCommand({ type: "place", drafts, servedComponentId: tool.servedComponentId })
    if (outcome.status === "rejected") return
    setTool({ type: "idle" })
    const offStoreyDraft = drafts.find((draft) => !isOnStorey(draft, storey))
    if (offStoreyDraft) setViewOptions({ storey: offStoreyDraft.storey })

    const project = projects.getState().document?.project
    // The selection bar would replace the banner that leads through a tutorial or a challenge.
    if (outcome.status !== "applied" || project?.mode !== "free" || project.challenge) return
    const [componentId] = outcome.componentIds
    if (componentId && drafts.length === 1) selectComponent(componentId)
  }
}

import { type ComponentDraft, isOnStorey } from "@housewright/domain/project"

import { useRunCommand } from "@/hooks/use-run-command"
import { useStores } from "@/hooks/use-stores"

/** Returns a function that completes the armed placement and returns the new component ids. */
export function usePlaceDrafts(): (drafts: readonly ComponentDraft[]) => readonly string[] {
  const { canvasView } = useStores()
  const runCommand = useRunCommand()

  return (drafts) => {
    // The store is read at call time, so that the second of two quick taps finds the tool idle.
    const { tool, storey, setTool, setViewOptions } = canvasView.getState()
    if (tool.type !== "placing") return []
    const outcome = runCommand({ type: "place", drafts, servedComponentId: tool.servedComponentId })
    if (outcome.status === "rejected") return []
    setTool({ type: "idle" })
    const offStoreyDraft = drafts.find((draft) => !isOnStorey(draft, storey))
    if (offStoreyDraft) setViewOptions({ storey: offStoreyDraft.storey })
    return outcome.status === "applied" ? outcome.componentIds : []
  }
}

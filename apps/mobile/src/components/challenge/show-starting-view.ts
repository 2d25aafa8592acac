import { evaluateChallenge } from "@housewright/domain/challenges"
import { getVerticalZone } from "@housewright/domain/project"

import type { Stores } from "@/stores/create-stores"

/** Resets the canvas for the open challenge and, until it is solved, selects the component to start from. */
export function showStartingView({ projects, canvasView }: Stores): void {
  const { document } = projects.getState()
  const evaluation = document && evaluateChallenge(document)
  if (!evaluation) return
  const { resetView, setViewOptions, focusComponent, clearPendingFocus } = canvasView.getState()
  const { focusId, zoomsToFocus, isXray } = evaluation.challenge
  resetView(document)
  setViewOptions({ isXray })
  const component = focusId && document.analysis.index.componentsById.get(focusId)
  if (!component || evaluation.isSolved) return
  focusComponent(component)
  if (getVerticalZone(component) === "roof") setViewOptions({ viewMode: "isometric" })
  if (!zoomsToFocus) clearPendingFocus()
}

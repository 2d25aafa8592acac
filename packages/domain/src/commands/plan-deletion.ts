import { ComponentOverlay } from "./component-overlay"
import { type CommandPlan, COMPONENT_NOT_FOUND, createChange } from "./document-change"
import { assignHost } from "./hosts"
import { withoutConnection } from "./plan-connection"
import type { ProjectDocument } from "./types"

/** Never cascades: dependents only lose their host or connection, and the rules flag them. */
export function planDeletion(document: ProjectDocument, componentId: string): CommandPlan {
  const { index } = document.analysis
  const deleted = index.componentsById.get(componentId)
  if (!deleted) return COMPONENT_NOT_FOUND

  const overlay = new ComponentOverlay(index, [componentId])
  for (const component of document.components) {
    if (component === deleted) continue
    if (component.connectedTo.includes(componentId)) {
      overlay.setComponent(withoutConnection(component, componentId))
    }
    if (component.hostId === componentId) assignHost(overlay, component)
  }
  return createChange({
    action: "delete",
    components: overlay.listChanged(),
    deletedIds: [componentId],
  })
}

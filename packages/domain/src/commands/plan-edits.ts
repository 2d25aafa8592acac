import { isDeepEqual } from "../collections"
import { EPSILON_M, getCenter, getPointDistance } from "../geometry"
import { type ComponentDraft, fitBounds, getEndStorey, type PlacedComponent } from "../project"
import { connectAutomatically } from "./automatic-connections"
import { ComponentOverlay } from "./component-overlay"
import {
  type CommandPlan,
  COMPONENT_NOT_FOUND,
  createChange,
  createRejection,
  UNCHANGED,
} from "./document-change"
import { pickEditableFields } from "./editable-fields"
import { assignHost, reassignHostedComponents } from "./hosts"
import type { ComponentEdit, ProjectDocument } from "./types"
import { findDraftError, findLockedInputError } from "./validate-component"

function applyDraft(original: PlacedComponent, draft: ComponentDraft): PlacedComponent {
  const { id, placedAt, connectedTo, hostId, generatorKey, designInputs } = original
  return fitBounds({
    id,
    placedAt,
    ...pickEditableFields(draft),
    connectedTo,
    ...(hostId && { hostId }),
    ...(generatorKey && { generatorKey }),
    ...(designInputs && { designInputs }),
  })
}

function hasMoved(original: PlacedComponent, edited: PlacedComponent): boolean {
  return (
    original.storey !== edited.storey ||
    getEndStorey(original) !== getEndStorey(edited) ||
    !isDeepEqual(original.path, edited.path) ||
    (!edited.path && getPointDistance(getCenter(original), getCenter(edited)) > 2 * EPSILON_M)
  )
}

export function planEdits(document: ProjectDocument, edits: readonly ComponentEdit[]): CommandPlan {
  const { project, analysis } = document
  const overlay = new ComponentOverlay(analysis.index)
  const movedComponents: PlacedComponent[] = []

  for (const { componentId, draft } of edits) {
    const original = analysis.index.componentsById.get(componentId)
    if (!original) return COMPONENT_NOT_FOUND
    if (draft.itemId !== original.itemId) {
      throw new RangeError(`draft.itemId must be "${original.itemId}", received "${draft.itemId}"`)
    }
    if (isDeepEqual(pickEditableFields(draft), pickEditableFields(original))) continue
    const error =
      findDraftError(draft, project) ?? findLockedInputError(draft, original, project.lockedInputs)
    if (error) return createRejection(error)

    const edited = applyDraft(original, draft)
    overlay.setComponent(edited)
    if (hasMoved(original, edited)) movedComponents.push(edited)
  }

  const subjectIds = overlay.listChanged().map((component) => component.id)
  if (subjectIds.length === 0) return UNCHANGED

  const automaticConnections = movedComponents.flatMap((component) => {
    assignHost(overlay, component)
    reassignHostedComponents(overlay, component)
    return connectAutomatically(overlay, project, component)
  })
  return createChange({ components: overlay.listChanged(), subjectIds, automaticConnections })
}

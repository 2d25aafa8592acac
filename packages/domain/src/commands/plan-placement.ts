import { GRID_STEP_M, UNIT_VECTORS } from "../geometry"
import {
  type ComponentDraft,
  type DomainContext,
  fitBounds,
  type PlacedComponent,
  translateComponent,
} from "../project"
import { roundUpToMultiple } from "../units"
import { connectAutomatically } from "./automatic-connections"
import { findBlockedMove } from "./blocked-moves"
import { ComponentOverlay } from "./component-overlay"
import { findConnectionDefinition } from "./connections"
import {
  type CommandPlan,
  COMPONENT_NOT_FOUND,
  createChange,
  createRejection,
  type Refusal,
  UNCHANGED,
} from "./document-change"
import { pickEditableFields } from "./editable-fields"
import { assignHost, reassignHostedComponents } from "./hosts"
import { withConnection } from "./plan-connection"
import type { ProjectDocument } from "./types"
import { findDraftError, findLockedInputError } from "./validate-component"
import { findComponentCountError } from "./validate-project"

interface Placement {
  readonly drafts: readonly ComponentDraft[]
  readonly servedComponentId?: string
  /** The component that the draft is a copy of. A copy may keep its locked values. */
  readonly original?: PlacedComponent
}

function findRefusal(document: ProjectDocument, { drafts, original }: Placement): Refusal | null {
  if (drafts.length === 0) return UNCHANGED
  const { project, components } = document
  for (const draft of drafts) {
    const blockedMove = findBlockedMove(document, draft.itemId)
    if (blockedMove) return { status: "blocked", blockedMove }
    const error =
      findDraftError(draft, project) ??
      findLockedInputError(draft, original ?? null, project.lockedInputs)
    if (error) return createRejection(error)
  }
  const countError = findComponentCountError(components.length + drafts.length)
  return countError && createRejection(countError)
}

export function planPlacement(
  document: ProjectDocument,
  placement: Placement,
  context: DomainContext,
): CommandPlan {
  const refusal = findRefusal(document, placement)
  if (refusal) return refusal

  const { index } = document.analysis
  const overlay = new ComponentOverlay(index)
  const placedAt = context.getTimestamp()
  const newComponents = placement.drafts.map((draft): PlacedComponent =>
    fitBounds({
      id: context.createId(),
      placedAt,
      ...pickEditableFields(draft),
      connectedTo: draft.connectedTo.filter((targetId) => {
        const target = index.componentsById.get(targetId)
        return target && findConnectionDefinition(draft.itemId, target.itemId)
      }),
    }),
  )

  const automaticConnections = newComponents.flatMap((component) => {
    overlay.setComponent(component)
    assignHost(overlay, component)
    reassignHostedComponents(overlay, component)

    const served = placement.servedComponentId && overlay.findComponent(placement.servedComponentId)
    const connectedServed = served && withConnection(served, component, index)
    if (!connectedServed) return connectAutomatically(overlay, document.project, component)
    overlay.setComponent(connectedServed)
    return [
      { componentId: connectedServed.id, targetId: component.id },
      ...connectAutomatically(overlay, document.project, component),
    ]
  })

  return createChange({
    action: "place",
    components: overlay.listChanged(),
    subjectIds: newComponents.map((component) => component.id),
    automaticConnections,
  })
}

/** Puts the copy beside the original: across its shorter side first, wherever there is room. */
export function planDuplication(
  document: ProjectDocument,
  componentId: string,
  context: DomainContext,
): CommandPlan {
  const original = document.analysis.index.componentsById.get(componentId)
  if (!original) return COMPONENT_NOT_FOUND

  const { east, west, south, north } = UNIT_VECTORS
  const directions =
    original.w > original.h ? [south, north, east, west] : [east, west, south, north]
  const stepX = roundUpToMultiple(original.w + GRID_STEP_M, GRID_STEP_M)
  const stepY = roundUpToMultiple(original.h + GRID_STEP_M, GRID_STEP_M)
  const offsets = [
    ...directions.map(({ x, y }) => ({ x: x * stepX, y: y * stepY })),
    ...directions.map(({ x, y }) => ({ x: x * GRID_STEP_M, y: y * GRID_STEP_M })),
  ]
  const copy = offsets
    .map((offset) => translateComponent(original, offset))
    .find((draft) => findDraftError(draft, document.project) === null)
  return planPlacement(document, { drafts: [copy ?? original], original }, context)
}

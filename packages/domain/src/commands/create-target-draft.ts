import { type ConnectionDefinition, getCatalogItem, type ItemId } from "../catalog"
import { getCenter, UNIT_VECTORS } from "../geometry"
import {
  type ComponentDraft,
  createPlacementDraft,
  findMissingPrerequisiteGroups,
  getFacing,
  type PlacedComponent,
  positionAt,
} from "../project"
import { findConnectionDefinition } from "./connections"
import type { ProjectDocument } from "./types"
import { findDraftError } from "./validate-component"

const TARGET_GAP_M = 0.15

/** Prefers an item that can be built now, and skips one that could lead back to the component. */
function findTargetItemId(
  { analysis }: ProjectDocument,
  component: PlacedComponent,
  { targets }: ConnectionDefinition,
): ItemId | undefined {
  const onwardTargets = targets.filter(
    (itemId) => !findConnectionDefinition(itemId, component.itemId),
  )
  const buildableTarget = onwardTargets.find(
    (itemId) => findMissingPrerequisiteGroups(getCatalogItem(itemId), analysis.index).length === 0,
  )
  return buildableTarget ?? onwardTargets[0] ?? targets[0]
}

/** A new component that would satisfy `definition`: behind `component`, or at the end of a line. */
export function createTargetDraft(
  document: ProjectDocument,
  component: PlacedComponent,
  definition: ConnectionDefinition,
): ComponentDraft | null {
  const itemId = findTargetItemId(document, component, definition)
  if (!itemId) return null

  const draft = createPlacementDraft(itemId, document.project, component.storey)
  const center = getCenter(component)
  const front = UNIT_VECTORS[getFacing(component)]
  const pointBehind = {
    x: center.x - front.x * (component.w / 2 + TARGET_GAP_M),
    y: center.y - front.y * (component.h / 2 + TARGET_GAP_M),
  }
  const positionedDraft = positionAt(draft, component.path?.at(-1) ?? pointBehind)
  return findDraftError(positionedDraft, document.project) ? draft : positionedDraft
}

import { getItemNoun } from "../catalog"
import type { ComponentIndex, PlacedComponent } from "../project"
import { findConnectionDefinition } from "./connections"
import {
  type CommandPlan,
  COMPONENT_NOT_FOUND,
  createChange,
  createRejection,
  UNCHANGED,
} from "./document-change"
import type { Connection, ProjectDocument } from "./types"

/** Replaces the component's connection of the same kind. Null when `target` is not compatible. */
export function withConnection(
  component: PlacedComponent,
  target: PlacedComponent,
  { componentsById }: ComponentIndex,
): PlacedComponent | null {
  const definition = findConnectionDefinition(component.itemId, target.itemId)
  if (!definition) return null
  const otherTargetIds = component.connectedTo.filter((targetId) => {
    const otherTarget = componentsById.get(targetId)
    return otherTarget && !definition.targets.includes(otherTarget.itemId)
  })
  return { ...component, connectedTo: [...otherTargetIds, target.id] }
}

export function withoutConnection(component: PlacedComponent, targetId: string): PlacedComponent {
  return { ...component, connectedTo: component.connectedTo.filter((id) => id !== targetId) }
}

export function planConnection(
  { analysis }: ProjectDocument,
  { componentId, targetId }: Connection,
): CommandPlan {
  const component = analysis.index.componentsById.get(componentId)
  const target = analysis.index.componentsById.get(targetId)
  if (!component || !target) return COMPONENT_NOT_FOUND
  if (component.connectedTo.includes(targetId)) return UNCHANGED
  if (component === target) return createRejection(["A component cannot connect to itself."])

  const connectedComponent = withConnection(component, target, analysis.index)
  if (!connectedComponent) {
    return createRejection([
      `The ${getItemNoun(component.itemId)} cannot connect to the ${getItemNoun(target.itemId)}.`,
    ])
  }
  return createChange({ components: [connectedComponent] })
}

export function planDisconnection(
  { analysis }: ProjectDocument,
  { componentId, targetId }: Connection,
): CommandPlan {
  const component = analysis.index.componentsById.get(componentId)
  if (!component) return COMPONENT_NOT_FOUND
  if (!component.connectedTo.includes(targetId)) return UNCHANGED
  return createChange({ components: [withoutConnection(component, targetId)] })
}

import { isDeepEqual } from "../collections"
import {
  type Conflict,
  type DocumentPatch,
  getComponentIndex,
  type PlacedComponent,
  type Project,
} from "../project"
import type { DocumentContent } from "./document-change"

/** Name, units and challenge progress are absent, because undo leaves them alone. */
const UNDOABLE_PROJECT_FIELDS: readonly (keyof Project)[] = [
  "mode",
  "widthM",
  "depthM",
  "storeys",
  "climateZone",
  "tutorialStep",
  "stepStatuses",
  "tutorialItemCounts",
  "completedAt",
  "lockedInputs",
]

function createProjectPatch(source: Project, target: Project): Partial<Project> {
  const changedFields = UNDOABLE_PROJECT_FIELDS.filter(
    (field) => !isDeepEqual(source[field], target[field]),
  )
  return Object.fromEntries(changedFields.map((field) => [field, target[field]]))
}

function createConflictsPatch(
  source: readonly Conflict[],
  target: readonly Conflict[],
): Record<string, Conflict | null> {
  const sourceSet = new Set(source)
  const targetSet = new Set(target)
  const conflictsById: Record<string, Conflict | null> = {}
  for (const conflict of source) if (!targetSet.has(conflict)) conflictsById[conflict.id] = null
  for (const conflict of target) if (!sourceSet.has(conflict)) conflictsById[conflict.id] = conflict
  return conflictsById
}

/** The patch that turns `source` into `target`, whose components differ only in `componentIds`. */
export function createPatch(
  source: DocumentContent,
  target: DocumentContent,
  componentIds: ReadonlySet<string>,
): DocumentPatch {
  const componentsById: Record<string, PlacedComponent | null> = {}
  const componentIndexesById: Record<string, number> = {}
  const targetIndex = getComponentIndex(target.components)
  for (const componentId of componentIds) {
    const component = targetIndex.componentsById.get(componentId) ?? null
    componentsById[componentId] = component
    if (component) componentIndexesById[componentId] = target.components.indexOf(component)
  }
  return {
    componentsById,
    componentIndexesById,
    conflictsById: createConflictsPatch(source.conflicts, target.conflicts),
    project: createProjectPatch(source.project, target.project),
  }
}

export function isPatchEmpty(patch: DocumentPatch): boolean {
  return [patch.componentsById, patch.conflictsById, patch.project].every(
    (record) => Object.keys(record).length === 0,
  )
}

function patchComponents(
  components: readonly PlacedComponent[],
  { componentsById, componentIndexesById }: DocumentPatch,
): readonly PlacedComponent[] {
  const patchedIds = new Set(Object.keys(componentsById))
  if (patchedIds.size === 0) return components
  const patchedComponents = components.filter((component) => !patchedIds.has(component.id))
  // In ascending order, each insertion lands after every component that precedes it.
  const insertions = Object.entries(componentIndexesById).sort(
    ([, firstIndex], [, secondIndex]) => firstIndex - secondIndex,
  )
  for (const [componentId, index] of insertions) {
    const component = componentsById[componentId]
    if (component) patchedComponents.splice(index, 0, component)
  }
  return patchedComponents
}

/** A conflict record outlives the action that opened it: where the patch has none, it is undone. */
function patchConflicts(conflicts: readonly Conflict[], patch: DocumentPatch): readonly Conflict[] {
  const patchEntries = Object.entries(patch.conflictsById)
  if (patchEntries.length === 0) return conflicts
  const conflictsById = new Map(conflicts.map((conflict) => [conflict.id, conflict]))
  for (const [conflictId, conflict] of patchEntries) {
    const currentConflict = conflictsById.get(conflictId)
    if (conflict) conflictsById.set(conflictId, conflict)
    else if (currentConflict)
      conflictsById.set(conflictId, { ...currentConflict, status: "undone" })
  }
  return [...conflictsById.values()]
}

export function applyPatch(content: DocumentContent, patch: DocumentPatch): DocumentContent {
  return {
    project: { ...content.project, ...patch.project },
    components: patchComponents(content.components, patch),
    conflicts: patchConflicts(content.conflicts, patch),
  }
}

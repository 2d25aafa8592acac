import type { ItemId } from "../catalog"
import { isDeepEqual } from "../collections"
import type { PlacedComponent, Project } from "../project"
import { type CommandPlan, createChange, createRejection, UNCHANGED } from "./document-change"
import type { CommandOfType, ProjectDocument } from "./types"
import { findComponentCountError, findSettingsError } from "./validate-project"

/**
 * Records how many components of each item a tutorial batch leaves. A count only grows, so a
 * component that the learner deleted stays missing, until a batch that deletes starts afresh.
 */
function countTutorialItems(
  project: Project,
  components: readonly PlacedComponent[],
  startsAfresh: boolean,
): Project["tutorialItemCounts"] {
  const recordedCounts = startsAfresh ? {} : project.tutorialItemCounts
  const countsByItemId = new Map<ItemId, number>()
  for (const { itemId } of components) {
    countsByItemId.set(itemId, (countsByItemId.get(itemId) ?? 0) + 1)
  }
  const counts = { ...recordedCounts }
  for (const [itemId, count] of countsByItemId)
    counts[itemId] = Math.max(count, counts[itemId] ?? 0)
  return counts
}

export function planBatch(
  { project, components }: ProjectDocument,
  batch: CommandOfType<"applyBatch">,
): CommandPlan {
  const subjectIds = batch.components.map((component) => component.id)
  const replacedIds = new Set([...subjectIds, ...batch.deletedIds])
  const nextComponents = [
    ...components.filter((component) => !replacedIds.has(component.id)),
    ...batch.components,
  ]
  const nextProject = { ...project, ...batch.projectChanges }
  if (replacedIds.size === 0 && isDeepEqual(nextProject, project)) return UNCHANGED
  const error = findComponentCountError(nextComponents.length) ?? findSettingsError(nextProject)
  if (error) return createRejection(error)

  const keptIds = new Set(subjectIds)
  const deletedIds = batch.deletedIds.filter((componentId) => !keptIds.has(componentId))
  const tutorialItemCounts =
    nextProject.mode === "tutorial"
      ? countTutorialItems(project, nextComponents, deletedIds.length > 0)
      : project.tutorialItemCounts
  return createChange({
    action: "place",
    components: batch.components,
    deletedIds,
    subjectIds,
    projectChanges: { ...batch.projectChanges, tutorialItemCounts },
    amendsLastEntry: batch.amendsLastEntry ?? false,
  })
}

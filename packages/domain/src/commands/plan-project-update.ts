import { hasTrait, type ItemId } from "../catalog"
import { isDeepEqual } from "../collections"
import { intersectRectangles } from "../geometry"
import { getCanvasBounds, type PlacedComponent, type Project, withRectangle } from "../project"
import type { Message } from "../units"
import { type CommandPlan, createChange, createRejection, UNCHANGED } from "./document-change"
import type { CommandOfType, ProjectChanges, ProjectDocument } from "./types"
import { findComponentCountError, findSettingsError, validateProjectName } from "./validate-project"

/** The footprint and storeys can change until something beyond the lot is placed. */
export function canResizeHouse({ components }: ProjectDocument): boolean {
  return components.every((component) => hasTrait(component.itemId, "lot"))
}

function hasNewFootprint(current: Project, next: Project): boolean {
  return current.widthM !== next.widthM || current.depthM !== next.depthM
}

function findProjectError(document: ProjectDocument, next: Project): Message | null {
  const { project } = document
  if (next.climateZone !== project.climateZone && project.lockedInputs.includes("climateZone")) {
    return ["The climate zone is fixed in this challenge."]
  }
  const isResized = hasNewFootprint(project, next) || next.storeys !== project.storeys
  if (isResized && !canResizeHouse(document)) {
    return ["The footprint and storeys are fixed once something beyond the lot is placed."]
  }
  if (next.mode === "tutorial" && next.stepStatuses.length === 0) {
    return ["This project began as a free build. Start a new tutorial instead."]
  }
  return findSettingsError(next)
}

/** Keeps the lot's distance to each side of the house. */
function resizeLot(lot: PlacedComponent, current: Project, next: Project): PlacedComponent {
  const canvasBounds = getCanvasBounds(next)
  const rectangle = {
    x: lot.x,
    y: lot.y,
    w: lot.w + next.widthM - current.widthM,
    h: lot.h + next.depthM - current.depthM,
  }
  return withRectangle(lot, intersectRectangles(rectangle, canvasBounds) ?? canvasBounds)
}

export function planProjectUpdate(document: ProjectDocument, changes: ProjectChanges): CommandPlan {
  const { project } = document
  const name = validateProjectName(changes.name ?? project.name)
  if (!name.isValid) return createRejection([name.reason])

  const projectChanges = { ...changes, name: name.value }
  const nextProject = { ...project, ...projectChanges }
  if (isDeepEqual(nextProject, project)) return UNCHANGED
  const error = findProjectError(document, nextProject)
  if (error) return createRejection(error)

  const lots = hasNewFootprint(project, nextProject) ? document.components : []
  return createChange({
    projectChanges,
    components: lots.map((lot) => resizeLot(lot, project, nextProject)),
  })
}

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

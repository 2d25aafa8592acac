import { getCatalogItem, getPrerequisiteReason } from "../catalog"
import type { ItemId } from "../catalog"
import { findMissingPrerequisiteGroups, selectByItemIds } from "../project"
import type { BlockedMove, ProjectDocument } from "./types"

/**
 * The tutorial locks the catalog to its current step. An earlier step's item is open while that
 * step was skipped or one of the components that it placed is missing.
 */
export function isItemLocked({ project, analysis }: ProjectDocument, itemId: ItemId): boolean {
  const { tutorialStep } = getCatalogItem(itemId)
  if (project.mode === "free" || tutorialStep === project.tutorialStep) return false
  if (tutorialStep > project.tutorialStep) return true
  if (project.stepStatuses[tutorialStep - 1] === "pending") return false
  const expectedCount = project.tutorialItemCounts[itemId] ?? 0
  return selectByItemIds(analysis.index, [itemId]).length >= expectedCount
}

/** Free build never blocks: there, a missing prerequisite is a flag. */
export function findBlockedMove(document: ProjectDocument, itemId: ItemId): BlockedMove | null {
  if (document.project.mode === "free") return null

  const item = getCatalogItem(itemId)
  const missingPrerequisites = findMissingPrerequisiteGroups(item, document.analysis.index).map(
    (alternatives) => ({
      alternatives,
      reason: getPrerequisiteReason(item, alternatives),
    }),
  )
  if (missingPrerequisites.length > 0)
    return { cause: "prerequisite", itemId, missingPrerequisites }

  if (!isItemLocked(document, itemId)) return null
  const isLaterStep = item.tutorialStep > document.project.tutorialStep
  return { cause: isLaterStep ? "laterStep" : "earlierStep", itemId }
}

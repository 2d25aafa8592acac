import { getCatalogItem, getStageIndex, type ItemId } from "../../catalog"
import type { SceneOptions } from "../types"

/** Shows every stage and every discipline. */
export const NO_FILTERS = {
  lastStage: "complete",
  hiddenDisciplineIds: [],
  activeDisciplineId: null,
} as const

/** False when the timeline has not reached the item's stage or its discipline is hidden. */
export function isItemVisible(
  itemId: ItemId,
  options: Pick<SceneOptions, "lastStage" | "hiddenDisciplineIds">,
): boolean {
  const item = getCatalogItem(itemId)
  return (
    getStageIndex(item.stage) <= getStageIndex(options.lastStage) &&
    !options.hiddenDisciplineIds.includes(item.disciplineId)
  )
}

/** True when another discipline is active. */
export function isItemDimmed(
  itemId: ItemId,
  { activeDisciplineId }: Pick<SceneOptions, "activeDisciplineId">,
): boolean {
  return activeDisciplineId !== null && getCatalogItem(itemId).disciplineId !== activeDisciplineId
}

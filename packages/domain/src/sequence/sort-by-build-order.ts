import { getCatalogItem, getStageIndex, type Stage, stages } from "../catalog"
import type { PlacedComponent } from "../project"

interface StageGroup {
  readonly stage: Stage
  /** The index of the group's first component in the whole sequence. */
  readonly startIndex: number
  readonly components: readonly PlacedComponent[]
}

function compareBuildOrder(first: PlacedComponent, second: PlacedComponent): number {
  const firstItem = getCatalogItem(first.itemId)
  const secondItem = getCatalogItem(second.itemId)
  return (
    getStageIndex(firstItem.stage) - getStageIndex(secondItem.stage) ||
    firstItem.sequenceOrder - secondItem.sequenceOrder ||
    first.storey - second.storey ||
    Date.parse(first.placedAt) - Date.parse(second.placedAt)
  )
}

/** Sorts by stage, then sequence order, storey and placement time. */
export function sortByBuildOrder(components: readonly PlacedComponent[]): PlacedComponent[] {
  return [...components].sort(compareBuildOrder)
}

/** The components in build order, in one group for each stage that has any. */
export function groupByStage(components: readonly PlacedComponent[]): StageGroup[] {
  const sortedComponents = sortByBuildOrder(components)
  const groups: StageGroup[] = []
  let startIndex = 0
  for (const stage of stages) {
    const stageComponents = sortedComponents.filter(
      ({ itemId }) => getCatalogItem(itemId).stage === stage,
    )
    if (stageComponents.length > 0) groups.push({ stage, startIndex, components: stageComponents })
    startIndex += stageComponents.length
  }
  return groups
}

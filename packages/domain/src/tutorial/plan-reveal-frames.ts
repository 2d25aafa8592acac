import { getCatalogItem, getStageIndex } from "../catalog"
import { groupValues } from "../collections"
import type { PlacedComponent } from "../project"
import { getTutorialStep } from "./tutorial-steps"
import type { RevealFrame, TutorialStep } from "./types"

/** Each frame redraws the whole house, so their number is fixed whatever the step's size. */
const MAX_FRAME_COUNT = 6

/** Unlike the Sequence list, frames a storey before the next, so that nothing is drawn unsupported. */
function compareRevealOrder(first: PlacedComponent, second: PlacedComponent): number {
  const firstItem = getCatalogItem(first.itemId)
  const secondItem = getCatalogItem(second.itemId)
  return (
    getStageIndex(firstItem.stage) - getStageIndex(secondItem.stage) ||
    (firstItem.stage === "frame" ? first.storey - second.storey : 0) ||
    firstItem.sequenceOrder - secondItem.sequenceOrder ||
    first.storey - second.storey
  )
}

function isTradeWork({ itemId }: PlacedComponent): boolean {
  return getTutorialStep(getCatalogItem(itemId).tutorialStep).view === "xray"
}

/**
 * Divides `addedComponents` among a few frames in build order. X-ray frames also hide the other
 * trades among `existingComponents`, because a new cable cannot be picked out among them.
 */
export function planRevealFrames(
  addedComponents: readonly PlacedComponent[],
  existingComponents: readonly PlacedComponent[],
  step: TutorialStep,
): RevealFrame[] {
  const otherTradeComponents = existingComponents.filter(
    (component) =>
      step.view === "xray" &&
      isTradeWork(component) &&
      getCatalogItem(component.itemId).tutorialStep !== step.number,
  )
  const sortedComponents = [...addedComponents].sort(compareRevealOrder)
  const batches = [
    ...groupValues(sortedComponents, ({ storey, itemId }) => `${storey}/${itemId}`).values(),
  ]
  const frameCount = Math.min(batches.length, MAX_FRAME_COUNT)
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const shownBatchCount = Math.round((batches.length * (frameIndex + 1)) / frameCount)
    const laterComponents = batches.slice(shownBatchCount).flat()
    return {
      hiddenComponentIds: new Set(
        [...laterComponents, ...otherTradeComponents].map(({ id }) => id),
      ),
      isCutaway: step.view === "cutaway" && laterComponents.length > 0,
    }
  })
}

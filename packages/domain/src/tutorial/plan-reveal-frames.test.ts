import { getCatalogItem, type ItemId } from "../catalog"
import { planRevealFrames } from "./plan-reveal-frames"
import { getReferenceHouse } from "./reference-house"
import { getTutorialStep } from "./tutorial-steps"

function listStepComponents(stepNumber: number) {
  return getReferenceHouse({ widthM: 10, depthM: 12, storeys: 2, climateZone: 5 }).filter(
    ({ itemId }) => getCatalogItem(itemId).tutorialStep === stepNumber,
  )
}

test("the frame rises a storey at a time in six drawings", () => {
  const components = listStepComponents(5)
  const frames = planRevealFrames(components, [], getTutorialStep(5))
  function findFrameIndex(itemId: ItemId, storey: number) {
    const { id } = components.find(
      (component) => component.itemId === itemId && component.storey === storey,
    )!
    return frames.findIndex(({ hiddenComponentIds }) => !hiddenComponentIds.has(id))
  }

  expect(frames).toHaveLength(6)
  expect(findFrameIndex("sill-plate", 1)).toBe(0)
  expect(findFrameIndex("exterior-stud-wall", 1)).toBeLessThan(findFrameIndex("floor-joist", 2))
  expect(findFrameIndex("floor-joist", 2)).toBeLessThan(findFrameIndex("roof-truss", 2))
})

test("a cutaway starts inside the first storey and ends on the whole house", () => {
  const frames = planRevealFrames(listStepComponents(13), [], getTutorialStep(13))
  expect(frames[0]?.isCutaway).toBe(true)
  expect(frames.at(-1)).toEqual({ hiddenComponentIds: new Set(), isCutaway: false })
})

test("a trade appears in the shell without the trades before it", () => {
  const ducts = listStepComponents(9)
  const frames = planRevealFrames(
    listStepComponents(12),
    [...listStepComponents(5), ...ducts],
    getTutorialStep(12),
  )
  expect(frames.at(-1)?.hiddenComponentIds).toEqual(new Set(ducts.map(({ id }) => id)))
})

test("no components give no frames", () => {
  expect(planRevealFrames([], [], getTutorialStep(1))).toEqual([])
})

import { createTestContext } from "../../test/create-test-context"
import { createTestTutorial } from "../../test/create-test-tutorial"
import { analyzeHouse } from "../analysis"
import { catalogItems } from "../catalog"
import { generateHouse } from "../generator"
import type { PlacedComponent } from "../project"
import { describePanelCount, getReferenceHouse, listStepItems } from "./reference-house"
import { listCheckTypeGroups, listStepResultGroups } from "./result-groups"
import { tutorialSteps } from "./tutorial-steps"

const SMALLEST_HOUSE = { widthM: 4, depthM: 4, storeys: 1, climateZone: 1 }
const USUAL_HOUSE = { widthM: 10, depthM: 12, storeys: 2, climateZone: 5 }
const LARGEST_HOUSE = { widthM: 30, depthM: 30, storeys: 3, climateZone: 8 }

function mapConnectionsByKey(components: readonly PlacedComponent[]) {
  const keysById = new Map(components.map(({ id, generatorKey }) => [id, generatorKey!]))
  return Object.fromEntries(
    components.map(({ generatorKey, connectedTo }) => [
      generatorKey,
      new Set(connectedTo.map((id) => keysById.get(id))),
    ]),
  )
}

test("the steps follow construction order", () => {
  expect(tutorialSteps.map(({ number, title }) => `${number} ${title}`)).toEqual([
    "1 Project Setup",
    "2 Site",
    "3 Excavation",
    "4 Foundations",
    "5 Structural Frame",
    "6 Building Envelope",
    "7 Roofing",
    "8 Plumbing",
    "9 HVAC",
    "10 Electrical",
    "11 Fire and Life Safety",
    "12 Communications",
    "13 Finishes",
    "14 Testing/Completion",
  ])
})

test("no step has more than six checked items, whatever the learner adds", () => {
  const itemCounts = tutorialSteps.map(
    ({ number }) =>
      catalogItems.filter((item) => item.tutorialStep === number && item.checkType).length,
  )
  expect(Math.max(...itemCounts)).toBeLessThanOrEqual(6)
})

test("the reference house is generated once for equal settings", () => {
  expect(getReferenceHouse({ ...SMALLEST_HOUSE })).toBe(getReferenceHouse({ ...SMALLEST_HOUSE }))
})

test("a lesson lists only the items that the house has", () => {
  expect(listStepItems(4, SMALLEST_HOUSE).map(({ id }) => id)).not.toContain("pad-footing")
  expect(listStepItems(4, USUAL_HOUSE).map(({ id }) => id)).toContain("pad-footing")
})

test("only the electrical step of a large house explains its panels", () => {
  expect(describePanelCount(10, USUAL_HOUSE)).toBeNull()
  expect(describePanelCount(9, LARGEST_HOUSE)).toBeNull()
  expect(describePanelCount(10, LARGEST_HOUSE)).toContain("8 panels")
})

describe.each([
  ["smallest", SMALLEST_HOUSE],
  ["usual", USUAL_HOUSE],
  ["largest", LARGEST_HOUSE],
])("all 14 steps of the %s house", (_name, settings) => {
  const tutorial = createTestTutorial(settings)
  const snapshots = tutorialSteps.map(() => {
    tutorial.placeStep()
    const placedDocument = tutorial.document
    const placedFaults = tutorial.listFaults()
    tutorial.finishStep()
    return { placedDocument, faults: [...placedFaults, ...tutorial.listFaults()] }
  })

  test("never show an issue, a FAIL or a dangling id", () => {
    expect(snapshots.flatMap(({ faults }) => faults)).toEqual([])
  })

  test("show results only in the steps that have a calculation", () => {
    const checkedSteps = snapshots
      .filter(({ placedDocument }) => listStepResultGroups(placedDocument).length > 0)
      .map(({ placedDocument }) => placedDocument.project.tutorialStep)
    expect(checkedSteps).toEqual([4, 5, 6, 7, 8, 9, 10, 13])
  })

  test("check each footing in step 4 against the finished house's load", () => {
    const componentsWithoutDesignLoads = tutorial.document.components.map((component) => ({
      ...component,
      designInputs: undefined,
    }))
    const finalResults = analyzeHouse(settings, componentsWithoutDesignLoads).results.filter(
      ({ checkType }) => checkType === "footing",
    )
    const { resultsByComponentId } = snapshots[3]!.placedDocument
    expect(finalResults).toHaveLength(resultsByComponentId.size)
    for (const { componentId, value } of finalResults) {
      expect(resultsByComponentId.get(componentId)!.value).toBeCloseTo(value, 6)
    }
  })

  test("end with the generated house and all of its connections", () => {
    const expectedComponents = generateHouse(settings, createTestContext())
    expect(tutorial.document.components).toHaveLength(expectedComponents.length)
    expect(mapConnectionsByKey(tutorial.document.components)).toEqual(
      mapConnectionsByKey(expectedComponents),
    )
  })

  test("complete the project only at the end, with all eight checks and one undo entry per step", () => {
    expect(snapshots[13]!.placedDocument.project.completedAt).toBeNull()
    expect(tutorial.document.project).toMatchObject({
      tutorialStep: 14,
      completedAt: expect.any(String),
    })
    expect(listCheckTypeGroups(tutorial.document)).toHaveLength(8)
    expect(tutorial.document.history.entries).toHaveLength(14)
  })
})

import { createTestComponent } from "../../../test/create-test-component"
import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { getCatalogItem } from "../../catalog"
import { listPlanEntries } from "./list-plan-entries"

function getFirstProminence(components, overrides) {
  return listPlanEntries(createTestPlanOptions(components, overrides))[0].prominence
}

test.each([
  ["strip-footing", "subfloor", "covered"],
  ["floor-joist", "subfloor", "covered"],
  ["roof-truss", "roof-sheathing", "covered"],
  ["wall-sheathing", "lap-siding", "covered"],
  ["branch-circuit", "gypsum-board", "concealed"],
  ["supply-trunk-duct", "subfloor", "full"],
  ["exterior-stud-wall", "lap-siding", "full"],
  ["toilet", "gypsum-board", "full"],
])("%s with %s over it is %s", (itemId, coverItemId, expectedProminence) => {
  const components = [createTestComponent(itemId), createTestComponent(coverItemId)]
  expect(getFirstProminence(components)).toBe(expectedProminence)
})

test.each([
  ["alarm-test", "gypsum-board"],
  ["soil-test-pit", "backfill"],
])(
  "a generated %s leaves the plan with %s, until its discipline is active",
  (itemId, laterItemId) => {
    const components = [
      { ...createTestComponent(itemId), generatorKey: itemId },
      createTestComponent(laterItemId),
    ]
    const activeDisciplineId = getCatalogItem(itemId).disciplineId
    expect(listPlanEntries(createTestPlanOptions(components))).toHaveLength(1)
    expect(listPlanEntries(createTestPlanOptions(components, { activeDisciplineId }))).toHaveLength(
      2,
    )
  },
)

describe("a footing and a subfloor", () => {
  const subfloor = createTestComponent("subfloor")
  const components = [createTestComponent("strip-footing"), subfloor]

  test("the footing is exposed while its discipline is active", () => {
    expect(getFirstProminence(components, { activeDisciplineId: "structural" })).toBe("full")
  })

  test("the footing is exposed before the timeline reaches the subfloor", () => {
    expect(getFirstProminence(components, { lastStage: "foundation" })).toBe("full")
  })

  test("a footing elsewhere is exposed", () => {
    expect(
      getFirstProminence([createTestComponent("strip-footing", { center: [2, 0] }), subfloor]),
    ).toBe("full")
  })
})

test("a component outside the active discipline is dimmed", () => {
  expect(getFirstProminence([createTestComponent("toilet")], { activeDisciplineId: "hvac" })).toBe(
    "dimmed",
  )
})

test.each([
  [1, "covered"],
  [2, "full"],
])("a post under a subfloor that ends at storey %d is %s", (endStorey, expectedProminence) => {
  const components = [createTestComponent("post", { endStorey }), createTestComponent("subfloor")]
  expect(getFirstProminence(components)).toBe(expectedProminence)
})

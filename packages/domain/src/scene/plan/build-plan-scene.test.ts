import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { createTestContext } from "../../../test/create-test-context"
import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { itemIds, stages } from "../../catalog"
import { generateHouse } from "../../generator"
import { containsPoint } from "../../geometry"
import { formatMessage } from "../../units"
import { buildPlanScene } from "./build-plan-scene"
import { drawComponent } from "./draw-component"

function listComponentPaths(components, overrides) {
  const emptyPathData = buildPlanScene(createTestPlanOptions([], overrides)).paths.map((path) =>
    JSON.stringify(path),
  )
  return buildPlanScene(createTestPlanOptions(components, overrides)).paths.filter(
    (path) => !emptyPathData.includes(JSON.stringify(path)),
  )
}

function listLabelTexts(components, overrides) {
  return buildPlanScene(createTestPlanOptions(components, overrides)).labels.map(({ text }) =>
    formatMessage(text, "metric"),
  )
}

test("every catalog item draws valid path data", () => {
  const invalidItemIds = itemIds.filter((itemId) => {
    const paths = listComponentPaths([createTestComponent(itemId)])
    return paths.length === 0 || paths.some(({ d }) => !/^M[-\d. MZAahv]+$/.test(d))
  })
  expect(invalidItemIds).toEqual([])
})

test("the plan is dimensioned and names its rooms", () => {
  const room = createTestComponent("room", { selectedOptions: { use: "kitchen" } })
  expect(listLabelTexts([room])).toEqual([
    expect.stringMatching(/^10/),
    expect.stringMatching(/^12/),
    "Kitchen",
  ])
})

test("a room that is too small on screen has no name", () => {
  expect(listLabelTexts([createTestComponent("room")], { scale: 8 })).not.toContain("Living")
})

test("a room's name avoids the symbol in its middle", () => {
  const light = createTestComponent("light-fixture")
  const { labels } = buildPlanScene(createTestPlanOptions([createTestComponent("room"), light]))
  expect(containsPoint(light, labels.at(-1), 0.2)).toBe(false)
})

test("a room's name avoids a cable through its middle", () => {
  const cable = createTestComponent("branch-circuit")
  const { labels } = buildPlanScene(createTestPlanOptions([createTestComponent("room"), cable]))
  expect(containsPoint(cable, labels.at(-1), 0.2)).toBe(false)
})

test("a wall has its doorway before the timeline reaches the door", () => {
  const wall = createTestComponent("bearing-wall")
  const door = createTestComponent("interior-door", { hostId: wall.id })
  expect(listComponentPaths([wall, door], { lastStage: "frame" })).toHaveLength(2)
})

test.each([
  ["a later stage", { lastStage: "frame" }],
  ["a hidden discipline", { hiddenDisciplineIds: ["plumbing"] }],
  ["another storey", { storey: 2 }],
])("a component of %s is not drawn", (_name, overrides) => {
  expect(listComponentPaths([createTestComponent("toilet")], overrides)).toEqual([])
})

test("a wall of the storey below is drawn in a fainter colour", () => {
  const walls = [createTestComponent("bearing-wall")]
  const [ownPath] = listComponentPaths(walls)
  const [belowPath] = listComponentPaths(walls, { storey: 2 })
  expect(belowPath.d).toBe(ownPath.d)
  expect(belowPath.fill).not.toBe(ownPath.fill)
})

test.each([
  [0.5, false],
  [4, true],
])("a connection over %d m is dashed: %s", (distanceM, expectedIsDashed) => {
  const stack = createTestComponent("drain-stack", { center: [1, 1] })
  const sink = createTestComponent("lavatory", {
    center: [1 + distanceM, 1],
    connectedTo: [stack.id, "missing"],
  })
  const link = listComponentPaths([stack, sink]).find(({ d }) => d === `M${1 + distanceM} 1 1 1`)
  expect(link.strokeDasharray !== undefined).toBe(expectedIsDashed)
})

test("an unchanged component keeps its cached paths when another one is added", () => {
  const beam = createTestComponent("beam")
  const paths = drawComponent(beam, createTestPlanOptions([beam]), "full")
  const nextOptions = createTestPlanOptions([beam, createTestComponent("toilet")])
  expect(drawComponent(beam, nextOptions, "full")).toBe(paths)
})

test.each([
  [10, 12, 2, 600],
  [30, 30, 3, 1500],
])(
  "a %d × %d m house of %d storeys stays under %d paths at every stage",
  (widthM, depthM, storeys, maxPathCount) => {
    const settings = { ...TEST_SETTINGS, widthM, depthM, storeys }
    const components = generateHouse(settings, createTestContext())
    const pathCounts = stages.flatMap((lastStage) =>
      [1, storeys].map(
        (storey) =>
          buildPlanScene(createTestPlanOptions(components, { settings, lastStage, storey })).paths
            .length,
      ),
    )
    expect(Math.max(...pathCounts)).toBeLessThan(maxPathCount)
  },
)

test.each([
  ["stair", 1],
  ["post", 3],
])("a %s of storey %d is also drawn on storey 2", (itemId, storey) => {
  expect(listComponentPaths([createTestComponent(itemId, { storey })], { storey: 2 })).not.toEqual(
    [],
  )
})

import { createTestComponent } from "../../../../test/create-test-component"
import { createIsometricOptions, generateTestHouse } from "../../../../test/isometric-fixtures"
import { translateComponent } from "../../../project"
import { getCanvasView } from "../get-canvas-view"
import { getStyledPaths } from "../rendering"
import { listVisibleParts } from "./list-visible-parts"

const house = generateTestHouse(10, 12, 2)

function listParts(overrides) {
  const options = createIsometricOptions(overrides)
  const { solidParts, fadedParts } = listVisibleParts(options, getCanvasView(options))
  return [...solidParts, ...fadedParts]
}

function listItemIds(overrides) {
  return listParts({ ...house, ...overrides }).map((part) => part.component.itemId)
}

/** Ids of the components whose path data is built anew after `movedComponent` moves. */
function listRebuiltIds(overrides, movedComponent) {
  const previousPaths = new Set(listParts(overrides).map(getStyledPaths))
  const components = overrides.components.map((component) =>
    component === movedComponent ? translateComponent(component, { x: 0.25, y: 0 }) : component,
  )
  const rebuiltParts = listParts({ ...overrides, components }).filter(
    (part) => !previousPaths.has(getStyledPaths(part)),
  )
  return new Set(rebuiltParts.map((part) => part.component.id))
}

test("moving an outlet rebuilds only that outlet", () => {
  const outlet = house.components.find(({ itemId }) => itemId === "receptacle")
  expect(listRebuiltIds({ ...house, isXray: true }, outlet)).toEqual(new Set([outlet.id]))
})

test("moving a window rebuilds it and its own wall, and no other wall", () => {
  const window = createTestComponent("window", { center: [5, 12] })
  const frontWall = createTestComponent("exterior-stud-wall", {
    line: [
      [0, 12],
      [10, 12],
    ],
  })
  const sideWall = createTestComponent("exterior-stud-wall", {
    line: [
      [10, 0],
      [10, 12],
    ],
  })
  expect(listRebuiltIds({ components: [frontWall, sideWall, window] }, window)).toEqual(
    new Set([window.id, frontWall.id]),
  )
})

test.each(["toilet", "roof-truss", "floor-joist", "strip-footing", "silt-fence"])(
  "the finished house skips its %s",
  (itemId) => {
    expect(listItemIds({})).not.toContain(itemId)
  },
)

test.each([
  ["toilet", { storey: 2 }],
  ["sewer-lateral", { isXray: true }],
  ["strip-footing", { lastStage: "foundation" }],
  ["beam", { lastStage: "frame", storey: 2 }],
  ["silt-fence", { activeDisciplineId: "site" }],
  ["roof-truss", { hiddenDisciplineIds: ["architectural"] }],
])("the %s is drawn with %j", (itemId, view) => {
  expect(listItemIds(view)).toContain(itemId)
})

test("the interior is drawn again when a near wall loses its siding", () => {
  const components = house.components.filter(({ itemId, x }) => itemId !== "lap-siding" || x < 9)
  expect(listItemIds({ components })).toContain("service-panel")
})

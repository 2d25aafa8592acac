import {
  createIsometricOptions,
  generateTestHouse,
  ROTATIONS,
} from "../../../../test/isometric-fixtures"
import { getCanvasView } from "../get-canvas-view"
import { getHouseLayout, getShapeKind } from "../layout"
import { createViewPart } from "../rendering"
import { getParts } from "../shapes"
import { removeEnclosedComponents } from "./remove-enclosed-components"
import { removeHiddenParts } from "./remove-hidden-parts"

const { settings, components } = generateTestHouse(10, 12, 2)

function createPartLister(rotation) {
  const view = getCanvasView(createIsometricOptions({ settings, rotation }))
  const layout = getHouseLayout(settings, components)
  return (selection) =>
    selection.flatMap((component) =>
      getParts(component, layout).map((part) => ({
        ...createViewPart(part, view),
        component,
        kind: getShapeKind(component),
      })),
    )
}

test.each(ROTATIONS)("keeps every component that has a visible part at rotation %d", (rotation) => {
  const listParts = createPartLister(rotation)
  const keptComponents = removeEnclosedComponents(components, listParts)
  const missingKeys = removeHiddenParts(listParts(components))
    .filter(({ component }) => !keptComponents.includes(component))
    .map(({ component }) => component.generatorKey)
  expect(missingKeys).toEqual([])
})

test("drops most of a closed house", () => {
  expect(removeEnclosedComponents(components, createPartLister(0)).length).toBeLessThan(
    components.length / 2,
  )
})

test.each(["asphalt-shingle", "lap-siding", "foundation-wall"])(
  "drops nothing without its %s",
  (missingItemId) => {
    const openHouse = components.filter(({ itemId }) => itemId !== missingItemId)
    expect(removeEnclosedComponents(openHouse, createPartLister(0))).toBe(openHouse)
  },
)

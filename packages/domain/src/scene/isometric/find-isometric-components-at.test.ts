import { createTestComponent } from "../../../test/create-test-component"
import {
  createIsometricOptions,
  generateTestHouse,
  ROTATIONS,
} from "../../../test/isometric-fixtures"
import { getCenter } from "../../geometry"
import { getElevationRange } from "../../project"
import { projectPoint } from "./drawing"
import { findIsometricComponentsAt } from "./find-isometric-components-at"

const house = generateTestHouse(10, 12, 2)

function findComponent(itemId) {
  return house.components.find((component) => component.itemId === itemId)
}

function tapComponent(component, overrides, { offsetM = 0, toleranceM = 0.05 } = {}) {
  const options = createIsometricOptions(overrides)
  const { minZ, maxZ } = getElevationRange(component)
  const { x, y } = projectPoint(
    { ...getCenter(component), z: (minZ + maxZ) / 2 },
    options.settings,
    options.rotation,
  )
  return findIsometricComponentsAt(options, { x, y: y + offsetM }, toleranceM)
}

test.each(ROTATIONS)("finds a water heater at rotation %d", (rotation) => {
  const heater = createTestComponent("water-heater", { center: [2, 3] })
  expect(tapComponent(heater, { components: [heater], rotation })).toEqual([heater])
})

test("finds the front door and nothing behind it", () => {
  const door = findComponent("exterior-door")
  expect(tapComponent(door, house)).toEqual([door])
})

test("finds equipment behind siding only in X-ray", () => {
  const heater = createTestComponent("water-heater", { center: [5, 11.5] })
  const siding = createTestComponent("lap-siding", {
    line: [
      [0, 12],
      [10, 12],
    ],
  })
  const components = [heater, siding]
  expect(tapComponent(heater, { components })).toEqual([siding])
  expect(tapComponent(heater, { components, isXray: true })).toEqual([heater])
})

test("lists a stud wall before the translucent wrap in front of it", () => {
  const line = [
    [0, 12],
    [10, 12],
  ]
  const components = [
    createTestComponent("exterior-stud-wall", { line }),
    createTestComponent("water-resistive-barrier", { line }),
  ]
  expect(tapComponent(components[0], { components }, { toleranceM: 0.5 })).toEqual(components)
})

test.each([
  [0.5, 1],
  [0.1, 0],
])("a tap 0.3 m beside a cable with a tolerance of %d m finds %d", (toleranceM, componentCount) => {
  const cable = createTestComponent("branch-circuit")
  expect(tapComponent(cable, { components: [cable] }, { offsetM: 0.3, toleranceM })).toHaveLength(
    componentCount,
  )
})

test("does not find a component that the timeline hides", () => {
  const toilet = createTestComponent("toilet")
  expect(tapComponent(toilet, { components: [toilet], lastStage: "frame" })).toEqual([])
})

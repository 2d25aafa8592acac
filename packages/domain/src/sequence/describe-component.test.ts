import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { formatMessage } from "../units"
import { describeComponent } from "./describe-component"

function formatDescription(itemId, options, storeys = 1, unitSystem = "metric") {
  const component = createTestComponent(itemId, options)
  return formatMessage(describeComponent(component, { ...TEST_SETTINGS, storeys }), unitSystem)
}

const NORTH_LINE = [
  [0, 0],
  [8.4, 0],
]

test("a line has a side and a length", () => {
  expect(formatDescription("strip-footing", { line: NORTH_LINE })).toBe("north side · 8.40 m")
})

test("the length follows the unit system", () => {
  expect(formatDescription("strip-footing", { line: NORTH_LINE }, 1, "imperial")).toContain("27 ft")
})

test("an area over the whole footprint has only its area", () => {
  expect(formatDescription("floor-joist", { area: [0, 0, 10, 12] })).toBe("120 m²")
})

test("a room starts with its use", () => {
  const options = { area: [0, 0, 3, 4], selectedOptions: { use: "bedroom" } }
  expect(formatDescription("room", options)).toBe("Bedroom · north-west · 12 m²")
})

test.each([
  [[5, 6], "centre"],
  [[9, 11], "south-east"],
  [[-2, 6], "west side"],
])("a point at %j is at the %s", (center, expected) => {
  expect(formatDescription("toilet", { center })).toBe(expected)
})

test("a house of several storeys names the storey", () => {
  expect(formatDescription("toilet", { storey: 2 }, 2)).toBe("storey 2 · centre")
})

test("a riser names its first and last storey", () => {
  expect(formatDescription("drain-stack", { endStorey: 3 }, 3)).toBe("storeys 1 to 3 · centre")
})

test("an item with a fixed storey does not name it", () => {
  expect(formatDescription("strip-footing", { line: NORTH_LINE }, 2)).not.toContain("storey")
})

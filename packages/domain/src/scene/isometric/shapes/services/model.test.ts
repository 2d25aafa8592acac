import { createTestComponent, TEST_SETTINGS } from "../../../../../test/create-test-component"
import { createHouseLayout } from "../../layout"
import { modelShape } from "./model"

const frontWall = createTestComponent("exterior-stud-wall", {
  line: [
    [0, 12],
    [10, 12],
  ],
})
const layout = createHouseLayout(TEST_SETTINGS, [frontWall])

function getDrawnBox(itemId, center) {
  return modelShape(createTestComponent(itemId, { center }), layout)[0].box
}

test("a meter on a wall's centre line is drawn on the face of the siding", () => {
  expect(getDrawnBox("meter-base", [5, 12]).minY).toBeGreaterThanOrEqual(12.12)
})

test("a register that faces a nearby wall stays indoors", () => {
  expect(getDrawnBox("supply-register", [5, 11.75]).maxY).toBeLessThan(12)
})

test("an appliance in the yard stands on the ground", () => {
  expect(getDrawnBox("water-heater", [5, 14]).minZ).toBe(0)
})

import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const RULE_ID = "bedroom-without-escape-window"
const bedroom = createTestComponent("room", {
  area: [0.25, 0.25, 4, 4],
  selectedOptions: { use: "bedroom" },
})

test("an ordinary window leaves the bedroom flagged", () => {
  expect(
    findFlags(RULE_ID, [bedroom, createTestComponent("window", { center: [2, 0] })]),
  ).toMatchObject([{ componentId: bedroom.id, dueStep: 6, action: { itemId: "egress-window" } }])
})

test("an escape window in its wall clears it", () => {
  expect(
    findFlags(RULE_ID, [bedroom, createTestComponent("egress-window", { center: [2, 0] })]),
  ).toEqual([])
})

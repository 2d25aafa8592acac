import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const RULE_ID = "bedroom-without-smoke-alarm"
const bedroom = createTestComponent("room", {
  area: [0, 0, 4, 4],
  selectedOptions: { use: "bedroom" },
})

test("alarms outside the bedroom or on another storey leave it flagged", () => {
  const alarms = [
    createTestComponent("smoke-alarm", { center: [4.25, 2] }),
    createTestComponent("smoke-alarm", { center: [2, 2], storey: 2 }),
  ]
  expect(findFlags(RULE_ID, [bedroom, ...alarms])).toMatchObject([
    { componentId: bedroom.id, dueStep: 11 },
  ])
})

test("an alarm inside clears it", () => {
  expect(
    findFlags(RULE_ID, [bedroom, createTestComponent("smoke-alarm", { center: [2, 2] })]),
  ).toEqual([])
})

test("other rooms need none", () => {
  expect(findFlags(RULE_ID, [createTestComponent("room")])).toEqual([])
})

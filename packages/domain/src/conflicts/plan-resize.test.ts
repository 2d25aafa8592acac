import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { formatMessage, M3_PER_S_PER_CFM } from "../units"
import { planResize } from "./plan-resize"

const beam = createTestComponent("beam", {
  line: [
    [3.5, 6],
    [6.5, 6],
  ],
})

function createDuct(ductSize: string, fields = {}) {
  return createTestComponent("supply-trunk-duct", {
    line: [
      [5, 3],
      [5, 9],
    ],
    selectedOptions: { ductSize },
    ...fields,
  })
}

function planPair(componentA, componentB = beam) {
  const plan = planResize(TEST_SETTINGS, { componentA, componentB }, {})
  return {
    ...plan,
    text: formatMessage(plan.isAvailable ? plan.description : plan.reason, "imperial"),
  }
}

test("previews the smaller duct's velocity and outcome", () => {
  const duct = createDuct("round-14", { inputs: { airflowM3PerS: 900 * M3_PER_S_PER_CFM } })
  expect(planPair(duct)).toMatchObject({
    text: "14 in → 12 in\n842 fpm → 1,146 fpm, FAIL",
    clearsOverlap: false,
  })
})

test("clears the overlap when the narrower duct no longer reaches the beam", () => {
  const duct = createDuct("rect-16x8", {
    line: [
      [3, 6.25],
      [7, 6.25],
    ],
  })
  expect(planPair(duct).clearsOverlap).toBe(true)
})

test("a beam keeps its material and ply count", () => {
  expect(planPair(beam, createDuct("round-8")).preview.selectedOptions.section).toBe("spf-3-2x8")
})

test("a drain compares its load with the smaller pipe's capacity", () => {
  const drain = createTestComponent("branch-drain", { inputs: { fixtureUnits: 5 } })
  expect(planPair(drain).text).toBe("2 in → 1½ in\n5 DFU against a limit of 3 DFU, FAIL")
})

test("is unavailable at the smallest size", () => {
  expect(planPair(createDuct("round-4")).text).toMatch(/already the smallest/)
})

test("is unavailable for an item without standard sizes", () => {
  expect(planPair(createTestComponent("toilet")).text).toBe(
    "The toilet has no smaller standard size.",
  )
})

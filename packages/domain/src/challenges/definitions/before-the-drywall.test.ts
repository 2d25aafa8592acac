import { createTestAttempt, type TestAttempt } from "../../../test/create-test-attempt"
import { createProgressCommand } from "../challenge-commands"
import { beforeTheDrywall } from "./before-the-drywall"

let attempt: TestAttempt

beforeEach(() => {
  attempt = createTestAttempt(beforeTheDrywall)
})

const REPAIRS: [goalId: string, repairFault: () => unknown][] = [
  ["framing", () => attempt.applyHint("header/living")],
  ["plumbing", () => attempt.setInputs("building-drain", { nominalDiameterMm: 75 })],
  [
    "ductwork",
    () => attempt.connectComponent("supply-branch-duct/north-bedroom", "supply-trunk-duct"),
  ],
  ["wiring", () => attempt.setInputs("small-appliance-circuit", { wireGaugeAwg: 12 })],
  ["life-safety", () => attempt.placePoint("smoke-alarm", [1, 4.75])],
]

function callInspection() {
  attempt.runCommand(createProgressCommand(attempt.editor.document, { hidesIssues: false }))
}

test("starts with exactly five faults, and with the issues hidden", () => {
  expect(attempt.listFlagIds()).toHaveLength(5)
  expect(attempt.editor.document.project.challenge?.hidesIssues).toBe(true)
})

test.each(REPAIRS)("the %s repair meets its own goal only", (goalId, repairFault) => {
  const expectedIds = attempt.listUnmetIds().filter((id) => id !== goalId)
  repairFault()
  expect(attempt.listUnmetIds()).toEqual(expectedIds)
})

test("five repairs and the inspection solve it", () => {
  for (const [, repairFault] of REPAIRS) repairFault()
  expect(attempt.listUnmetIds()).toEqual(["inspection"])
  callInspection()
  expect(attempt.listUnmetIds()).toEqual([])
})

test("a goal names its fault only after the inspection", () => {
  expect(attempt.getStatus()).toBe("")
  callInspection()
  expect(attempt.getStatus()).toContain("The header fails")
})

test("a new, longer header repairs the framing", () => {
  attempt.deleteComponent("header/living")
  attempt.setOptions(attempt.placeLine("header", [6.75, 7], [8.75, 7]), { section: "lvl-2-9.5" })
  expect(attempt.listUnmetIds()).not.toContain("framing")
})

test("shortening the header until it passes does not repair it", () => {
  attempt.setPath("header/living", [7.5, 7], [8, 7])
  expect(attempt.getResult("header/living").outcome).toBe("pass")
  expect(attempt.listUnmetIds()).toContain("framing")
})

test.each([
  ["header/living", "framing"],
  ["building-drain", "plumbing"],
  ["supply-branch-duct/north-bedroom", "ductwork"],
  ["small-appliance-circuit", "wiring"],
])("deleting %s does not repair it", (componentId, goalId) => {
  attempt.deleteComponent(componentId)
  expect(attempt.listUnmetIds()).toContain(goalId)
})

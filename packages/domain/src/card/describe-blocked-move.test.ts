import { createTestEditor } from "../../test/create-test-editor"
import { findBlockedMove } from "../commands"
import { describeBlockedMove, getIndefiniteNoun } from "./describe-blocked-move"

const { document } = createTestEditor({ mode: "tutorial" })

test("a missing prerequisite is named with its alternatives and its reason", () => {
  expect(describeBlockedMove(findBlockedMove(document, "floor-joist"))).toEqual([
    "Floor joist needs a foundation wall or sill plate. Its ends need something to rest on.",
  ])
})

test("a plural name takes a plural verb and pronoun", () => {
  const missingPrerequisites = [
    { alternatives: ["post", "exterior-stud-wall"], reason: "One." },
    { alternatives: ["roof-sheathing"], reason: "Two." },
  ]
  expect(
    describeBlockedMove({ cause: "prerequisite", itemId: "hurricane-tie", missingPrerequisites }),
  ).toEqual([
    "Hurricane ties need a post or an exterior stud wall. One.",
    "They also need roof sheathing. Two.",
  ])
})

test("a later item names the step that unlocks it", () => {
  expect(describeBlockedMove({ cause: "laterStep", itemId: "drain-stack" })[0]).toMatch(
    /^Drain stack unlocks at step 8 /,
  )
})

test.each([
  ["air-handler", "an air handler"],
  ["coaxial-cable", "an RG-6 coaxial cable"],
  ["gfci-receptacle", "a GFCI outlet"],
  ["anchor-bolt", "anchor bolts"],
  ["water-resistive-barrier", "house wrap"],
  ["washer-standpipe", "a washer box and standpipe"],
])("%s is %j", (itemId, expectedPhrase) => {
  expect(getIndefiniteNoun(itemId)).toBe(expectedPhrase)
})

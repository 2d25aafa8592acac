import { findFlaggedIds } from "../../test/analyze-test-house"
import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { analyzeHouse } from "../analysis"
import { formatMessage } from "../units"

const stack = createTestComponent("drain-stack")
const connectedSink = createTestComponent("kitchen-sink", { connectedTo: [stack.id] })

test("a sink in an empty project has exactly one flag", () => {
  const { flags } = analyzeHouse(TEST_SETTINGS, [createTestComponent("kitchen-sink")])
  expect(flags).toMatchObject([
    { severity: "error", action: { type: "connect", connectionKind: "drain" } },
  ])
  expect(formatMessage(flags[0].message, "metric")).toContain("no sanitary connection")
})

test("connecting a bare drain stack leaves no flag at all", () => {
  expect(analyzeHouse(TEST_SETTINGS, [connectedSink, stack]).flags).toEqual([])
})

test("a connection to a missing id does not count", () => {
  expect(findFlaggedIds("no-sanitary-connection", [connectedSink])).toEqual([connectedSink.id])
})

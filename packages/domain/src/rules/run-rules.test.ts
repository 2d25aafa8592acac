import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { analyzeHouse } from "../analysis"
import { catalogItems } from "../catalog"

function listFlagsWhenAlone(itemId) {
  const { flags } = analyzeHouse(TEST_SETTINGS, [createTestComponent(itemId)])
  // An open perimeter and a bare roof are faults of the house, whatever the item's prerequisites.
  return flags.filter(({ ruleId }) => ruleId !== "open-perimeter" && ruleId !== "uninsulated-roof")
}

test("an item placed alone has one error if it has prerequisites, and otherwise no flag", () => {
  const severities = catalogItems.map(({ id }) => [
    id,
    listFlagsWhenAlone(id).map((flag) => flag.severity),
  ])
  expect(severities).toEqual(
    catalogItems.map(({ id, prerequisites }) => [id, prerequisites.length > 0 ? ["error"] : []]),
  )
})

test.each([
  ["beam", "unsupported-beam"],
  ["toilet", "no-sanitary-connection"],
  ["branch-circuit", "circuit-without-panel"],
  ["post", "missing-prerequisite"],
  ["receptacle", "missing-prerequisite"],
])("a lone %s is reported as %s", (itemId, ruleId) => {
  expect(listFlagsWhenAlone(itemId)).toMatchObject([{ ruleId }])
})

import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const sewer = createTestComponent("sewer-lateral")
const site = [
  sewer,
  createTestComponent("slab-on-grade"),
  createTestComponent("foundation-excavation"),
]
const drain = createTestComponent("under-slab-drain")
const stack = createTestComponent("drain-stack", { connectedTo: [drain.id] })

test("only the last pipe before the break is flagged", () => {
  expect(findFlaggedIds("drain-without-sewer", [...site, drain, stack])).toEqual([drain.id])
})

test("connecting the sewer clears it", () => {
  expect(
    findFlags("drain-without-sewer", [...site, { ...drain, connectedTo: [sewer.id] }, stack]),
  ).toEqual([])
})

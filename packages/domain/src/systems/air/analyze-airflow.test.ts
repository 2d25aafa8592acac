import { findDerivedInput } from "../../../test/analyze-test-house"
import { createTestComponent } from "../../../test/create-test-component"
import { AIRFLOW_M3_PER_S_PER_M2 } from "../../reference"

const airHandler = createTestComponent("air-handler")
const trunk = createTestComponent("supply-trunk-duct", { connectedTo: [airHandler.id] })
const branches = [0, 1].map(() =>
  createTestComponent("supply-branch-duct", { connectedTo: [trunk.id] }),
)
const registers = branches.map((branch, index) =>
  createTestComponent("supply-register", { center: [1 + 3 * index, 1], connectedTo: [branch.id] }),
)
const room = createTestComponent("room", {
  area: [0, 0, 6, 4],
  selectedOptions: { use: "kitchen" },
})
const components = [airHandler, trunk, ...branches, ...registers, room]

test("a room is shared among its registers", () => {
  expect(findDerivedInput(branches[0], "areaServedM2", components)).toEqual({
    value: 12,
    source: "From the kitchen area of 24 m², shared among 2 registers",
  })
})

test("a register serves the smallest room around it", () => {
  const pantry = createTestComponent("room", { area: [0, 0, 2, 2] })
  expect(findDerivedInput(branches[0], "areaServedM2", [...components, pantry]).value).toBe(4)
})

test("a room on another storey is not served", () => {
  expect(
    findDerivedInput(branches[0], "areaServedM2", [...registers, { ...room, storey: 2 }]),
  ).toBeUndefined()
})

test("a trunk sums its branches, typed airflow included", () => {
  const typedBranch = createTestComponent("supply-branch-duct", {
    connectedTo: [trunk.id],
    inputs: { airflowM3PerS: 0.1 },
  })
  expect(findDerivedInput(trunk, "airflowM3PerS", [...components, typedBranch])).toEqual({
    value: expect.closeTo(24 * AIRFLOW_M3_PER_S_PER_M2 + 0.1, 9),
    source: "From 3 supply branch ducts",
  })
})

test("a trunk without branches keeps its own input", () => {
  expect(findDerivedInput(trunk, "airflowM3PerS", [airHandler])).toBeUndefined()
})

test("the returns share the air that their air handler supplies", () => {
  const returns = [0, 1].map(() =>
    createTestComponent("return-duct", { connectedTo: [airHandler.id] }),
  )
  expect(
    findDerivedInput(returns[0], "airflowM3PerS", [...components, ...returns]).value,
  ).toBeCloseTo(12 * AIRFLOW_M3_PER_S_PER_M2, 9)
})

test("a loop of trunks counts each branch once", () => {
  const otherTrunk = createTestComponent("supply-trunk-duct", { connectedTo: [trunk.id] })
  const loopedTrunk = { ...trunk, connectedTo: [otherTrunk.id] }
  const others = [loopedTrunk, otherTrunk, ...branches, ...registers, room]
  expect(findDerivedInput(loopedTrunk, "airflowM3PerS", others).value).toBeCloseTo(
    24 * AIRFLOW_M3_PER_S_PER_M2,
    9,
  )
})

test("extending a trunk with an empty one adds no air", () => {
  const extension = createTestComponent("supply-trunk-duct", { connectedTo: [trunk.id] })
  expect(findDerivedInput(trunk, "airflowM3PerS", [...components, extension])).toEqual(
    findDerivedInput(trunk, "airflowM3PerS", components),
  )
})

test("a chain of 2,400 trunks passes its airflow to the first", () => {
  const chain = Array.from({ length: 2400 }, (_, index) => ({
    ...trunk,
    id: `trunk-${index}`,
    connectedTo: [`trunk-${index - 1}`],
  }))
  const branch = createTestComponent("supply-branch-duct", {
    connectedTo: ["trunk-2399"],
    inputs: { airflowM3PerS: 0.1 },
  })
  expect(findDerivedInput(chain[0], "airflowM3PerS", [...chain, airHandler, branch]).value).toBe(
    0.1,
  )
})

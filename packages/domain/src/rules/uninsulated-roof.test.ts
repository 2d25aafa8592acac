import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const area = [0, 0, 10, 12]
const halves = [
  [0, 0, 10, 6],
  [0, 6, 10, 6],
]
const trusses = halves.map((half) => createTestComponent("roof-truss", { area: half }))
const assembly = createTestComponent("roof-assembly", { area })
const gypsumBoard = createTestComponent("gypsum-board")

test("a bare roof has one warning, however many areas frame it", () => {
  expect(findFlags("uninsulated-roof", trusses)).toMatchObject([
    { severity: "warning", dueStep: 7 },
  ])
})

test("an insulated assembly clears it", () => {
  expect(findFlags("uninsulated-roof", [...trusses, assembly])).toEqual([])
})

test("an assembly without an insulation layer does not", () => {
  const bareAssembly = { ...assembly, layers: [{ materialId: "gypsum-board", thicknessM: 0.0127 }] }
  expect(findFlags("uninsulated-roof", [...trusses, bareAssembly])).toHaveLength(1)
})

test("partial covers count together", () => {
  const roof = createTestComponent("rafter", { area })
  const covers = halves.map((half) => createTestComponent("attic-insulation", { area: half }))
  expect(findFlags("uninsulated-roof", [roof, covers[0]])).toHaveLength(1)
  expect(findFlags("uninsulated-roof", [roof, ...covers])).toEqual([])
})

test("after gypsum board, missing attic insulation is an error until it is placed", () => {
  const closedHouse = [...trusses, assembly, gypsumBoard]
  expect(findFlags("uninsulated-roof", closedHouse)).toMatchObject([
    { severity: "error", dueStep: 13 },
  ])
  expect(
    findFlags("uninsulated-roof", [
      ...closedHouse,
      createTestComponent("attic-insulation", { area }),
    ]),
  ).toEqual([])
})

import fc from "fast-check"

import { createTestComponent } from "../../../test/create-test-component"
import { createEastWestLine, createPerimeter } from "../../../test/create-test-frame"
import { analyzeHouse } from "../../analysis"
import { getLengthM } from "../../project"

const AREA_LOADS_KPA = { "floor-joist": 2.4, "roof-truss": 2.2, rafter: 2.2 }
const LINE_LOADS_KN_PER_M = { "exterior-stud-wall": 1.5, "bearing-wall": 1.5, "foundation-wall": 5 }
const SOIL_MEMBER_KINDS = new Set(["stripFooting", "padFooting", "slab"])

const sideArbitrary = fc.integer({ min: 400, max: 3000 }).map((lengthCm) => lengthCm / 100)
const fractionArbitrary = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100)
const fractionsArbitrary = fc.uniqueArray(fractionArbitrary, { maxLength: 3 })

const layoutArbitrary = fc.record({
  widthM: sideArbitrary,
  depthM: sideArbitrary,
  storeys: fc.integer({ min: 1, max: 3 }),
  groundFloorItemId: fc.constantFrom("floor-joist", "slab-on-grade"),
  roofItemId: fc.constantFrom("roof-truss", "rafter"),
  spanDirections: fc.array(fc.constantFrom("x", "y"), { minLength: 4, maxLength: 4 }),
  girderFractions: fractionsArbitrary,
  postFractions: fractionsArbitrary,
  interiorWalls: fc.array(
    fc.record({
      storeyIndex: fc.nat(2),
      runsEast: fc.boolean(),
      offset: fractionArbitrary,
      ends: fc.uniqueArray(fractionArbitrary, { minLength: 2, maxLength: 2 }),
    }),
    { maxLength: 5 },
  ),
})

function createStructure(layout) {
  const { widthM, depthM, storeys, spanDirections } = layout
  const area = [0, 0, widthM, depthM]
  const girderYs = layout.girderFractions.map((fraction) => fraction * depthM)
  const postCenters = girderYs.flatMap((y) =>
    layout.postFractions.map((fraction) => [fraction * widthM, y]),
  )
  return [
    createPerimeter("strip-footing", widthM, depthM),
    createPerimeter("foundation-wall", widthM, depthM),
    createTestComponent(layout.roofItemId, {
      storey: storeys,
      area,
      selectedOptions: { spanDirection: spanDirections[0] },
    }),
    ...postCenters.flatMap((center) => [
      createTestComponent("pad-footing", { center }),
      createTestComponent("post", { center, endStorey: storeys }),
    ]),
    ...[1, 2, 3].slice(0, storeys).flatMap((storey) => [
      createPerimeter("exterior-stud-wall", widthM, depthM, storey),
      createTestComponent(storey === 1 ? layout.groundFloorItemId : "floor-joist", {
        storey,
        area,
        selectedOptions: { spanDirection: spanDirections[storey] },
      }),
      ...girderYs.map((y) => createEastWestLine("beam", y, [0, widthM], { storey })),
    ]),
    ...layout.interiorWalls.map(({ storeyIndex, runsEast, offset, ends }) =>
      createTestComponent("bearing-wall", {
        storey: (storeyIndex % storeys) + 1,
        line: ends.map((end) =>
          runsEast ? [end * widthM, offset * depthM] : [offset * widthM, end * depthM],
        ),
      }),
    ),
  ]
}

function computeAppliedLoadKn(component) {
  const { itemId, w, h } = component
  return (
    (AREA_LOADS_KPA[itemId] ?? 0) * w * h +
    (LINE_LOADS_KN_PER_M[itemId] ?? 0) * getLengthM(component)
  )
}

test("the load that reaches the soil equals the load applied to a supported structure", () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const components = createStructure(layout)
      const { structure } = analyzeHouse({ ...layout, climateZone: 4 }, components).model
      const appliedKn = components.reduce(
        (totalKn, component) => totalKn + computeAppliedLoadKn(component),
        0,
      )
      const soilKn = [...structure.membersById.values()]
        .flat()
        .filter(({ member }) => SOIL_MEMBER_KINDS.has(member.kind))
        .reduce((totalKn, member) => totalKn + member.totalKn, 0)

      expect([...structure.unsupportedById.keys()]).toEqual([])
      expect(soilKn / appliedKn).toBeCloseTo(1, 6)
    }),
    { seed: 4, numRuns: 300 },
  )
})

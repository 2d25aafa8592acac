import {
  computeEquivalentLoadKnPerM,
  computePeakMeanLoadKnPerM,
  createPointLoad,
  createUniformLoad,
  distributeLoads,
} from "./statics"

const span = { startM: 0, endM: 4 }
const endBearings = [
  { startM: 0, endM: 0 },
  { startM: 4, endM: 4 },
]

function listReactionsKn(loads, bearings) {
  return distributeLoads(loads, bearings).map(({ load }) => load.totalKn)
}

test("a point load is shared by the lever rule", () => {
  expect(listReactionsKn([createPointLoad(1, 8)], endBearings)).toEqual([6, 2])
})

test("an overhang goes to the nearest bearing", () => {
  expect(listReactionsKn([createPointLoad(5, 8)], endBearings)).toEqual([8])
})

test("a load over a continuous bearing keeps its extent", () => {
  const load = createUniformLoad(span, 2)
  expect(distributeLoads([load], [span])).toEqual([{ bearing: span, load }])
})

test("a uniform load is its own equivalent", () => {
  expect(computeEquivalentLoadKnPerM([createUniformLoad(span, 3)], span, 4)).toBeCloseTo(3)
})

test("a point load is converted by its moment, 8Pab / L³", () => {
  expect(computeEquivalentLoadKnPerM([createPointLoad(1.5, 8)], span, 4)).toBeCloseTo(3.75)
})

test("a point load near a support is converted by its shear, 2V / L", () => {
  expect(computeEquivalentLoadKnPerM([createPointLoad(0.5, 8)], span, 4)).toBeCloseTo(3.5)
})

test("a point load on a support does not bend the span", () => {
  expect(computeEquivalentLoadKnPerM([createPointLoad(0, 8)], span, 4)).toBe(0)
})

test("the peak mean load includes a point load at the far end", () => {
  const loads = [createUniformLoad(span, 5), createPointLoad(4, 10)]
  expect(computePeakMeanLoadKnPerM(loads, span, 2)).toBeCloseTo(10)
})

import { BREAKER_RATINGS_A, getMaxInverterKw, getWireGaugeForBreaker } from "."

test("each breaker gets the thinnest wire that it protects", () => {
  expect(BREAKER_RATINGS_A.map(getWireGaugeForBreaker)).toEqual([14, 12, 10, 8, 6, 4, 4])
})

test("a breaker above the wire table is rejected", () => {
  expect(() => getWireGaugeForBreaker(80)).toThrow("breakerRatingA must be at most 70, received 80")
})

test.each([
  [100, 3.84],
  [150, 5.76],
  [200, 7.68],
])("a %d A panel accepts a %d kW inverter", (panelRatingA, expectedKw) => {
  expect(getMaxInverterKw(panelRatingA)).toBeCloseTo(expectedKw)
})

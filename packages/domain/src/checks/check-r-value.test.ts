import { checkRValue, computeLayerTemperatures } from "."
import { R_PER_RSI } from "../units"

function checkLayers(assembly, climateZone, cavityRValues, continuousR = 0) {
  const layers = [
    ...cavityRValues.map((rValue) => ({ rsi: rValue / R_PER_RSI, isContinuous: false })),
    { rsi: continuousR / R_PER_RSI, isContinuous: true },
  ]
  return checkRValue({ assembly, climateZone, layers })
}

describe("checkRValue", () => {
  test.each([
    [[0.45, 12.95, 0.94, 0.81], 2.668],
    [[0.94, 10, 11.1], 3.881],
    [[20], 3.522],
  ])("sums R %j to the published RSI %d", (rValues, expectedRsi) => {
    expect(checkLayers("wall", 3, rValues).computed.totalRsi).toBeCloseTo(expectedRsi, 3)
  })

  test.each([
    [0, 30],
    [4.9, 30],
    [5, 25],
    [10, 23],
    [20, 20],
  ])("a zone 5 wall with R-%d continuous needs R-%d", (continuousR, expectedR) => {
    expect(checkLayers("wall", 5, [], continuousR).limit * R_PER_RSI).toBeCloseTo(expectedR)
  })

  test.each([
    ["roof", 1, 30],
    ["roof", 3, 49],
    ["roof", 8, 60],
    ["floor", 2, 13],
    ["floor", 4, 19],
    ["floor", 7, 38],
  ])("a %s in zone %d needs R-%d", (assembly, climateZone, expectedR) => {
    expect(checkLayers(assembly, climateZone, [expectedR]).outcome).toBe("pass")
    expect(checkLayers(assembly, climateZone, [expectedR - 0.1]).outcome).toBe("fail")
  })

  test("passes R-13 plus R-5 continuous in zone 3, exactly at the minimum", () => {
    expect(checkLayers("wall", 3, [13], 5).outcome).toBe("pass")
  })

  test("fails an assembly without layers with a finite utilization", () => {
    const { outcome, utilization } = checkRValue({ assembly: "wall", climateZone: 1, layers: [] })
    expect(outcome).toBe("fail")
    expect(Number.isFinite(utilization)).toBe(true)
  })

  test.each([
    ["wall", 9, 13, "climateZone must be an integer from 1 to 8, received 9"],
    ["door", 1, 13, 'assembly must be one of wall, roof, floor, received "door"'],
    ["wall", 1, -R_PER_RSI, "layers[0].rsi must be at least 0, received -1"],
  ])("rejects a %s in zone %d with R %d", (assembly, climateZone, rValue, expectedMessage) => {
    expect(() => checkLayers(assembly, climateZone, [rValue])).toThrow(expectedMessage)
  })
})

test("the temperature falls through each layer in proportion to its R-value", () => {
  const { outerFacesC } = computeLayerTemperatures(checkLayers("wall", 4, [15], 5))
  expect(outerFacesC).toEqual([expect.closeTo(21 - 0.75 * 29.2), expect.closeTo(-8.2)])
})

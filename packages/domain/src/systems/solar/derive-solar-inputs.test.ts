import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { analyzeHouse } from "../../analysis"

function listRatios(components) {
  return analyzeHouse(TEST_SETTINGS, components).results.map((result) => result.computed.dcAcRatio)
}

function createArray(inputs, target) {
  return createTestComponent("solar-array", { inputs, connectedTo: target ? [target.id] : [] })
}

const inverter = createTestComponent("solar-inverter", { inputs: { inverterKwAc: 4 } })

test("an unconnected array and inverter each use their own card", () => {
  expect(listRatios([createArray({ arrayKwDc: 8 }), inverter])).toEqual([8 / 5, 6 / 4])
})

test("an array and its inverter share one result through a conduit", () => {
  const conduit = createTestComponent("solar-conduit", { connectedTo: [inverter.id] })
  const array = createArray({ arrayKwDc: 8, peakSunHours: 3 }, conduit)
  const [arrayResult, inverterResult] = analyzeHouse(TEST_SETTINGS, [
    array,
    conduit,
    inverter,
  ]).results
  expect(arrayResult.inputs).toEqual({ arrayKwDc: 8, inverterKwAc: 4, peakSunHours: 3 })
  expect(inverterResult).toEqual({ ...arrayResult, componentId: inverter.id })
})

test("an inverter without a typed size takes the one chosen on the array", () => {
  const defaultInverter = createTestComponent("solar-inverter")
  expect(listRatios([createArray({ inverterKwAc: 3 }, defaultInverter), defaultInverter])).toEqual([
    2, 2,
  ])
})

test("the inverter's own size wins when both cards hold one", () => {
  expect(listRatios([createArray({ inverterKwAc: 3 }, inverter), inverter])).toEqual([1.5, 1.5])
})

test("arrays on one inverter are summed", () => {
  const arrays = [
    createArray({ arrayKwDc: 2 }, inverter),
    createArray({ arrayKwDc: 2.8 }, inverter),
  ]
  expect(listRatios([...arrays, inverter])).toEqual([1.2, 1.2, 1.2])
})

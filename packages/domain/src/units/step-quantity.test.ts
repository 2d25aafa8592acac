import { formatQuantity, stepQuantity } from "."

const WIDTH = { unit: "length", min: 0.3, max: 2, step: 0.05 } as const
const SOIL_PRESSURE = { unit: "pressure", min: 50, max: 300, step: 5 } as const

describe("stepQuantity", () => {
  test("adds a metric step without floating-point error", () => {
    expect(stepQuantity(0.55, 1, WIDTH, "metric")).toBe(0.6)
  })

  test("moves an irregular value to the next multiple", () => {
    expect(stepQuantity(0.47, -1, WIDTH, "metric")).toBe(0.45)
  })

  test("steps an imperial length in whole inches", () => {
    expect(stepQuantity(0.4064, 1, WIDTH, "imperial")).toBe(0.4572)
  })

  test("steps other imperial quantities to round numbers", () => {
    const pressureKpa = stepQuantity(75, 1, SOIL_PRESSURE, "imperial")
    expect(formatQuantity(pressureKpa, "pressure", "imperial")).toBe("1,600 psf")
  })

  test("keeps the step of a unit that both systems share", () => {
    expect(stepQuantity(6, 1, { unit: "power", min: 0.4, max: 20, step: 0.4 }, "imperial")).toBe(
      6.4,
    )
  })

  test("stops at the ends of the range", () => {
    expect(stepQuantity(0.3, -1, WIDTH, "imperial")).toBe(0.3)
    expect(stepQuantity(2, 1, WIDTH, "metric")).toBe(2)
  })
})

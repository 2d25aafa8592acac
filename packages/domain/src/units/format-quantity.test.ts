import {
  createMessage,
  createQuantity,
  formatFootprint,
  formatInputText,
  formatMessage,
  formatQuantity,
  formatRange,
} from "."

describe("formatQuantity", () => {
  test.each([
    [0.4, "length", "0.40 m", "1 ft 3¾ in"],
    [5.1, "length", "5.10 m", "16 ft 8¾ in"],
    [14, "length", "14.0 m", "45 ft 11¼ in"],
    [0.3, "length", "0.30 m", "11¾ in"],
    [-0.3048, "length", "−0.305 m", "−1 ft"],
    [0.3, "decimalLength", "0.30 m", "0.9843 ft"],
    [0.4064, "thickness", "406 mm", "16 in"],
    [30 / 0.45, "pressure", "66.7 kPa", "1,392 psf"],
    [30.25, "lineLoad", "30.25 kN/m", "2,073 lb/ft"],
    [1440, "apparentPower", "1,440 VA", "1,440 VA"],
    [0, "apparentPower", "0 VA", "0 VA"],
    [0.28, "airflow", "280 L/s", "593 CFM"],
    [4.572, "velocity", "4.572 m/s", "900 fpm"],
    [5.2833, "thermalResistance", "RSI 5.28", "R-30"],
    [40, "pipeSize", "40 mm", "1½ in"],
    [-8.2, "temperature", "−8 °C", "17 °F"],
    [-0.2, "temperature", "0 °C", "32 °F"],
    [80, "percent", "80%", "80%"],
    [1.5, "ratio", "1.5", "1.5"],
  ])("formats %d as a %s", (value, kind, expectedMetric, expectedImperial) => {
    expect(formatQuantity(value, kind, "metric")).toBe(expectedMetric)
    expect(formatQuantity(value, kind, "imperial")).toBe(expectedImperial)
  })

  test("carries inches that round to 12 into the feet", () => {
    expect(formatQuantity(0.6095, "length", "imperial")).toBe("2 ft")
    expect(formatInputText(0.6095, "length", "imperial")).toBe("2'")
  })

  test("adds digits on request", () => {
    expect(formatQuantity(75.0123, "pressure", "metric", 1)).toBe("75.01 kPa")
  })
})

test("formatInputText omits the unit and the thousands separator", () => {
  expect(formatInputText(30, "lineLoad", "imperial")).toBe("2056")
})

test("formatRange rounds imperial bounds inward", () => {
  expect(formatRange({ min: 4, max: 30 }, "length", "imperial")).toBe("13 ft 2 in to 98 ft 5 in")
})

test("formatFootprint states the unit once", () => {
  expect(formatFootprint(10, 8.4, "metric")).toBe("10 × 8.4 m")
  expect(formatFootprint(10, 12, "imperial")).toBe("32.8 × 39.4 ft")
})

test("formatMessage applies the unit system to quantities, unit text and nested messages", () => {
  const size = { metric: "150 mm", imperial: "6 in" }
  const message = createMessage`${size} for ${["about ", createQuantity(3.81, "length")]}.`
  expect(formatMessage(message, "metric")).toBe("150 mm for about 3.81 m.")
  expect(formatMessage(message, "imperial")).toBe("6 in for about 12 ft 6 in.")
})

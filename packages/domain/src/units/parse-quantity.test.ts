import fc from "fast-check"

import { formatInputText, formatQuantity, formatRange, parseQuantity, UNIT_SYSTEMS } from "."

const WIDTH_RANGE = { min: 0.3, max: 2 }

describe("parseQuantity", () => {
  test.each(["0,45", ".45", " 0.45 ", "0.45 m", "450 mm", "45cm", "0,450", "+0.45", "0.45 M"])(
    "reads the width %j as 0.45 m",
    (text) => {
      expect(parseQuantity(text, "length", "metric")).toEqual({ isValid: true, value: 0.45 })
    },
  )

  test.each(["1,500", "1500", "1 500", "1,500 VA", "1,500.0", "1.500,0", "1.5 kVA", "1,5 kW"])(
    "reads the load %j as 1,500 VA",
    (text) => {
      const parsed = parseQuantity(text, "apparentPower", "metric", { min: 0, max: 50_000 })
      expect(parsed).toEqual({ isValid: true, value: 1500 })
    },
  )

  test.each([
    [`3' 5 7/32"`, 1.04696],
    [`12'6"`, 3.81],
    [`12'-6"`, 3.81],
    ["12' 6", 3.81],
    ["12'6''", 3.81],
    ["12 ft 6 in", 3.81],
    ["12 feet, 6 inches", 3.81],
    ["12’6”", 3.81],
    ["12′ 6″", 3.81],
    ["12.5", 3.81],
    ["150 in", 3.81],
    ["20", 6.096],
    ["20'", 6.096],
    ["1½ in", 0.0381],
    ['1-1/2"', 0.0381],
    ["3 m", 3],
  ])("reads the imperial length %s as %d m", (text, expectedM) => {
    const parsed = parseQuantity(text, "length", "imperial")
    expect(parsed).toEqual({ isValid: true, value: expect.closeTo(expectedM, 5) })
  })

  test.each([
    "",
    "  ",
    "abc",
    "-1",
    "1e999",
    "1.2.3",
    "1,2,3",
    "1/0",
    "NaN",
    "Infinity",
    "0x10",
    ".",
    "1 2",
    "--1",
  ])("rejects %j with a reason", (text) => {
    expect(parseQuantity(text, "length", "metric")).toEqual({
      isValid: false,
      reason: expect.stringMatching(/\.$/),
    })
  })

  test.each([
    ["1,500", "The comma could mark decimals or thousands. Type 1.5 or 1500."],
    ["1.234", "The point could mark decimals or thousands. Type 1.2340 or 1234."],
  ])("names the separator when both readings of %s are in range", (text, reason) => {
    expect(parseQuantity(text, "area", "metric", { min: 1, max: 2700 })).toEqual({
      isValid: false,
      reason,
    })
  })

  test("reads a comma as a decimal mark when only that reading is in range", () => {
    expect(parseQuantity("1,500", "length", "metric", WIDTH_RANGE)).toEqual({
      isValid: true,
      value: 1.5,
    })
  })

  test("reads a comma as a thousands separator when only that reading is in range", () => {
    const parsed = parseQuantity("1,500", "pressure", "imperial", { min: 50, max: 300 })
    expect(parsed).toEqual({ isValid: true, value: expect.closeTo(71.82, 2) })
  })

  test("states the range when the value is outside it", () => {
    expect(parseQuantity("0.2", "length", "metric", WIDTH_RANGE)).toEqual({
      isValid: false,
      reason: "Enter a value from 0.3 m to 2 m.",
    })
  })

  test("rejects a unit that does not fit the quantity", () => {
    expect(parseQuantity("3 kPa", "length", "metric")).toEqual({
      isValid: false,
      reason: "That unit does not fit this value. Use m.",
    })
  })

  test("rejects a fractional count", () => {
    expect(parseQuantity("2.5", "count", "metric")).toEqual({
      isValid: false,
      reason: "Enter a whole number.",
    })
  })

  describe.each(UNIT_SYSTEMS)("in %s", (unitSystem) => {
    const kinds = fc.constantFrom(
      "length",
      "thickness",
      "area",
      "force",
      "lineLoad",
      "pressure",
      "airflow",
      "power",
      "thermalResistance",
    )
    const values = fc.integer({ min: 500, max: 300_000 }).map((thousandths) => thousandths / 1000)

    test.each([formatInputText, formatQuantity])("reads back the text of %p", (formatValue) => {
      fc.assert(
        fc.property(kinds, values, (kind, value) => {
          const range = { min: value * 0.99, max: value * 1.01 }
          const parsed = parseQuantity(
            formatValue(value, kind, unitSystem),
            kind,
            unitSystem,
            range,
          )
          expect(parsed.isValid).toBe(true)
        }),
        { seed: 1 },
      )
    })

    test("accepts both bounds of a displayed range", () => {
      fc.assert(
        fc.property(kinds, values, (kind, min) => {
          const range = { min, max: min * 7 }
          for (const text of formatRange(range, kind, unitSystem).split(" to ")) {
            expect(parseQuantity(text, kind, unitSystem, range).isValid).toBe(true)
          }
        }),
        { seed: 1 },
      )
    })
  })
})

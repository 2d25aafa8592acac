import { checkDuct, checkFooting, checkSolar, describeCheck, summarizeCheck } from ".."
import { formatMessage, UNIT_SYSTEMS } from "../../units"

function checkWallLoad(wallLoadKnPerM, widthM = 0.4) {
  return checkFooting({ wallLoadKnPerM, widthM, allowablePressureKpa: 75 })
}

describe("describeCheck", () => {
  test.each([
    ["metric", "30 kN/m ÷ 0.30 m = 100 kPa"],
    ["imperial", "2,056 lb/ft ÷ 0.9843 ft = 2,089 psf"],
  ])("writes out a step in %s", (unitSystem, expectedText) => {
    const [{ arithmetic, result }] = describeCheck(checkWallLoad(30, 0.3)).steps
    expect(formatMessage([...arithmetic, " = ", result], unitSystem)).toBe(expectedText)
  })

  test.each([
    [30, "100%"],
    [30.001, "101%"],
    [40, "133%"],
    [3000, "Over 999%"],
  ])("captions %d kN/m with %s", (wallLoadKnPerM, expectedPercent) => {
    const { caption } = describeCheck(checkWallLoad(wallLoadKnPerM)).governingCriterion
    expect(caption).toBe(`${expectedPercent} of what the soil can carry`)
  })

  test.each([1e-2, 1e-4, 1e-7])(
    "never shows a load %d kN/m too high as equal to its limit",
    (excessKnPerM) => {
      const { value, limit } = describeCheck(checkWallLoad(30 + excessKnPerM)).governingCriterion
      for (const unitSystem of UNIT_SYSTEMS) {
        expect(formatMessage([value], unitSystem)).not.toBe(formatMessage([limit], unitSystem))
      }
    },
  )

  test("notes a duct that runs at under half its limit", () => {
    const { interpretation } = describeCheck(
      checkDuct({ airflowM3PerS: 0.1, areaM2: 0.1, ductRole: "trunk" }),
    )
    expect(formatMessage(interpretation, "metric")).toContain("oversized")
  })
})

describe("summarizeCheck", () => {
  test("states the governing value and its limit", () => {
    expect(formatMessage(summarizeCheck(checkWallLoad(40)), "metric")).toBe(
      "Bearing pressure 100 kPa, limit 75 kPa",
    )
  })

  test("calls a lower limit a minimum", () => {
    const evaluation = checkSolar({ arrayKwDc: 4, inverterKwAc: 5, peakSunHours: 4 })
    expect(formatMessage(summarizeCheck(evaluation), "metric")).toBe("DC/AC ratio 0.8, minimum 1")
  })
})

import { checkSolar, computeSolarOutputKw } from "."

const SYSTEM = { arrayKwDc: 6, inverterKwAc: 5, peakSunHours: 4.5 }

describe("checkSolar", () => {
  test.each([
    [6, 4, 1.5, "fail"],
    [6, 5, 1.2, "pass"],
    [9.88, 7.6, 1.3, "pass"],
    [10, 7.6, 1.32, "fail"],
    [4, 4, 1, "pass"],
  ])(
    "%d kW on a %d kW inverter has a ratio of %d and is a %s",
    (arrayKwDc, inverterKwAc, expectedRatio, outcome) => {
      expect(checkSolar({ ...SYSTEM, arrayKwDc, inverterKwAc })).toMatchObject({
        outcome,
        value: expect.closeTo(expectedRatio),
        limit: 1.3,
      })
    },
  )

  test("fails an oversized inverter against the lower limit", () => {
    expect(checkSolar({ ...SYSTEM, inverterKwAc: 7.6 })).toMatchObject({
      outcome: "fail",
      limit: 1,
    })
  })

  test("comes within 5% of an hourly PVWatts simulation", () => {
    const { computed } = checkSolar({ arrayKwDc: 4, inverterKwAc: 4, peakSunHours: 5.2901 })
    expect(Math.abs(computed.annualEnergyKwh / 6023.67 - 1)).toBeLessThan(0.05)
  })

  test("rejects an inverter of zero size", () => {
    expect(() => checkSolar({ ...SYSTEM, inverterKwAc: 0 })).toThrow(
      "inverterKwAc must be greater than 0, received 0",
    )
  })
})

test("the day curve adds up to the check's daily energy", () => {
  const hourlyKw = Array.from({ length: 24 }, (_, hour) => computeSolarOutputKw(SYSTEM, hour - 12))
  const dailyEnergyKwh = hourlyKw.reduce((total, outputKw) => total + outputKw)
  expect(dailyEnergyKwh).toBeCloseTo(checkSolar(SYSTEM).computed.annualEnergyKwh / 365)
})

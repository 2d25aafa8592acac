import { checkFooting } from "."

const FOOTING = { wallLoadKnPerM: 30, widthM: 0.3, allowablePressureKpa: 75 }

describe("checkFooting", () => {
  test("fails 30 kN/m on 0.30 m at 100 kPa", () => {
    expect(checkFooting(FOOTING)).toMatchObject({ outcome: "fail", value: 100, limit: 75 })
  })

  test("passes the same load on 0.45 m at 66.7 kPa", () => {
    expect(checkFooting({ ...FOOTING, widthM: 0.45 })).toMatchObject({
      outcome: "pass",
      value: expect.closeTo(66.7, 1),
    })
  })

  test("passes exactly at the limit", () => {
    expect(
      checkFooting({ wallLoadKnPerM: 21, widthM: 0.35, allowablePressureKpa: 60 }).outcome,
    ).toBe("pass")
  })

  test.each([
    [218.909, 143.641, 1.524],
    [125, 200, 0.625],
    [10, 150, 0.067],
  ])(
    "sizes %d kN/m on %d kPa at the published %d m",
    (wallLoadKnPerM, allowablePressureKpa, expectedWidthM) => {
      const { computed } = checkFooting({ wallLoadKnPerM, allowablePressureKpa, widthM: 0.6 })
      expect(computed.requiredWidthM).toBeCloseTo(expectedWidthM, 3)
    },
  )

  test.each([
    [{ widthM: 0 }, "widthM must be greater than 0, received 0"],
    [{ wallLoadKnPerM: -1 }, "wallLoadKnPerM must be at least 0, received -1"],
    [{ allowablePressureKpa: NaN }, "allowablePressureKpa must be a finite number, received NaN"],
  ])("rejects %p", (changes, expectedMessage) => {
    expect(() => checkFooting({ ...FOOTING, ...changes })).toThrow(expectedMessage)
  })
})

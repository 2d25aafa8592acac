import { checkDuct } from "."
import { M2_PER_FT2, M3_PER_S_PER_CFM, M_PER_IN, M_PER_S_PER_FPM } from "../units"

/** 600 CFM in a 12 × 8 in trunk, which is exactly 900 fpm. */
const TRUNK = {
  airflowM3PerS: 600 * M3_PER_S_PER_CFM,
  areaM2: 12 * M_PER_IN * 8 * M_PER_IN,
  ductRole: "trunk",
} as const

describe("checkDuct", () => {
  test.each([
    [1000, 2 / 3, 1500],
    [900, 2, 450],
    [1200, 2, 600],
  ])("moves %d CFM through %d ft² at the published %d fpm", (airflowCfm, areaFt2, expectedFpm) => {
    const { computed } = checkDuct({
      ...TRUNK,
      airflowM3PerS: airflowCfm * M3_PER_S_PER_CFM,
      areaM2: areaFt2 * M2_PER_FT2,
    })
    expect(computed.velocityMPerS / M_PER_S_PER_FPM).toBeCloseTo(expectedFpm)
  })

  test("passes a trunk exactly at its limit", () => {
    expect(checkDuct(TRUNK).outcome).toBe("pass")
  })

  test("holds a branch to 600 fpm", () => {
    expect(checkDuct({ ...TRUNK, ductRole: "branch" })).toMatchObject({
      outcome: "fail",
      limit: expect.closeTo(3.048),
    })
  })

  test("rejects an unknown role", () => {
    expect(() => checkDuct({ ...TRUNK, ductRole: "riser" })).toThrow(
      'ductRole must be one of trunk, branch, received "riser"',
    )
  })
})

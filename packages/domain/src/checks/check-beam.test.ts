import { checkBeam } from "."

/** A No. 2 spruce-pine-fir 2×8 at 16 in spacing under 40 psf live and 10 psf dead load. */
const JOIST = {
  spanM: 3.71856,
  loadKnPerM: 0.972927,
  deflectionLoadKnPerM: 0.778341,
  sectionModulusM3: 2.15336e-4,
  momentOfInertiaM4: 1.98271e-5,
  shearAreaM2: 0.00467741,
  elasticModulusMpa: 9652.66,
  allowableBendingMpa: 8.32542,
  allowableShearMpa: 0.931,
}

describe("checkBeam", () => {
  test("reproduces a published 6 m beam under 10 kN/m", () => {
    const { computed } = checkBeam({
      ...JOIST,
      spanM: 6,
      loadKnPerM: 10,
      deflectionLoadKnPerM: 10,
      sectionModulusM3: 0.00225,
      momentOfInertiaM4: 0.0003375,
      elasticModulusMpa: 200_000,
    })
    expect(computed).toMatchObject({
      momentKnM: 45,
      bendingStressMpa: expect.closeTo(20),
      deflectionM: expect.closeTo(0.0025, 6),
      shearKn: 30,
    })
  })

  test("passes just under the span table's 12 ft 3 in", () => {
    expect(checkBeam(JOIST).outcome).toBe("pass")
  })

  test("fails just over the span table's 12 ft 3 in", () => {
    expect(checkBeam({ ...JOIST, spanM: 3.74904 }).outcome).toBe("fail")
  })

  test.each([
    ["bending", { loadKnPerM: 1.2 }],
    ["deflection", { deflectionLoadKnPerM: 0.9 }],
    ["shear", { spanM: 0.8, loadKnPerM: 15 }],
  ])("fails on %s alone and reports it as governing", (criterionId, changes) => {
    const { criteria, ...verdict } = checkBeam({ ...JOIST, ...changes })
    expect(verdict).toMatchObject({ outcome: "fail", governingCriterionId: criterionId })
    expect(criteria.filter(({ outcome }) => outcome === "fail")).toMatchObject([
      { id: criterionId, value: verdict.value, limit: verdict.limit },
    ])
  })

  test("rejects a negative span", () => {
    expect(() => checkBeam({ ...JOIST, spanM: -1 })).toThrow(
      "spanM must be greater than 0, received -1",
    )
  })
})

import { checkBranchCircuit } from "."

const CIRCUIT = { loadVa: 1000, breakerRatingA: 15, voltageV: 120, wireGaugeAwg: 14 }

describe("checkBranchCircuit", () => {
  test("fails 1,500 VA on 15 A against 1,440 VA", () => {
    expect(checkBranchCircuit({ ...CIRCUIT, loadVa: 1500 })).toMatchObject({
      outcome: "fail",
      value: 1500,
      limit: 1440,
    })
  })

  test.each([
    [4500, 20, 12, "fail"],
    [7680, 40, 8, "pass"],
    [11_520, 60, 4, "pass"],
  ])(
    "%d VA at 240 V on %d A and %d AWG is a %s, as published",
    (loadVa, breakerRatingA, wireGaugeAwg, expectedOutcome) => {
      const { outcome } = checkBranchCircuit({
        loadVa,
        breakerRatingA,
        wireGaugeAwg,
        voltageV: 240,
      })
      expect(outcome).toBe(expectedOutcome)
    },
  )

  test("reports the load, not the fully used wire, when it passes", () => {
    expect(checkBranchCircuit(CIRCUIT)).toMatchObject({ outcome: "pass", value: 1000, limit: 1440 })
  })

  test("fails a breaker that is too large for its wire", () => {
    expect(checkBranchCircuit({ ...CIRCUIT, breakerRatingA: 20 })).toMatchObject({
      outcome: "fail",
      governingCriterionId: "wireProtection",
    })
  })

  test("rejects an unlisted wire gauge", () => {
    expect(() => checkBranchCircuit({ ...CIRCUIT, wireGaugeAwg: 13 })).toThrow(
      "wireGaugeAwg must be one of 14, 12, 10, 8, 6, 4, received 13",
    )
  })
})

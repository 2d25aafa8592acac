import { checkDrainPipe } from "."

function getOutcome(nominalDiameterMm, fixtureUnits, servesToilet = false) {
  return checkDrainPipe({ nominalDiameterMm, fixtureUnits, servesToilet }).outcome
}

describe("checkDrainPipe", () => {
  test.each([
    [40, 3],
    [50, 6],
    [75, 20],
    [100, 160],
  ])("a %d mm pipe drains %d fixture units and no more", (diameterMm, capacity) => {
    expect(getOutcome(diameterMm, capacity)).toBe("pass")
    expect(getOutcome(diameterMm, capacity + 1)).toBe("fail")
  })

  test.each([
    [40, "fail"],
    [50, "fail"],
    [75, "pass"],
  ])("a lone toilet on %d mm is a %s", (diameterMm, expectedOutcome) => {
    expect(getOutcome(diameterMm, 3, true)).toBe(expectedOutcome)
  })

  test("reports the fixture units when a toilet drain passes", () => {
    expect(
      checkDrainPipe({ nominalDiameterMm: 75, fixtureUnits: 15, servesToilet: true }),
    ).toMatchObject({ value: 15, limit: 20 })
  })

  test("rejects an unlisted diameter", () => {
    expect(() => getOutcome(60, 1)).toThrow(
      "nominalDiameterMm must be one of 40, 50, 75, 100, received 60",
    )
  })
})

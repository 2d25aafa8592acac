import { checkServiceLoad } from "."

const HOUSE = {
  floorAreaM2: 100,
  smallApplianceCircuitCount: 2,
  fixedApplianceVa: 0,
  heatingVa: 0,
  coolingVa: 0,
  panelRatingA: 100,
}

describe("checkServiceLoad", () => {
  // The published examples use 3 VA/ft², which is slightly less than the code's metric 33 VA/m².
  test.each([
    [21_480, { floorAreaM2: 139.35, fixedApplianceVa: 20_700, heatingVa: 3600, coolingVa: 1380 }],
    [29_200, { floorAreaM2: 139.35, fixedApplianceVa: 23_800, heatingVa: 975, coolingVa: 10_080 }],
    [30_310, { floorAreaM2: 260.13, fixedApplianceVa: 23_500, heatingVa: 9750, coolingVa: 6960 }],
  ])("comes within 0.3 percent of the published %d VA", (expectedVa, changes) => {
    const { demandVa } = checkServiceLoad({ ...HOUSE, ...changes }).computed
    expect(Math.abs(demandVa / expectedVa - 1)).toBeLessThan(0.003)
  })

  test("counts a load under 10,000 VA in full", () => {
    expect(checkServiceLoad(HOUSE).computed.demandVa).toBe(7800)
  })

  test("counts at least two small-appliance circuits", () => {
    expect(checkServiceLoad({ ...HOUSE, smallApplianceCircuitCount: 0 }).computed.demandVa).toBe(
      7800,
    )
  })

  test.each([
    [16_200, "pass"],
    [16_201, "fail"],
  ])("with %d VA of heating, a 100 A panel is a %s", (heatingVa, outcome) => {
    expect(checkServiceLoad({ ...HOUSE, heatingVa })).toMatchObject({ outcome, limit: 100 })
  })

  test("rejects a fractional circuit count", () => {
    expect(() => checkServiceLoad({ ...HOUSE, smallApplianceCircuitCount: 2.5 })).toThrow(
      "smallApplianceCircuitCount must be an integer, received 2.5",
    )
  })
})

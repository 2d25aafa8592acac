import { evaluateComponent } from "."
import { checkedItems } from "../../test/check-scenarios"
import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { createDraft } from "../project"
import { climateZones } from "../reference"
import { KPA_PER_PSF, M_PER_IN } from "../units"

function evaluateItem(itemId, fields = {}, derivedInputs = {}) {
  return evaluateComponent(createTestComponent(itemId, fields), derivedInputs, TEST_SETTINGS)
}

describe("evaluateComponent", () => {
  test.each(checkedItems)("passes the defaults of $id in every climate zone", ({ id }) => {
    for (const { zone } of climateZones) {
      const settings = { ...TEST_SETTINGS, climateZone: zone }
      expect(evaluateComponent(createDraft(id, settings), {}, settings)?.outcome).toBe("pass")
    }
  })

  test("returns null for an item without a check", () => {
    expect(evaluateItem("toilet")).toBeNull()
  })

  test("spreads a post load over the area of a square pad", () => {
    const { computed } = evaluateItem("pad-footing", { inputs: { widthM: 0.5, columnLoadKn: 48 } })
    expect(computed).toEqual({ bearingPressureKpa: 192, requiredWidthM: expect.closeTo(0.8) })
  })

  test.each([
    ["branch-circuit", 120],
    ["appliance-circuit-240v", 240],
    ["ev-circuit", 240],
  ])("checks %s at %d V", (itemId, expectedVoltageV) => {
    expect(evaluateItem(itemId).inputs.voltageV).toBe(expectedVoltageV)
  })

  test("adds the other load to a circuit's connected load", () => {
    const derivedInputs = { connectedLoadVa: { value: 900, source: [] } }
    expect(
      evaluateItem("branch-circuit", { inputs: { otherLoadVa: 600 } }, derivedInputs),
    ).toMatchObject({ outcome: "fail", value: 1500 })
  })

  test("adds other appliances to a panel's fixed appliances", () => {
    const { inputs } = evaluateItem("service-panel", {
      inputs: { fixedApplianceVa: 5000, otherLoadVa: 1200 },
    })
    expect(inputs.fixedApplianceVa).toBe(6200)
  })

  test.each([
    ["supply-branch-duct", "branch"],
    ["return-duct", "trunk"],
    ["duct-riser", "trunk"],
  ])("holds %s to the %s limit", (itemId, expectedRole) => {
    expect(evaluateItem(itemId).inputs.ductRole).toBe(expectedRole)
  })

  test("fails a 50 mm branch drain once a toilet drains through it", () => {
    expect(
      evaluateItem("branch-drain", {}, { servesToilet: { value: 1, source: [] } }).outcome,
    ).toBe("fail")
  })

  test.each([
    [
      "the drawn length of a beam",
      "beam",
      {
        line: [
          [0, 0],
          [5.1, 0],
        ],
      },
      5.1,
    ],
    [
      "the side that joists run along",
      "floor-joist",
      { area: [0, 0, 3, 9], selectedOptions: { spanDirection: "x" } },
      3,
    ],
    ["half the width of a rafter roof", "rafter", { area: [0, 0, 3, 9] }, 4.5],
  ])("takes %s as the span", (_, itemId, fields, expectedSpanM) => {
    expect(evaluateItem(itemId, fields).inputs.spanM).toBe(expectedSpanM)
  })

  test("prefers the model's gap between supports to the drawn length", () => {
    expect(evaluateItem("beam", {}, { spanM: { value: 2, source: [] } }).inputs.spanM).toBe(2)
  })

  test("passes a beam that is supported along its whole length", () => {
    expect(evaluateItem("beam", {}, { spanM: { value: 0, source: [] } }).outcome).toBe("pass")
  })

  // IRC Tables R502.3.1(1) and (2), which round to the nearest inch.
  test.each([
    ["spf-1-2x6", 16, 40, 10, 112],
    ["spf-1-2x10", 16, 40, 10, 185],
    ["spf-1-2x12", 24, 40, 20, 160],
    ["dfl-1-2x8", 12, 30, 10, 187],
    ["dfl-1-2x10", 24, 40, 10, 153],
    ["hf-1-2x12", 12, 40, 20, 222],
  ])(
    "lets %s at %d in under %d + %d psf span the tabulated %d in",
    (section, spacingIn, livePsf, deadPsf, expectedSpanIn) => {
      const inputs = {
        spacingM: spacingIn * M_PER_IN,
        liveLoadKpa: livePsf * KPA_PER_PSF,
        deadLoadKpa: deadPsf * KPA_PER_PSF,
      }
      const outcomes = [expectedSpanIn - 0.5, expectedSpanIn + 0.5].map(
        (spanIn) =>
          evaluateItem("floor-joist", {
            inputs,
            selectedOptions: { section },
            area: [0, 0, 3, spanIn * M_PER_IN],
          }).outcome,
      )
      expect(outcomes).toEqual(["pass", "fail"])
    },
  )
})

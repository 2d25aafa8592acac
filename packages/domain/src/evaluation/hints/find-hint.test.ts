import fc from "fast-check"

import { evaluateComponent, resolveInputs } from ".."
import { checkedItems, createScenarioArbitrary } from "../../../test/check-scenarios"
import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { findTestHint } from "../../../test/find-test-hint"
import { withInputs } from "../../project"
import { getDefaultLayers } from "../../reference"
import { formatMessage, parseQuantity, UNIT_SYSTEMS } from "../../units"

function createSpan(spanM) {
  return { spanM: { value: spanM, source: [] } }
}

function readHint(itemId, fields, derivedInputs = {}, unitSystem = "metric") {
  const hint = findTestHint(
    createTestComponent(itemId, fields),
    derivedInputs,
    TEST_SETTINGS,
    unitSystem,
  )
  return { text: formatMessage(hint.message, unitSystem), draft: hint.draft }
}

/** The length at the end of a hint, as the learner would type it back. */
function parseHintLength(text, unitSystem) {
  return parseQuantity(/(?:least|can span) (.*)\.$/.exec(text)[1], "length", unitSystem).value
}

describe.each(checkedItems)("any hint for $id", (item) => {
  const scenarios = fc
    .sample(createScenarioArbitrary(item), { seed: 1, numRuns: 150 })
    .flatMap((scenario) =>
      UNIT_SYSTEMS.map((unitSystem) => ({
        ...scenario,
        hint: findTestHint(
          scenario.component,
          scenario.derivedInputs,
          scenario.settings,
          unitSystem,
        ),
      })),
    )
  const applicableScenarios = scenarios.filter(({ hint }) => hint?.draft)

  test("exists exactly when the check fails", () => {
    for (const { component, derivedInputs, settings, hint } of scenarios) {
      expect(evaluateComponent(component, derivedInputs, settings).outcome).toBe(
        hint ? "fail" : "pass",
      )
    }
  })

  test("passes once it is applied", () => {
    expect(applicableScenarios.length).toBeGreaterThan(5)
    for (const { derivedInputs, settings, hint } of applicableScenarios) {
      expect(evaluateComponent(hint.draft, derivedInputs, settings).outcome).toBe("pass")
    }
  })

  test("leaves every given unchanged", () => {
    const givenNames = item.inputSchema
      .filter(({ role }) => role === "given")
      .map(({ name }) => name)
    for (const { component, derivedInputs, settings, hint } of applicableScenarios) {
      const [before, after] = [component, hint.draft].map((draft) =>
        resolveInputs(draft, derivedInputs, settings),
      )
      expect(givenNames.filter((name) => after[name].value !== before[name].value)).toEqual([])
    }
  })

  test("uses only values that the card offers", () => {
    for (const { hint } of applicableScenarios) {
      const invalidInputs = item.inputSchema.filter(({ name, min, max, options }) => {
        const value = hint.draft.inputs[name] ?? min
        return value < min || value > max || options?.includes(value) === false
      })
      const invalidOptions = item.optionSchema.filter(
        ({ name, choices }) => !choices.some(({ id }) => id === hint.draft.selectedOptions[name]),
      )
      expect([...invalidInputs, ...invalidOptions]).toEqual([])
    }
  })
})

describe("a footing hint", () => {
  test.each([
    ["metric", "0.40 m", 0.4],
    ["imperial", "1 ft 4 in", 0.4064],
  ])("rounds up in %s", (unitSystem, expectedText, expectedWidthM) => {
    const { text, draft } = readHint("strip-footing", { inputs: { widthM: 0.3 } }, {}, unitSystem)
    expect(text).toBe(`Increase footing width to at least ${expectedText}.`)
    expect(draft).toMatchObject({ inputs: { widthM: expectedWidthM }, h: expectedWidthM })
  })

  test.each(UNIT_SYSTEMS)("passes when its %s text is typed in", (unitSystem) => {
    fc.assert(
      fc.property(fc.double({ min: 23, max: 140, noNaN: true }), (wallLoadKnPerM) => {
        const { text, draft } = readHint(
          "strip-footing",
          { inputs: { widthM: 0.3, wallLoadKnPerM } },
          {},
          unitSystem,
        )
        const typedDraft = withInputs(draft, { widthM: parseHintLength(text, unitSystem) })
        expect(evaluateComponent(typedDraft, {}, TEST_SETTINGS).outcome).toBe("pass")
      }),
      { seed: 1 },
    )
  })
})

describe("a beam hint", () => {
  test("turns to LVL before a header outgrows its wall", () => {
    const { draft } = readHint("header", { inputs: { loadKnPerM: 40 } })
    expect(draft.selectedOptions.section).toBe("lvl-2-9.25")
  })

  test.each([
    [8, "spf-3-2x12"],
    [12, "lvl-2-11.25"],
    [40, "steel-W8x18"],
  ])("replaces a sawn girder under %d kN/m with %s", (loadKnPerM, expectedSectionId) => {
    expect(readHint("beam", { inputs: { loadKnPerM } }).draft.selectedOptions.section).toBe(
      expectedSectionId,
    )
  })

  test.each([
    [5, "Use 2×12 spruce-pine-fir at 406 mm spacing."],
    [6, "Use 2×12 spruce-pine-fir at 305 mm spacing."],
    [6.35, "Use 2×12 Douglas fir-larch at 305 mm spacing."],
  ])("tries depth, then spacing, then species for joists that span %d m", (spanM, expectedText) => {
    expect(readHint("floor-joist", {}, createSpan(spanM)).text).toBe(expectedText)
  })

  test.each(UNIT_SYSTEMS)("states a %s span that passes when no size does", (unitSystem) => {
    const { text } = readHint("floor-joist", {}, createSpan(12), unitSystem)
    const derivedInputs = createSpan(parseHintLength(text, unitSystem))
    expect(
      evaluateComponent(createTestComponent("floor-joist"), derivedInputs, TEST_SETTINGS).outcome,
    ).toBe("pass")
  })
})

describe("a circuit hint", () => {
  test("suggests splitting first, and a larger breaker only with its wire", () => {
    expect(readHint("branch-circuit", { inputs: { otherLoadVa: 1500 } }).text).toBe(
      "Move at least 60 VA to another circuit, or use a 20 A breaker with 12 AWG wire.",
    )
  })

  test("fixes an undersized wire and keeps the breaker", () => {
    const { text, draft } = readHint("branch-circuit", {
      inputs: { breakerRatingA: 20, wireGaugeAwg: 14 },
    })
    expect(text).toBe("Use 12 AWG wire, which a 20 A breaker protects.")
    expect(draft.inputs).toEqual({ breakerRatingA: 20 })
  })
})

test.each([
  [
    "supply-trunk-duct",
    { inputs: { airflowM3PerS: 0.4 } },
    "Increase the duct to 18 × 8 in rectangular.",
  ],
  ["supply-branch-duct", { inputs: { areaServedM2: 14 } }, "Increase the duct to 7 in round."],
  ["branch-drain", { inputs: { fixtureUnits: 7 } }, "Increase the pipe size to 3 in."],
  [
    "service-panel",
    { inputs: { panelRatingA: 100, heatingVa: 20_000 } },
    "Increase the panel rating to 150 A.",
  ],
  ["solar-array", { inputs: { inverterKwAc: 4 } }, "Change the inverter to 5 kW."],
  ["solar-array", { inputs: { inverterKwAc: 10 } }, "Change the inverter to 6 kW."],
  ["roof-assembly", { layers: getDefaultLayers("roof", 1) }, "Use 20 in of blown cellulose."],
  [
    "wall-assembly",
    { layers: getDefaultLayers("wall", 1) },
    "Use 5.5 in of fibreglass batt and 1 in of rigid XPS foam.",
  ],
])("the hint for %s is the smallest standard change (%#)", (itemId, fields, expectedText) => {
  expect(readHint(itemId, fields, {}, "imperial").text).toBe(expectedText)
})

test("a wall hint puts new rigid foam behind the siding", () => {
  const { draft } = readHint("wall-assembly", { layers: getDefaultLayers("wall", 1) })
  expect(draft.layers).toEqual(getDefaultLayers("wall", 4))
})

test.each([
  ["strip-footing", { wallLoadKnPerM: 300 }, "Add a bearing wall or a line of posts"],
  ["pad-footing", { columnLoadKn: 1000 }, "Add another post on its own pad"],
  ["beam", { loadKnPerM: 200 }, "Add posts underneath"],
  ["service-panel", { heatingVa: 60_000 }, "Add another service panel"],
  ["branch-circuit", { otherLoadVa: 2500 }, "Split this load among 2 circuits"],
  ["supply-trunk-duct", { airflowM3PerS: 2 }, "at least 2 separate runs"],
  ["building-drain", { fixtureUnits: 200 }, "Add a second drain"],
  ["solar-array", { arrayKwDc: 20 }, "Divide the array in two"],
])("the hint for %s names a design change when no size passes", (itemId, inputs, expectedText) => {
  expect(readHint(itemId, { inputs })).toEqual({
    text: expect.stringContaining(expectedText),
    draft: null,
  })
})

test("a beam that needs another material is also offered posts", () => {
  expect(readHint("beam", {}, createSpan(7)).text).toMatch(
    /^Change the section to .*\. Or add posts underneath: this section can span 3\.30 m\.$/,
  )
})

test("a 30 A breaker on 14 AWG outlet wiring is made smaller, and not rewired", () => {
  const inputs = { breakerRatingA: 30, wireGaugeAwg: 14, otherLoadVa: 1000 }
  expect(readHint("branch-circuit", { inputs }).text).toBe("Use a 15 A breaker with 14 AWG wire.")
})

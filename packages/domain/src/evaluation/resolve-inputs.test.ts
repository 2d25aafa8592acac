import { describeInputSources, resolveInputs } from "."
import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { formatMessage } from "../units"

const MODEL_LOAD = { wallLoadKnPerM: { value: 20, source: ["From the wall above"] } }

function resolveItem(itemId, fields = {}, derivedInputs = {}) {
  return resolveInputs(createTestComponent(itemId, fields), derivedInputs, TEST_SETTINGS)
}

function describeFootingSources(inputs, derivedInputs = {}) {
  const footing = createTestComponent("strip-footing", { inputs })
  const sources = Object.values(describeInputSources(footing, derivedInputs, TEST_SETTINGS))
  return sources.map(({ message }) => formatMessage(message, "metric"))
}

describe("resolveInputs", () => {
  test("falls back to the catalog default", () => {
    expect(resolveItem("strip-footing").wallLoadKnPerM).toEqual({
      value: 30,
      origin: "default",
      source: null,
      modelValue: null,
    })
  })

  test.each([
    ["model", 20, {}],
    ["design", 25, { designInputs: { wallLoadKnPerM: 25 } }],
    ["model", 20, { designInputs: { wallLoadKnPerM: 15 } }],
    ["typed", 5, { designInputs: { wallLoadKnPerM: 25 }, inputs: { wallLoadKnPerM: 5 } }],
  ])("uses the %s value of %d for %j when the model says 20", (origin, value, fields) => {
    expect(resolveItem("strip-footing", fields, MODEL_LOAD).wallLoadKnPerM).toMatchObject({
      origin,
      value,
      modelValue: 20,
    })
  })

  test("makes the wire follow the breaker", () => {
    expect(
      resolveItem("branch-circuit", { inputs: { breakerRatingA: 20 } }).wireGaugeAwg.value,
    ).toBe(12)
  })

  test("takes the sun hours from the climate zone", () => {
    expect(resolveItem("solar-array").peakSunHours).toMatchObject({ value: 4.4, origin: "model" })
  })

  test("gives a branch 1 CFM for each square foot that it serves", () => {
    const { airflowM3PerS } = resolveItem("supply-branch-duct", { inputs: { areaServedM2: 20 } })
    expect(airflowM3PerS.value).toBeCloseTo(0.1016, 6)
  })

  test("does not compare a typed airflow with the default area", () => {
    const { airflowM3PerS } = resolveItem("supply-branch-duct", { inputs: { airflowM3PerS: 0.02 } })
    expect(airflowM3PerS.modelValue).toBeNull()
  })
})

describe("describeInputSources", () => {
  test("says when a given differs from its default", () => {
    expect(describeFootingSources({ allowablePressureKpa: 300 })).toEqual([
      "Changed from the default of 75 kPa",
    ])
  })

  test("says when a given differs from the model", () => {
    expect(describeFootingSources({ wallLoadKnPerM: 5 }, MODEL_LOAD)).toEqual([
      "Changed from the model’s 20 kN/m",
    ])
  })

  test("says when sun hours were changed on a connected inverter", () => {
    const derivedInputs = { peakSunHours: { value: 8, source: ["From the inverter"] } }
    const sources = describeInputSources(
      createTestComponent("solar-array"),
      derivedInputs,
      TEST_SETTINGS,
    )
    expect(formatMessage(sources.peakSunHours.message, "metric")).toBe(
      "Changed from the model’s 4.4 h",
    )
  })

  test("names the source of a model value", () => {
    expect(describeFootingSources({}, MODEL_LOAD)).toEqual(["From the wall above"])
  })

  test("is silent about a design input and a given that was retyped unchanged", () => {
    expect(describeFootingSources({ widthM: 1, allowablePressureKpa: 75 })).toEqual([])
  })
})

import fc from "fast-check"

import { type CatalogItem, catalogItems, type InputDefinition } from "../src/catalog"
import { layerMaterials } from "../src/reference"
import { createTestComponent, TEST_SETTINGS } from "./create-test-component"

export const checkedItems = catalogItems.filter((item) => item.checkType !== null)

/** Any valid value. Cubing favours the low end of the range, where real values lie. */
function createInputArbitrary({ options, min, max, unit }: InputDefinition) {
  if (options) return fc.constantFrom(...options)
  if (unit === "count" || unit === "fixtureUnits") return fc.integer({ min, max })
  return fc
    .integer({ min: 0, max: 1000 })
    .map((position) => min + (max - min) * (position / 1000) ** 3)
}

function createLayersArbitrary({ assembly }: CatalogItem) {
  if (!assembly) return fc.constant(undefined)
  const layers = layerMaterials
    .filter(({ assemblies }) => assemblies.includes(assembly))
    .flatMap(({ id, thicknessesM }) =>
      thicknessesM.map((thicknessM) => ({ materialId: id, thicknessM })),
    )
  return fc.array(fc.constantFrom(...layers), { maxLength: 5 })
}

function createComponentArbitrary(item: CatalogItem) {
  const inputs = item.inputSchema.map((input) => [input.name, createInputArbitrary(input)])
  const options = item.optionSchema.map(({ name, choices }) => [
    name,
    fc.constantFrom(...choices.map(({ id }) => id)),
  ])
  return fc
    .record({
      inputs: fc.record(Object.fromEntries(inputs), { requiredKeys: [] }),
      selectedOptions: fc.record(Object.fromEntries(options)),
      layers: createLayersArbitrary(item),
    })
    .map((fields) => createTestComponent(item.id, fields))
}

function createDerivedArbitrary(values: fc.Arbitrary<number>) {
  return values.map((value) => ({ value, source: ["From the model"] }))
}

/** A component of `item` with random valid inputs, model values and climate zone. */
export function createScenarioArbitrary(item: CatalogItem) {
  return fc.record({
    component: createComponentArbitrary(item),
    derivedInputs: fc.record({
      spanM: createDerivedArbitrary(
        fc.integer({ min: 30, max: 1200 }).map((spanCm) => spanCm / 100),
      ),
      servesToilet: createDerivedArbitrary(fc.constantFrom(0, 1)),
    }),
    settings: fc
      .integer({ min: 1, max: 8 })
      .map((climateZone) => ({ ...TEST_SETTINGS, climateZone })),
  })
}

import type { HouseAnalysis } from "../../analysis"
import { getCatalogItem, hasTrait, type ItemShape } from "../../catalog"
import { getResolvedValue, resolveInputs } from "../../evaluation"
import { getSelectedOption, getStoredInput, type PlacedComponent } from "../../project"
import { countSolarModules, getDuctSize, SOLAR_MODULE_KW } from "../../reference"
import { findSolarGroups } from "../../systems"
import { createMessage, createQuantity, type Message } from "../../units"
import { getRunLengthM } from "./member-geometry"
import type { MaterialName, MeasurementMethod } from "./types"

const MATERIALS_BY_SHAPE: Readonly<Partial<Record<ItemShape, MaterialName>>> = {
  pipe: "Pipe",
  duct: "Duct",
  cable: "Cable",
}

/** Design inputs that size something other than the product itself. */
const UNRELATED_INPUT_NAMES: readonly string[] = ["breakerRatingA", "arrayKwDc"]

function resolveInputValue(
  component: PlacedComponent,
  name: string,
  analysis: HouseAnalysis,
): number {
  const derivedInputs = analysis.getDerivedInputs(component.id)
  const inputsByName = resolveInputs(component, derivedInputs, analysis.model.settings)
  return getResolvedValue(inputsByName, name)
}

/** The sizes that the learner chooses, such as "12 AWG" or "1.20 m × 1.20 m". */
function describeSize(component: PlacedComponent, analysis: HouseAnalysis): Message {
  const { body, inputSchema } = getCatalogItem(component.itemId)
  if (body.sizedBy === "ductSize")
    return [getDuctSize(getSelectedOption(component, "ductSize")).name]
  return inputSchema
    .filter(({ name, role }) => role === "design" && !UNRELATED_INPUT_NAMES.includes(name))
    .map(({ name, unit }) => createQuantity(resolveInputValue(component, name, analysis), unit))
    .flatMap((quantity, index) => (index === 0 ? [quantity] : [" × ", quantity]))
}

/** Arrays that share an inverter each resolve to the sum, so they are read from their own cards. */
function getOwnArraySizeKw(array: PlacedComponent, analysis: HouseAnalysis): number {
  const sharesInverter = findSolarGroups(analysis.model.networks.solar).some(
    ({ arrays }) => arrays.length > 1 && arrays.includes(array),
  )
  return sharesInverter
    ? getStoredInput(array, "arrayKwDc")
    : resolveInputValue(array, "arrayKwDc", analysis)
}

export const lengthMethod: MeasurementMethod = {
  name: "Pipe, duct, cable and other runs",
  assumption:
    "Length as drawn, with rises and drops. Fittings, slack and the last link to each device or fixture are not added.",
  measureComponent: (component, analysis) => [
    {
      amount: { kind: "decimalLength", value: getRunLengthM(component) },
      size: describeSize(component, analysis),
      material: MATERIALS_BY_SHAPE[getCatalogItem(component.itemId).shape],
    },
  ],
}

export const countMethod: MeasurementMethod = {
  name: "Counts",
  assumption:
    "One for each placed item, and solar modules from the size of the array. Rooms, surveys, tests and inspections are not materials, so they are left out.",
  measureComponent: (component, analysis) => {
    if (!hasTrait(component.itemId, "solarArray")) {
      return [{ amount: { kind: "count", value: 1 }, size: describeSize(component, analysis) }]
    }
    const arrayKwDc = getOwnArraySizeKw(component, analysis)
    const moduleCount = countSolarModules(arrayKwDc)
    const size = createMessage`${createQuantity(SOLAR_MODULE_KW, "power")} modules`
    return [{ amount: { kind: "count", value: moduleCount }, size }]
  },
}

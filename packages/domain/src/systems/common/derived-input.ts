import { sumValues } from "../../collections"
import {
  type DerivedInput,
  type DerivedInputs,
  getStoredInput,
  type PlacedComponent,
} from "../../project"
import { type Message, removeFloatError } from "../../units"
import { describeComponents } from "./describe-components"

export type DerivedInputsById = ReadonlyMap<string, DerivedInputs>

export const NO_DERIVED_INPUTS: DerivedInputs = {}

/** Rounds off floating-point error, so that a sum taken in another order gives the same input. */
export function createDerivedInput(value: number, ...source: Message): DerivedInput {
  return { value: removeFloatError(value), source }
}

export function sumStoredInputs(components: readonly PlacedComponent[], inputName: string): number {
  return sumValues(components, (component) => getStoredInput(component, inputName))
}

/** The sum of one input over `components`, with a source that counts them. */
export function deriveSum(components: readonly PlacedComponent[], inputName: string): DerivedInput {
  return createDerivedInput(
    sumStoredInputs(components, inputName),
    `From ${describeComponents(components)}`,
  )
}

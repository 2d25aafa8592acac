import {
  type DerivedInputs,
  type DerivedTerm,
  getStoredInput,
  type PlacedComponent,
} from "../../project"
import {
  createDerivedInput,
  type DerivedInputsById,
  sumStoredInputs,
} from "../common/derived-input"
import { describeComponents } from "../common/describe-components"
import { filterByTrait } from "../common/filter-by-trait"
import { listServedComponents, type Network } from "../common/network"

function listTerms(components: readonly PlacedComponent[], inputName: string): DerivedTerm[] {
  return components.map((component) => ({
    itemId: component.itemId,
    value: getStoredInput(component, inputName),
  }))
}

/** A circuit carries its own devices and everything that it feeds through junction boxes. */
export function deriveCircuitInputs(power: Network): DerivedInputsById {
  const derivedInputsById = new Map<string, DerivedInputs>()
  for (const circuit of filterByTrait(power.components, "circuit")) {
    const servedComponents = listServedComponents(power, circuit)
    const devices = filterByTrait(servedComponents, "electricalLoad")
    const loadedCircuits = servedComponents.filter((served) => served.inputs.otherLoadVa)
    if (devices.length + loadedCircuits.length === 0) continue
    const connectedLoad = createDerivedInput(
      sumStoredInputs(devices, "loadVa") + sumStoredInputs(loadedCircuits, "otherLoadVa"),
      `From ${describeComponents(devices.concat(loadedCircuits))}`,
    )
    const terms = [...listTerms(devices, "loadVa"), ...listTerms(loadedCircuits, "otherLoadVa")]
    derivedInputsById.set(circuit.id, { connectedLoadVa: { ...connectedLoad, terms } })
  }
  return derivedInputsById
}

import type { DerivedInputs } from "../../project"
import {
  createDerivedInput,
  type DerivedInputsById,
  sumStoredInputs,
} from "../common/derived-input"
import { filterByTrait } from "../common/filter-by-trait"
import { listServedComponents, type Network } from "../common/network"
import { describeComponents } from "../common/wording"

/** A circuit carries its own devices and everything that it feeds through junction boxes. */
export function deriveCircuitInputs(power: Network): DerivedInputsById {
  const derivedInputsById = new Map<string, DerivedInputs>()
  for (const circuit of filterByTrait(power.components, "circuit")) {
    const servedComponents = listServedComponents(power, circuit)
    const devices = filterByTrait(servedComponents, "electricalLoad")
    const loadedCircuits = servedComponents.filter((served) => served.inputs.otherLoadVa)
    if (devices.length + loadedCircuits.length === 0) continue
    derivedInputsById.set(circuit.id, {
      connectedLoadVa: createDerivedInput(
        sumStoredInputs(devices, "loadVa") + sumStoredInputs(loadedCircuits, "otherLoadVa"),
        `From ${describeComponents(devices.concat(loadedCircuits))}`,
      ),
    })
  }
  return derivedInputsById
}

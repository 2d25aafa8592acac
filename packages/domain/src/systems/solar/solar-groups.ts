import type { PlacedComponent } from "../../project"
import { filterByTrait } from "../common/filter-by-trait"
import { listServedComponents, type Network } from "../common/network"

/** An inverter and the arrays that feed it, which are checked as one system. */
export interface SolarGroup {
  readonly inverter: PlacedComponent
  readonly arrays: readonly PlacedComponent[]
}

export function findSolarGroups(solar: Network): SolarGroup[] {
  return filterByTrait(solar.components, "inverter")
    .map((inverter) => ({
      inverter,
      arrays: filterByTrait(listServedComponents(solar, inverter), "solarArray"),
    }))
    .filter(({ arrays }) => arrays.length > 0)
}

/** The members with a typed value for `inputName`, the part that the input describes first. */
export function listTypedMembers(
  { inverter, arrays }: SolarGroup,
  inputName: string,
): PlacedComponent[] {
  const members = inputName === "inverterKwAc" ? [inverter, ...arrays] : [...arrays, inverter]
  return members.filter((member) => member.inputs[inputName] !== undefined)
}

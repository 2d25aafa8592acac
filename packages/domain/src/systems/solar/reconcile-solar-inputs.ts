import { type ComponentIndex, type PlacedComponent, withInputs, withoutInput } from "../../project"
import { buildNetwork, selectNetworkComponents } from "../common/network"
import { findSolarGroups, listTypedMembers, type SolarGroup } from "./solar-groups"

const SHARED_INPUT_NAMES = ["arrayKwDc", "inverterKwAc", "peakSunHours"]

/** The value that was just typed wins. Otherwise that of the part which the input describes does. */
function listOverruledMembers(
  group: SolarGroup,
  inputName: string,
  previousIndex: ComponentIndex,
): PlacedComponent[] {
  const typedMembers = listTypedMembers(group, inputName)
  if (inputName === "arrayKwDc" && group.arrays.length > 1) {
    // Each array keeps its own size, and the inverter takes their sum.
    return typedMembers.filter((member) => member === group.inverter)
  }
  const winner =
    typedMembers.find(
      ({ id, inputs }) =>
        inputs[inputName] !== previousIndex.componentsById.get(id)?.inputs[inputName],
    ) ?? typedMembers[0]
  return typedMembers.filter(({ inputs }) => inputs[inputName] !== winner?.inputs[inputName])
}

/** An array is drawn from its own `arrayKwDc`, so it also stores a size typed on its inverter. */
function copySizeToArray(
  { inverter, arrays: [array] }: SolarGroup,
  changedById: Map<string, PlacedComponent>,
): void {
  const arrayKwDc = changedById.get(inverter.id)?.inputs.arrayKwDc
  if (array && arrayKwDc !== undefined)
    changedById.set(array.id, withInputs(changedById.get(array.id) ?? array, { arrayKwDc }))
}

/**
 * Extends a change so that an array and its inverter never hold different typed values for one
 * input. Returns `changedComponents`, with each overruled value dropped from them or their partners.
 */
export function reconcileSolarInputs(
  previousIndex: ComponentIndex,
  changedComponents: readonly PlacedComponent[],
): PlacedComponent[] {
  const changedById = new Map(changedComponents.map((component) => [component.id, component]))
  const unchangedComponents = selectNetworkComponents(previousIndex, "solar").filter(
    ({ id }) => !changedById.has(id),
  )
  for (const group of findSolarGroups(
    buildNetwork("solar", [...unchangedComponents, ...changedComponents]),
  )) {
    for (const inputName of SHARED_INPUT_NAMES) {
      for (const member of listOverruledMembers(group, inputName, previousIndex)) {
        changedById.set(member.id, withoutInput(changedById.get(member.id) ?? member, inputName))
      }
    }
    copySizeToArray(group, changedById)
  }
  return [...changedById.values()]
}

import { getItemNoun } from "../../catalog"
import {
  type DerivedInput,
  type DerivedInputs,
  getStoredInput,
  type PlacedComponent,
} from "../../project"
import { createDerivedInput, type DerivedInputsById, deriveSum } from "../common/derived-input"
import type { Network } from "../common/network"
import { findSolarGroups, listTypedMembers, type SolarGroup } from "./solar-groups"

function shareInput(member: PlacedComponent, inputName: string): DerivedInput {
  return createDerivedInput(
    getStoredInput(member, inputName),
    `From the ${getItemNoun(member.itemId)}`,
  )
}

function deriveSharedInputs(group: SolarGroup): DerivedInputs {
  const [arraySource] = group.arrays.length === 1 ? listTypedMembers(group, "arrayKwDc") : []
  const [inverterSource = group.inverter] = listTypedMembers(group, "inverterKwAc")
  const [sunSource] = listTypedMembers(group, "peakSunHours")
  return {
    arrayKwDc: arraySource
      ? shareInput(arraySource, "arrayKwDc")
      : deriveSum(group.arrays, "arrayKwDc"),
    inverterKwAc: shareInput(inverterSource, "inverterKwAc"),
    ...(sunSource && { peakSunHours: shareInput(sunSource, "peakSunHours") }),
  }
}

/** Gives every member of a group the same inputs. An unconnected array or inverter gets none. */
export function deriveSolarInputs(solar: Network): DerivedInputsById {
  return new Map(
    findSolarGroups(solar).flatMap((group) => {
      const inputs = deriveSharedInputs(group)
      return [group.inverter, ...group.arrays].map((member) => [member.id, inputs] as const)
    }),
  )
}

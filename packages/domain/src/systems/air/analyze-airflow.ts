import { hasTrait } from "../../catalog"
import { sumValues } from "../../collections"
import { getResolvedValue, resolveInputs } from "../../evaluation"
import { getArea } from "../../geometry"
import {
  type DerivedInputs,
  getSelectedOption,
  type HouseSettings,
  type PlacedComponent,
} from "../../project"
import { createQuantity, formatCount, type Message } from "../../units"
import {
  createDerivedInput,
  type DerivedInputsById,
  NO_DERIVED_INPUTS,
} from "../common/derived-input"
import { describeComponents } from "../common/describe-components"
import { filterByTrait } from "../common/filter-by-trait"
import { findBreaks, listServedComponents, type Network } from "../common/network"
import type { RoomShare } from "./share-room-areas"

type AirflowsByComponent = ReadonlyMap<PlacedComponent, number>
type SharesByRegister = ReadonlyMap<PlacedComponent, RoomShare>

export interface Airflow {
  /** The supply air, in m³/s, through each register, duct and air handler that moves any. */
  readonly airflowsByComponent: AirflowsByComponent
  readonly derivedInputsById: DerivedInputsById
}

function sumAirflows(ducts: readonly PlacedComponent[], airflows: AirflowsByComponent): number {
  return sumValues(ducts, (duct) => airflows.get(duct) ?? 0)
}

function describeShare({ room, registerCount }: RoomShare): Message {
  return [
    `From the ${getSelectedOption(room, "use")} area of `,
    createQuantity(getArea(room), "area"),
    registerCount > 1 ? `, shared among ${registerCount} registers` : "",
  ]
}

function deriveBranchInputs(
  registers: readonly PlacedComponent[],
  sharesByRegister: SharesByRegister,
): DerivedInputs {
  const shares = registers.flatMap((register) => sharesByRegister.get(register) ?? [])
  const [firstShare] = shares
  if (!firstShare) return NO_DERIVED_INPUTS
  const areaM2 = sumValues(shares, (share) => share.areaM2)
  const source =
    shares.length > 1
      ? [`From the rooms of ${formatCount(shares.length, "register")}`]
      : describeShare(firstShare)
  return { areaServedM2: createDerivedInput(areaM2, ...source) }
}

function deriveTrunkInputs(
  ducts: readonly PlacedComponent[],
  airflows: AirflowsByComponent,
): DerivedInputs {
  const activeDucts = ducts.filter((duct) => airflows.has(duct))
  if (activeDucts.length === 0) return NO_DERIVED_INPUTS
  const source = `From ${describeComponents(activeDucts)}`
  return { airflowM3PerS: createDerivedInput(sumAirflows(activeDucts, airflows), source) }
}

function deriveReturnInputs(supplyM3PerS: number, returnCount: number): DerivedInputs {
  return {
    airflowM3PerS: createDerivedInput(
      supplyM3PerS / returnCount,
      "From the air that its air handler supplies",
      returnCount > 1 ? `, shared among ${returnCount} returns` : "",
    ),
  }
}

/** Lists each supply duct after the ducts that it feeds. A loop is cut at one of its members. */
function listSupplyDucts(air: Network): PlacedComponent[] {
  const roots = [...filterByTrait(air.components, "airHandler"), ...findBreaks(air)]
  return filterByTrait(
    roots.flatMap((root) => [root, ...listServedComponents(air, root)]),
    "duct",
  )
    .filter((duct) => !hasTrait(duct.itemId, "returnDuct"))
    .reverse()
}

/** Derives each branch's area served from its registers, and sums airflow toward the air handlers. */
export function analyzeAirflow(
  air: Network,
  sharesByRegister: SharesByRegister,
  settings: HouseSettings,
): Airflow {
  const airflowsByComponent = new Map<PlacedComponent, number>()
  const derivedInputsById = new Map<string, DerivedInputs>()

  for (const duct of listSupplyDucts(air)) {
    const servedComponents = air.servedByComponent.get(duct) ?? []
    const isBranch = hasTrait(duct.itemId, "branchDuct")
    const derivedInputs = isBranch
      ? deriveBranchInputs(servedComponents, sharesByRegister)
      : deriveTrunkInputs(servedComponents, airflowsByComponent)
    derivedInputsById.set(duct.id, derivedInputs)

    const inputs = resolveInputs(duct, derivedInputs, settings)
    // The default airflow of a trunk without branches says nothing about the house.
    if (inputs.airflowM3PerS?.origin === "default") continue
    const airflowM3PerS = getResolvedValue(inputs, "airflowM3PerS")
    airflowsByComponent.set(duct, airflowM3PerS)
    if (!isBranch) continue
    for (const register of servedComponents) {
      airflowsByComponent.set(register, airflowM3PerS / servedComponents.length)
    }
  }

  for (const airHandler of filterByTrait(air.components, "airHandler")) {
    const ducts = air.servedByComponent.get(airHandler) ?? []
    const supplyM3PerS = sumAirflows(ducts, airflowsByComponent)
    if (supplyM3PerS === 0) continue
    airflowsByComponent.set(airHandler, supplyM3PerS)
    const returnDucts = filterByTrait(ducts, "returnDuct")
    for (const { id } of returnDucts) {
      derivedInputsById.set(id, deriveReturnInputs(supplyM3PerS, returnDucts.length))
    }
  }
  return { airflowsByComponent, derivedInputsById }
}

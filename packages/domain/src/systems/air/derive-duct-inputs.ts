import { hasTrait } from "../../catalog"
import { getResolvedValue, resolveInputs } from "../../evaluation"
import { getArea } from "../../geometry"
import {
  type DerivedInputs,
  getSelectedOption,
  type HouseSettings,
  type PlacedComponent,
} from "../../project"
import { createQuantity, type Message } from "../../units"
import {
  createDerivedInput,
  type DerivedInputsById,
  NO_DERIVED_INPUTS,
} from "../common/derived-input"
import { filterByTrait } from "../common/filter-by-trait"
import type { Network } from "../common/network"
import { describeComponents, formatCount } from "../common/wording"
import type { RoomShare } from "./share-room-areas"

function describeShares(shares: readonly RoomShare[]): Message {
  const [share] = shares
  if (!share || shares.length > 1)
    return [`From the rooms of ${formatCount(shares.length, "register")}`]
  return [
    `From the ${getSelectedOption(share.room, "use")} area of `,
    createQuantity(getArea(share.room), "area"),
    share.registerCount > 1 ? `, shared among ${share.registerCount} registers` : "",
  ]
}

/** Derives each branch's area served from its registers, and sums airflow toward the air handlers. */
export function deriveDuctInputs(
  air: Network,
  sharesByRegister: ReadonlyMap<PlacedComponent, RoomShare>,
  settings: HouseSettings,
): DerivedInputsById {
  const derivedInputsById = new Map<string, DerivedInputs>()
  // The ducts on the recursion stack. Skipping them cuts a loop of trunks.
  const pendingDucts = new Set<PlacedComponent>()

  function listServed(target: PlacedComponent): readonly PlacedComponent[] {
    return air.servedByComponent.get(target) ?? []
  }

  /** The default airflow of a trunk without branches is a placeholder, and is not passed on. */
  function carriesAir(duct: PlacedComponent): boolean {
    const airflow = duct.inputs.airflowM3PerS ?? deriveInputs(duct).airflowM3PerS
    return airflow !== undefined || hasTrait(duct.itemId, "branchDuct")
  }

  function sumAirflows(ducts: readonly PlacedComponent[]): number {
    return ducts.reduce(
      (total, duct) =>
        total +
        getResolvedValue(resolveInputs(duct, deriveInputs(duct), settings), "airflowM3PerS"),
      0,
    )
  }

  function deriveBranchInputs(branch: PlacedComponent): DerivedInputs {
    const shares = listServed(branch).flatMap((register) => sharesByRegister.get(register) ?? [])
    if (shares.length === 0) return NO_DERIVED_INPUTS
    const areaM2 = shares.reduce((totalM2, share) => totalM2 + share.areaM2, 0)
    return { areaServedM2: createDerivedInput(areaM2, ...describeShares(shares)) }
  }

  function deriveTrunkInputs(trunk: PlacedComponent): DerivedInputs {
    const ducts = listServed(trunk).filter((duct) => !pendingDucts.has(duct) && carriesAir(duct))
    if (ducts.length === 0) return NO_DERIVED_INPUTS
    return {
      airflowM3PerS: createDerivedInput(sumAirflows(ducts), `From ${describeComponents(ducts)}`),
    }
  }

  function deriveReturnInputs(returnDuct: PlacedComponent): DerivedInputs {
    const airHandler = air.targetsByComponent.get(returnDuct)
    const ducts = airHandler ? listServed(airHandler) : []
    const supplyDucts = ducts.filter(
      (duct) => !hasTrait(duct.itemId, "returnDuct") && carriesAir(duct),
    )
    if (supplyDucts.length === 0) return NO_DERIVED_INPUTS
    const returnCount = filterByTrait(ducts, "returnDuct").length
    return {
      airflowM3PerS: createDerivedInput(
        sumAirflows(supplyDucts) / returnCount,
        "From the air that its air handler supplies",
        returnCount > 1 ? `, shared among ${returnCount} returns` : "",
      ),
    }
  }

  function computeInputs(duct: PlacedComponent): DerivedInputs {
    if (hasTrait(duct.itemId, "branchDuct")) return deriveBranchInputs(duct)
    return hasTrait(duct.itemId, "returnDuct") ? deriveReturnInputs(duct) : deriveTrunkInputs(duct)
  }

  function deriveInputs(duct: PlacedComponent): DerivedInputs {
    const knownInputs = derivedInputsById.get(duct.id)
    if (knownInputs) return knownInputs
    pendingDucts.add(duct)
    const inputs = computeInputs(duct)
    pendingDucts.delete(duct)
    derivedInputsById.set(duct.id, inputs)
    return inputs
  }

  filterByTrait(air.components, "duct").forEach(deriveInputs)
  return derivedInputsById
}

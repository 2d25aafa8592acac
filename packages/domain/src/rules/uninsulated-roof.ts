import { catalogItems } from "../catalog"
import { isAreaCovered } from "../geometry"
import {
  hasPlacedTrait,
  type PlacedComponent,
  type RuleFlag,
  selectByItemIds,
  selectByTrait,
} from "../project"
import { getLayerMaterial } from "../reference"
import { MAX_OVERHANG_M } from "../systems"
import { createFlag, suggestFirstItem, suggestItem } from "./create-flag"
import type { RuleContext } from "./types"

const RULE_ID = "uninsulated-roof"

const roofAssemblyItemIds = catalogItems
  .filter((item) => item.assembly === "roof" && item.checkType === "rValue")
  .map((item) => item.id)

function hasInsulationLayer({ layers = [] }: PlacedComponent): boolean {
  return layers.some((layer) => getLayerMaterial(layer.materialId).isInsulation)
}

/** Eaves need no insulation, so a cover may stop short of the roof's edge by an overhang. */
function findUncoveredRoof(
  roofs: readonly PlacedComponent[],
  covers: readonly PlacedComponent[],
): PlacedComponent | undefined {
  return roofs.find((roof) => !isAreaCovered(roof, covers, MAX_OVERHANG_M))
}

function flagOpenAttic(
  roofs: readonly PlacedComponent[],
  insulation: readonly PlacedComponent[],
  assemblies: readonly PlacedComponent[],
): RuleFlag[] {
  const roof = findUncoveredRoof(roofs, [...insulation, ...assemblies.filter(hasInsulationLayer)])
  if (!roof) return []
  return [
    createFlag(RULE_ID, roof, {
      severity: "warning",
      message: ["This roof has no insulation layer over all or part of the house."],
      remedy: ["Cover the whole roof with a roof assembly that includes insulation."],
      ...suggestFirstItem(roofAssemblyItemIds),
    }),
  ]
}

function flagClosedAttic(
  roofs: readonly PlacedComponent[],
  insulation: readonly PlacedComponent[],
): RuleFlag[] {
  const roof = findUncoveredRoof(roofs, insulation)
  if (!roof) return []
  return [
    createFlag(RULE_ID, roof, {
      severity: "error",
      message: ["The ceiling is closed, but all or part of the attic has no insulation."],
      remedy: ["Cover the whole ceiling with blown attic insulation."],
      ...suggestItem("atticInsulation"),
    }),
  ]
}

/** One flag for the whole roof. An assembly is enough as a design until gypsum board is hung. */
export function flagUninsulatedRoof({ index, callMemoized }: RuleContext): RuleFlag[] {
  const roofs = selectByTrait(index, "roofFraming")
  const insulation = selectByTrait(index, "atticInsulation")
  return hasPlacedTrait(index, "gypsumBoard")
    ? callMemoized(flagClosedAttic, roofs, insulation)
    : callMemoized(flagOpenAttic, roofs, insulation, selectByItemIds(index, roofAssemblyItemIds))
}

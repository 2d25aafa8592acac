import { getCatalogItem } from "../catalog"
import { isDeepEqual, memoizeByReference } from "../collections"
import {
  type ComponentEvaluation,
  getComponentIndex,
  type HouseSettings,
  type PlacedComponent,
  type RuleFlag,
} from "../project"
import { type CheckGroup, runRules } from "../rules"
import { buildHouseModel, createCallCache, type HouseModel, NO_DERIVED_INPUTS } from "../systems"
import { checkComponents } from "./check-components"
import type { HouseAnalysis } from "./types"

const listEvaluations = memoizeByReference(
  ({ checkedComponents }: CheckGroup): ComponentEvaluation[] =>
    checkedComponents.map((checked) => checked.evaluation),
)

/** A rule that runs again creates new objects, also for the flags that did not change. */
function reuseEqualFlags(
  flags: readonly RuleFlag[],
  previousFlags: readonly RuleFlag[],
): RuleFlag[] {
  const previousFlagsById = new Map(previousFlags.map((flag) => [flag.id, flag]))
  return flags.map((flag) => {
    const previousFlag = previousFlagsById.get(flag.id)
    return previousFlag && isDeepEqual(previousFlag, flag) ? previousFlag : flag
  })
}

/** Declared outside `analyzeHouse`, so that the closure does not retain the previous analysis. */
function createDerivedInputsGetter({
  index,
  derivedInputsByCheckType,
}: HouseModel): HouseAnalysis["getDerivedInputs"] {
  return (componentId) => {
    const component = index.componentsById.get(componentId)
    const checkType = component && getCatalogItem(component.itemId).checkType
    return (checkType && derivedInputsByCheckType[checkType].get(componentId)) ?? NO_DERIVED_INPUTS
  }
}

/**
 * Derives inputs, runs every check and applies every rule. The values depend on `settings` and
 * `components` alone: `previousAnalysis` only saves work and preserves object identities.
 */
export function analyzeHouse(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  previousAnalysis?: HouseAnalysis,
): HouseAnalysis {
  const { cache, callMemoized } = createCallCache(previousAnalysis?.cache)
  const index = getComponentIndex(components)
  const model = buildHouseModel(settings, index, callMemoized, previousAnalysis?.model)
  const checkGroups = checkComponents(model, previousAnalysis)
  const flags = runRules({ ...model, checkGroups, callMemoized })
  const results: ComponentEvaluation[] = []
  for (const group of checkGroups) results.push(...listEvaluations(group))
  return {
    results,
    flags: reuseEqualFlags(flags, previousAnalysis?.flags ?? []),
    index,
    getDerivedInputs: createDerivedInputsGetter(model),
    model,
    checkGroups,
    cache,
  }
}

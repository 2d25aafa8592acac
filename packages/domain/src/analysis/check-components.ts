import { catalogItems, type ItemId } from "../catalog"
import type { CheckType } from "../checks"
import { appendToGroup, haveSameElements } from "../collections"
import { evaluateComponent } from "../evaluation"
import {
  type DerivedInputs,
  type HouseSettings,
  type PlacedComponent,
  selectByItemIds,
} from "../project"
import type { CheckedComponent, CheckGroup } from "../rules"
import { type DerivedInputsById, type HouseModel, NO_DERIVED_INPUTS } from "../systems"
import type { HouseAnalysis } from "./types"

const CLIMATE_CHECK_TYPES: readonly CheckType[] = ["rValue", "solar"]

const itemIdsByCheckType = new Map<CheckType, ItemId[]>()
for (const { id, checkType } of catalogItems) {
  if (checkType) appendToGroup(itemIdsByCheckType, checkType, id)
}

function haveSameValues(first: DerivedInputs, second: DerivedInputs): boolean {
  const names = Object.keys(first)
  return (
    names.length === Object.keys(second).length &&
    names.every((name) => first[name]?.value === second[name]?.value)
  )
}

function evaluatePlacedComponent(
  component: PlacedComponent,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
): CheckedComponent["evaluation"] {
  // The shared inputs of an array and its inverter already include the values typed on either.
  const draft = derivedInputs.inverterKwAc ? { ...component, inputs: {} } : component
  const evaluation = evaluateComponent(draft, derivedInputs, settings)
  if (!evaluation)
    throw new RangeError(`component.itemId must have a check, received "${component.itemId}"`)
  return { ...evaluation, componentId: component.id }
}

/** Reuses the previous evaluation of `component` while its derived values are the same. */
function checkComponent(
  component: PlacedComponent,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
  previous: CheckedComponent | undefined,
): CheckedComponent {
  if (previous?.derivedInputs === derivedInputs) return previous
  const evaluation =
    previous && haveSameValues(previous.derivedInputs, derivedInputs)
      ? previous.evaluation
      : evaluatePlacedComponent(component, derivedInputs, settings)
  return { component, derivedInputs, evaluation }
}

function checkGroup(
  components: readonly PlacedComponent[],
  derivedInputsById: DerivedInputsById,
  settings: HouseSettings,
  previous: CheckGroup | undefined,
): CheckGroup {
  if (
    previous?.derivedInputsById === derivedInputsById &&
    haveSameElements(previous.components, components)
  )
    return previous
  const previousByComponent = new Map<PlacedComponent, CheckedComponent>()
  previous?.checkedComponents.forEach((checked) =>
    previousByComponent.set(checked.component, checked),
  )
  const checkedComponents = components.map((component) => {
    const derivedInputs = derivedInputsById.get(component.id) ?? NO_DERIVED_INPUTS
    return checkComponent(component, derivedInputs, settings, previousByComponent.get(component))
  })
  return { components, derivedInputsById, checkedComponents }
}

/** One group for each check type, always in the same order. */
export function checkComponents(
  { settings, index, derivedInputsByCheckType }: HouseModel,
  previousAnalysis: HouseAnalysis | undefined,
): CheckGroup[] {
  const hasNewClimate = settings.climateZone !== previousAnalysis?.model.settings.climateZone
  return [...itemIdsByCheckType].map(([checkType, itemIds], groupIndex) => {
    const isStale = hasNewClimate && CLIMATE_CHECK_TYPES.includes(checkType)
    const previousGroup = isStale ? undefined : previousAnalysis?.checkGroups[groupIndex]
    const components = selectByItemIds(index, itemIds)
    return checkGroup(components, derivedInputsByCheckType[checkType], settings, previousGroup)
  })
}

import { catalogItems, type ItemId } from "../catalog"
import type { CheckType } from "../checks"
import { appendToGroup } from "../collections"
import { evaluateComponent } from "../evaluation"
import {
  type DerivedInputs,
  type HouseSettings,
  type PlacedComponent,
  selectByItemIds,
} from "../project"
import type { CheckedComponent } from "../rules"
import {
  type CallMemoized,
  type DerivedInputsById,
  type HouseModel,
  NO_DERIVED_INPUTS,
} from "../systems"

type CheckComponent = (component: PlacedComponent, derivedInputs: DerivedInputs) => CheckedComponent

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

/** The checker reuses a component's latest evaluation while its derived values are the same. */
function createChecker(settings: HouseSettings): CheckComponent {
  const latestByComponent = new WeakMap<PlacedComponent, CheckedComponent>()
  return (component, derivedInputs) => {
    const latest = latestByComponent.get(component)
    const evaluation =
      latest && haveSameValues(latest.derivedInputs, derivedInputs)
        ? latest.evaluation
        : evaluatePlacedComponent(component, derivedInputs, settings)
    const checked = { component, derivedInputs, evaluation }
    latestByComponent.set(component, checked)
    return checked
  }
}

function checkGroup(
  derivedInputsById: DerivedInputsById,
  components: readonly PlacedComponent[],
  checkComponent: CheckComponent,
): CheckedComponent[] {
  return components.map((component) =>
    checkComponent(component, derivedInputsById.get(component.id) ?? NO_DERIVED_INPUTS),
  )
}

export function checkComponents(
  { settings, index, derivedInputsByCheckType }: HouseModel,
  callMemoized: CallMemoized,
): ReadonlyMap<CheckType, readonly CheckedComponent[]> {
  const checkComponent = callMemoized(createChecker, settings)
  const checkedByCheckType = new Map<CheckType, readonly CheckedComponent[]>()
  itemIdsByCheckType.forEach((itemIds, checkType) => {
    const components = selectByItemIds(index, itemIds)
    checkedByCheckType.set(
      checkType,
      callMemoized(checkGroup, derivedInputsByCheckType[checkType], components, checkComponent),
    )
  })
  return checkedByCheckType
}

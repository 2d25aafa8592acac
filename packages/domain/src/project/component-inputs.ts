import { findInputDefinition, findOptionDefinition, getCatalogItem, type ItemId } from "../catalog"
import type { Axis, CompassDirection } from "../geometry"
import type { ComponentDraft } from "./types"

/** The typed value of an input, or else its catalog default. Model values are not considered. */
export function getStoredInput(component: ComponentDraft, name: string): number {
  const value = component.inputs[name] ?? findInputDefinition(component.itemId, name)?.default
  if (value === undefined) {
    throw new RangeError(`name must be an input of "${component.itemId}", received "${name}"`)
  }
  return value
}

export function getSelectedOption(component: ComponentDraft, name: string): string {
  const choiceId =
    component.selectedOptions?.[name] ?? findOptionDefinition(component.itemId, name)?.default
  if (choiceId === undefined) {
    throw new RangeError(`name must be an option of "${component.itemId}", received "${name}"`)
  }
  return choiceId
}

export function hasFacing(itemId: ItemId): boolean {
  return getCatalogItem(itemId).optionSchema.some(({ name }) => name === "facing")
}

/** Items without a `facing` option face south. */
export function getFacing(component: ComponentDraft): CompassDirection {
  const facing = component.selectedOptions?.facing
  return facing === "north" || facing === "east" || facing === "west" ? facing : "south"
}

/** The axis that joists, rafters or trusses span along. */
export function getSpanAxis(component: ComponentDraft): Axis {
  return getSelectedOption(component, "spanDirection") === "x" ? "x" : "y"
}

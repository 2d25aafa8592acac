import type { ItemId } from "../../catalog"
import type { Rectangle } from "../../geometry"
import { type ComponentDraft, fitBounds, withPath, withRectangle } from "../../project"
import type { StartingComponent } from "../types"

export type Coordinates = readonly [x: number, y: number, elevationM?: number]

/** `id` defaults to the item's id, which suits an item that a house has one of. */
export type ComponentFields = Partial<Omit<StartingComponent, "itemId" | "path" | keyof Rectangle>>

function createComponent(itemId: ItemId, fields: ComponentFields): StartingComponent {
  const draft: ComponentDraft = {
    itemId,
    storey: 1,
    x: 0,
    y: 0,
    w: 0,
    h: 0,
    inputs: {},
    connectedTo: [],
  }
  return { ...draft, id: itemId, ...fields }
}

export function createPoint(
  itemId: ItemId,
  [x, y]: Coordinates,
  fields: ComponentFields = {},
): StartingComponent {
  return fitBounds({ ...createComponent(itemId, fields), x, y })
}

export function createLine(
  itemId: ItemId,
  vertices: readonly Coordinates[],
  fields: ComponentFields = {},
): StartingComponent {
  const path = vertices.map(([x, y, elevationM]) => (elevationM ? { x, y, elevationM } : { x, y }))
  return withPath(createComponent(itemId, fields), path)
}

export function createArea(
  itemId: ItemId,
  rectangle: Rectangle,
  fields: ComponentFields = {},
): StartingComponent {
  return withRectangle(createComponent(itemId, fields), rectangle)
}

/** Replaces fields of the components that `fieldsById` names, to put a fault into a valid house. */
export function overrideFields(
  components: readonly StartingComponent[],
  fieldsById: Readonly<Record<string, ComponentFields>>,
): StartingComponent[] {
  return components.map((component) =>
    component.id in fieldsById
      ? fitBounds({ ...component, ...fieldsById[component.id] })
      : component,
  )
}

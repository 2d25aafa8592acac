import RBush from "rbush"

import { getCatalogItem, type ItemId } from "../../catalog"
import { appendToGroup, memoizeByKey } from "../../collections"
import {
  type Box,
  containsPoint,
  getCenter,
  intersectsBox,
  type PathVertex,
  type Point,
  type Rectangle,
} from "../../geometry"
import {
  type ComponentDraft,
  createDraft,
  type DomainContext,
  fitBounds,
  getComponentBoxes,
  type HouseSettings,
  type PlacedComponent,
} from "../../project"
import { type FloorPlan, getFirst, type Room } from "../layout"
import { withRoundedCenter, withRoundedPath, withRoundedRectangle } from "./round-geometry"

/** The storey of a component, and the part of its `generatorKey` that follows the item id. */
export interface ComponentLocation {
  readonly storey: number
  readonly label: string
}

export type DraftFields = Partial<
  Pick<ComponentDraft, "inputs" | "selectedOptions" | "connectedTo" | "endStorey" | "verticalZone">
>

/** Collects the components of one house, in plan coordinates, and the space that they occupy. */
export class HouseBuilder {
  readonly plan: FloorPlan
  readonly settings: HouseSettings
  private readonly createId: () => string
  private readonly placedAt: string
  private readonly components: PlacedComponent[] = []
  private readonly componentsByItemId = new Map<ItemId, PlacedComponent[]>()
  private readonly addedTargetIdsById = new Map<string, string[]>()
  private readonly countsByKey = new Map<string, number>()
  private readonly reservedBoxes = new RBush<Box>()
  private readonly getDefaultDraft = memoizeByKey((itemId: ItemId, storey: number) =>
    createDraft(itemId, this.settings, storey),
  )

  constructor(plan: FloorPlan, settings: HouseSettings, context: DomainContext) {
    this.plan = plan
    this.settings = settings
    this.createId = context.createId
    this.placedAt = context.getTimestamp()
  }

  createDraft(itemId: ItemId, storey: number, fields?: DraftFields): ComponentDraft {
    const draft = this.getDefaultDraft(itemId, storey)
    return fields ? fitBounds({ ...draft, ...fields }) : draft
  }

  /** Adds a component, and reserves its space if it can conflict with another. */
  addDraft(draft: ComponentDraft, label: string): PlacedComponent {
    const { conflictClass } = getCatalogItem(draft.itemId)
    // A duct barrier is a wall or footing, which doors and pipes pass through.
    if (conflictClass !== null && conflictClass !== "ductBarrier") this.reserveDraft(draft)
    return this.registerDraft(draft, label)
  }

  addArea(
    itemId: ItemId,
    { storey, label }: ComponentLocation,
    rectangle: Rectangle,
    fields?: DraftFields,
  ): PlacedComponent {
    const draft = this.createDraft(itemId, storey, fields)
    return this.addDraft(withRoundedRectangle(draft, rectangle), label)
  }

  addLine(
    itemId: ItemId,
    { storey, label }: ComponentLocation,
    path: readonly PathVertex[],
    fields?: DraftFields,
  ): PlacedComponent {
    return this.addDraft(withRoundedPath(this.createDraft(itemId, storey, fields), path), label)
  }

  addPoint(
    itemId: ItemId,
    { storey, label }: ComponentLocation,
    center: Point,
    fields?: DraftFields,
  ): PlacedComponent {
    return this.addDraft(withRoundedCenter(this.createDraft(itemId, storey, fields), center), label)
  }

  /** Adds the first of `candidates` whose space is free. Returns null when there is none. */
  addIfClear(candidates: Iterable<ComponentDraft>, label: string): PlacedComponent | null {
    for (const candidate of candidates) {
      if (!this.isDraftClear(candidate)) continue
      this.reserveDraft(candidate)
      return this.registerDraft(candidate, label)
    }
    return null
  }

  /** As `addIfClear`, for a component that the house cannot do without. */
  addFirstClear(candidates: Iterable<ComponentDraft>, label: string): PlacedComponent {
    const component = this.addIfClear(candidates, label)
    if (component) return component
    throw new RangeError(
      `candidates for "${label}" must include a clear position, received none for settings ${JSON.stringify(this.settings)}`,
    )
  }

  isDraftClear(draft: ComponentDraft): boolean {
    return !getComponentBoxes(draft).some((box) =>
      this.reservedBoxes.search(box).some((reserved) => intersectsBox(box, reserved)),
    )
  }

  /** Keeps later components out of `box`, such as the swing of a door. */
  reserveBox(box: Box): void {
    this.reservedBoxes.insert(box)
  }

  reserveDraft(draft: ComponentDraft): void {
    for (const box of getComponentBoxes(draft)) this.reserveBox(box)
  }

  /** Connects `components` to a `target` that was added after them. */
  connectComponents(components: readonly PlacedComponent[], target: PlacedComponent): void {
    for (const { id } of components) appendToGroup(this.addedTargetIdsById, id, target.id)
  }

  selectComponents(...itemIds: readonly ItemId[]): PlacedComponent[] {
    return itemIds.flatMap((itemId) => this.componentsByItemId.get(itemId) ?? [])
  }

  selectInRoom(room: Room, ...itemIds: readonly ItemId[]): PlacedComponent[] {
    return this.selectComponents(...itemIds).filter(
      (component) => component.storey === room.storey && containsPoint(room, getCenter(component)),
    )
  }

  /** The first component of an item that an earlier trade has added. */
  getComponent(itemId: ItemId): PlacedComponent {
    return getFirst(this.componentsByItemId.get(itemId) ?? [], `components of "${itemId}"`)
  }

  listComponents(): PlacedComponent[] {
    return this.components.map((component) => {
      const targetIds = this.addedTargetIdsById.get(component.id)
      if (!targetIds) return component
      return { ...component, connectedTo: [...component.connectedTo, ...targetIds] }
    })
  }

  private registerDraft(draft: ComponentDraft, label: string): PlacedComponent {
    const key = `${draft.itemId}/${label}`
    const count = (this.countsByKey.get(key) ?? 0) + 1
    this.countsByKey.set(key, count)
    const component = {
      ...draft,
      id: this.createId(),
      placedAt: this.placedAt,
      generatorKey: count === 1 ? key : `${key}/${count}`,
    }
    this.components.push(component)
    appendToGroup(this.componentsByItemId, draft.itemId, component)
    return component
  }
}

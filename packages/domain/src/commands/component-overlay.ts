import type { ItemId } from "../catalog"
import { type ComponentIndex, type PlacedComponent, selectByItemIds } from "../project"

/** The components of a document with one command's pending changes on top. */
export class ComponentOverlay {
  private readonly changedById = new Map<string, PlacedComponent>()
  private readonly index: ComponentIndex
  private readonly deletedIds: ReadonlySet<string>

  constructor(index: ComponentIndex, deletedIds: readonly string[] = []) {
    this.index = index
    this.deletedIds = new Set(deletedIds)
  }

  findComponent(componentId: string): PlacedComponent | undefined {
    if (this.deletedIds.has(componentId)) return undefined
    return this.changedById.get(componentId) ?? this.index.componentsById.get(componentId)
  }

  /** The pending version of `component`, or `component` itself when it has none. */
  getCurrent(component: PlacedComponent): PlacedComponent {
    return this.changedById.get(component.id) ?? component
  }

  setComponent(component: PlacedComponent): void {
    this.changedById.set(component.id, component)
  }

  selectByItemIds(itemIds: readonly ItemId[]): PlacedComponent[] {
    const addedComponents = this.listChanged().filter(
      ({ id, itemId }) => itemIds.includes(itemId) && !this.index.componentsById.has(id),
    )
    return selectByItemIds(this.index, itemIds)
      .filter(({ id }) => !this.deletedIds.has(id))
      .map((component) => this.getCurrent(component))
      .concat(addedComponents)
  }

  listChanged(): PlacedComponent[] {
    return [...this.changedById.values()]
  }
}

import { memoizeByReference } from "../../../collections"
import type { ComponentDraft } from "../../../project"
import type { Part } from "../drawing"
import type { HouseLayout } from "../layout"

/** Returns a component's parts, and the same array for as long as they are unchanged. */
export type Shape = (draft: ComponentDraft, layout: HouseLayout) => readonly Part[]

interface CacheEntry {
  readonly layout: HouseLayout
  readonly contextKey: string
  readonly parts: readonly Part[]
}

/** A shape that depends on the component alone. */
export function defineShape(buildParts: (draft: ComponentDraft) => readonly Part[]): Shape {
  return memoizeByReference(buildParts)
}

/**
 * A shape that also depends on its neighbours, as a wall does on its windows. `readContext` returns
 * those facts as JSON data, and the parts are rebuilt only when they or the component change.
 */
export function defineContextualShape<Context>(
  readContext: (draft: ComponentDraft, layout: HouseLayout) => Context,
  buildParts: (draft: ComponentDraft, context: Context) => readonly Part[],
): Shape {
  const entriesByDraft = new WeakMap<ComponentDraft, CacheEntry>()
  return (draft, layout) => {
    const entry = entriesByDraft.get(draft)
    if (entry?.layout === layout) return entry.parts
    const context = readContext(draft, layout)
    const contextKey = JSON.stringify(context)
    const parts = entry?.contextKey === contextKey ? entry.parts : buildParts(draft, context)
    entriesByDraft.set(draft, { layout, contextKey, parts })
    return parts
  }
}

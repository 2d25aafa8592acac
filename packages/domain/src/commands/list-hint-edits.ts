import { findHint } from "../evaluation"
import { type PlacedComponent, selectByItemIds } from "../project"
import type { ComponentEdit, ProjectDocument } from "./types"

/** Applies its own hint to `subject` and then to each other failing component of the same item. */
export function listHintEdits(
  { project, analysis, resultsByComponentId }: ProjectDocument,
  subject: PlacedComponent,
): ComponentEdit[] {
  const components = new Set([subject, ...selectByItemIds(analysis.index, [subject.itemId])])
  return [...components].flatMap((component) => {
    const result = resultsByComponentId.get(component.id)
    const draft = result && findHint(component, result, project.units)?.draft
    return draft ? [{ componentId: component.id, draft }] : []
  })
}

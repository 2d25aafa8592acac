import { getCatalogItem, type ShapeKind } from "../../../catalog"
import type { ComponentDraft } from "../../../project"

export function getShapeKind(draft: ComponentDraft): ShapeKind {
  return getCatalogItem(draft.itemId).appearance.kind
}

import { getCatalogItem, type ShapeKind } from "../../../catalog"
import type { ComponentDraft } from "../../../project"

export function getShapeKind({ itemId }: Pick<ComponentDraft, "itemId">): ShapeKind {
  return getCatalogItem(itemId).appearance.kind
}

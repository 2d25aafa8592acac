import { getCatalogItem, type InputDefinition } from "../../catalog"
import type { ComponentDraft } from "../../project"

export function findInputDefinition(
  draft: ComponentDraft,
  name: string,
): InputDefinition | undefined {
  return getCatalogItem(draft.itemId).inputSchema.find((input) => input.name === name)
}

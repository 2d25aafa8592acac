import { type ComponentDraft, getLengthM } from "../project"
import { createQuantity, type Message } from "../units"

/** The length of a line, or the two plan dimensions of any other component. */
export function describeExtent(draft: ComponentDraft): Message {
  if (draft.path) return [createQuantity(getLengthM(draft), "length")]
  return [createQuantity(draft.w, "length"), " × ", createQuantity(draft.h, "length")]
}

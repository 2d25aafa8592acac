import type { ComponentDraft } from "../../project"
import type { Message } from "../../units"

export interface Hint {
  readonly message: Message
  /** The draft with the change made, or null when the fix is a change to the design around it. */
  readonly draft: ComponentDraft | null
}

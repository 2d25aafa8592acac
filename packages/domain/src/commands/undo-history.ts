import type { UndoEntry, UndoHistory } from "../project"
import type { DocumentChange, DocumentContent } from "./document-change"
import { applyPatch, createPatch, isPatchEmpty } from "./document-patch"
import type { ProjectDocument } from "./types"

const MAX_UNDO_ENTRY_COUNT = 50

export const EMPTY_HISTORY: UndoHistory = { entries: [], cursor: 0 }

/** The entry that an undo would revert. */
export function getLatestEntry(history: UndoHistory): UndoEntry | undefined {
  return history.entries[history.cursor - 1]
}

/** Returns the history after `change`, which turned `document` into `content`. */
export function recordChange(
  document: ProjectDocument,
  content: DocumentContent,
  change: DocumentChange,
): UndoHistory {
  const { history } = document
  const amendedEntry = change.amendsLastEntry ? getLatestEntry(history) : undefined
  const baseContent = amendedEntry ? applyPatch(document, amendedEntry.before) : document
  const componentIds = new Set([
    ...change.components.map((component) => component.id),
    ...change.deletedIds,
    ...Object.keys(amendedEntry?.before.componentsById ?? {}),
  ])

  const after = createPatch(baseContent, content, componentIds)
  if (!amendedEntry && isPatchEmpty(after)) return history

  const entry: UndoEntry = {
    seq: document.revision + 1,
    action: amendedEntry?.action ?? change.action,
    before: createPatch(content, baseContent, componentIds),
    after,
  }
  const keptEntries = history.entries.slice(0, amendedEntry ? history.cursor - 1 : history.cursor)
  const entries = [...keptEntries, entry].slice(-MAX_UNDO_ENTRY_COUNT)
  return { entries, cursor: entries.length }
}

import type { ProjectDocument } from "@housewright/domain/commands"
import {
  MAX_VALUE_LENGTH,
  parseStoredProject,
  restoreDocument,
  serializeProject,
  serializeUndoEntry,
} from "@housewright/domain/persistence"

import type { Services } from "@/services/services"

import { findOwnerId, getDirtyKey, getProjectKey, getUndoKey } from "./storage-keys"

export type ReadFailure = "unreadable" | "newer"

export type ReadResult =
  | { readonly status: "ok"; readonly document: ProjectDocument }
  | { readonly status: ReadFailure }

export interface ProjectRepository {
  readonly readProject: (projectId: string) => Promise<ReadResult>
  /** `savedDocument` is the stored version, or null for a new project. */
  readonly writeProject: (
    document: ProjectDocument,
    savedDocument: ProjectDocument | null,
  ) => Promise<void>
  readonly removeProject: (projectId: string) => Promise<void>
}

function assertValueLength(key: string, value: string): void {
  if (value.length > MAX_VALUE_LENGTH) {
    throw new RangeError(
      `value of "${key}" must be at most ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
    )
  }
}

export function createProjectRepository(services: Services): ProjectRepository {
  const { storage } = services

  async function readProject(projectId: string): Promise<ReadResult> {
    const parsed = parseStoredProject((await storage.getItem(getProjectKey(projectId))) ?? "")
    if (parsed.status !== "ok") return { status: parsed.status }
    const undoEntryTexts = await Promise.all(
      parsed.undoSeqs.map((seq) => storage.getItem(getUndoKey(projectId, seq)).catch(() => null)),
    )
    return {
      status: "ok",
      document: restoreDocument(parsed.storedProject, undoEntryTexts, services),
    }
  }

  /** Unreferenced keys only take up space, so a failure to remove them is not reported. */
  async function removeUnreferencedKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys).catch(() => undefined)
  }

  return {
    readProject: (projectId) => readProject(projectId).catch(() => ({ status: "unreadable" })),

    // The project's own key is written last and alone. That one write commits the save.
    writeProject: async (document, savedDocument) => {
      const projectId = document.project.id
      const savedEntries = savedDocument?.history.entries ?? []
      const undoValues = document.history.entries
        .filter((entry) => !savedEntries.includes(entry))
        .map((entry): [string, string] => [
          getUndoKey(projectId, entry.seq),
          serializeUndoEntry(entry),
        ])
      for (const [key, value] of undoValues) assertValueLength(key, value)
      await storage.multiSet([[getDirtyKey(projectId), "1"], ...undoValues])

      const projectValue = serializeProject(document)
      assertValueLength(getProjectKey(projectId), projectValue)
      await storage.setItem(getProjectKey(projectId), projectValue)

      const currentSeqs = new Set(document.history.entries.map((entry) => entry.seq))
      const droppedEntries = savedEntries.filter((entry) => !currentSeqs.has(entry.seq))
      await removeUnreferencedKeys(droppedEntries.map((entry) => getUndoKey(projectId, entry.seq)))
    },

    removeProject: async (projectId) => {
      const keys = await storage.getAllKeys()
      await storage.removeItem(getProjectKey(projectId))
      await removeUnreferencedKeys(keys.filter((key) => findOwnerId(key) === projectId))
    },
  }
}

import { z } from "zod"

import {
  assembleDocument,
  findSettingsError,
  findValuesError,
  type ProjectDocument,
} from "../commands"
import type { DomainContext, UndoEntry, UndoHistory } from "../project"
import { migrateToCurrentVersion, SCHEMA_VERSION } from "./format-version"
import { parseJson } from "./parse-json"
import { componentSchema, conflictSchema, projectSchema, undoEntrySchema } from "./record-schemas"

/**
 * Android writes a value of over 2 MB and then cannot read it. Stored text is ASCII apart from the
 * project name, so its length stands for its size in bytes.
 */
export const MAX_VALUE_LENGTH = 1_800_000

const storedProjectSchema = z.object({
  revision: z.int().nonnegative(),
  project: projectSchema,
  components: z.array(componentSchema),
  /** `[ranAt, viewedAt]` of each component's result, in the order of `components`. */
  resultTimestamps: z.array(z.tuple([z.string(), z.string().nullable()]).nullable()),
  conflicts: z.array(conflictSchema),
  undoSeqs: z.array(z.int()),
  undoCursor: z.int().nonnegative(),
})

export type StoredProject = z.infer<typeof storedProjectSchema>

export type StoredProjectResult =
  | {
      readonly status: "ok"
      readonly storedProject: StoredProject
      readonly undoSeqs: readonly number[]
    }
  | { readonly status: "unreadable" | "newer" }

/** Results and flags are a function of the components, so only a result's times are stored. */
export function serializeProject(document: ProjectDocument): string {
  const { revision, project, components, resultsByComponentId, conflicts, history } = document
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    revision,
    project,
    components,
    resultTimestamps: components.map(({ id }) => {
      const result = resultsByComponentId.get(id)
      return result ? [result.ranAt, result.viewedAt] : null
    }),
    conflicts,
    undoSeqs: history.entries.map((entry) => entry.seq),
    undoCursor: history.cursor,
  })
}

export function serializeUndoEntry(entry: UndoEntry): string {
  return JSON.stringify(entry)
}

export function parseStoredProject(text: string): StoredProjectResult {
  const migration = migrateToCurrentVersion(parseJson(text))
  if (migration.status !== "ok") return migration
  const { data: storedProject } = storedProjectSchema.safeParse(migration.data)
  if (
    !storedProject ||
    findSettingsError(storedProject.project) ||
    storedProject.components.some(findValuesError)
  ) {
    return { status: "unreadable" }
  }
  return { status: "ok", storedProject, undoSeqs: storedProject.undoSeqs }
}

/** Entries only make sense as an unbroken chain, so one that is missing or invalid drops them all. */
function restoreHistory(
  { undoSeqs, undoCursor }: StoredProject,
  undoEntryTexts: readonly (string | null)[],
): UndoHistory | null {
  const entries: UndoEntry[] = []
  for (const [index, seq] of undoSeqs.entries()) {
    const { data: entry } = undoEntrySchema.safeParse(parseJson(undoEntryTexts[index] ?? ""))
    if (entry?.seq !== seq) return null
    entries.push(entry)
  }
  return undoCursor <= entries.length ? { entries, cursor: undoCursor } : null
}

/** `undoEntryTexts` are the stored values for `undoSeqs`, in the same order. */
export function restoreDocument(
  storedProject: StoredProject,
  undoEntryTexts: readonly (string | null)[],
  context: DomainContext,
): ProjectDocument {
  const { revision, components, resultTimestamps } = storedProject
  const timestampsById = new Map(components.map(({ id }, index) => [id, resultTimestamps[index]]))
  const document = assembleDocument(storedProject, (componentId) => {
    const [ranAt, viewedAt] = timestampsById.get(componentId) ?? [context.getTimestamp(), null]
    return { ranAt, viewedAt }
  })
  const history = restoreHistory(storedProject, undoEntryTexts) ?? document.history
  return { ...document, revision, history }
}

import { z } from "zod"

import { getCatalogItem, TUTORIAL_STEP_COUNT } from "../catalog"
import {
  createDocumentFromContent,
  findDraftError,
  findSettingsError,
  MAX_COMPONENT_COUNT,
  type ProjectDocument,
  type ProjectFields,
  validateProjectName,
} from "../commands"
import { type DomainContext, fitBounds, type PlacedComponent } from "../project"
import { formatMessage, formatNumber } from "../units"
import { FILE_FORMAT } from "./export-project-file"
import { migrateToCurrentVersion } from "./format-version"
import { parseJson } from "./parse-json"
import { componentSchema, conflictSchema, projectSchema } from "./record-schemas"
import { MAX_VALUE_LENGTH, serializeProject } from "./stored-project"

const BYTES_PER_MEGABYTE = 1_000_000
export const MAX_FILE_BYTES = 5 * BYTES_PER_MEGABYTE

export const OVERSIZED_FILE_REASON = `This file is larger than ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB, which is more than any project file.`
const FOREIGN_FILE_REASON = "This is not a Housewright project file."
const NEWER_FILE_REASON =
  "This file was made by a newer version of Housewright. Update the app to open it."

const formatSchema = z.object({ format: z.literal(FILE_FORMAT) })

const projectFileSchema = z.object({
  project: projectSchema.omit({ id: true, createdAt: true, updatedAt: true }),
  components: z.array(componentSchema),
  conflicts: z.array(conflictSchema),
})

export type ImportResult =
  | { readonly isValid: true; readonly document: ProjectDocument }
  | { readonly isValid: false; readonly reason: string }

function explainSyntaxError(text: string): string {
  if (text === "") return "This file is empty."
  if (text.replaceAll("\0", "").includes(FILE_FORMAT) && text.includes("\0")) {
    return "This file was saved in another text encoding. Save it as UTF-8 and try again."
  }
  if (!text.startsWith("{") && !text.includes(FILE_FORMAT)) return FOREIGN_FILE_REASON
  return "This file is cut off, or an edit has broken its JSON. Ask for it to be shared again."
}

function explainSchemaIssue({ path, input }: z.core.$ZodIssue): string {
  const fieldName = String(path.at(-1))
  if (/^item[AB]?Id$/.test(fieldName) && typeof input === "string") {
    return `This file has an item that is not in the catalog: “${input}”.`
  }
  const problem = input === undefined ? "is missing" : "has a value that is not allowed"
  return `This file is damaged: “${z.core.toDotPath(path)}” ${problem}.`
}

function findProjectProblem(project: ProjectFields): string | null {
  const settingsError = findSettingsError(project)
  if (settingsError) return formatMessage(settingsError, project.units)
  const stepCount = project.stepStatuses.length
  const hasValidSteps =
    stepCount === TUTORIAL_STEP_COUNT || (stepCount === 0 && project.mode === "free")
  return hasValidSteps ? null : `A tutorial has ${TUTORIAL_STEP_COUNT} steps, not ${stepCount}.`
}

function findComponentProblem(
  components: readonly PlacedComponent[],
  project: ProjectFields,
): string | null {
  if (components.length > MAX_COMPONENT_COUNT) {
    const [count, limit] = [components.length, MAX_COMPONENT_COUNT].map((value) =>
      formatNumber(value, 0),
    )
    return `It has ${count} components, and a project holds up to ${limit}.`
  }
  const seenIds = new Set<string>()
  for (const [index, component] of components.entries()) {
    const error = seenIds.has(component.id)
      ? ["Its id is used twice."]
      : findDraftError(component, project)
    if (error) {
      const { name } = getCatalogItem(component.itemId)
      return `${name}, component ${index + 1}: ${formatMessage(error, project.units)}`
    }
    seenIds.add(component.id)
  }
  return null
}

function rejectFile(reason: string): ImportResult {
  return { isValid: false, reason }
}

/** Reads an exported file as a new project, so an import never overwrites one. */
export function importProjectFile(fileText: string, context: DomainContext): ImportResult {
  if (fileText.length > MAX_FILE_BYTES) return rejectFile(OVERSIZED_FILE_REASON)

  // `trim` also removes a byte-order mark.
  const text = fileText.trim()
  const json = parseJson(text)
  if (json === undefined) return rejectFile(explainSyntaxError(text))
  if (!formatSchema.safeParse(json).success) return rejectFile(FOREIGN_FILE_REASON)

  const migration = migrateToCurrentVersion(json)
  if (migration.status === "newer") return rejectFile(NEWER_FILE_REASON)
  if (migration.status !== "ok")
    return rejectFile("This file is damaged: it has no format version.")

  const parsed = projectFileSchema.safeParse(migration.data, { reportInput: true })
  if (!parsed.success)
    return rejectFile(parsed.error.issues.slice(0, 1).map(explainSchemaIssue).join())

  const { project, components, conflicts } = parsed.data
  const name = validateProjectName(project.name)
  if (!name.isValid) return rejectFile(`This file's project name cannot be used. ${name.reason}`)
  const problem = findProjectProblem(project) ?? findComponentProblem(components, project)
  if (problem) return rejectFile(`This file cannot be imported. ${problem}`)

  const content = {
    project: { ...project, name: name.value },
    components: components.map(fitBounds),
    conflicts,
  }
  const document = createDocumentFromContent(content, context)
  if (serializeProject(document).length > MAX_VALUE_LENGTH) {
    return rejectFile("This file has more data than a project can hold.")
  }
  return { isValid: true, document }
}

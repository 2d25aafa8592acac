import { EMPTY_HISTORY, type ProjectDocument, validateProjectName } from "../commands"
import type { DomainContext } from "../project"

const COPY_SUFFIX = " copy"

/** Shortens `name` as far as the suffix needs. */
function createCopyName(name: string): string {
  const validation = validateProjectName(name + COPY_SUFFIX)
  return validation.isValid
    ? validation.value
    : createCopyName(Array.from(name).slice(0, -1).join(""))
}

/** The same house and results as a new project, with no undo history. */
export function duplicateDocument(
  document: ProjectDocument,
  context: DomainContext,
): ProjectDocument {
  const timestamp = context.getTimestamp()
  const project = {
    ...document.project,
    id: context.createId(),
    name: createCopyName(document.project.name),
    createdAt: timestamp,
    updatedAt: timestamp,
  }
  return { ...document, revision: 0, project, history: EMPTY_HISTORY }
}

import type { ProjectDocument } from "../commands"
import { createFileName } from "./create-file-name"
import { SCHEMA_VERSION } from "./format-version"

export const FILE_FORMAT = "housewright-project"

export interface ProjectFile {
  readonly fileName: string
  readonly text: string
}

/** The file has no results or undo history. An import runs the checks again. */
export function exportProjectFile({
  project,
  components,
  conflicts,
}: ProjectDocument): ProjectFile {
  const file = {
    format: FILE_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    project,
    components,
    conflicts,
  }
  return {
    fileName: createFileName(project.name, "housewright.json"),
    text: `${JSON.stringify(file)}\n`,
  }
}

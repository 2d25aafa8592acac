export { createFileName } from "./create-file-name"
export { duplicateDocument } from "./duplicate-document"
export { exportProjectFile } from "./export-project-file"
export { importProjectFile, MAX_FILE_BYTES, OVERSIZED_FILE_REASON } from "./import-project-file"
export { projectSummarySchema } from "./record-schemas"
export {
  MAX_VALUE_LENGTH,
  parseStoredProject,
  restoreDocument,
  serializeProject,
  serializeUndoEntry,
} from "./stored-project"

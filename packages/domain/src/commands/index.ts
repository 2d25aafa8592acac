export { applyCommand } from "./apply-command"
export { findBlockedMove, isItemLocked } from "./blocked-moves"
export { type ComponentConnection, type ConnectionCandidate, listConnections } from "./connections"
export {
  assembleDocument,
  createDocument,
  createDocumentFromContent,
  type NewDocumentOptions,
} from "./create-document"
export { listIssues, type ProjectIssues } from "./list-issues"
export { listEmptyDisciplines, summarizeProject } from "./summarize-project"
export { type ConflictDetails, findConflictDetails } from "./plan-conflict-resolution"
export { canResizeHouse } from "./plan-project-update"
export type * from "./types"
export { findDraftError, findLockedInputError, findValuesError } from "./validate-component"
export {
  findSettingsError,
  FOOTPRINT_RANGE_M,
  MAX_COMPONENT_COUNT,
  STOREY_RANGE,
} from "./validate-project"
export { validateProjectName } from "./validate-project-name"
export { EMPTY_HISTORY } from "./undo-history"
export { assignHosts } from "./hosts"
export { createTargetDraft } from "./create-target-draft"
export { listHintEdits } from "./list-hint-edits"

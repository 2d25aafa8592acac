import { getCatalogItem } from "../catalog"
import type { CheckEvaluation } from "../checks"
import { applyCommand, type Command, type ProjectDocument } from "../commands"
import { evaluateComponent } from "../evaluation"
import type { ComponentDraft, DerivedInputs } from "../project"
import { NO_DERIVED_INPUTS } from "../systems"

const PREVIEW_ID = "preview"

interface PreviewSubject {
  readonly draft: ComponentDraft
  /** Absent for a draft that is not placed yet. */
  readonly componentId?: string
  /** False while the learner has yet to choose where a new draft goes. */
  readonly hasPosition: boolean
}

export interface DraftPreview {
  readonly derivedInputs: DerivedInputs
  readonly evaluation: CheckEvaluation | null
}

/** The model values and the result that the draft would have once saved. Nothing is changed. */
export function previewDraft(
  document: ProjectDocument,
  { draft, componentId, hasPosition }: PreviewSubject,
): DraftPreview {
  const { project } = document
  const { checkType } = getCatalogItem(draft.itemId)
  // A service load belongs to the whole house. Every other model value depends on position.
  if (checkType === null || (!hasPosition && checkType !== "serviceLoad")) {
    return {
      derivedInputs: NO_DERIVED_INPUTS,
      evaluation: evaluateComponent(draft, NO_DERIVED_INPUTS, project),
    }
  }

  const command: Command = componentId
    ? { type: "edit", edits: [{ componentId, draft }] }
    : { type: "place", drafts: [draft] }
  const context = { createId: () => PREVIEW_ID, getTimestamp: () => project.updatedAt }
  const { document: nextDocument, outcome } = applyCommand(document, command, context)

  const subjectId = componentId ?? PREVIEW_ID
  const derivedInputs = nextDocument.analysis.getDerivedInputs(subjectId)
  const isAccepted = outcome.status === "applied" || outcome.status === "unchanged"
  const result = isAccepted ? nextDocument.resultsByComponentId.get(subjectId) : undefined
  return { derivedInputs, evaluation: result ?? evaluateComponent(draft, derivedInputs, project) }
}

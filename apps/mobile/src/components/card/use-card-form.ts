import {
  type CardFields,
  type DraftPreview,
  findHostAssembly,
  listCardFields,
  previewDraft,
} from "@housewright/domain/card"
import type { CheckEvaluation } from "@housewright/domain/checks"
import { type ComponentEdit, findDraftError } from "@housewright/domain/commands"
import { createCenteredDraft } from "@housewright/domain/editing"
import { evaluateComponent } from "@housewright/domain/evaluation"
import type { ComponentDraft, DerivedInputs, PlacedComponent } from "@housewright/domain/project"
import type { AssemblyLayer } from "@housewright/domain/reference"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import { useDeferredValue, useState } from "react"

import { useDocument } from "@/hooks/use-document"
import { useFormValidity } from "@/hooks/use-form-validity"

export interface CardForm {
  readonly draft: ComponentDraft
  /** The assembly that an insulation item's card edits, with the edited layers. */
  readonly hostDraft: PlacedComponent | undefined
  readonly derivedInputs: DerivedInputs
  readonly fields: CardFields
  /** The live check of the draft, or of its host assembly. */
  readonly evaluation: CheckEvaluation | null
  /** What saving a placed component's card sends. */
  readonly edits: readonly ComponentEdit[]
  readonly unitSystem: UnitSystem
  /** False until the learner types a position for a new component. */
  readonly hasPosition: boolean
  readonly hasChanges: boolean
  /** Why the card cannot be submitted. */
  readonly error: string | null
  readonly changeDraft: (draft: ComponentDraft) => void
  readonly changePosition: (draft: ComponentDraft) => void
  readonly clearPosition: () => void
  readonly changeLayers: (layers: readonly AssemblyLayer[]) => void
  readonly setFieldValidity: (fieldId: string, isValid: boolean) => void
}

/** The unsaved state of a card. `componentId` is absent when `savedDraft` is not placed yet. */
export function useCardForm(savedDraft: ComponentDraft, componentId: string | undefined): CardForm {
  const document = useDocument()
  const { project, analysis } = document
  const { isFormValid, setFieldValidity } = useFormValidity()
  const [editedDraft, setEditedDraft] = useState<ComponentDraft | null>(null)
  const [hostLayers, setHostLayers] = useState<readonly AssemblyLayer[] | null>(null)
  const [hasPosition, setHasPosition] = useState(componentId !== undefined)

  const draft = editedDraft ?? savedDraft
  const host = findHostAssembly(analysis.index, savedDraft)
  const hostDraft = host && hostLayers ? { ...host, layers: hostLayers } : host
  const { derivedInputs, evaluation } = useDraftPreview(draft, componentId, hasPosition)
  const draftError = isFormValid
    ? findDraftError(draft, project)
    : ["Correct the marked value to go on."]

  function changeDraft(nextDraft: ComponentDraft): void {
    setEditedDraft(hasPosition ? nextDraft : createCenteredDraft(nextDraft, project))
  }

  return {
    draft,
    hostDraft,
    derivedInputs,
    fields: listCardFields({ draft, derivedInputs, project }),
    evaluation: hostDraft ? evaluateComponent(hostDraft, {}, project) : evaluation,
    edits: [
      ...(componentId ? [{ componentId, draft }] : []),
      ...(hostDraft ? [{ componentId: hostDraft.id, draft: hostDraft }] : []),
    ],
    unitSystem: project.units,
    hasPosition,
    hasChanges:
      !isFormValid || JSON.stringify([draft, hostDraft]) !== JSON.stringify([savedDraft, host]),
    error: draftError && formatMessage(draftError, project.units),
    changeDraft,
    changePosition: (nextDraft) => {
      setEditedDraft(nextDraft)
      setHasPosition(true)
    },
    clearPosition: () => {
      setEditedDraft(createCenteredDraft(draft, project))
      setHasPosition(false)
    },
    changeLayers: (layers) => (host ? setHostLayers(layers) : changeDraft({ ...draft, layers })),
    setFieldValidity,
  }
}

/** The preview analyses the house, so it runs after the keystroke that caused it is drawn. */
function useDraftPreview(
  draft: ComponentDraft,
  componentId: string | undefined,
  hasPosition: boolean,
): DraftPreview {
  const document = useDocument()
  const deferredDraft = useDeferredValue(draft)
  return previewDraft(document, { draft: deferredDraft, componentId, hasPosition })
}

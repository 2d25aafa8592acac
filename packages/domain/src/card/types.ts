import type { InputPreset } from "../catalog"
import type { ComponentDraft, DerivedInputs, Project } from "../project"
import type { Message, QuantityKind } from "../units"

/** Everything that the fields of a card are computed from. */
export interface FieldContext {
  readonly draft: ComponentDraft
  readonly derivedInputs: DerivedInputs
  readonly project: Project
}

interface FieldBase {
  /** Unique within a card. */
  readonly id: string
  readonly label: string
  /** Where the value comes from, or what it measures. */
  readonly hint?: Message
  readonly isLocked?: boolean
  /** Present on a typed value: the draft without it, and what supplies the value then. */
  readonly reset?: { readonly source: "model" | "default"; readonly draft: ComponentDraft }
}

export interface NumericField extends FieldBase {
  readonly type: "numeric"
  readonly unit: QuantityKind
  readonly value: number
  readonly min: number
  readonly max: number
  readonly step: number
  readonly presets?: readonly InputPreset[]
  readonly applyValue: (value: number) => ComponentDraft
}

export interface FieldChoice {
  readonly id: string
  readonly label: Message
  readonly group?: string
}

export interface ChoiceField extends FieldBase {
  readonly type: "choice"
  readonly choices: readonly FieldChoice[]
  readonly selectedId: string
  readonly applyChoice: (choiceId: string) => ComponentDraft
}

export type CardField = NumericField | ChoiceField

export type OptionValue = string | number

export interface Option<Value extends OptionValue> {
  readonly value: Value
  readonly label: string
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string
}

/** The props that every single-choice control shares. */
export interface SingleChoiceProps<Value extends OptionValue> {
  readonly accessibilityLabel: string
  readonly options: readonly Option<Value>[]
  readonly value: Value | null
  readonly onChange: (value: Value) => void
  readonly disabled?: boolean
  readonly className?: string
}

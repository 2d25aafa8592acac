import type { CardField, ChoiceField, NumericField } from "@housewright/domain/card"
import type { ComponentDraft } from "@housewright/domain/project"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Picker } from "@/components/ui/picker"
import { PillRow } from "@/components/ui/pill-row"
import { QuantityField } from "@/components/ui/quantity-field"
import { SegmentedField } from "@/components/ui/segmented-field"
import { useTextScale } from "@/lib/appearance"

import { FieldHint } from "./field-hint"

const MAX_SEGMENT_COUNT = 4
/** The characters that one row of segments holds on a small phone, at the standard text size. */
const MAX_SEGMENT_TEXT_LENGTH = 22

interface ControlProps<Field extends CardField> {
  readonly field: Field
  readonly unitSystem: UnitSystem
  readonly isReadOnly: boolean
  readonly onChange: (draft: ComponentDraft) => void
  readonly onValidityChange: (fieldId: string, isValid: boolean) => void
}

interface FieldListProps extends Omit<ControlProps<CardField>, "field"> {
  readonly fields: readonly CardField[]
}

/** Adds no container, so the parent's gap separates the fields. */
export function FieldList({ fields, ...controlProps }: FieldListProps): ReactElement[] {
  return fields.map((field) =>
    field.type === "numeric" ? (
      <NumericControl key={field.id} field={field} {...controlProps} />
    ) : (
      <ChoiceControl key={field.id} field={field} {...controlProps} />
    ),
  )
}

function renderHint(props: ControlProps<CardField>): ReactElement | undefined {
  return props.field.hint || props.field.isLocked ? <FieldHint {...props} /> : undefined
}

function NumericControl(props: ControlProps<NumericField>): ReactElement {
  const { field, unitSystem, isReadOnly, onChange, onValidityChange } = props
  const { id, label, value, min, max, step, unit, presets } = field
  const disabled = isReadOnly || field.isLocked
  const changeValue = (nextValue: number): void => onChange(field.applyValue(nextValue))

  return (
    <View className="gap-2">
      <QuantityField
        label={label}
        hint={renderHint(props)}
        value={value}
        min={min}
        max={max}
        step={step}
        kind={unit}
        unitSystem={unitSystem}
        disabled={disabled}
        onChange={changeValue}
        onValidityChange={(isValid) => onValidityChange(id, isValid)}
      />
      {presets && !disabled && (
        <PillRow
          className="-mx-5"
          contentClassName="px-5"
          accessibilityLabel={`${label} presets`}
          options={presets}
          value={value}
          onChange={changeValue}
        />
      )}
    </View>
  )
}

function ChoiceControl(props: ControlProps<ChoiceField>): ReactElement {
  const { field, unitSystem, isReadOnly, onChange } = props
  const textScale = useTextScale()
  const hint = renderHint(props)
  const choiceProps = {
    label: field.label,
    options: field.choices.map(({ id, label, group }) => ({
      value: id,
      label: formatMessage(label, unitSystem),
      group,
    })),
    value: field.selectedId,
    disabled: isReadOnly || field.isLocked,
    onChange: (choiceId: string) => onChange(field.applyChoice(choiceId)),
  }
  const labels = choiceProps.options.map(({ label }) => label)
  const fitsOneRow =
    labels.length <= MAX_SEGMENT_COUNT &&
    labels.join("").length * textScale <= MAX_SEGMENT_TEXT_LENGTH
  return hint || !fitsOneRow ? (
    <Picker hint={hint} {...choiceProps} />
  ) : (
    <SegmentedField {...choiceProps} />
  )
}

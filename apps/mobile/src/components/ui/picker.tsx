import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"

import { FieldLabel } from "./field-label"
import { PillGroup } from "./pill-group"
import { SegmentedControl } from "./segmented-control"
import type { Option, OptionValue } from "./single-choice"

interface PickerOption<Value extends OptionValue> extends Option<Value> {
  /** Options with a group are shown one group at a time, under a switch between the groups. */
  readonly group?: string
}

interface PickerProps<Value extends OptionValue> {
  readonly label: string
  readonly hint?: ReactNode
  readonly options: readonly PickerOption<Value>[]
  readonly value: Value | null
  readonly onChange: (value: Value) => void
  readonly disabled?: boolean
}

/** A labelled single choice, laid out inline as pills. */
export function Picker<Value extends OptionValue>({
  label,
  hint,
  options,
  value,
  onChange,
  disabled,
}: PickerProps<Value>): ReactElement {
  // The opened group lasts until `value` changes, so that a new selection is always visible.
  const [openedGroup, setOpenedGroup] = useState<{ name: string; value: Value | null } | null>(null)
  if (openedGroup && openedGroup.value !== value) setOpenedGroup(null)

  const groups = [...new Set(options.flatMap((option) => option.group ?? []))]
  const selectedOption = options.find((option) => option.value === value)
  const visibleGroup = openedGroup?.name ?? selectedOption?.group ?? groups[0]

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} hint={hint} />
      {groups.length > 1 && (
        <SegmentedControl
          accessibilityLabel={`${label} type`}
          options={groups.map((group) => ({ value: group, label: group }))}
          value={visibleGroup ?? null}
          disabled={disabled}
          onChange={(name) => setOpenedGroup({ name, value })}
        />
      )}
      <PillGroup
        accessibilityLabel={label}
        options={options.filter((option) => option.group === visibleGroup)}
        value={value}
        disabled={disabled}
        onChange={onChange}
      />
    </View>
  )
}

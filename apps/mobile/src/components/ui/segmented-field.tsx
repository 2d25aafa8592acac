import type { ReactElement } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { FieldLabel } from "./field-label"
import { SegmentedControl } from "./segmented-control"
import type { OptionValue, SingleChoiceProps } from "./single-choice"

interface SegmentedFieldProps<Value extends OptionValue> extends Omit<
  SingleChoiceProps<Value>,
  "accessibilityLabel"
> {
  readonly label: string
}

/** A label with a segmented control beside it, or under it when the row is too narrow. */
export function SegmentedField<Value extends OptionValue>({
  label,
  className,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <View className={mergeClassNames("flex-row flex-wrap items-center gap-x-3 gap-y-2", className)}>
      {/* The label takes the spare width of a shared line. On its own line the control fills it. */}
      <FieldLabel label={label} className="max-w-full grow-999" />
      <SegmentedControl accessibilityLabel={label} className="min-w-44.5 grow" {...controlProps} />
    </View>
  )
}

import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { PillGroup } from "./pill-group"
import type { OptionValue, SingleChoiceProps } from "./single-choice"

interface PillRowProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Styles the row that scrolls. `className` styles its container. */
  readonly contentClassName: string
}

/** A `PillGroup` that scrolls sideways instead of wrapping. */
export function PillRow<Value extends OptionValue>({
  className,
  contentClassName,
  ...groupProps
}: PillRowProps<Value>): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <PillGroup className={mergeClassNames("flex-nowrap", contentClassName)} {...groupProps} />
      </ScrollView>
    </View>
  )
}

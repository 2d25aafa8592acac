import type { ReactElement } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { Pressable } from "./pressable"
import type { OptionValue, SingleChoiceProps } from "./single-choice"
import { Text } from "./text"

interface SegmentedControlProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Fits the labels. On a phone, a row whose children grow takes all the width that it is offered. */
  readonly isCompact?: boolean
}

export function SegmentedControl<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disabled,
  isCompact = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={mergeClassNames("max-w-full flex-row flex-wrap rounded-3xl bg-muted", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            disabled={disabled}
            className={mergeClassNames("min-h-11 min-w-11 p-1", !isCompact && "grow")}
            onPress={() => onChange(option.value)}
          >
            <View
              className={mergeClassNames(
                "grow items-center justify-center rounded-3xl px-3 py-1",
                isSelected ? "bg-selected" : "bg-transparent",
              )}
            >
              <Text variant="label" tone={isSelected ? "foreground" : "mutedForeground"}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

import type { ReactElement } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { Pressable } from "./pressable"
import type { Option, OptionValue, SingleChoiceProps } from "./single-choice"
import { Text } from "./text"

interface PillProps {
  readonly option: Option<OptionValue>
  readonly isSelected: boolean
  readonly disabled?: boolean
  readonly onPress: () => void
}

function Pill({ option, isSelected, disabled, onPress }: PillProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={option.accessibilityLabel ?? option.label}
      disabled={disabled}
      className="min-h-11 max-w-full justify-center py-1"
      onPress={onPress}
    >
      <View
        className={mergeClassNames(
          "min-h-9 min-w-11 items-center justify-center rounded-full px-3.5 py-1",
          isSelected ? "bg-primary" : "bg-muted",
        )}
      >
        <Text variant="label" tone={isSelected ? "primaryForeground" : "foreground"}>
          {option.label}
        </Text>
      </View>
    </Pressable>
  )
}

/** A wrapping row of pills with one selected: a list filter, or the options of a `Picker`. */
export function PillGroup<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disabled,
  className,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={mergeClassNames("flex-row flex-wrap gap-x-2", className)}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          option={option}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

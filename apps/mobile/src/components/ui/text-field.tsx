import { type ReactElement, type ReactNode, useState } from "react"
import { type TextInputProps, View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { FieldError } from "./field-error"
import { FieldFrame } from "./field-frame"
import { FieldLabel } from "./field-label"
import { Icon, type IconName } from "./icon"
import { TextInput } from "./text-input"

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  readonly label: string
  /** Keeps `label` as the accessible name only, as in a search field. */
  readonly isLabelHidden?: boolean
  readonly error?: string | null
  readonly icon?: IconName
  readonly trailing?: ReactNode
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  trailing,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <FieldFrame
        isFocused={isFocused}
        hasError={Boolean(error)}
        className={mergeClassNames("gap-2.5 pl-3.5", !trailing && "pr-3.5")}
      >
        {icon && <Icon name={icon} size={18} tone="mutedForeground" />}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
      {error ? <FieldError message={error} /> : null}
    </View>
  )
}

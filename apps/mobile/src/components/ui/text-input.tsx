import type { ReactElement } from "react"
import { TextInput as NativeTextInput, type TextInputProps } from "react-native"

import { MAX_SYSTEM_FONT_SCALE } from "@/lib/appearance"
import { mergeClassNames } from "@/lib/merge-class-names"
import { useTheme } from "@/lib/theme"

/** The themed, frameless input inside `TextField` and `QuantityField`. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactElement {
  const { name, colors } = useTheme()
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      autoCorrect={false}
      keyboardAppearance={name}
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.foreground}
      returnKeyType="done"
      // A font size without a line height: iOS draws single-line input off centre when it has one.
      className={mergeClassNames(
        "min-h-11 min-w-0 flex-1 p-0 font-normal text-(length:--text-base) text-foreground outline-0",
        className,
      )}
      {...inputProps}
    />
  )
}

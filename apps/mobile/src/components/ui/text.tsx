import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { MAX_SYSTEM_FONT_SCALE } from "@/lib/appearance"
import { joinUnits } from "@/lib/join-units"
import { mergeClassNames } from "@/lib/merge-class-names"

const getTextClassName = cva("text-foreground", {
  variants: {
    variant: {
      display: "font-bold text-4xl",
      title: "font-bold text-2xl",
      heading: "font-bold text-lg",
      label: "font-medium text-base",
      body: "font-normal text-base",
      figure: "font-semibold text-base tabular-nums",
      secondary: "font-normal text-sm text-muted-foreground",
      caption: "font-normal text-xs text-muted-foreground",
    },
    tone: {
      foreground: "text-foreground",
      mutedForeground: "text-muted-foreground",
      primaryForeground: "text-primary-foreground",
      pass: "text-pass",
      fail: "text-fail",
      warning: "text-warning",
    },
  },
  defaultVariants: { variant: "body" },
})

type TextVariants = VariantProps<typeof getTextClassName>

/** The colour tokens that text and icons can take. */
export type Tone = NonNullable<TextVariants["tone"]>

export function Text({
  variant,
  tone,
  className,
  children,
  ...textProps
}: NativeTextProps & TextVariants): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      className={mergeClassNames(getTextClassName({ variant, tone }), className)}
      {...textProps}
    >
      {typeof children === "string" ? joinUnits(children) : children}
    </NativeText>
  )
}

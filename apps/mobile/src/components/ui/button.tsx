import { cva } from "class-variance-authority"
import type { ReactElement } from "react"

import { Icon, type IconName } from "./icon"
import { Pressable, type PressableProps } from "./pressable"
import { Text, type Tone } from "./text"

type ButtonVariant = "primary" | "secondary" | "destructive" | "ghost"

const getButtonClassName = cva("flex-row items-center justify-center gap-2 px-4 py-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "bg-muted",
      destructive: "bg-fail-muted",
      ghost: "",
    },
    size: {
      large: "min-h-13 rounded-2xl",
      small: "min-h-11 rounded-full",
    },
  },
})

const TONES_BY_VARIANT: Readonly<Record<ButtonVariant, Tone>> = {
  primary: "primaryForeground",
  secondary: "foreground",
  destructive: "fail",
  ghost: "foreground",
}

interface ButtonProps extends Omit<PressableProps, "accessibilityLabel" | "children"> {
  readonly label: string
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string
  readonly variant?: ButtonVariant
  readonly size?: "large" | "small"
  readonly icon?: IconName
  readonly trailingIcon?: IconName
}

export function Button({
  label,
  accessibilityLabel,
  variant = "primary",
  size = "large",
  icon,
  trailingIcon,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const tone = TONES_BY_VARIANT[variant]
  return (
    <Pressable
      ignoresDoubleTap
      accessibilityLabel={accessibilityLabel ?? label}
      className={getButtonClassName({ variant, size, className })}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={tone} />}
    </Pressable>
  )
}

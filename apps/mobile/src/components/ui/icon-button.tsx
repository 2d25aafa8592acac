import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"

import { Icon, type IconName } from "./icon"
import { Pressable, type PressableProps } from "./pressable"
import type { Tone } from "./text"

const getIconButtonClassName = cva("size-11 items-center justify-center rounded-full", {
  variants: {
    variant: {
      muted: "bg-muted",
      selected: "bg-selected",
      floating: "border border-border bg-floating",
    },
  },
})

interface IconButtonProps extends PressableProps, VariantProps<typeof getIconButtonClassName> {
  readonly icon: IconName
  readonly tone?: Tone
}

/** A 44 pt icon control. `children` are drawn over the icon, for a count badge. */
export function IconButton({
  icon,
  tone,
  variant,
  className,
  children,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable className={getIconButtonClassName({ variant, className })} {...pressableProps}>
      <Icon name={icon} tone={tone} />
      {children}
    </Pressable>
  )
}

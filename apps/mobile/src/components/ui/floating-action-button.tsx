import type { ReactElement } from "react"

import { mergeClassNames } from "@/lib/merge-class-names"

import { Icon, type IconName } from "./icon"
import { Pressable, type PressableProps } from "./pressable"

interface FloatingActionButtonProps extends Omit<PressableProps, "children"> {
  readonly icon?: IconName
}

/** The round 56 pt main action of a screen. The caller positions it with `className`. */
export function FloatingActionButton({
  icon = "plus",
  className,
  ...pressableProps
}: FloatingActionButtonProps): ReactElement {
  return (
    <Pressable
      ignoresDoubleTap
      className={mergeClassNames(
        "size-14 items-center justify-center rounded-full bg-primary shadow-lg",
        className,
      )}
      {...pressableProps}
    >
      <Icon name={icon} size={26} tone="primaryForeground" />
    </Pressable>
  )
}

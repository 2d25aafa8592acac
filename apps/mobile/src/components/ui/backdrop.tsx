import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { useDoubleTapGuard } from "./use-double-tap-guard"

interface BackdropProps {
  readonly isDimmed?: boolean
  readonly onPress: () => void
}

/** Hidden from screen readers, which close a modal with its own button or the escape gesture. */
export function Backdrop({ isDimmed = true, onPress }: BackdropProps): ReactElement {
  const { recordTouch, acceptPress } = useDoubleTapGuard(false)

  function handlePress(): void {
    if (acceptPress()) onPress()
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="backdrop"
      className={mergeClassNames("absolute inset-0", isDimmed && "bg-backdrop")}
      onPressIn={recordTouch}
      onPress={handlePress}
    />
  )
}

import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Pressable } from "@/components/ui/pressable"
import { mergeClassNames } from "@/lib/merge-class-names"

interface CanvasBannerProps {
  readonly accessibilityLabel: string
  readonly className: string
  readonly onPress: () => void
  /** Whatever is not a control must let touches through. */
  readonly children: ReactNode
}

/** A card above the toolbar that is a button as a whole. */
export function CanvasBanner({
  className,
  children,
  ...pressableProps
}: CanvasBannerProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-3xl border border-border bg-card px-4 py-3.5",
        className,
      )}
    >
      {/* Behind the content rather than around it, because one button cannot contain another. */}
      <Pressable
        isRow
        ignoresDoubleTap
        className="absolute inset-0 rounded-3xl active:bg-muted"
        {...pressableProps}
      />
      {children}
    </View>
  )
}

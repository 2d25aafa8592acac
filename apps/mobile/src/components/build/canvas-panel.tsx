import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { LiveRegion } from "@/components/ui/live-region"
import { Text } from "@/components/ui/text"
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window"

interface CanvasPanelProps {
  readonly title: string
  readonly subtitle?: string
  /** Decorative. It is left out when large text needs the width. */
  readonly leading?: ReactNode
  readonly trailing?: ReactNode
  readonly children?: ReactNode
}

/** The card above the toolbar. In a narrow window the subtitle takes a row of its own. */
export function CanvasPanel({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: CanvasPanelProps): ReactElement {
  const isInline = !useIsNarrowWindow()
  const subtitleText = subtitle ? (
    <Text variant={isInline ? "secondary" : "caption"}>{subtitle}</Text>
  ) : null
  return (
    <View className="shrink overflow-hidden rounded-3xl border border-border bg-card">
      <LiveRegion
        announcement={subtitle ? `${title}, ${subtitle}` : title}
        className={isInline ? "py-2.5 pr-2.5 pl-4" : "pt-1 pr-2.5 pb-2 pl-4"}
      >
        <View className="min-h-11 flex-row items-center gap-3">
          {isInline && leading}
          <View className="flex-1">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={isInline ? 3 : 2}
              className={isInline ? undefined : "text-base"}
            >
              {title}
            </Text>
            {isInline && subtitleText}
          </View>
          {trailing}
        </View>
        {!isInline && subtitleText}
      </LiveRegion>
      {children}
    </View>
  )
}

import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { LiveRegion } from "@/components/ui/live-region"
import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"

interface CanvasPanelProps {
  readonly title: string
  readonly subtitle?: string
  /** Decorative. It is left out when large text needs the width. */
  readonly leading?: ReactNode
  readonly trailing?: ReactNode
  readonly children?: ReactNode
}

/** At standard text size. In a narrower window the subtitle takes a row of its own. */
const MIN_INLINE_WIDTH_PT = 320

/** The card above the toolbar. */
export function CanvasPanel({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: CanvasPanelProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const isInline = width / (useTextScale() * fontScale) >= MIN_INLINE_WIDTH_PT
  const subtitleText = subtitle ? <Text variant="secondary">{subtitle}</Text> : null
  return (
    <View className="shrink overflow-hidden rounded-3xl border border-border bg-card">
      <LiveRegion
        announcement={subtitle ? `${title}, ${subtitle}` : title}
        className="py-2.5 pr-2.5 pl-4"
      >
        <View className="min-h-11 flex-row items-center gap-3">
          {isInline && leading}
          <View className="flex-1">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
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

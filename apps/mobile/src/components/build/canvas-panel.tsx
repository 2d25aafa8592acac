import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

interface CanvasPanelProps {
  readonly title: string
  readonly subtitle?: string
  readonly leading?: ReactNode
  readonly trailing?: ReactNode
  readonly children?: ReactNode
}

/** The card above the toolbar. */
export function CanvasPanel({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: CanvasPanelProps): ReactElement {
  return (
    <View className="shrink overflow-hidden rounded-3xl border border-border bg-card">
      <View className="min-h-16 flex-row items-center gap-3 py-2.5 pr-2.5 pl-4">
        {leading}
        <View aria-live="polite" className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  )
}

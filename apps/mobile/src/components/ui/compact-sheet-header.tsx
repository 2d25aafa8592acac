import type { ReactElement } from "react"
import { View } from "react-native"

import { useCloseRoute } from "@/hooks/use-close-route"

import { IconButton } from "./icon-button"
import { LiveRegion } from "./live-region"
import { Text } from "./text"

interface CompactSheetHeaderProps {
  readonly title: string
  readonly subtitle: string
}

/** A `Sheet` header with a smaller title, for content that has large text of its own. */
export function CompactSheetHeader({ title, subtitle }: CompactSheetHeaderProps): ReactElement {
  const closeRoute = useCloseRoute()
  return (
    <View className="-mt-2 flex-row items-center gap-2">
      <LiveRegion announcement={`${title}, ${subtitle}`} className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </LiveRegion>
      <IconButton icon="x" accessibilityLabel="Close" className="-mr-2.5" onPress={closeRoute} />
    </View>
  )
}

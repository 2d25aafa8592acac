import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useCloseRoute } from "@/hooks/use-close-route"

interface ResultSheetHeaderProps {
  readonly title: string
  readonly subtitle: string
}

/** Smaller than a sheet's own title, so that the verdict is the largest text. */
export function ResultSheetHeader({ title, subtitle }: ResultSheetHeaderProps): ReactElement {
  const closeRoute = useCloseRoute()
  return (
    <View className="-mt-2 flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <IconButton icon="x" accessibilityLabel="Close" className="-mr-2.5" onPress={closeRoute} />
    </View>
  )
}

import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { LiveRegion } from "@/components/ui/live-region"
import { Text } from "@/components/ui/text"

import type { ConflictPages } from "./use-conflict-pages"

export function ConflictPager({ pages }: { readonly pages: ConflictPages }): ReactElement {
  const { pageNumber, pageCount, showPrevious, showNext } = pages
  const position = `${pageNumber} of ${pageCount}`
  return (
    <View className="-mx-3 -my-2 flex-1 flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous conflict"
        disabled={!showPrevious}
        onPress={showPrevious}
      />
      <LiveRegion announcement={`Conflict ${position}`}>
        <Text variant="figure">{position}</Text>
      </LiveRegion>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next conflict"
        disabled={!showNext}
        onPress={showNext}
      />
    </View>
  )
}

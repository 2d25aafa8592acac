import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

import type { ConflictPages } from "./use-conflict-pages"

export function ConflictPager({ pages }: { readonly pages: ConflictPages }): ReactElement {
  const { pageNumber, pageCount, showPrevious, showNext } = pages
  return (
    <View className="-mx-3 -my-2 flex-1 flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous conflict"
        disabled={!showPrevious}
        onPress={showPrevious}
      />
      <Text variant="figure" aria-live="polite">
        {`${pageNumber} of ${pageCount}`}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next conflict"
        disabled={!showNext}
        onPress={showNext}
      />
    </View>
  )
}

import type { CatalogItem } from "@housewright/domain/catalog"
import { type ReactElement, useRef } from "react"
import { View } from "react-native"

import { CatalogItemRow } from "./catalog-item-row"
import { PrerequisiteChain } from "./prerequisite-chain"

interface HighlightedItemProps {
  readonly item: CatalogItem
  readonly onLayout: (view: View) => void
}

export function HighlightedItem({ item, onLayout }: HighlightedItemProps): ReactElement {
  const viewRef = useRef<View>(null)
  return (
    <View
      ref={viewRef}
      role="group"
      aria-label={`Highlighted: ${item.name}`}
      className="my-1 -ml-3 rounded-2xl border-2 border-primary px-2.5 py-1"
      onLayout={() => viewRef.current && onLayout(viewRef.current)}
    >
      <CatalogItemRow item={item} />
      <PrerequisiteChain item={item} />
    </View>
  )
}

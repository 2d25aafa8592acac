import { type CatalogItem, searchCatalog } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { FlatList, type ListRenderItemInfo } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { EmptyState } from "@/components/ui/empty-state"

import { CatalogItemRow } from "./catalog-item-row"

/** In viewport heights. Each row draws a picture, so few are kept off screen. */
const RENDER_WINDOW_SIZE = 3

function renderResult({ item }: ListRenderItemInfo<CatalogItem>): ReactElement {
  return <CatalogItemRow showsDiscipline item={item} />
}

export function SearchResults({ query }: { readonly query: string }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <FlatList
      automaticallyAdjustKeyboardInsets
      data={searchCatalog(query)}
      renderItem={renderResult}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matches"
          message={`Nothing is called “${query}”. Try a shorter word, or another name for it.`}
        />
      }
    />
  )
}

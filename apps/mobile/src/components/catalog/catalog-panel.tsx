import { type ReactElement, useDeferredValue, useState } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { useCanvasView } from "@/hooks/use-stores"

import { CatalogAccordion } from "./catalog-accordion"
import { SearchResults } from "./search-results"

/** The catalog, in a drawer or docked beside the canvas. `onClose` adds a close button. */
export function CatalogPanel({ onClose }: { readonly onClose?: () => void }): ReactElement {
  const highlightedItemId = useCanvasView((view) => view.highlightedItemId)
  const [searchText, setSearchText] = useState("")
  const [previousItemId, setPreviousItemId] = useState(highlightedItemId)
  if (highlightedItemId !== previousItemId) {
    setPreviousItemId(highlightedItemId)
    if (highlightedItemId) setSearchText("")
  }
  const query = useDeferredValue(searchText.trim())
  const isSearching = searchText !== "" && query !== ""

  return (
    <View className="flex-1">
      <View className="gap-2 px-4 py-2">
        <View className="min-h-11 flex-row items-center justify-between">
          <Text role="heading" variant="title">
            Catalog
          </Text>
          {onClose && (
            <IconButton
              icon="x"
              accessibilityLabel="Close catalog"
              className="-mr-2.5"
              onPress={onClose}
            />
          )}
        </View>
        <TextField
          isLabelHidden
          selectTextOnFocus
          label="Search components"
          placeholder="Search components"
          icon="search"
          autoCapitalize="none"
          returnKeyType="search"
          value={searchText}
          trailing={
            searchText !== "" && (
              <IconButton
                icon="x-circle"
                tone="mutedForeground"
                accessibilityLabel="Clear search"
                onPress={() => setSearchText("")}
              />
            )
          }
          onChangeText={setSearchText}
        />
      </View>
      {isSearching && <SearchResults query={query} />}
      {/* The accordion stays mounted during a search, so that it keeps its expanded sections. */}
      <View className="flex-1" style={{ display: isSearching ? "none" : "flex" }}>
        <CatalogAccordion highlightedItemId={highlightedItemId} />
      </View>
    </View>
  )
}

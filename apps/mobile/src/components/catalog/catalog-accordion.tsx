import { catalogTree, getCatalogItem, getGroupId, type ItemId } from "@housewright/domain/catalog"
import { Root as AccordionRoot } from "@rn-primitives/accordion"
import { type ReactElement, useRef, useState } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DisciplineSection } from "./discipline-section"
import { NEXT_SECTION_ID, NextSection } from "./next-section"

/** Leaves the row above the highlighted item in view. */
const HIGHLIGHT_MARGIN_PT = 56

export function CatalogAccordion({
  highlightedItemId,
}: {
  readonly highlightedItemId: ItemId | null
}): ReactElement {
  const insets = useSafeAreaInsets()
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const [expandedIds, setExpandedIds] = useState([NEXT_SECTION_ID])
  const [revealedItemId, setRevealedItemId] = useState<ItemId | null>(null)

  if (highlightedItemId !== revealedItemId) {
    setRevealedItemId(highlightedItemId)
    if (highlightedItemId) {
      const item = getCatalogItem(highlightedItemId)
      setExpandedIds([item.disciplineId, getGroupId(item)])
    }
  }

  function scrollToView(view: View): void {
    if (!contentRef.current) return
    view.measureLayout(contentRef.current, (_left, top) => {
      // The native scroll view has the height of the newly expanded rows from the next frame on.
      requestAnimationFrame(() =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - HIGHLIGHT_MARGIN_PT),
          animated: false,
        }),
      )
    })
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={{ paddingBottom: insets.bottom }}>
        <AccordionRoot
          type="multiple"
          value={expandedIds}
          className="px-4 pb-4"
          onValueChange={setExpandedIds}
        >
          <NextSection />
          {catalogTree.map((section) => (
            <DisciplineSection
              key={section.discipline.id}
              section={section}
              highlightedItemId={highlightedItemId}
              onHighlightLayout={scrollToView}
            />
          ))}
        </AccordionRoot>
      </View>
    </ScrollView>
  )
}

import type { CatalogSection, ItemId } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineIcon } from "@/components/ui/discipline-icon"

import { AccordionSection } from "./accordion-section"
import { CatalogItemRow } from "./catalog-item-row"
import { HighlightedItem } from "./highlighted-item"

interface DisciplineSectionProps {
  readonly section: CatalogSection
  readonly highlightedItemId: ItemId | null
  readonly onHighlightLayout: (view: View) => void
}

export function DisciplineSection({
  section: { discipline, itemCount, groups },
  highlightedItemId,
  onHighlightLayout,
}: DisciplineSectionProps): ReactElement {
  return (
    <AccordionSection
      id={discipline.id}
      title={discipline.name}
      icon={<DisciplineIcon disciplineId={discipline.id} />}
      itemCount={itemCount}
    >
      {groups.map((group) => (
        <AccordionSection key={group.id} id={group.id} title={group.name}>
          <View className="pb-1 pl-3">
            {group.items.map((item) =>
              item.id === highlightedItemId ? (
                <HighlightedItem key={item.id} item={item} onLayout={onHighlightLayout} />
              ) : (
                <CatalogItemRow key={item.id} item={item} />
              ),
            )}
          </View>
        </AccordionSection>
      ))}
    </AccordionSection>
  )
}

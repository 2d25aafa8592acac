import { listNextItems } from "@housewright/domain/card"
import { type CatalogItem, catalogItems } from "@housewright/domain/catalog"
import type { ProjectDocument } from "@housewright/domain/commands"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconTile } from "@/components/ui/icon-tile"
import { useDocument } from "@/hooks/use-document"

import { AccordionSection } from "./accordion-section"
import { CatalogItemRow } from "./catalog-item-row"

export const NEXT_SECTION_ID = "next"

/** In a challenge, choosing the items is part of the task. */
function listSuggestedItems(document: ProjectDocument): CatalogItem[] {
  const { mode, tutorialStep, challenge } = document.project
  if (mode === "tutorial") return catalogItems.filter((item) => item.tutorialStep === tutorialStep)
  return challenge ? [] : listNextItems(document)
}

/** What to place next, from every discipline: the tutorial step's items, or the next in build order. */
export function NextSection(): ReactElement | null {
  const document = useDocument()
  const { mode, tutorialStep } = document.project
  const isTutorial = mode === "tutorial"
  const items = listSuggestedItems(document)
  if (items.length === 0) return null

  return (
    <View className="mb-2 border-b border-border pb-2">
      <AccordionSection
        id={NEXT_SECTION_ID}
        title={isTutorial ? `For step ${tutorialStep}` : "Ready to build"}
        icon={<IconTile name={isTutorial ? "unlock" : "arrow-right"} />}
        itemCount={items.length}
      >
        <View className="pl-3">
          {items.map((item) => (
            <CatalogItemRow key={item.id} item={item} />
          ))}
        </View>
      </AccordionSection>
    </View>
  )
}

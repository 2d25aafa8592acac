import { catalogItems } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconTile } from "@/components/ui/icon-tile"
import { useProjects } from "@/hooks/use-stores"

import { AccordionSection } from "./accordion-section"
import { CatalogItemRow } from "./catalog-item-row"

export const STEP_SECTION_ID = "tutorialStep"

/** The items of the current tutorial step, from every discipline. Draws nothing in free build. */
export function StepSection(): ReactElement | null {
  const step = useProjects(({ document }) =>
    document?.project.mode === "tutorial" ? document.project.tutorialStep : null,
  )
  const items = catalogItems.filter(({ tutorialStep }) => tutorialStep === step)
  if (items.length === 0) return null

  return (
    <View className="mb-2 border-b border-border pb-2">
      <AccordionSection
        id={STEP_SECTION_ID}
        title={`For step ${step}`}
        icon={<IconTile name="unlock" />}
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

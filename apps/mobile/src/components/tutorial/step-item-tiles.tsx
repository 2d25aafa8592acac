import { listStepItems, type TutorialStep } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { FlatList } from "react-native"

import { ItemPicture } from "@/components/scene/item-picture"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useTextScale } from "@/lib/appearance"

const ITEM_TILE_WIDTH_PT = 96

/** A row of the step's items that scrolls to the sheet's edges. A tile opens its item's card. */
export function StepItemTiles({ step }: { readonly step: TutorialStep }): ReactElement {
  const navigation = useAppNavigation()
  const { project } = useDocument()
  const width = ITEM_TILE_WIDTH_PT * useTextScale()
  return (
    <FlatList
      horizontal
      data={listStepItems(step.number, project)}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      className="-mx-5 mt-1"
      contentContainerClassName="gap-2 px-5"
      renderItem={({ item }) => (
        <Pressable
          ignoresDoubleTap
          accessibilityLabel={item.name}
          className="items-center gap-1.5 rounded-2xl border border-border px-1 py-2"
          style={{ width }}
          onPress={() => navigation.navigate("EngineeringCard", { itemId: item.id })}
        >
          <ItemPicture itemId={item.id} className="h-14 w-20" />
          <Text variant="caption" tone="foreground" numberOfLines={3} className="text-center">
            {item.name}
          </Text>
        </Pressable>
      )}
    />
  )
}

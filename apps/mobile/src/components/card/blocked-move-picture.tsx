import type { ItemId } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ItemPicture } from "@/components/scene/item-picture"
import { Icon } from "@/components/ui/icon"

interface BlockedMovePictureProps {
  readonly itemId: ItemId
  readonly prerequisiteId: ItemId | undefined
}

/** The missing prerequisite and the locked item, in build order. */
export function BlockedMovePicture({
  itemId,
  prerequisiteId,
}: BlockedMovePictureProps): ReactElement {
  return (
    <View aria-hidden className="mb-1 flex-row items-center gap-3">
      {prerequisiteId && (
        <>
          <View className="size-20 rounded-2xl border border-dashed border-muted-foreground p-2.5">
            <ItemPicture itemId={prerequisiteId} className="size-full" />
          </View>
          <Icon name="arrow-right" tone="mutedForeground" />
        </>
      )}
      <View className="size-20 rounded-2xl bg-muted p-2.5">
        <ItemPicture itemId={itemId} className="size-full" />
        <View className="absolute -right-2 -bottom-2 size-8 items-center justify-center rounded-full border-2 border-card bg-primary">
          <Icon name="lock" size={14} tone="primaryForeground" />
        </View>
      </View>
    </View>
  )
}

import type { ItemId } from "@housewright/domain/catalog"
import { buildItemPicture } from "@housewright/domain/scene"
import type { ReactElement } from "react"

import { useTheme } from "@/lib/theme"

import { ScenePicture } from "./scene-picture"

interface ItemPictureProps {
  readonly itemId: ItemId
  /** Must give the picture a width and a height. */
  readonly className: string
}

/** A decorative drawing of a catalog item. */
export function ItemPicture({ itemId, className }: ItemPictureProps): ReactElement {
  const theme = useTheme()
  return <ScenePicture scene={buildItemPicture(itemId, theme.name)} className={className} />
}

import type { ItemId } from "../../catalog"
import type { HouseSettings, PlacedComponent } from "../../project"
import { NO_FILTERS } from "../common"
import type { View } from "../isometric/drawing"
import type { ViewPart } from "../isometric/rendering"
import { listVisibleParts } from "../isometric/visibility"
import type { IsometricOptions } from "../types"

/** The visible parts of the included items, with every stage, storey and discipline shown. */
export function listWholeHouseParts(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
  view: View,
  isIncluded: (itemId: ItemId) => boolean,
): readonly ViewPart[] {
  const options: IsometricOptions = {
    ...view,
    settings,
    components,
    ...NO_FILTERS,
    storey: "all",
    isXray: false,
  }
  return listVisibleParts(options, view, isIncluded).solidParts
}

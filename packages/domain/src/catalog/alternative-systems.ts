import type { ItemId } from "./item-ids"

type SystemItemIds = readonly ItemId[]

/** A house has one system of each pair: a slab or a crawlspace, and trusses or rafters. */
const ALTERNATIVE_SYSTEMS: readonly (readonly [SystemItemIds, SystemItemIds])[] = [
  [
    [
      "slab-base",
      "thickened-edge-footing",
      "slab-on-grade",
      "under-slab-drain",
      "slab-edge-insulation",
    ],
    ["crawlspace-vent", "building-drain", "floor-assembly", "floor-insulation"],
  ],
  [["roof-truss"], ["ceiling-joist", "rafter"]],
]

/** The items of the system that a house has instead of the one that `itemId` belongs to. */
export function getAlternativeItemIds(itemId: ItemId): readonly ItemId[] {
  const pair = ALTERNATIVE_SYSTEMS.find((systems) => systems.flat().includes(itemId))
  return pair?.find((itemIds) => !itemIds.includes(itemId)) ?? []
}

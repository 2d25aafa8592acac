import { type CatalogItem, getCatalogItem, type ItemId } from "../catalog"
import { createCenteredRectangle, intersectRectangles } from "../geometry"
import { getDefaultLayers } from "../reference"
import { getBodySize } from "./component-size"
import { fitBounds, withPath, withRectangle } from "./component-transforms"
import { getCanvasBounds, getGridCenter } from "./house-bounds"
import type { ComponentDraft, HouseSettings } from "./types"

/** The storey that an item must be on, or null when the learner chooses. */
export function findFixedStorey(item: CatalogItem, settings: HouseSettings): number | null {
  if (item.traits.includes("post")) return null
  if (item.verticalZone === "underground" || item.verticalZone === "foundation") return 1
  const isRoofItem =
    item.verticalZone === "roof" ||
    item.assembly === "roof" ||
    item.traits.includes("roofFraming") ||
    item.traits.includes("ceilingFraming")
  return isRoofItem ? settings.storeys : null
}

/** An item at its default size, in the middle of the footprint. */
export function createDraft(itemId: ItemId, settings: HouseSettings, storey = 1): ComponentDraft {
  const item = getCatalogItem(itemId)
  const center = getGridCenter(settings)
  const ownedAssembly = item.checkType === "rValue" ? item.assembly : null
  const draft: ComponentDraft = {
    itemId,
    storey: findFixedStorey(item, settings) ?? storey,
    ...center,
    w: 0,
    h: 0,
    inputs: {},
    connectedTo: [],
    ...(ownedAssembly && { layers: getDefaultLayers(ownedAssembly, settings.climateZone) }),
  }
  const { widthM, depthM } = getBodySize(draft)
  switch (item.placementKind) {
    case "line":
      return withPath(draft, [
        { x: center.x - depthM / 2, y: center.y },
        { x: center.x + depthM / 2, y: center.y },
      ])
    case "area": {
      const rectangle = createCenteredRectangle(center, widthM, depthM)
      const clippedRectangle = intersectRectangles(rectangle, getCanvasBounds(settings))
      return withRectangle(draft, clippedRectangle ?? rectangle)
    }
    case "point":
    case "riser":
      return fitBounds(draft)
  }
}

/**
 * The draft that a learner starts from. A pipe, duct or conduit riser spans every storey, so that it
 * connects to its source below and to what it serves above.
 */
export function createPlacementDraft(
  itemId: ItemId,
  settings: HouseSettings,
  storey: number,
): ComponentDraft {
  const { placementKind, verticalZone } = getCatalogItem(itemId)
  const isServiceRiser = placementKind === "riser" && verticalZone === "wallCavity"
  return isServiceRiser && settings.storeys > 1
    ? { ...createDraft(itemId, settings), endStorey: settings.storeys }
    : createDraft(itemId, settings, storey)
}

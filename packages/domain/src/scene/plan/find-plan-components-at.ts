import { getCatalogItem } from "../../catalog"
import { TOUCH_REACH_PT } from "../../editing"
import { containsPoint, getArea, getDistanceToRectangle, type Point } from "../../geometry"
import { getPlanRectangles, type PlacedComponent } from "../../project"
import { isItemDimmed } from "../common"
import type { PlanOptions } from "../types"
import { listPlanEntries, type PlanEntry } from "./list-plan-entries"

/** Within this distance the finger is on the drawn part itself. */
const DIRECT_HIT_PT = 7

interface Hit {
  readonly component: PlacedComponent
  readonly distancePt: number
  readonly isCovered: boolean
  readonly isSurface: boolean
}

function measureHit({ component, prominence }: PlanEntry, point: Point, scale: number): Hit {
  const distancesM = getPlanRectangles(component).map((rectangle) =>
    getDistanceToRectangle(point, rectangle),
  )
  return {
    component,
    distancePt: Math.min(...distancesM) * scale,
    isCovered: prominence === "covered",
    isSurface: getCatalogItem(component.itemId).placementKind === "area",
  }
}

function compareHits(first: Hit, second: Hit): number {
  return (
    Number(first.isCovered) - Number(second.isCovered) ||
    first.distancePt - second.distancePt ||
    getArea(first.component) - getArea(second.component)
  )
}

function selectHits(hits: readonly Hit[]): readonly Hit[] {
  const parts = hits.filter(({ isSurface }) => !isSurface)
  const directParts = parts.filter(({ distancePt }) => distancePt <= DIRECT_HIT_PT)
  const directSymbols = directParts.filter(
    ({ component, isCovered }) => !component.path && !isCovered,
  )
  const groups = [directSymbols, directParts, parts]
  return groups.find((group) => group.some(({ isCovered }) => !isCovered)) ?? hits
}

/**
 * The components that a tap may mean, most likely first. A symbol under the finger wins over the
 * lines around it, and surfaces count only when no exposed part is in reach.
 */
export function findPlanComponentsAt(options: PlanOptions, point: Point): PlacedComponent[] {
  const reachM = TOUCH_REACH_PT / options.scale
  const hits = listPlanEntries(options)
    .filter(({ component }) => containsPoint(component, point, reachM))
    .filter(({ component }) => !isItemDimmed(component.itemId, options))
    .map((entry) => measureHit(entry, point, options.scale))
    .filter(({ distancePt }) => distancePt <= TOUCH_REACH_PT)
    .sort(compareHits)
  return selectHits(hits).map(({ component }) => component)
}

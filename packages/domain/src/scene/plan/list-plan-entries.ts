import { type CatalogItem, getCatalogItem, hasTrait, type ItemShape } from "../../catalog"
import { memoizeByReference } from "../../collections"
import { containsPoint, getCenter } from "../../geometry"
import { getEndStorey, isOnStorey, type PlacedComponent } from "../../project"
import { isItemDimmed, isItemVisible } from "../common"
import type { PlanOptions } from "../types"
import type { Prominence } from "./plan-style"

export interface PlanEntry {
  readonly component: PlacedComponent
  readonly prominence: Prominence
}

interface CoverRule {
  readonly isCover: (item: CatalogItem) => boolean
  readonly isAffected: (item: CatalogItem) => boolean
  readonly prominence: Prominence
}

/** Lets a floor cover the footings and backfill that lie just outside its edge. */
const COVER_MARGIN_M = 0.75
const RUN_SHAPES: readonly ItemShape[] = ["duct", "pipe", "cable"]
/** Surveys, tests and inspections, which leave nothing behind in the finished house. */
const TEMPORARY_SHAPES: readonly ItemShape[] = [
  "gauge",
  "inspection",
  "marking",
  "pit",
  "stakeout",
  "fence",
]

function isRun(item: CatalogItem): boolean {
  return RUN_SHAPES.includes(item.shape)
}

function isUnderFloor(item: CatalogItem): boolean {
  if (item.stage === "site" || item.stage === "foundation") {
    return !item.traits.includes("lot") && (!isRun(item) || item.stage === "foundation")
  }
  return (item.verticalZone === "floorCavity" && !isRun(item)) || item.traits.includes("post")
}

function isRoofLayer(item: CatalogItem): boolean {
  const isOverhead = item.verticalZone === "roof" || item.verticalZone === "ceilingCavity"
  return isOverhead && item.connections.length === 0 && item.shape !== "shingles"
}

function isWallLayer(item: CatalogItem): boolean {
  const isWallLine = item.verticalZone === "wallCavity" && item.placementKind === "line"
  return isWallLine && !isRun(item) && !item.traits.includes("wall")
}

const COVER_RULES: readonly CoverRule[] = [
  {
    isCover: ({ shape, traits }) => shape === "deck" || traits.includes("slab"),
    isAffected: isUnderFloor,
    prominence: "covered",
  },
  { isCover: ({ shape }) => shape === "roofPlane", isAffected: isRoofLayer, prominence: "covered" },
  {
    isCover: ({ shape }) => shape === "siding" || shape === "lining",
    isAffected: isWallLayer,
    prominence: "covered",
  },
  {
    isCover: ({ shape }) => shape === "lining" || shape === "lawn",
    isAffected: (item) => isRun(item) || item.shape === "solarArray",
    prominence: "concealed",
  },
]

const findCoverRule = memoizeByReference(
  (item: CatalogItem): CoverRule | null =>
    COVER_RULES.find((rule) => rule.isAffected(item)) ?? null,
)

export function listVisibleComponents(options: PlanOptions): PlacedComponent[] {
  return options.components.filter(
    (component) =>
      isOnStorey(component, options.storey) && isItemVisible(component.itemId, options),
  )
}

/** Drops generated temporary work that later work has removed, unless its discipline is active. */
function removeTemporaryWork(
  components: readonly PlacedComponent[],
  { activeDisciplineId }: PlanOptions,
): PlacedComponent[] {
  const kinds = new Set(components.map(({ itemId }) => getCatalogItem(itemId).appearance.kind))
  return components.filter(({ itemId, generatorKey }) => {
    if (!generatorKey) return true
    const { shape, appearance, disciplineId } = getCatalogItem(itemId)
    const isRemoved = appearance.coveredBy !== undefined && kinds.has(appearance.coveredBy)
    return !isRemoved || !TEMPORARY_SHAPES.includes(shape) || disciplineId === activeDisciplineId
  })
}

/** The components that the plan shows, each with how strongly it is drawn. */
export const listPlanEntries = memoizeByReference((options: PlanOptions): readonly PlanEntry[] => {
  const components = removeTemporaryWork(listVisibleComponents(options), options)
  const coversByRule = new Map(
    COVER_RULES.map((rule) => [
      rule,
      components.filter(({ itemId }) => rule.isCover(getCatalogItem(itemId))),
    ]),
  )

  const getBuiltProminence = (component: PlacedComponent): Prominence => {
    const rule = findCoverRule(getCatalogItem(component.itemId))
    const isPostInRoom =
      getEndStorey(component) > options.storey && hasTrait(component.itemId, "post")
    if (!rule || isPostInRoom) return "full"
    const center = getCenter(component)
    const isCovered = coversByRule
      .get(rule)
      ?.some(
        (cover) =>
          cover.itemId !== component.itemId && containsPoint(cover, center, COVER_MARGIN_M),
      )
    return isCovered ? rule.prominence : "full"
  }

  const getProminence = (component: PlacedComponent): Prominence => {
    if (options.activeDisciplineId === null) return getBuiltProminence(component)
    if (!isItemDimmed(component.itemId, options)) return "full"
    return getBuiltProminence(component) === "full" ? "dimmed" : "covered"
  }

  return components.map((component) => ({ component, prominence: getProminence(component) }))
})

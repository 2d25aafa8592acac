import {
  type CatalogItem,
  catalogItems,
  hasTrait,
  type ItemId,
  type ItemTrait,
} from "../../catalog"
import {
  type Axis,
  createRun,
  getCenter,
  getCrossAxis,
  getRunBounds,
  intersectIntervals,
  mergeRuns,
  type Rectangle,
  splitIntoRuns,
  type StraightRun,
} from "../../geometry"
import { getEndStorey, getSpanAxis, getVerticalZone, type PlacedComponent } from "../../project"
import { filterByTrait } from "../common/filter-by-trait"
import { SUPPORT_TOLERANCE_M } from "./assumptions"
import type { Member, MemberKind } from "./types"

/** In order of preference as a support, where several lie under the same point. */
const MEMBER_KINDS_BY_TRAIT: readonly (readonly [ItemTrait, MemberKind])[] = [
  ["post", "post"],
  ["beam", "beam"],
  ["bearingWall", "wall"],
  ["foundationWall", "foundationWall"],
  ["footing", "stripFooting"],
  ["floorFraming", "framing"],
  ["slab", "slab"],
  ["ceilingFraming", "framing"],
  ["roofFraming", "framing"],
  ["header", "header"],
]

function refineKind(item: CatalogItem, kind: MemberKind): MemberKind {
  return kind === "stripFooting" && item.placementKind === "point" ? "padFooting" : kind
}

const memberKindsByItemId = new Map(
  MEMBER_KINDS_BY_TRAIT.flatMap(([trait, kind]) =>
    catalogItems
      .filter((item) => item.traits.includes(trait))
      .map((item) => [item.id, refineKind(item, kind)] as const),
  ),
)

/** The items of the load path, in order of preference as a support. */
export const structuralItemIds: readonly ItemId[] = [...memberKindsByItemId.keys()]

/** The centre line of an area along `axis`. */
export function getAreaRun(area: Rectangle, axis: Axis): StraightRun {
  return {
    axis,
    offsetM: getCenter(area)[getCrossAxis(axis)],
    startM: area[axis],
    endM: area[axis] + (axis === "x" ? area.w : area.h),
  }
}

/** Rafter areas that meet end to end lean on each other, and span as one gable. */
function getGableRun(rafter: PlacedComponent, components: readonly PlacedComponent[]): StraightRun {
  const run = getAreaRun(rafter, getSpanAxis(rafter))
  const crossAxis = getCrossAxis(run.axis)
  const slopeRuns = filterByTrait(components, "rafter")
    .filter((other) => getSpanAxis(other) === run.axis)
    .filter((other) =>
      intersectIntervals(getAreaRun(other, crossAxis), getAreaRun(rafter, crossAxis)),
    )
    .map((other) => ({ ...getAreaRun(other, run.axis), offsetM: run.offsetM }))
  return (
    mergeRuns(slopeRuns, SUPPORT_TOLERANCE_M).find((gable) => intersectIntervals(gable, run)) ?? run
  )
}

function listRuns(
  component: PlacedComponent,
  kind: MemberKind,
  components: readonly PlacedComponent[],
): StraightRun[] {
  if (component.path) return splitIntoRuns(component.path)
  if (kind !== "framing") return [createRun(getCenter(component), getCenter(component))]
  if (hasTrait(component.itemId, "rafter")) return [getGableRun(component, components)]
  return [getAreaRun(component, getSpanAxis(component))]
}

function getLevels(
  component: PlacedComponent,
  kind: MemberKind,
): Pick<Member, "baseLevel" | "topLevel"> {
  const { storey } = component
  if (kind === "wall" || kind === "header") return { baseLevel: storey, topLevel: storey + 1 }
  const zone = getVerticalZone(component)
  const overheadLevels = zone === "ceilingCavity" || zone === "roof" || zone === "room" ? 1 : 0
  const topLevel = getEndStorey(component) + overheadLevels
  return { baseLevel: kind === "post" ? storey - 1 : topLevel, topLevel }
}

/** Creates the unloaded, unconnected members of `components`, in the same order. */
export function createMembers(components: readonly PlacedComponent[]): Member[] {
  return components.flatMap((component) => {
    const kind = memberKindsByItemId.get(component.itemId)
    if (!kind) return []
    const { baseLevel, topLevel } = getLevels(component, kind)
    const isArea = kind === "framing" || kind === "slab"
    return listRuns(component, kind, components).map((run) => ({
      kind,
      component,
      run,
      bounds: isArea ? component : getRunBounds(run),
      baseLevel,
      topLevel,
      bearings: [],
      strips: [],
      loads: [],
      imposedLoads: [],
      origins: [],
      totalKn: 0,
    }))
  })
}

import { type CatalogItem, catalogItems, type ItemId, type ItemTrait } from "../../catalog"
import { memoizeByReference } from "../../collections"
import {
  createRun,
  getAreaRun,
  getCenter,
  getCrossAxis,
  getRunBounds,
  intersectIntervals,
  mergeRuns,
  splitIntoRuns,
  type StraightRun,
  uniteRectangles,
} from "../../geometry"
import { getEndStorey, getSpanAxis, getVerticalZone, type PlacedComponent } from "../../project"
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

/** Rafter areas that meet end to end lean on each other, and span as one gable. */
function getGableRun(rafter: PlacedComponent, rafters: readonly PlacedComponent[]): StraightRun {
  const run = getAreaRun(rafter, getSpanAxis(rafter))
  const crossAxis = getCrossAxis(run.axis)
  const slopeRuns = rafters
    .filter((other) => getSpanAxis(other) === run.axis)
    .filter((other) =>
      intersectIntervals(getAreaRun(other, crossAxis), getAreaRun(rafter, crossAxis)),
    )
    .map((other) => ({ ...getAreaRun(other, run.axis), offsetM: run.offsetM }))
  return (
    mergeRuns(slopeRuns, SUPPORT_TOLERANCE_M).find((gable) => intersectIntervals(gable, run)) ?? run
  )
}

function listRuns(component: PlacedComponent, kind: MemberKind): StraightRun[] {
  if (component.path) return splitIntoRuns(component.path)
  if (kind !== "framing") return [createRun(getCenter(component), getCenter(component))]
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

function createMember(component: PlacedComponent, kind: MemberKind, run: StraightRun): Member {
  const { baseLevel, topLevel } = getLevels(component, kind)
  const bounds = kind === "framing" || kind === "slab" ? component : getRunBounds(run)
  const supportRegion = kind === "framing" ? uniteRectangles([bounds, getRunBounds(run)]) : bounds
  return { kind, component, run, bounds, supportRegion, baseLevel, topLevel }
}

const getMembers = memoizeByReference((component: PlacedComponent): Member[] => {
  const kind = memberKindsByItemId.get(component.itemId)
  return kind ? listRuns(component, kind).map((run) => createMember(component, kind, run)) : []
})

/** A rafter is the only member whose run depends on other components. */
export function createRafterMembers(
  rafters: readonly PlacedComponent[],
): ReadonlyMap<PlacedComponent, Member> {
  return new Map(
    rafters.map((rafter) => [
      rafter,
      createMember(rafter, "framing", getGableRun(rafter, rafters)),
    ]),
  )
}

/** `components` are ordered as `structuralItemIds` is. An unchanged member keeps its identity. */
export function listMembers(
  components: readonly PlacedComponent[],
  membersByRafter: ReadonlyMap<PlacedComponent, Member>,
): Member[] {
  return components.flatMap((component) => membersByRafter.get(component) ?? getMembers(component))
}

import { hasTrait } from "../../catalog"
import {
  clampToInterval,
  getAreaRun,
  getIntervalCenter,
  getIntervalLength,
  type StraightRun,
} from "../../geometry"
import { FOUNDATION_WALL_WEIGHT_KN_PER_M, STUD_WALL_WEIGHT_KN_PER_M } from "./assumptions"
import { createImposedLoad, getAreaLoadKpa, listLoadedStrips } from "./framing"
import { addOrigin, collectOrigins } from "./load-origins"
import {
  addLoad,
  createPointLoad,
  createUniformLoad,
  distributeLoads,
  type Load,
  sumLoads,
} from "./statics"
import type {
  FramingStrip,
  LoadOrigin,
  Member,
  MemberLoads,
  Reaction,
  SupportedMember,
} from "./types"

const WALL_WEIGHTS_KN_PER_M = {
  wall: STUD_WALL_WEIGHT_KN_PER_M,
  foundationWall: FOUNDATION_WALL_WEIGHT_KN_PER_M,
}

/** Converts the load of `reaction` to the coordinates of `supportRun`. */
function projectLoad({ load, run }: Reaction, supportRun: StraightRun): Load {
  const isParallel = run.axis === supportRun.axis
  if (isParallel && load.endM > load.startM) return load
  const positionM = isParallel ? getIntervalCenter(load) : run.offsetM
  return createPointLoad(clampToInterval(positionM, supportRun), load.totalKn)
}

function getFramingOrigin({ component }: Member): LoadOrigin {
  if (hasTrait(component.itemId, "floorFraming")) return component.storey
  return hasTrait(component.itemId, "roofFraming") ? "roof" : "ceiling"
}

function computeAreaLoads(
  { member: framing, strips }: SupportedMember,
  incomingReactions: readonly Reaction[],
): MemberLoads {
  const imposedLoads = incomingReactions.map(({ run, load }) =>
    createImposedLoad(framing, run, load),
  )
  const origins = addOrigin(collectOrigins(incomingReactions), getFramingOrigin(framing))
  const extent = getAreaRun(framing.bounds, framing.run.axis)
  const areaLoadKpa = getAreaLoadKpa(framing)
  const outgoingReactions: Reaction[] = []
  let totalKn = 0
  function transferStripLoads(strip: FramingStrip, stripLoads: readonly Load[]): void {
    totalKn += sumLoads(stripLoads)
    for (const { bearing, load } of distributeLoads(stripLoads, strip.bearings)) {
      const lineLoad = { startM: strip.startM, endM: strip.endM, totalKn: load.totalKn }
      outgoingReactions.push({ bearing, load: lineLoad, run: bearing.support.run, origins })
    }
  }

  for (const strip of strips) {
    transferStripLoads(strip, [createUniformLoad(extent, areaLoadKpa * getIntervalLength(strip))])
  }
  for (const strip of listLoadedStrips(strips, imposedLoads))
    transferStripLoads(strip, strip.imposedLoads)
  return { loads: [], imposedLoads, origins, totalKn, outgoingReactions }
}

/** How far the load that the learner typed on a beam exceeds the modeled `loads`. */
function findTypedExcessLoad(
  { kind, component, run }: Member,
  loads: readonly Load[],
): Load | null {
  const typedKnPerM = component.inputs.loadKnPerM
  if (kind !== "beam" || typedKnPerM === undefined) return null
  const excessKnPerM = typedKnPerM - sumLoads(loads) / getIntervalLength(run)
  return excessKnPerM > 0 ? createUniformLoad(run, excessKnPerM) : null
}

function computeRunLoads(
  { member, bearings }: SupportedMember,
  incomingReactions: readonly Reaction[],
): MemberLoads {
  const { kind, run } = member
  const loads: Load[] = []
  let origins = collectOrigins(incomingReactions)
  for (const reaction of incomingReactions) addLoad(loads, projectLoad(reaction, run))
  if (kind === "wall" || kind === "foundationWall") {
    addLoad(loads, createUniformLoad(run, WALL_WEIGHTS_KN_PER_M[kind]))
    origins = addOrigin(origins, kind)
  }

  const excessLoad = findTypedExcessLoad(member, loads)
  const outgoingLoads = excessLoad ? [...loads, excessLoad] : loads
  const outgoingOrigins = excessLoad ? addOrigin(origins, "typed") : origins
  // A header's jack studs return its load to the wall, which already carries it.
  const shares = kind === "header" ? [] : distributeLoads(outgoingLoads, bearings)
  const outgoingReactions = shares.map(({ bearing, load }) => ({
    bearing,
    load,
    run,
    origins: outgoingOrigins,
  }))
  return { loads, imposedLoads: [], origins, totalKn: sumLoads(outgoingLoads), outgoingReactions }
}

/** Adds a member's own weight to what rests on it, and shares the sum among its bearings. */
export function computeMemberLoads(
  supported: SupportedMember,
  incomingReactions: readonly Reaction[],
): MemberLoads {
  return supported.member.kind === "framing"
    ? computeAreaLoads(supported, incomingReactions)
    : computeRunLoads(supported, incomingReactions)
}

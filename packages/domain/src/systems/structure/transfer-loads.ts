import { hasTrait } from "../../catalog"
import {
  clampToInterval,
  getIntervalCenter,
  getIntervalLength,
  getRunPoint,
  type StraightRun,
} from "../../geometry"
import { FOUNDATION_WALL_WEIGHT_KN_PER_M, STUD_WALL_WEIGHT_KN_PER_M } from "./assumptions"
import { getAreaRun } from "./create-members"
import { createImposedLoad, getAreaLoadKpa, listLoadedStrips } from "./framing"
import {
  addLoad,
  clipLoads,
  createPointLoad,
  createUniformLoad,
  distributeLoads,
  type Load,
  sumLoads,
} from "./statics"
import type { Bearing, LoadOrigin, Member } from "./types"

/** Orders the members so that each one comes before all of its supports. */
function sortTopDown(members: readonly Member[]): Member[] {
  const sortedMembers = new Set<Member>()
  function visitMember(member: Member): void {
    if (sortedMembers.has(member)) return
    for (const bearing of member.bearings) visitMember(bearing.support)
    sortedMembers.add(member)
  }
  members.forEach(visitMember)
  return [...sortedMembers].reverse()
}

/** Converts a load along `run` to the coordinates of `supportRun`. */
function projectLoad(load: Load, run: StraightRun, supportRun: StraightRun): Load {
  if (run.axis === supportRun.axis && load.endM > load.startM) return load
  const positionM = getRunPoint(run, getIntervalCenter(load))[supportRun.axis]
  return createPointLoad(clampToInterval(positionM, supportRun), load.totalKn)
}

/** Applies a reaction of `member`, which is positioned along `run`, through `bearing`. */
function applyReaction(member: Member, bearing: Bearing, run: StraightRun, load: Load): void {
  const { support } = bearing
  if (support.kind === "framing") support.imposedLoads.push(createImposedLoad(support, run, load))
  else addLoad(support.loads, projectLoad(load, run, support.run))
  for (const origin of member.origins) addOrigin(support, origin)
  bearing.reactionKn = (bearing.reactionKn ?? 0) + load.totalKn
}

function addOrigin(member: Member, origin: LoadOrigin): void {
  if (!member.origins.includes(origin)) member.origins.push(origin)
}

function getFramingOrigin({ component }: Member): LoadOrigin {
  if (hasTrait(component.itemId, "floorFraming")) return component.storey
  return hasTrait(component.itemId, "roofFraming") ? "roof" : "ceiling"
}

function transferFramingLoads(framing: Member): void {
  addOrigin(framing, getFramingOrigin(framing))
  const extent = getAreaRun(framing.bounds, framing.run.axis)
  for (const strip of listLoadedStrips(framing)) {
    const areaLoad = createUniformLoad(extent, getAreaLoadKpa(framing) * getIntervalLength(strip))
    const loads = [areaLoad, ...strip.imposedLoads]
    framing.totalKn += sumLoads(loads)
    for (const { bearing, load } of distributeLoads(loads, strip.bearings)) {
      const lineLoad = { startM: strip.startM, endM: strip.endM, totalKn: load.totalKn }
      applyReaction(framing, bearing, bearing.support.run, lineLoad)
    }
  }
}

function transferRunLoads(member: Member, loads: readonly Load[]): void {
  member.totalKn = sumLoads(loads)
  for (const { bearing, load } of distributeLoads(loads, member.bearings)) {
    applyReaction(member, bearing, member.run, load)
  }
}

/** A beam passes on the load that the learner typed, where that exceeds the modeled one. */
function transferBeamLoads(beam: Member): void {
  const modeledKnPerM = sumLoads(beam.loads) / getIntervalLength(beam.run)
  const excessKnPerM = (beam.component.inputs.loadKnPerM ?? 0) - modeledKnPerM
  if (excessKnPerM <= 0) return transferRunLoads(beam, beam.loads)
  transferRunLoads(beam, [...beam.loads, createUniformLoad(beam.run, excessKnPerM)])
  for (const { support } of beam.bearings) addOrigin(support, "typed")
}

function transferWallLoads(wall: Member, origin: LoadOrigin, weightKnPerM: number): void {
  addOrigin(wall, origin)
  addLoad(wall.loads, createUniformLoad(wall.run, weightKnPerM))
  transferRunLoads(wall, wall.loads)
}

function transferMemberLoads(member: Member): void {
  switch (member.kind) {
    case "framing":
      return transferFramingLoads(member)
    case "beam":
      return transferBeamLoads(member)
    case "wall":
      return transferWallLoads(member, "wall", STUD_WALL_WEIGHT_KN_PER_M)
    case "foundationWall":
      return transferWallLoads(member, "foundationWall", FOUNDATION_WALL_WEIGHT_KN_PER_M)
    default:
      return transferRunLoads(member, member.loads)
  }
}

/** A header carries its wall's load over the opening. Its jack studs return it to the same wall. */
function collectHeaderLoads(header: Member): void {
  for (const { support: wall, startM, endM } of header.bearings) {
    header.loads.push(...clipLoads(wall.loads, startM, endM))
  }
  header.totalKn = sumLoads(header.loads)
}

/** Carries every gravity load down through the bearings, and records it on the members. */
export function transferLoads(members: readonly Member[]): void {
  sortTopDown(members.filter((member) => member.kind !== "header")).forEach(transferMemberLoads)
  members.filter((member) => member.kind === "header").forEach(collectHeaderLoads)
}

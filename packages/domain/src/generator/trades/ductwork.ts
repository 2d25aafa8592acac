import { groupValues } from "../../collections"
import {
  expandRectangle,
  getArea,
  getCenter,
  getIntervalCenter,
  type Interval,
  isNearInterval,
  type PathVertex,
  type Point,
} from "../../geometry"
import type { ComponentDraft, PlacedComponent } from "../../project"
import {
  generatePositions,
  getStoreyLocation,
  type HouseBuilder,
  routeThroughPoints,
  withRoundedCenter,
  withRoundedPath,
} from "../building"
import { divideInterval, getEdge, getPassageLineM, OPPOSITE_SIDES, type Room } from "../layout"
import type { AirSystem } from "./air-equipment"
import { findCrossingX } from "./girders"

const MAX_AREA_PER_REGISTER_M2 = 19
/** A shorter hall is all doorways. */
const MIN_SUPPLIED_HALL_LENGTH_M = 3.5
/** Puts the top of a duct below the deepest beam. */
const UNDER_BEAM_ELEVATION_M = -0.3
/** Puts the top of a duct below the girders and the drains. */
const CRAWLSPACE_ELEVATION_M = -0.4
/** Puts a trunk against the subfloor, above the sprinkler pipes. */
const UPPER_TRUNK_ELEVATION_M = 0.02
const DIP_HALF_LENGTH_M = 0.22
const REGISTER_WALL_DISTANCE_M = 0.35
const MIN_BRANCH_LENGTH_M = 0.15
const SEARCH_STEP_M = 0.25
/** Half of the widest trunk and half of a post. */
const POST_CLEARANCE_M = 0.4
const TRUNK_OVERRUN_M = 0.2
/** A branch keeps this space until it is sized. */
const LARGEST_BRANCH_SIZE_ID = "round-10"

/** A straight branch from the trunk line to `end`, which passes under any beam on the way. */
function planBranchPath(house: HouseBuilder, room: Room, end: Point): PathVertex[] | null {
  const start = { x: end.x, y: getPassageLineM(room.wing) }
  if (Math.abs(end.y - start.y) < MIN_BRANCH_LENGTH_M) return null
  if (room.storey === 1)
    return [start, end].map((point) => ({ ...point, elevationM: CRAWLSPACE_ELEVATION_M }))

  const span = { startM: Math.min(start.y, end.y), endM: Math.max(start.y, end.y) }
  const beam = house
    .selectComponents("beam")
    .filter((candidate) => candidate.storey === room.storey)
    .find(
      (candidate) =>
        isNearInterval(getCenter(candidate).y, span, 0) &&
        isNearInterval(end.x, getEdge(candidate, "north"), DIP_HALF_LENGTH_M),
    )
  if (!beam) return [start, end]

  // Near the end of a beam, a dip would meet the wall that carries it.
  const beamY = getCenter(beam).y
  const hasSpace =
    isNearInterval(end.x, getEdge(beam, "north"), -DIP_HALF_LENGTH_M) &&
    isNearInterval(beamY, span, -DIP_HALF_LENGTH_M)
  if (!hasSpace) return null
  const stepM = Math.sign(end.y - start.y) * DIP_HALF_LENGTH_M
  const before = { x: end.x, y: beamY - stepM }
  const after = { x: end.x, y: beamY + stepM }
  const elevationM = UNDER_BEAM_ELEVATION_M
  return [start, before, { ...before, elevationM }, { ...after, elevationM }, after, end]
}

/** Along the outer wall, under the windows. A bathroom has its drains there, so it starts at the hall. */
function* generateRegisterCenters(room: Room, part: Interval): Generator<Point> {
  const floor = expandRectangle(room, -REGISTER_WALL_DISTANCE_M)
  const side =
    room.use === "bathroom" || room.band === "hall"
      ? OPPOSITE_SIDES[room.outerSide]
      : room.outerSide
  for (const y of generatePositions(
    getEdge(floor, "west"),
    getEdge(floor, side).offsetM,
    SEARCH_STEP_M,
  )) {
    for (const x of generatePositions(
      getEdge(floor, "north"),
      getIntervalCenter(part),
      SEARCH_STEP_M,
    )) {
      yield { x, y }
    }
  }
}

function addBranch(house: HouseBuilder, room: Room, part: Interval): PlacedComponent {
  const registerDraft = house.createDraft("supply-register", room.storey)
  const branchDraft = house.createDraft("supply-branch-duct", room.storey, {
    selectedOptions: { ductSize: LARGEST_BRANCH_SIZE_ID },
  })
  function* generateBranches(): Generator<ComponentDraft> {
    for (const center of generateRegisterCenters(room, part)) {
      const path =
        house.isDraftClear(withRoundedCenter(registerDraft, center)) &&
        planBranchPath(house, room, center)
      if (path) yield withRoundedPath(branchDraft, path)
    }
  }
  const branch = house.addFirstClear(generateBranches(), room.label)
  const end = branch.path?.at(-1) ?? getCenter(branch)
  house.reserveDraft(house.addPoint("supply-register", room, end, { connectedTo: [branch.id] }))
  return branch
}

/** One trunk each way along the hall, from the air handler or riser to just past its last branch. */
function addTrunks(
  house: HouseBuilder,
  system: AirSystem,
  storey: number,
  branches: readonly PlacedComponent[],
): void {
  const source = storey > 1 && system.riser ? system.riser : system.airHandler
  const origin = getCenter(source)
  const y = getPassageLineM(system.wing)
  const elevationM = storey === 1 ? CRAWLSPACE_ELEVATION_M : UPPER_TRUNK_ELEVATION_M
  const crossingX = findCrossingX(house, system.wing, origin.x, POST_CLEARANCE_M)
  const branchesBySide = groupValues(branches, (branch) =>
    getCenter(branch).x < crossingX ? "west" : "east",
  )
  for (const [side, servedBranches] of branchesBySide) {
    const positionsM = servedBranches.map((branch) => getCenter(branch).x)
    const endX =
      side === "west"
        ? Math.min(...positionsM) - TRUNK_OVERRUN_M
        : Math.max(...positionsM) + TRUNK_OVERRUN_M
    const points = [origin, { x: crossingX, y }, { x: endX, y }]
    const path = routeThroughPoints(points, "x").map((point) => ({ ...point, elevationM }))
    const trunk = house.addLine("supply-trunk-duct", getStoreyLocation(storey), path, {
      connectedTo: [source.id],
    })
    house.connectComponents(servedBranches, trunk)
  }
}

function needsRegister({ use, w }: Room): boolean {
  return use === "hall" ? w >= MIN_SUPPLIED_HALL_LENGTH_M : use !== "utility" && use !== "storage"
}

/** The registers of each room, and the ducts that feed them. */
export function addDuctwork(house: HouseBuilder, systems: readonly AirSystem[]): void {
  const branches = house.plan.rooms.filter(needsRegister).flatMap((room) => {
    const registerCount = Math.ceil(
      getArea(room) / (MAX_AREA_PER_REGISTER_M2 * house.plan.coverageFactor),
    )
    const parts = divideInterval(getEdge(room, "north"), registerCount)
    return parts.map((part) => ({ room, branch: addBranch(house, room, part) }))
  })
  for (const system of systems) {
    for (const storey of system.storeys) {
      const zoneBranches = branches
        .filter(({ room }) => room.wing === system.wing && room.storey === storey)
        .map(({ branch }) => branch)
        .filter(
          (branch) => getCenter(branch).x >= system.startM && getCenter(branch).x < system.endM,
        )
      addTrunks(house, system, storey, zoneBranches)
    }
  }
}

import { sumValues } from "../../collections"
import {
  areRunsInLine,
  createCenteredRectangle,
  createPlanIndex,
  createRun,
  EPSILON_M,
  findNearestPoint,
  getBoundingRectangle,
  getDistanceToRun,
  getIntervalLength,
  getRunBounds,
  getRunEnds,
  getRunSegment,
  mergeRuns,
  type Point,
  type Rectangle,
  type Segment,
  type StraightRun,
  subtractIntervals,
} from "../../geometry"

const CLOSURE_TOLERANCE_M = 0.15
/** Bounds the search for links. Walls that need more links than this are measured against an outline. */
const MAX_LINK_COUNT = 16
/** Walls whose bounds are narrower than this do not suggest an outline of their own. */
const MIN_OUTLINE_SIDE_M = 1

/** Merged runs meet only at right angles, so every cycle among their crossings encloses an area. */
function hasClosedLoop(runs: readonly StraightRun[]): boolean {
  const walls = mergeRuns(runs, CLOSURE_TOLERANCE_M)
  const searchNorthSouthWalls = createPlanIndex(
    walls.filter((wall) => wall.axis === "y"),
    getRunBounds,
  )
  const parentsByWall = new Map<StraightRun, StraightRun>()
  function findRoot(wall: StraightRun): StraightRun {
    let root = wall
    for (let parent = parentsByWall.get(root); parent; parent = parentsByWall.get(root))
      root = parent
    return root
  }
  for (const wall of walls.filter(({ axis }) => axis === "x")) {
    for (const crossedWall of searchNorthSouthWalls(getRunBounds(wall), CLOSURE_TOLERANCE_M)) {
      const root = findRoot(crossedWall)
      if (root === wall) return true
      parentsByWall.set(root, wall)
    }
  }
  return false
}

function sumLengths(runs: readonly StraightRun[]): number {
  return sumValues(runs, getIntervalLength)
}

function subtractWalls(run: StraightRun, walls: readonly StraightRun[]): StraightRun[] {
  const covers = walls.filter((wall) => areRunsInLine(wall, run, CLOSURE_TOLERANCE_M))
  return subtractIntervals(run, covers)
    .filter((part) => getIntervalLength(part) > CLOSURE_TOLERANCE_M)
    .map((part) => ({ ...run, ...part }))
}

function listSides({ x, y, w, h }: Rectangle): StraightRun[] {
  return [
    { axis: "x", offsetM: y, startM: x, endM: x + w },
    { axis: "y", offsetM: x + w, startM: y, endM: y + h },
    { axis: "x", offsetM: y + h, startM: x, endM: x + w },
    { axis: "y", offsetM: x, startM: y, endM: y + h },
  ]
}

/** The footprint while the walls follow it, and otherwise the walls' own bounds. */
function chooseOutline(walls: readonly StraightRun[], footprint: Rectangle): StraightRun[] {
  const footprintSides = listSides(footprint)
  const followsFootprint = walls.every((wall) => subtractWalls(wall, footprintSides).length === 0)
  const bounds = getBoundingRectangle(walls.flatMap(getRunEnds))
  const isFlat = Math.min(bounds.w, bounds.h) < MIN_OUTLINE_SIDE_M
  return followsFootprint || isFlat ? footprintSides : listSides(bounds)
}

/** A loose end can link to any wall end that it lines up with, or run straight on into a wall. */
function listLinksFrom(
  end: Point,
  wall: StraightRun,
  alignedWalls: readonly StraightRun[],
): StraightRun[] {
  const reachM = CLOSURE_TOLERANCE_M + EPSILON_M
  const otherWalls = alignedWalls.filter((other) => other !== wall)
  if (otherWalls.some((other) => getDistanceToRun(end, other) <= reachM)) return []
  const pointsAhead = otherWalls
    .filter((other) => other.axis !== wall.axis)
    .map((other) => findNearestPoint(end, getRunSegment(other)))
  return [...otherWalls.flatMap(getRunEnds), ...pointsAhead]
    .filter(({ x, y }) => Math.min(Math.abs(x - end.x), Math.abs(y - end.y)) <= reachM)
    .map((target) => createRun(end, target))
}

/** Lists the shortest straight links from loose wall ends, shortest first. */
function listCandidateLinks(walls: readonly StraightRun[]): StraightRun[] {
  const searchWalls = createPlanIndex(walls, getRunBounds)
  const bounds = getBoundingRectangle(walls.flatMap(getRunEnds))
  let links: StraightRun[] = []
  let maxLengthM = Math.max(bounds.w, bounds.h)
  for (const wall of walls) {
    for (const end of getRunEnds(wall)) {
      const alignedWalls = [
        ...searchWalls(createCenteredRectangle(end, 2 * maxLengthM, 0), CLOSURE_TOLERANCE_M),
        ...searchWalls(createCenteredRectangle(end, 0, 2 * maxLengthM), CLOSURE_TOLERANCE_M),
      ]
      const newLinks = listLinksFrom(end, wall, alignedWalls)
      if (newLinks.length === 0) continue
      links = [...links, ...newLinks]
        .sort((first, second) => getIntervalLength(first) - getIntervalLength(second))
        .slice(0, MAX_LINK_COUNT)
      // Once the list is full, a wall beyond its longest link cannot add to it.
      const longestLink = links[MAX_LINK_COUNT - 1]
      if (longestLink) maxLengthM = getIntervalLength(longestLink)
    }
  }
  return links
}

/** Returns the links that a loop cannot do without, or null when no set of links closes one. */
function findClosingLinks(walls: readonly StraightRun[]): StraightRun[] | null {
  let links = listCandidateLinks(walls)
  if (!hasClosedLoop([...walls, ...links])) return null
  for (let linkIndex = links.length - 1; linkIndex >= 0; linkIndex--) {
    const remainingLinks = links.filter((_, index) => index !== linkIndex)
    if (hasClosedLoop([...walls, ...remainingLinks])) links = remainingLinks
  }
  return mergeRuns(links, 0).flatMap((link) => subtractWalls(link, walls))
}

/** Returns the stretches that would close one storey's walls. Empty when they form any closed loop. */
export function findPerimeterGaps(runs: readonly StraightRun[], footprint: Rectangle): Segment[] {
  if (hasClosedLoop(runs)) return []
  const walls = mergeRuns(runs, CLOSURE_TOLERANCE_M)
  const outlineGaps = chooseOutline(walls, footprint).flatMap((side) => subtractWalls(side, walls))
  const links = findClosingLinks(walls)
  const gaps = links && sumLengths(links) < sumLengths(outlineGaps) ? links : outlineGaps
  return gaps.map(getRunSegment)
}

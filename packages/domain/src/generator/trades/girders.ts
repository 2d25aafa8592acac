import {
  createPointInterval,
  getCenter,
  getIntervalLength,
  getRunEnds,
  type Interval,
  isNearInterval,
  type StraightRun,
  subtractIntervals,
} from "../../geometry"
import { getStoreyLocation, type HouseBuilder } from "../building"
import {
  divideIntervalByLength,
  type FloorPlan,
  getEdge,
  isCollinear,
  isSamePosition,
  type Wing,
} from "../layout"

const MAX_CRAWLSPACE_SPAN_M = 2.4
/** A beam over a room spans further than a crawlspace girder, so that few posts stand in rooms. */
const MAX_OPEN_SPAN_M = 5.1
const MIN_PAD_WIDTH_M = 0.6
/** Posts closer than this would have overlapping pad footings. */
const MIN_POST_SPACING_M = 1.3

interface FloorBeam extends Interval {
  readonly storey: number
  /** x of each post between the beam's ends. */
  readonly postPositionsM: readonly number[]
}

function splitInterval(interval: Interval, positionsM: readonly number[]): Interval[] {
  return subtractIntervals(interval, positionsM.map(createPointInterval))
}

/** `fixedPositionsM`, and as many evenly spaced positions between them as `maxSpanM` requires. */
function spacePosts(
  interval: Interval,
  fixedPositionsM: readonly number[],
  maxSpanM: number,
): number[] {
  return splitInterval(interval, fixedPositionsM)
    .flatMap((part) => divideIntervalByLength(part, maxSpanM))
    .slice(1)
    .map(({ startM }) => startM)
}

/** Adds to `fixedPositionsM` each of `candidatesM` that is far enough from the others. */
function addSpacedPositions(
  fixedPositionsM: readonly number[],
  candidatesM: readonly number[],
): number[] {
  const positionsM = [...fixedPositionsM]
  for (const candidateM of candidatesM) {
    const isSpaced = positionsM.every(
      (positionM) => Math.abs(positionM - candidateM) >= MIN_POST_SPACING_M,
    )
    if (isSpaced) positionsM.push(candidateM)
  }
  return positionsM
}

/** The beams under the floor of `storey`, wherever the storey below has no wall on `line`. */
function planFloorBeams(plan: FloorPlan, line: StraightRun, storey: number): FloorBeam[] {
  const wallsBelow = plan.interiorWalls.filter((wall) => wall.storey === storey - 1)
  const crossWallPositionsM = wallsBelow
    .filter(
      ({ axis, startM, endM }) => axis === "y" && isNearInterval(line.offsetM, { startM, endM }, 0),
    )
    .map(({ offsetM }) => offsetM)
  const bearingWalls = wallsBelow.filter((wall) => isCollinear(wall, line))
  return subtractIntervals(line, bearingWalls).map((opening) => {
    const candidatesM = getIntervalLength(opening) > MAX_OPEN_SPAN_M ? crossWallPositionsM : []
    const inWallsM = addSpacedPositions([opening.startM, opening.endM], candidatesM)
    return { ...opening, storey, postPositionsM: spacePosts(opening, inWallsM, MAX_OPEN_SPAN_M) }
  })
}

function addGirderLine(house: HouseBuilder, line: StraightRun): void {
  const { plan } = house
  const y = line.offsetM
  const beams = plan.storeys.slice(1).flatMap((storey) => planFloorBeams(plan, line, storey))
  const listPostPositions = (storey: number): number[] =>
    beams.filter((beam) => beam.storey === storey).flatMap((beam) => beam.postPositionsM)

  // Crawlspace posts stand under the posts above them and, where there is space, under beam ends.
  const crawlspace = getStoreyLocation(1)
  const stackedPositionsM = listPostPositions(2)
  const loadedPositionsM = addSpacedPositions(
    [line.startM, line.endM, ...stackedPositionsM],
    beams.filter(({ storey }) => storey === 2).flatMap(({ startM, endM }) => [startM, endM]),
  )
  for (const x of spacePosts(line, loadedPositionsM, MAX_CRAWLSPACE_SPAN_M)) {
    const isStacked = stackedPositionsM.some((positionM) => isSamePosition(positionM, x))
    house.addPoint("pad-footing", crawlspace, { x, y }, { inputs: { widthM: MIN_PAD_WIDTH_M } })
    house.addPoint("post", crawlspace, { x, y }, isStacked ? { endStorey: 2 } : undefined)
  }
  house.addLine("beam", crawlspace, getRunEnds(line))

  for (const x of listPostPositions(3)) house.addPoint("post", getStoreyLocation(3), { x, y })
  for (const { storey, startM, endM } of beams) {
    house.addLine("beam", getStoreyLocation(storey), getRunEnds({ ...line, startM, endM }))
  }
}

/**
 * Carries the joists between the exterior walls. In the crawlspace each line is a girder on posts.
 * Above it is a bearing wall, with a beam wherever two rooms are open to each other.
 */
export function addGirders(house: HouseBuilder): void {
  const { footprint, girderLinesM } = house.plan
  for (const lineM of girderLinesM)
    addGirderLine(house, { ...getEdge(footprint, "north"), offsetM: lineM })
}

/** The x nearest to `preferredX` at which a run passes between the posts of a wing's service wall. */
export function findCrossingX(
  house: HouseBuilder,
  wing: Wing,
  preferredX: number,
  clearanceM: number,
): number {
  const lineM = wing.serviceSide === "north" ? wing.hallBand.startM : wing.hallBand.endM
  const post = house
    .selectComponents("post")
    .map(getCenter)
    .find(({ x, y }) => isSamePosition(y, lineM) && Math.abs(x - preferredX) < clearanceM)
  if (!post) return preferredX
  return post.x + (preferredX < post.x ? -clearanceM : clearanceM)
}

import { getCatalogItem, getItemNoun, hasTrait } from "../catalog"
import { EPSILON_M, GRID_STEP_M, type PathVertex, type Point } from "../geometry"
import {
  getBodySize,
  getLengthM,
  type PlacedComponent,
  translateComponent,
  withPath,
} from "../project"
import { convertInchesToM, createQuantity, isAtMost, type Message } from "../units"
import { createDetourPath, createDipPath, findCrossings, lowerVertices } from "./detour-paths"

export const MAX_OFFSET_M = 2
/** A deeper run would take too much of the crawlspace or the headroom below. */
export const MAX_LOWERED_RUN_HEIGHT_M = convertInchesToM(12)
const MAX_DROP_M = 0.75

export interface RouteCandidate {
  readonly preview: PlacedComponent
  readonly description: Message
}

const SIDE_OFFSETS_M = Array.from(
  { length: MAX_OFFSET_M / GRID_STEP_M },
  (_, index) => (index + 1) * GRID_STEP_M,
).flatMap((offsetM) => [offsetM, -offsetM])

/** Nearest first. */
const CELL_OFFSETS: readonly Point[] = [0, ...SIDE_OFFSETS_M]
  .flatMap((x) => [0, ...SIDE_OFFSETS_M].map((y) => ({ x, y, distanceM: Math.hypot(x, y) })))
  .filter(({ distanceM }) => distanceM > 0 && distanceM <= MAX_OFFSET_M)
  .sort((first, second) => first.distanceM - second.distanceM)

function describeOffset({ x, y }: Point): Message {
  const eastWest = [createQuantity(Math.abs(x), "length"), x > 0 ? " east" : " west"]
  const northSouth = [createQuantity(Math.abs(y), "length"), y > 0 ? " south" : " north"]
  if (y === 0) return eastWest
  return x === 0 ? northSouth : [...eastWest, " and ", ...northSouth]
}

function listMoves(component: PlacedComponent): RouteCandidate[] {
  const opening = `Move the ${getItemNoun(component.itemId)} `
  return CELL_OFFSETS.map((offset) => ({
    preview: translateComponent(component, offset),
    description: [opening, ...describeOffset(offset)],
  }))
}

function createRunCandidate(
  run: PlacedComponent,
  path: readonly PathVertex[],
  summary: Message,
): RouteCandidate {
  const preview = withPath(run, path)
  const addedLengthM = getLengthM(preview) - getLengthM(run)
  const cost = addedLengthM > EPSILON_M ? [" · adds ", createQuantity(addedLengthM, "length")] : []
  return { preview, description: [...summary, ...cost] }
}

/** Shortest first. Offsetting one crossing of several cuts a corner that lies in the obstacle. */
function listDetours(run: PlacedComponent, obstacle: PlacedComponent): RouteCandidate[] {
  const crossings = findCrossings(run, obstacle)
  const crossingSets =
    crossings.length > 1 ? [crossings, ...crossings.map((crossing) => [crossing])] : [crossings]
  const summary = [`Take the ${getItemNoun(run.itemId)} around the ${getItemNoun(obstacle.itemId)}`]
  return SIDE_OFFSETS_M.flatMap((offsetM) =>
    crossingSets.map((crossingSet) => createDetourPath(run.path ?? [], crossingSet, offsetM)),
  )
    .filter((path) => path.length >= 2)
    .map((path) => createRunCandidate(run, path, summary))
    .sort((first, second) => getLengthM(first.preview) - getLengthM(second.preview))
}

/** Beams and other runs have open space below. Walls, posts, headers and equipment do not. */
export function hasSpaceBelow(obstacle: PlacedComponent): boolean {
  const { conflictClass, placementKind, traits } = getCatalogItem(obstacle.itemId)
  return traits.includes("beam") || (conflictClass === "rigidRun" && placementKind === "line")
}

export function isShallowRun(run: PlacedComponent): boolean {
  return isAtMost(getBodySize(run).heightM, MAX_LOWERED_RUN_HEIGHT_M)
}

function listDrops(run: PlacedComponent, obstacle: PlacedComponent): RouteCandidate[] {
  if (!run.path || !hasSpaceBelow(obstacle) || !isShallowRun(run)) return []
  const crossings = findCrossings(run, obstacle)
  const dropM = Math.max(...crossings.map((crossing) => crossing.dropM))
  if (crossings.length === 0 || dropM > MAX_DROP_M) return []

  // Waste flows by gravity, so a drain cannot dip and rise again.
  const isDrain = hasTrait(run.itemId, "drain") || hasTrait(run.itemId, "sewer")
  const path = isDrain ? lowerVertices(run.path, dropM) : createDipPath(run.path, crossings, dropM)
  const summary = [
    `${isDrain ? "Lower the whole" : "Drop the"} ${getItemNoun(run.itemId)} `,
    createQuantity(dropM, "length"),
    ` to pass under the ${getItemNoun(obstacle.itemId)}`,
  ]
  return path.length >= 2 ? [createRunCandidate(run, path, summary)] : []
}

/** Ways to take `component` out of `obstacle`, in order of preference. None is tested yet. */
export function listRouteCandidates(
  component: PlacedComponent,
  obstacle: PlacedComponent,
): RouteCandidate[] {
  if (!component.path) return listMoves(component)
  return [...listDetours(component, obstacle), ...listDrops(component, obstacle)]
}

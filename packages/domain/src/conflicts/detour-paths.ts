import {
  type Box,
  EPSILON_M,
  getCrossAxis,
  getPointDistance,
  getSegmentAxis,
  getSegmentLength,
  GRID_STEP_M,
  intersectsBox,
  type PathVertex,
  roundCoordinate,
  type Segment,
} from "../geometry"
import {
  type ComponentDraft,
  getBodySize,
  getComponentBoxes,
  getComponentSegments,
} from "../project"
import { roundDownToMultiple, roundUpToMultiple } from "../units"

/** The gap that a rerouted run leaves to the obstacle. */
const ROUTE_CLEARANCE_M = 0.025
const DROP_STEP_M = 0.05

/** Where one segment of a run has to leave its line, and where it can rejoin it. */
export interface Crossing {
  readonly segmentIndex: number
  readonly entry: PathVertex
  readonly exit: PathVertex
  /** How far the segment must be lowered to pass under the obstacle. */
  readonly dropM: number
}

/** The vertex of `segment` at `coordinateM` along its axis, or the nearer end when beyond it. */
function getVertexAt(segment: Segment, coordinateM: number): PathVertex {
  const { start, end } = segment
  const axis = getSegmentAxis(segment)
  const [lowEnd, highEnd] = start[axis] <= end[axis] ? [start, end] : [end, start]
  if (coordinateM <= lowEnd[axis]) return lowEnd
  if (coordinateM >= highEnd[axis]) return highEnd
  return { ...start, [axis]: coordinateM }
}

function getAxisRange(boxes: readonly Box[], segment: Segment): [minM: number, maxM: number] {
  const isAlongX = getSegmentAxis(segment) === "x"
  const coordinates = boxes.flatMap((box) =>
    isAlongX ? [box.minX, box.maxX] : [box.minY, box.maxY],
  )
  return [Math.min(...coordinates), Math.max(...coordinates)]
}

/** One crossing for each segment of `run` that enters `obstacle`, with its turns on the grid. */
export function findCrossings(run: ComponentDraft, obstacle: ComponentDraft): Crossing[] {
  const marginM = getBodySize(run).widthM / 2 + ROUTE_CLEARANCE_M
  const segments = getComponentSegments(run)
  return getComponentBoxes(run).flatMap((runBox, segmentIndex) => {
    const segment = segments[segmentIndex]
    const hitBoxes = getComponentBoxes(obstacle).filter((box) => intersectsBox(box, runBox))
    if (!segment || hitBoxes.length === 0) return []

    const [minM, maxM] = getAxisRange(hitBoxes, segment)
    const lowVertex = getVertexAt(segment, roundDownToMultiple(minM - marginM, GRID_STEP_M))
    const highVertex = getVertexAt(segment, roundUpToMultiple(maxM + marginM, GRID_STEP_M))
    const axis = getSegmentAxis(segment)
    const isAscending = segment.start[axis] <= segment.end[axis]
    const undersideM = Math.min(...hitBoxes.map((box) => box.minZ))
    return {
      segmentIndex,
      entry: isAscending ? lowVertex : highVertex,
      exit: isAscending ? highVertex : lowVertex,
      dropM: roundUpToMultiple(runBox.maxZ - undersideM + ROUTE_CLEARANCE_M, DROP_STEP_M),
    }
  })
}

function areCollinear(vertices: readonly PathVertex[]): boolean {
  const varyingCoordinates = (["x", "y", "elevationM"] as const).filter((name) => {
    const values = vertices.map((vertex) => vertex[name] ?? 0)
    return Math.max(...values) - Math.min(...values) > EPSILON_M
  })
  return varyingCoordinates.length <= 1
}

/** Removes repeated vertices, vertices in the middle of a straight and stretches that double back. */
function simplifyPath(vertices: readonly PathVertex[]): PathVertex[] {
  const path: PathVertex[] = []
  for (const vertex of vertices) {
    if (path.length >= 2 && areCollinear([...path.slice(-2), vertex])) path.pop()
    const lastVertex = path.at(-1)
    if (!lastVertex || getSegmentLength({ start: lastVertex, end: vertex }) > EPSILON_M) {
      path.push(vertex)
    }
  }
  return path
}

/** Steps `path` sideways by `offsetM` between the entry and the exit of each crossing. */
export function createDetourPath(
  path: readonly PathVertex[],
  crossings: readonly Crossing[],
  offsetM: number,
): PathVertex[] {
  const vertices = path.flatMap((vertex, index) => {
    const crossing = crossings.find(({ segmentIndex }) => segmentIndex === index)
    if (!crossing) return [vertex]
    const { entry, exit } = crossing
    const axis = getCrossAxis(getSegmentAxis({ start: entry, end: exit }))
    const offsetVertices = [entry, exit].map((turn) => ({ ...turn, [axis]: turn[axis] + offsetM }))
    return [vertex, entry, ...offsetVertices, exit]
  })
  return simplifyPath(vertices)
}

export function lowerVertices(vertices: readonly PathVertex[], dropM: number): PathVertex[] {
  return vertices.map((vertex) => ({
    ...vertex,
    elevationM: roundCoordinate((vertex.elevationM ?? 0) - dropM),
  }))
}

/**
 * Lowers `path` by `dropM` from its first crossing to its last. An end that lies inside that
 * stretch has no room to rise again, so it stays low at the same plan position.
 */
export function createDipPath(
  path: readonly PathVertex[],
  crossings: readonly Crossing[],
  dropM: number,
): readonly PathVertex[] {
  const first = crossings[0]
  const last = crossings.at(-1)
  if (!first || !last) return path

  const hasPlanLength = (vertices: readonly PathVertex[], turn: PathVertex): boolean =>
    vertices.some((vertex) => getPointDistance(vertex, turn) > EPSILON_M)
  const head = path.slice(0, first.segmentIndex + 1)
  const middle = path.slice(first.segmentIndex + 1, last.segmentIndex + 1)
  const tail = path.slice(last.segmentIndex + 1)
  return simplifyPath([
    ...(hasPlanLength(head, first.entry) ? [...head, first.entry] : []),
    ...lowerVertices([first.entry, ...middle, last.exit], dropM),
    ...(hasPlanLength(tail, last.exit) ? [last.exit, ...tail] : []),
  ])
}

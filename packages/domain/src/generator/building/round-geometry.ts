import {
  createCenteredRectangle,
  type PathVertex,
  type Point,
  type Rectangle,
  roundToMillimeters,
} from "../../geometry"
import { type ComponentDraft, withPath, withRectangle } from "../../project"

function roundVertex({ x, y, elevationM = 0 }: PathVertex): PathVertex {
  const point = { x: roundToMillimeters(x), y: roundToMillimeters(y) }
  const roundedElevationM = roundToMillimeters(elevationM)
  return roundedElevationM === 0 ? point : { ...point, elevationM: roundedElevationM }
}

/** Equal for two segments that point the same way, and 0 for a segment without length. */
function getDirectionCode(start: PathVertex, end: PathVertex): number {
  const riseM = (end.elevationM ?? 0) - (start.elevationM ?? 0)
  return Math.sign(end.x - start.x) + 3 * Math.sign(end.y - start.y) + 9 * Math.sign(riseM)
}

/** Also drops repeated vertices, and those in the middle of a straight segment. */
export function withRoundedPath(
  draft: ComponentDraft,
  vertices: readonly PathVertex[],
): ComponentDraft {
  const path: PathVertex[] = []
  let previousDirectionCode = 0
  for (const vertex of vertices.map(roundVertex)) {
    const previous = path.at(-1)
    const directionCode = previous ? getDirectionCode(previous, vertex) : 0
    if (previous && directionCode === 0) continue
    if (directionCode === previousDirectionCode) path.pop()
    path.push(vertex)
    previousDirectionCode = directionCode
  }
  return withPath(draft, path)
}

export function withRoundedCenter(draft: ComponentDraft, center: Point): ComponentDraft {
  return withRectangle(draft, createCenteredRectangle(roundVertex(center), draft.w, draft.h))
}

export function withRoundedRectangle(
  draft: ComponentDraft,
  { x, y, w, h }: Rectangle,
): ComponentDraft {
  const size = { w: roundToMillimeters(w), h: roundToMillimeters(h) }
  return withRectangle(draft, { ...roundVertex({ x, y }), ...size })
}

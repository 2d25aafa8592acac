import { memoizeByReference } from "../../collections"
import {
  findNearestPoint,
  getCenter,
  getPointDistance,
  type Point,
  type Segment,
} from "../../geometry"
import { type ComponentDraft, getComponentSegments } from "../../project"
import { formatPolyline } from "../common"
import type { PlanOptions, ScenePath } from "../types"
import { getItemStyle } from "./draw-component"
import { listPlanEntries, type PlanEntry } from "./list-plan-entries"
import { type DashPattern, strokePath } from "./plan-style"

/** A shorter link lies under the symbols at its ends. */
const MIN_LINK_LENGTH_M = 0.1
const MAX_SOLID_LINK_LENGTH_M = 0.6
const LINK_DASHES: DashPattern = [2, 4]

/** A component that is not a line counts as one segment of length 0 at its centre. */
function getLinkSegments(component: ComponentDraft): readonly Segment[] {
  const center = getCenter(component)
  return component.path ? getComponentSegments(component) : [{ start: center, end: center }]
}

function findShortestLink(component: ComponentDraft, target: ComponentDraft): [Point, Point] {
  let link: [Point, Point] = [getCenter(component), getCenter(target)]
  let shortestLengthM = Infinity
  for (const segment of getLinkSegments(component)) {
    for (const targetSegment of getLinkSegments(target)) {
      const end = findNearestPoint(findNearestPoint(targetSegment.start, segment), targetSegment)
      const start = findNearestPoint(end, segment)
      const lengthM = getPointDistance(start, end)
      if (lengthM >= shortestLengthM) continue
      link = [start, end]
      shortestLengthM = lengthM
    }
  }
  return link
}

/** The shortest line from a component to a target, cached per pair: `getLink(component)(target)`. */
const getLink = memoizeByReference((component: ComponentDraft) =>
  memoizeByReference((target: ComponentDraft): { d: string; lengthM: number } => {
    const link = findShortestLink(component, target)
    return { d: formatPolyline(link), lengthM: getPointDistance(...link) }
  }),
)

/** Draws the plan's connections that end at one of `targets`, in the style of the target. */
export function drawConnections(targets: readonly PlanEntry[], options: PlanOptions): ScenePath[] {
  const targetsById = new Map(targets.map((entry) => [entry.component.id, entry]))
  const paths: ScenePath[] = []
  for (const { component } of listPlanEntries(options)) {
    for (const targetId of component.connectedTo) {
      const target = targetsById.get(targetId)
      if (!target) continue
      const { d, lengthM } = getLink(component)(target.component)
      if (lengthM < MIN_LINK_LENGTH_M) continue
      const style = getItemStyle(target.component.itemId, options, target.prominence)
      const dashPattern = lengthM > MAX_SOLID_LINK_LENGTH_M ? LINK_DASHES : undefined
      paths.push(strokePath(d, style, { dashPattern }))
    }
  }
  return paths
}

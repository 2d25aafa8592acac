import { expandRectangle, uniteRectangles } from "../../geometry"
import { type ComponentDraft, getBodySize } from "../../project"
import { formatPolyline, formatRectangle, mergePaths } from "../common"
import type { PlanOptions, Scene, ScenePath } from "../types"
import { drawComponent } from "./draw-component"
import { createPlanStyle, type PlanStyle, strokePath } from "./plan-style"

const HALO_LINE_PT = 1.5
const HALO_GAP_PT = 5
const MIN_HALO_WIDTH_PT = 7
const HALO_FILL_OPACITY = 0.08
/** Contains the swing of the widest door and the halo around the ends of the widest line. */
const BOUNDS_MARGIN_M = 1.25

function drawHalo(draft: ComponentDraft, style: PlanStyle): ScenePath {
  const gapM = HALO_GAP_PT * style.pointM
  const d = formatRectangle(expandRectangle(draft, gapM), gapM)
  const outline = strokePath(d, style, { widthPt: HALO_LINE_PT, fill: style.lineColor })
  return { ...outline, fillOpacity: HALO_FILL_OPACITY }
}

/** A wide stroke with a narrower one over it outlines a bent line without inner seams. */
function drawBentLineHalos(lines: readonly ComponentDraft[], style: PlanStyle): ScenePath[] {
  const drawStrokes = (extraWidthPt: number, color: string): ScenePath[] =>
    lines.map((line) => {
      const bodyWidthPt = Math.max(getBodySize(line).widthM / style.pointM, MIN_HALO_WIDTH_PT)
      return strokePath(formatPolyline(line.path ?? []), style, {
        widthPt: bodyWidthPt + extraWidthPt,
        color,
      })
    })
  return [...drawStrokes(2 * HALO_LINE_PT, style.lineColor), ...drawStrokes(0, style.floorColor)]
}

function isBentLine({ path }: ComponentDraft): boolean {
  return path !== undefined && path.length > 2
}

/** Draws `drafts`, of which there is at least one, at full strength inside a halo of `color`. */
export function buildPlanHighlight(
  options: PlanOptions,
  drafts: readonly ComponentDraft[],
  color: string,
): Scene {
  const style = createPlanStyle(color, options.theme, options.scale)
  const halos = [
    ...drafts.filter((draft) => !isBentLine(draft)).map((draft) => drawHalo(draft, style)),
    ...drawBentLineHalos(drafts.filter(isBentLine), style),
  ]
  const bodies = drafts.flatMap((draft) => drawComponent(draft, options, "full"))
  return {
    paths: [...mergePaths(halos), ...mergePaths(bodies)],
    labels: [],
    bounds: expandRectangle(uniteRectangles(drafts), BOUNDS_MARGIN_M),
  }
}

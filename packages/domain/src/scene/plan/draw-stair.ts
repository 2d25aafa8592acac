import { type ComponentDraft, getFacing } from "../../project"
import { formatPolyline, formatRectangle, getStairLayout } from "../common"
import type { ScenePath } from "../types"
import { transformSymbolPoint } from "./draw-symbol"
import { type PlanStyle, strokePath } from "./plan-style"
import type { SymbolPoint } from "./plan-symbols"

const TREAD_DEPTH_M = 0.25
const MIN_TREAD_DEPTH_PT = 4
const ARROWHEAD_SIZE_M = 0.16
/** Where the two flights of a winder end and its turn begins. */
const TURN_START = 0.15

const WINDER_TREADS: readonly SymbolPoint[][] = [
  [
    [0, -0.5],
    [0, 0.5],
  ],
  [
    [-0.5, 0.5],
    [0, TURN_START],
    [0.5, 0.5],
  ],
]
const WINDER_WALKING_LINE: readonly SymbolPoint[] = [
  [-0.25, -0.44],
  [-0.25, 0.3],
  [0.25, 0.3],
]

/** Treads, and an arrow that points up the stair. The first flight rises toward the facing. */
export function drawStair(draft: ComponentDraft, style: PlanStyle): ScenePath[] {
  const facing = getFacing(draft)
  const { widthM, runM, isWinder } = getStairLayout(draft)
  const formatLines = (lines: readonly (readonly SymbolPoint[])[]): string =>
    lines
      .map((line) =>
        formatPolyline(line.map((point) => transformSymbolPoint(point, draft, facing))),
      )
      .join("")

  const flightRatio = isWinder ? TURN_START + 0.5 : 1
  const treadDepthM = Math.max(TREAD_DEPTH_M, MIN_TREAD_DEPTH_PT * style.pointM)
  const treadCount = Math.round((runM * flightRatio) / treadDepthM)
  const treads = Array.from({ length: treadCount }, (_, index): SymbolPoint[] => {
    const forward = (flightRatio * (index + 1)) / treadCount - 0.5
    return [
      [-0.5, forward],
      [0.5, forward],
    ]
  })

  const tip: SymbolPoint = isWinder ? [0.25, -0.42] : [0, 0.42]
  const barbAcross = ARROWHEAD_SIZE_M / widthM
  const barbForward = tip[1] - (Math.sign(tip[1]) * ARROWHEAD_SIZE_M) / runM
  const arrow = formatLines([
    isWinder ? [...WINDER_WALKING_LINE, tip] : [[0, -0.44], tip],
    [[tip[0] - barbAcross, barbForward], tip, [tip[0] + barbAcross, barbForward]],
  ])
  return [
    strokePath(formatLines(isWinder ? [...treads, ...WINDER_TREADS] : treads), style, {
      color: style.midColor,
    }),
    strokePath(formatRectangle(draft) + arrow, style),
  ]
}

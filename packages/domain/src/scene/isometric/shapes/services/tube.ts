import { memoizeByKey } from "../../../../collections"
import type { Box } from "../../../../geometry"
import { createCenteredRange, ensureContrast, type Range, SCENE_PALETTES } from "../../../common"
import type { SceneTheme } from "../../../types"
import {
  createPart,
  createRangeBox,
  DIAMETER_SCALE,
  drawCylinder,
  drawSphere,
  type FaceAxis,
  getShade,
  HOUSE_FRAME,
  LAYERS,
  type Painter,
  type Part,
  type Vector3,
} from "../../drawing"

/** Against the bare canvas. The faded house behind a run in X-ray lowers it to about 3. */
const RUN_CONTRAST = 4.2
const MIN_WIDTH_PT = 1.3
/** From this diameter on screen a tube is a cylinder instead of a line. */
const CYLINDER_DIAMETER_PT = 8
const HIGHLIGHT_WIDTH_RATIO = 0.55

/** A straight pipe along one axis. */
export interface Tube {
  readonly start: Vector3
  readonly end: Vector3
  readonly diameterM: number
  /** The ends at which the run turns. */
  readonly elbows?: readonly Vector3[]
  readonly color: string
}

/** `color`, shaded until a thin line of it stands out on the canvas. */
export const getLineColor = memoizeByKey((color: string, theme: SceneTheme) =>
  ensureContrast(color, SCENE_PALETTES[theme].background, RUN_CONTRAST),
)

function getTubeAxis({ start, end }: Tube): FaceAxis {
  if (start[0] !== end[0]) return "x"
  return start[1] === end[1] ? "z" : "y"
}

export function getTubeBox({ start, end, diameterM }: Tube): Box {
  const getRange = (index: 0 | 1 | 2): Range =>
    start[index] === end[index]
      ? createCenteredRange(start[index], diameterM)
      : [Math.min(start[index], end[index]), Math.max(start[index], end[index])]
  return createRangeBox(getRange(0), getRange(1), getRange(2))
}

function drawTube(painter: Painter, tube: Tube): void {
  const { start, end, diameterM, color } = tube
  const diameterPt = diameterM * painter.view.scale
  const width = painter.getLineWidth(diameterM * DIAMETER_SCALE, MIN_WIDTH_PT)
  if (diameterPt >= CYLINDER_DIAMETER_PT && painter.canResolve(diameterM)) {
    drawCylinder(painter, getTubeBox(tube), getTubeAxis(tube), color)
    for (const elbow of tube.elbows ?? []) drawSphere(painter, elbow, diameterM, color)
  } else if (painter.canResolve(2 * diameterM)) {
    painter.strokeLine([start, end], getShade(color, -0.25), width)
    painter.strokeLine([start, end], getShade(color, 0.12), width * HIGHLIGHT_WIDTH_RATIO)
  } else {
    painter.strokeLine([start, end], getLineColor(color, painter.view.theme), width)
  }
}

export function createTubePart(tube: Tube): Part {
  return createPart(HOUSE_FRAME, getTubeBox(tube), LAYERS.service, (painter) =>
    drawTube(painter, tube),
  )
}

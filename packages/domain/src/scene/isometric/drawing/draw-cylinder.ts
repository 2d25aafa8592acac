import type { Box } from "../../../geometry"
import { clampValue } from "../../../units"
import { distributePositions, type Range } from "../../common"
import { type FaceAxis, getShade, type Painter } from "./painter"
import { DIAMETER_SCALE, type Vector3 } from "./projection"

const MIN_SIDE_COUNT = 8
const MAX_SIDE_COUNT = 48
/** Sides per square root of a circle's diameter in points. */
const SIDE_DENSITY = 5
const QUARTER_TURN = Math.PI / 2
/** Angles at which the visible half of a cylinder changes shade. 45° faces the camera. */
const SILHOUETTE_START = -QUARTER_TURN / 2
const SILHOUETTE_END = SILHOUETTE_START + Math.PI
const FIRST_BAND_END = QUARTER_TURN * 0.2
const LAST_BAND_START = QUARTER_TURN * 0.65
/** The side has one shade until this share of its diameter is resolved. */
const BAND_WIDTH_RATIO = 0.2
const UPRIGHT_MIDDLE_SHADE = -0.2
const LEVEL_MIDDLE_SHADE = -0.03
/** Length of the stroke that draws a sphere, since Android omits a stroke with no length. */
const SPHERE_STROKE_LENGTH_M = 0.002

/** The angle between the vertices of a circle that looks round at the view's scale. */
export function getArcStep(painter: Painter, diameterM: number): number {
  const sideCount = SIDE_DENSITY * Math.sqrt(diameterM * painter.view.scale)
  return (2 * Math.PI) / clampValue(sideCount, MIN_SIDE_COUNT, MAX_SIDE_COUNT)
}

/** Draws the cylinder inscribed in `box`. `taper` scales the radius at each end of `axis`. */
export function drawCylinder(
  painter: Painter,
  box: Box,
  axis: FaceAxis,
  color: string,
  taper: Range = [1, 1],
): void {
  const { toCamera } = painter
  const radiusX = (box.maxX - box.minX) / 2
  const radiusY = (box.maxY - box.minY) / 2
  const radiusZ = (box.maxZ - box.minZ) / 2
  const isNearEndMax = axis === "z" || toCamera[axis] > 0
  const diameterM = 2 * (axis === "x" ? radiusY : radiusX)
  const arcStep = getArcStep(painter, diameterM)

  /** Arguments run from -1 on the far side of the box to 1 on the near side. */
  const getVertex = (x: number, y: number, z: number): Vector3 => [
    box.minX + radiusX * (1 + x * toCamera.x),
    box.minY + radiusY * (1 + y * toCamera.y),
    box.minZ + radiusZ * (1 + z),
  ]
  const getArc = (end: 1 | -1, angles: Range): Vector3[] => {
    const radius = end > 0 === isNearEndMax ? taper[1] : taper[0]
    return distributePositions(angles, arcStep).map((angle) => {
      const cosine = radius * Math.cos(angle)
      const sine = radius * Math.sin(angle)
      if (axis === "z") return getVertex(cosine, sine, end)
      return axis === "x" ? getVertex(end, cosine, sine) : getVertex(cosine, end, sine)
    })
  }
  const fillBand = (angles: Range, bandColor: string): void =>
    painter.fillPolygon([...getArc(-1, angles), ...getArc(1, angles).reverse()], bandColor)

  const middleColor = getShade(color, axis === "z" ? UPRIGHT_MIDDLE_SHADE : LEVEL_MIDDLE_SHADE)
  if (taper[0] !== taper[1]) painter.fillPolygon(getArc(-1, [0, 2 * Math.PI]), middleColor)
  fillBand([SILHOUETTE_START, SILHOUETTE_END], middleColor)
  if (painter.canResolve(diameterM * BAND_WIDTH_RATIO)) {
    fillBand(
      [SILHOUETTE_START, FIRST_BAND_END],
      painter.getFaceColor(color, axis === "x" ? "y" : "x"),
    )
    fillBand(
      [LAST_BAND_START, SILHOUETTE_END],
      painter.getFaceColor(color, axis === "z" ? "y" : "z"),
    )
  }
  painter.fillPolygon(getArc(1, [0, 2 * Math.PI]), painter.getFaceColor(color, axis))
}

export function drawSphere(
  painter: Painter,
  center: Vector3,
  diameterM: number,
  color: string,
): void {
  const top: Vector3 = [center[0], center[1], center[2] + SPHERE_STROKE_LENGTH_M]
  painter.strokeLine([center, top], color, diameterM * DIAMETER_SCALE)
}

import { getRangeEnd, type Range } from "../../../common"
import { createPanel, createSheet, getShade, type Painter, type Vector3 } from "../../drawing"

const STRINGER_DEPTH_M = 0.32

/** Steps that climb along local y from `bottomY` to `topY`. The last tread goes on to `landingY`. */
export interface Flight {
  readonly x: Range
  readonly bottomY: number
  readonly topY: number
  readonly landingY: number
  readonly z: Range
  readonly stepCount: number
  /** True fills the side down to the floor, and false draws a stringer. */
  readonly isSolid: boolean
}

interface Step {
  readonly y: Range
  readonly z: Range
}

function listSteps({ bottomY, topY, landingY, z, stepCount }: Flight): Step[] {
  const goingM = (topY - bottomY) / stepCount
  const riseM = (z[1] - z[0]) / stepCount
  return Array.from({ length: stepCount }, (_, index) => ({
    y: [
      bottomY + index * goingM,
      index === stepCount - 1 ? landingY : bottomY + (index + 1) * goingM,
    ],
    z: [z[0] + index * riseM, z[0] + (index + 1) * riseM],
  }))
}

export function drawFlight(painter: Painter, flight: Flight, color: string): void {
  const { x, bottomY, topY, landingY, z, isSolid } = flight
  const steps = listSteps(flight)
  const sideX = getRangeEnd(x, painter.toCamera.x)
  const undersideZ = isSolid ? z[0] : z[1] - STRINGER_DEPTH_M
  const footY = bottomY + Math.sign(topY - bottomY) * STRINGER_DEPTH_M
  const sawtooth = steps.flatMap((step): Vector3[] => [
    [sideX, step.y[0], step.z[0]],
    [sideX, step.y[0], step.z[1]],
  ])
  const areRisersVisible = (bottomY - topY) * painter.toCamera.y > 0

  for (const step of areRisersVisible ? steps : []) {
    painter.fillPolygon(
      createPanel(x, step.y[0], step.z),
      getShade(painter.getFaceColor(color, "y"), -0.08),
    )
  }
  for (const step of steps)
    painter.fillPolygon(createSheet(x, step.y, step.z[1]), painter.getFaceColor(color, "z"))
  for (const step of areRisersVisible ? [] : steps) {
    painter.strokeLine(
      [
        [x[0], step.y[0], step.z[1]],
        [x[1], step.y[0], step.z[1]],
      ],
      getShade(color, -0.3),
    )
  }
  painter.fillPolygon(
    [
      ...sawtooth,
      [sideX, landingY, z[1]],
      [sideX, landingY, undersideZ],
      [sideX, topY, undersideZ],
      [sideX, footY, z[0]],
    ],
    painter.getFaceColor(color, "x"),
  )
}

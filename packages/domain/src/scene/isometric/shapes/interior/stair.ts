import { getCenter, getFloorLevelM, STOREY_HEIGHT_M, WALL_HEIGHT_M } from "../../../../geometry"
import { type ComponentDraft, getFacing } from "../../../../project"
import {
  createCenteredRange,
  distributePositions,
  getStairLayout,
  interpolateRange,
  type Range,
} from "../../../common"
import {
  createFacingFrame,
  createPart,
  createRangeBox,
  getItemColor,
  LAYERS,
  MATERIAL_COLORS,
  type Painter,
} from "../../drawing"
import { defineShape } from "../define-shape"
import { drawFlight, type Flight } from "./flight"

const STEP_COUNT = 14
const LANDING_LENGTH_RATIO = 0.35
/** Keeps the flight clear of walls whose centre lines bound the stair. */
const WALL_CLEARANCE_M = 0.09
const GUARD = { heightM: 0.9, balusterSpacingM: 0.26, railWidthM: 0.06, balusterWidthM: 0.025 }

function listFlights(draft: ComponentDraft): Flight[] {
  const { widthM, runM, isWinder } = getStairLayout(draft)
  const x = createCenteredRange(0, widthM - 2 * WALL_CLEARANCE_M)
  const y = createCenteredRange(0, runM - 2 * WALL_CLEARANCE_M)
  if (!isWinder) {
    return [
      {
        x,
        bottomY: y[0],
        topY: y[1],
        landingY: y[1],
        z: [0, STOREY_HEIGHT_M],
        stepCount: STEP_COUNT,
        isSolid: false,
      },
    ]
  }
  const turnY = interpolateRange(y, 1 - LANDING_LENGTH_RATIO)
  const landingZ = STOREY_HEIGHT_M / 2
  const half = { stepCount: STEP_COUNT / 2, isSolid: false }
  return [
    {
      ...half,
      x: [x[0], 0],
      bottomY: y[0],
      topY: turnY,
      landingY: y[1],
      z: [0, landingZ],
      isSolid: true,
    },
    {
      x: [0, x[1]],
      bottomY: y[1],
      topY: turnY,
      landingY: turnY,
      z: [0, landingZ],
      stepCount: 1,
      isSolid: true,
    },
    {
      ...half,
      x: [0, x[1]],
      bottomY: turnY,
      topY: y[0],
      landingY: y[0],
      z: [landingZ, STOREY_HEIGHT_M],
    },
  ]
}

function drawGuard(painter: Painter, { bottomY, topY, z }: Flight, sideX: number): void {
  const ratios = distributePositions([0, 1], GUARD.balusterSpacingM / Math.abs(topY - bottomY))
  for (const ratio of ratios) {
    const y = interpolateRange([bottomY, topY], ratio)
    const baseZ = interpolateRange(z, ratio)
    painter.strokeLine(
      [
        [sideX, y, baseZ],
        [sideX, y, baseZ + GUARD.heightM],
      ],
      MATERIAL_COLORS.paleLumber,
      painter.getLineWidth(GUARD.balusterWidthM, 0.5),
    )
  }
  painter.strokeLine(
    [
      [sideX, bottomY, z[0] + GUARD.heightM],
      [sideX, topY, z[1] + GUARD.heightM],
    ],
    MATERIAL_COLORS.stainedWood,
    painter.getLineWidth(GUARD.railWidthM, 0.9),
  )
}

/** The stair rises toward its facing. It sorts under the floor above, which has a hole for it. */
export const stairShape = defineShape((draft) => {
  const frame = createFacingFrame(getCenter(draft), getFacing(draft), getFloorLevelM(draft.storey))
  return listFlights(draft).map((flight) => {
    const y: Range = [
      Math.min(flight.bottomY, flight.landingY),
      Math.max(flight.bottomY, flight.landingY),
    ]
    return createPart(
      frame,
      createRangeBox(flight.x, y, [0, WALL_HEIGHT_M]),
      LAYERS.object,
      (painter) => {
        drawFlight(painter, flight, getItemColor(draft.itemId))
        if (flight.stepCount > 1 && painter.canResolve(GUARD.balusterSpacingM))
          drawGuard(painter, flight, flight.x[1])
      },
    )
  })
})

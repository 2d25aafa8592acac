import { createBox, expandRectangle, getFloorLevelM } from "../../../../geometry"
import { getElevationRange } from "../../../../project"
import {
  createCenteredRange,
  divideRange,
  getIntervalRange,
  interpolateRange,
} from "../../../common"
import {
  createAxisFrame,
  createPanel,
  createPart,
  createRangeBox,
  drawBoxes,
  drawFaces,
  drawSphere,
  getItemColor,
  getShade,
  HOUSE_FRAME,
  LAYERS,
} from "../../drawing"
import { defineContextualShape, defineShape } from "../define-shape"
import { createAreaOutline } from "../interior/room"
import { getPlanRanges } from "../plan-ranges"
import { listStudBays } from "../structure/lumber"
import { readFramedRuns } from "../structure/stud-wall"
import { cutHoles } from "./facades"

const FLOOR_BATT = { widthM: 0.41, gapM: 0.07, edgeInsetM: 0.06 }
const CLUMP = { spacingM: 0.5, diameterM: 0.26 }

export const wallBattsShape = defineContextualShape(readFramedRuns, (draft, runs) => {
  const floorM = getFloorLevelM(draft.storey)
  const { minZ, maxZ } = getElevationRange(draft)
  return runs.map((run) => {
    const wall = { x: getIntervalRange(run), z: [minZ - floorM, maxZ - floorM] as const }
    const box = createRangeBox(wall.x, createCenteredRange(0, run.widthM), wall.z)
    return createPart(
      createAxisFrame(run.axis, run.offsetM, 1, floorM),
      box,
      LAYERS.insulation,
      (painter) => {
        const color = painter.getFaceColor(getItemColor(draft.itemId), "y")
        const faceY = (painter.toCamera.y * run.widthM) / 2
        for (const { x, z } of cutHoles(wall, run.holes)) {
          for (const bay of listStudBays(painter, x))
            painter.fillPolygon(createPanel(bay, faceY, z), color)
        }
      },
    )
  })
})

export const floorBattsShape = defineShape((draft) => {
  const { minZ, maxZ } = getElevationRange(draft)
  const { x, y } = getPlanRanges(expandRectangle(draft, -FLOOR_BATT.edgeInsetM), "y")
  return [
    createPart(
      createAxisFrame("y"),
      createRangeBox(x, y, [minZ, maxZ]),
      LAYERS.insulation,
      (painter) => {
        const batts = divideRange(
          y,
          painter.getDrawnSpacing(FLOOR_BATT.widthM),
          FLOOR_BATT.gapM,
        ).map((bay) => createRangeBox(x, bay, [minZ, maxZ]))
        drawFaces(painter, batts, "x", getItemColor(draft.itemId))
        drawFaces(painter, batts, "z", getItemColor(draft.itemId))
      },
    ),
  ]
})

/** A blanket of blown fibre with clumps on its surface. */
export const looseFillShape = defineShape((draft) => {
  const { minZ, maxZ } = getElevationRange(draft)
  const color = getItemColor(draft.itemId)
  const box = createBox(draft, minZ, maxZ)
  const { x, y } = getPlanRanges(draft)
  return [
    createPart(HOUSE_FRAME, box, LAYERS.skin, (painter) => {
      drawBoxes(painter, [box], color)
      if (!painter.canResolve(CLUMP.diameterM)) return
      divideRange(y, CLUMP.spacingM).forEach((row, rowIndex) => {
        for (const column of divideRange(x, CLUMP.spacingM)) {
          const clumpX = interpolateRange(column, rowIndex % 2 === 0 ? 0.3 : 0.7)
          drawSphere(
            painter,
            [clumpX, interpolateRange(row, 0.5), maxZ],
            CLUMP.diameterM,
            getShade(color, 0.4),
          )
        }
      })
    }),
  ]
})

/** A floor or roof assembly is a design rather than an object, so it only tints its underside. */
export const assemblyShape = defineShape((draft) => [
  createAreaOutline(draft, getElevationRange(draft).minZ),
])

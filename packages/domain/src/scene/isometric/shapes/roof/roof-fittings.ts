import { getCenter, getCrossAxis } from "../../../../geometry"
import { getBodySize, getElevationRange } from "../../../../project"
import { createCenteredRange, expandRange, getIntervalRange, mixColors } from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  createSheet,
  drawBoxes,
  getItemColor,
  getShade,
  LAYERS,
  MATERIAL_COLORS,
  type Part,
  type Sign,
} from "../../drawing"
import { CLADDING_FACE_M, type Gable, getRoofHeightM, getRuns, type Run } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { createTubePart, type Tube } from "../services/tube"
import { createRunPart } from "../structure/block"
import {
  addOverhang,
  createRoofPart,
  createSkirt,
  createSlope,
  EAVES_OVERHANG_M,
  findGable,
  getRoofCourse,
  ROOF_REACH_M,
  splitAtRidge,
} from "./roof-parts"

const GUTTER = { dropM: 0.04, depthM: 0.11, lipM: 0.025 }
const DOWNSPOUT = { widthM: 0.09, cornerDistanceM: 0.22 }
const RIDGE_VENT_HEIGHT_M = 0.06
/** Share of shingle colour in the ridge vent's cap. */
const RIDGE_CAP_SHINGLE_RATIO = 0.92
const VENT_PROJECTION_M = 0.45

function createEavesGutterParts(run: Run, gable: Gable, side: Sign, color: string): Part[] {
  const { x } = addOverhang({ gable, x: getIntervalRange(run), y: [0, 0] })
  const eaveM = gable.halfSpanM + EAVES_OVERHANG_M
  const y = createCenteredRange(side * (eaveM + run.widthM / 2), run.widthM)
  const topM = getRoofHeightM(gable, eaveM) - GUTTER.dropM
  const trough = createRoofPart(gable, LAYERS.roofTrim, (painter) => {
    drawBoxes(painter, [createRangeBox(x, y, [topM - GUTTER.depthM, topM])], color)
    painter.fillPolygon(
      createSheet(expandRange(x, -GUTTER.lipM), expandRange(y, -GUTTER.lipM), topM),
      getShade(color, -0.45),
    )
  })
  const wallFrame = createAxisFrame(run.axis, gable.ridgeOffsetM + side * gable.halfSpanM, side)
  const downspouts = expandRange(x, -DOWNSPOUT.cornerDistanceM - EAVES_OVERHANG_M / 2).map(
    (positionM) => {
      const box = createRangeBox(
        createCenteredRange(positionM, DOWNSPOUT.widthM),
        [CLADDING_FACE_M, CLADDING_FACE_M + DOWNSPOUT.widthM],
        [0, gable.plateLevelM],
      )
      return createPart(wallFrame, box, LAYERS.opening, (painter) =>
        drawBoxes(painter, [box], color),
      )
    },
  )
  return [{ ...trough, outward: wallFrame.yAxis }, ...downspouts]
}

/** A gutter that runs along a roof's edge hangs on its eaves and has a downspout at each end. */
export const gutterShape = defineContextualShape(findGable, (draft, gable) => {
  const color = getItemColor(draft.itemId)
  const { minZ, maxZ } = getElevationRange(draft)
  return getRuns(draft).flatMap((run) => {
    if (gable?.ridgeAxis === run.axis) {
      const distanceM = run.offsetM - gable.ridgeOffsetM
      const isAtEaves = Math.abs(Math.abs(distanceM) - gable.halfSpanM) <= ROOF_REACH_M
      if (isAtEaves) return createEavesGutterParts(run, gable, distanceM > 0 ? 1 : -1, color)
    }
    return [createRunPart(run, [minZ, maxZ], LAYERS.opening, color)]
  })
})

export const ridgeVentShape = defineContextualShape(findGable, (draft, gable) => {
  const color = getItemColor(draft.itemId)
  const { minZ, maxZ } = getElevationRange(draft)
  return getRuns(draft).map((run) => {
    if (!gable) return createRunPart(run, [minZ, maxZ], LAYERS.opening, color)
    const width = createCenteredRange(run.offsetM, run.widthM)
    const [x, span] =
      run.axis === gable.ridgeAxis ? [getIntervalRange(run), width] : [width, getIntervalRange(run)]
    const slopes = splitAtRidge([span[0] - gable.ridgeOffsetM, span[1] - gable.ridgeOffsetM])
    return createRoofPart(gable, LAYERS.roofTrim, (painter) => {
      const capColor = painter.view.isCloseUp
        ? color
        : mixColors(color, MATERIAL_COLORS.asphalt, RIDGE_CAP_SHINGLE_RATIO)
      for (const edgeY of slopes.flat()) {
        painter.fillPolygon(
          createSkirt(getRoofCourse(gable, x, edgeY, RIDGE_VENT_HEIGHT_M), RIDGE_VENT_HEIGHT_M),
          getShade(capColor, -0.4),
        )
      }
      for (const slope of slopes)
        painter.fillPolygon(createSlope(gable, x, slope, RIDGE_VENT_HEIGHT_M), capColor)
    })
  })
})

/** A pipe through the attic and a stub above the roof. */
export const roofVentShape = defineContextualShape(findGable, (draft, gable) => {
  const center = getCenter(draft)
  const { minZ, maxZ } = getElevationRange(draft)
  const style = { diameterM: getBodySize(draft).widthM, color: getItemColor(draft.itemId) }
  const createTube = (startZ: number, endZ: number): Tube => ({
    ...style,
    start: [center.x, center.y, startZ],
    end: [center.x, center.y, endZ],
  })
  if (!gable) return [createTubePart(createTube(minZ, maxZ))]
  const heightM = getRoofHeightM(gable, center[getCrossAxis(gable.ridgeAxis)] - gable.ridgeOffsetM)
  const roofZ = gable.plateLevelM + heightM
  const stub = createTubePart(createTube(roofZ, roofZ + VENT_PROJECTION_M))
  return [
    createTubePart(createTube(minZ, minZ + heightM)),
    {
      ...createRoofPart(gable, LAYERS.roofPenetration, stub.drawContent),
      frame: stub.frame,
      extent: stub.box,
    },
  ]
})

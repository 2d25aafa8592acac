import { getElevationRange } from "../../../../project"
import {
  createCenteredRange,
  divideRange,
  expandRange,
  getIntervalRange,
  getRangeEnd,
  interpolateRange,
  type Range,
} from "../../../common"
import {
  createAxisFrame,
  createPanel,
  createPart,
  createRangeBox,
  drawBoxes,
  getItemColor,
  getShade,
  LAYERS,
  type Painter,
} from "../../drawing"
import { getRuns } from "../../layout"
import { defineShape } from "../define-shape"

const COUNTERTOP = { thicknessM: 0.05, overhangM: 0.02, color: "#45474d" }
const DOOR = { widthM: 0.5, gapM: 0.04, z: [0.12, 0.62] as const }
const DRAWER_Z: Range = [0.66, 0.81]
const HANDLE = { lengthM: 0.14, widthM: 0.018, heightsM: [0.56, 0.735] }

function drawFronts(painter: Painter, x: Range, y: number, color: string): void {
  const units = divideRange(x, DOOR.widthM, DOOR.gapM)
  const frontColor = getShade(painter.getFaceColor(color, "y"), 0.3)
  for (const unit of units) {
    painter.fillPolygon(createPanel(unit, y, DOOR.z), frontColor)
    painter.fillPolygon(createPanel(unit, y, DRAWER_Z), frontColor)
  }
  for (const unit of painter.canResolve(HANDLE.lengthM / 2) ? units : []) {
    const handle = createCenteredRange(interpolateRange(unit, 0.5), HANDLE.lengthM)
    for (const z of HANDLE.heightsM)
      painter.strokeLine(
        [
          [handle[0], y, z],
          [handle[1], y, z],
        ],
        COUNTERTOP.color,
        HANDLE.widthM,
      )
  }
}

export const cabinetShape = defineShape((draft) => {
  const { minZ, maxZ } = getElevationRange(draft)
  const heightM = maxZ - minZ
  const color = getItemColor(draft.itemId)
  return getRuns(draft).map((run) => {
    const x = getIntervalRange(run)
    const y = createCenteredRange(0, run.widthM)
    const carcassY = expandRange(y, -COUNTERTOP.overhangM)
    const carcassTopM = heightM - COUNTERTOP.thicknessM
    return createPart(
      createAxisFrame(run.axis, run.offsetM, 1, minZ),
      createRangeBox(x, y, [0, heightM]),
      LAYERS.cabinet,
      (painter) => {
        drawBoxes(painter, [createRangeBox(x, carcassY, [0, carcassTopM])], color)
        if (painter.canResolve(DOOR.widthM / 2))
          drawFronts(painter, x, getRangeEnd(carcassY, painter.toCamera.y), color)
        drawBoxes(painter, [createRangeBox(x, y, [carcassTopM, heightM])], COUNTERTOP.color)
      },
    )
  })
})

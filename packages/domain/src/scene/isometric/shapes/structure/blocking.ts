import { subtractIntervals } from "../../../../geometry"
import { getElevationRange } from "../../../../project"
import { createCenteredRange, getIntervalRange, mixColors } from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  drawFaces,
  getItemColor,
  LAYERS,
  MATERIAL_COLORS,
} from "../../drawing"
import { defineContextualShape } from "../define-shape"
import { listStudBays } from "./lumber"
import { readFramedRuns, SOLID_STUD_DETAIL_M } from "./stud-wall"

/** Share of lumber colour in blocking, which otherwise takes its discipline's colour. */
const BLOCKING_LUMBER_RATIO = 0.75

/** A row of blocks between studs, which stops at openings. */
export const blockingShape = defineContextualShape(readFramedRuns, (draft, runs) => {
  const { minZ, maxZ } = getElevationRange(draft)
  const color = mixColors(
    getItemColor(draft.itemId),
    MATERIAL_COLORS.treatedLumber,
    BLOCKING_LUMBER_RATIO,
  )
  return runs.map((run) => {
    const y = createCenteredRange(0, run.widthM)
    const box = createRangeBox(getIntervalRange(run), y, [minZ, maxZ])
    return createPart(createAxisFrame(run.axis, run.offsetM), box, LAYERS.blocking, (painter) => {
      const rows = subtractIntervals(run, run.holes).map(getIntervalRange)
      const bays = painter.canResolve(SOLID_STUD_DETAIL_M)
        ? rows.flatMap((row) => listStudBays(painter, row))
        : rows
      const blocks = bays.map((bay) => createRangeBox(bay, y, [minZ, maxZ]))
      drawFaces(painter, blocks, "z", color)
      drawFaces(painter, blocks, "y", color)
    })
  })
})

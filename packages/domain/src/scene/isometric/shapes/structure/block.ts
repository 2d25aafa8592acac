import {
  type Box,
  createBox,
  EPSILON_M,
  FLOOR_DEPTH_M,
  getFloorLevelM,
  getRectangleDistance,
} from "../../../../geometry"
import { type ComponentDraft, getElevationRange, getStoredInput } from "../../../../project"
import {
  createCenteredRange,
  divideRange,
  getIntervalRange,
  interpolateRange,
  type Range,
} from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  drawBoxes,
  type Frame,
  getItemColor,
  HOUSE_FRAME,
  LAYERS,
  type Part,
} from "../../drawing"
import {
  FOUNDATION_TOP_M,
  getRuns,
  type HouseLayout,
  joinRun,
  JUNCTION_TOLERANCE_M,
  type Run,
} from "../../layout"
import { defineContextualShape, defineShape } from "../define-shape"
import { splitAtFloors } from "../split-at-floors"
import { LUMBER_THICKNESS_M } from "./lumber"

/** A slab has no joists on it, so it is drawn up to the sill plates under the first floor's walls. */
const SLAB_TOP_M = getFloorLevelM(1) - LUMBER_THICKNESS_M
const POST_EMBEDMENT_M = 0.1
const FASTENER_WIDTH_M = 0.03

export function createBoxPart(frame: Frame, box: Box, layer: number, color: string): Part {
  return createPart(frame, box, layer, (painter) => drawBoxes(painter, [box], color))
}

export function createRunPart(run: Run, z: Range, layer: number, color: string): Part {
  const box = createRangeBox(getIntervalRange(run), createCenteredRange(0, run.widthM), z)
  return createBoxPart(createAxisFrame(run.axis, run.offsetM), box, layer, color)
}

/** The item's elevations. One that rests on the foundation is raised onto an adjacent slab. */
function readElevations(draft: ComponentDraft, layout: HouseLayout): Range {
  const { minZ, maxZ } = getElevationRange(draft)
  const isOnSlab =
    Math.abs(minZ - FOUNDATION_TOP_M) < EPSILON_M &&
    layout
      .getRectangles("slab", 1)
      .some((slab) => getRectangleDistance(slab, draft) <= JUNCTION_TOLERANCE_M)
  const liftM = isOnSlab ? SLAB_TOP_M - FOUNDATION_TOP_M : 0
  return [minZ + liftM, maxZ + liftM]
}

function createPointPart(draft: ComponentDraft, z: Range): Part {
  return createBoxPart(
    HOUSE_FRAME,
    createBox(draft, z[0], z[1]),
    LAYERS.framing,
    getItemColor(draft.itemId),
  )
}

/** Each length of a post sorts as if it stopped under the floor cavity, so its beam covers its top. */
export const postShape = defineShape((draft) => {
  const { minZ, maxZ } = getElevationRange(draft)
  return splitAtFloors([minZ, maxZ]).map((z, index) => {
    const cavityUndersideM = getFloorLevelM(draft.storey + index) - FLOOR_DEPTH_M
    const part = createPointPart(draft, [z[0], Math.min(z[1], cavityUndersideM + POST_EMBEDMENT_M)])
    return { ...part, box: { ...part.box, maxZ: cavityUndersideM } }
  })
})

/** Solid concrete, gravel or timber: footings, foundation walls, plates and beams. */
export const blockShape = defineContextualShape(
  (draft, layout) => ({
    z: readElevations(draft, layout),
    runs: getRuns(draft).flatMap((run) =>
      joinRun(run, layout.getItemRuns(draft.itemId, draft.storey)).map((interval) => ({
        ...run,
        ...interval,
      })),
    ),
  }),
  (draft, { z, runs }) =>
    draft.path
      ? runs.map((run) => createRunPart(run, z, LAYERS.framing, getItemColor(draft.itemId)))
      : [createPointPart(draft, z)],
)

export const slabShape = defineShape((draft) => [
  createPointPart(draft, [getElevationRange(draft).minZ, SLAB_TOP_M]),
])

/** A row of bolts or ties. It sorts as a line along its base, so that framing on top hides it. */
export const fastenersShape = defineContextualShape(readElevations, (draft, z) =>
  getRuns(draft).map((run) => {
    const x = getIntervalRange(run)
    const box = createRangeBox(x, createCenteredRange(0, run.widthM), [
      z[0],
      z[0] + FASTENER_WIDTH_M,
    ])
    return createPart(createAxisFrame(run.axis, run.offsetM), box, LAYERS.service, (painter) => {
      const width = painter.getLineWidth(FASTENER_WIDTH_M, 0.9)
      for (const cell of divideRange(
        x,
        painter.getDrawnSpacing(getStoredInput(draft, "spacingM")),
      )) {
        const positionM = interpolateRange(cell, 0.5)
        painter.strokeLine(
          [
            [positionM, 0, z[0]],
            [positionM, 0, z[1]],
          ],
          getItemColor(draft.itemId),
          width,
        )
      }
    })
  }),
)

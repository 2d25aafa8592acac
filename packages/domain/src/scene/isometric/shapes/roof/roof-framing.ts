import { createBox } from "../../../../geometry"
import { type ComponentDraft, getBodySize, getStoredInput } from "../../../../project"
import { createCenteredRange, distributePositions, interpolateRange } from "../../../common"
import { getItemColor, getShade, LAYERS, type Painter, type Vector3 } from "../../drawing"
import { getRoofHeightM } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { LUMBER_THICKNESS_M } from "../structure/lumber"
import {
  addOverhang,
  createRoofPart,
  createSkirt,
  createSlope,
  getRoofCourse,
  getRoofProfile,
  readRoofPatches,
  type RoofPatch,
  splitAtRidge,
} from "./roof-parts"

/** Trusses overlap each other on screen, so they need more room than studs to stay legible. */
const MEMBER_SPARSENESS = 3
const CHORD_DEPTH_M = 0.12
const WEB_DETAIL_M = 1
const WEB_WIDTH_M = 0.06
/** Positions along the span where the webs meet the top and the bottom chord in turn. */
const FINK_WEB_NODES = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4]
/** The same for a truss that covers only part of the roof's span and so has end posts. */
const WARREN_WEB_NODES = [0, 1 / 4, 1 / 2, 3 / 4, 1]

function listMemberPositions(painter: Painter, draft: ComponentDraft, patch: RoofPatch): number[] {
  return distributePositions(
    patch.x,
    painter.getDrawnSpacing(getStoredInput(draft, "spacingM"), MEMBER_SPARSENESS),
  )
}

/** Draws rafters or top chords: first the side of each, then the top of each. */
function drawSlopedMembers(
  painter: Painter,
  draft: ComponentDraft,
  patch: RoofPatch,
  depthM: number,
): void {
  const { gable, y } = addOverhang(patch)
  const color = getItemColor(draft.itemId)
  const thicknessM = painter.getLineWidth(LUMBER_THICKNESS_M, 1.1)
  const positions = listMemberPositions(painter, draft, patch)
  const sideColor = getShade(color, -0.04)
  const topColor = getShade(color, 0.32)
  for (const x of positions) {
    const sideX = x + (painter.toCamera.x * thicknessM) / 2
    painter.fillPolygon(createSkirt(getRoofProfile(gable, sideX, y), depthM), sideColor)
  }
  for (const x of positions) {
    for (const slope of splitAtRidge(y)) {
      painter.fillPolygon(createSlope(gable, createCenteredRange(x, thicknessM), slope), topColor)
    }
  }
}

function listWebVertices({ gable, y }: RoofPatch, x: number): Vector3[] {
  const isFullSpan = y[1] - y[0] > 2 * gable.halfSpanM - CHORD_DEPTH_M
  const vertices = (isFullSpan ? FINK_WEB_NODES : WARREN_WEB_NODES).map((ratio, index): Vector3 => {
    const nodeY = interpolateRange(y, ratio)
    return [
      x,
      nodeY,
      index % 2 === 0 ? getRoofHeightM(gable, nodeY) - CHORD_DEPTH_M : CHORD_DEPTH_M / 2,
    ]
  })
  return isFullSpan ? vertices : [[x, y[0], 0], ...vertices, [x, y[1], 0]]
}

/** The bottom chords are a part of their own, so that services in the attic lie on top of them. */
export const trussShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.flatMap((patch) => {
    const { gable, y } = patch
    const color = getItemColor(draft.itemId)
    const bottomChords = createRoofPart(gable, LAYERS.framing, (painter) => {
      const chordColor = getShade(color, -0.26)
      const width = painter.getLineWidth(CHORD_DEPTH_M * 0.8, 0.7)
      for (const x of listMemberPositions(painter, draft, patch)) {
        painter.strokeLine(
          [
            [x, y[0], CHORD_DEPTH_M / 2],
            [x, y[1], CHORD_DEPTH_M / 2],
          ],
          chordColor,
          width,
        )
      }
    })
    const websAndTopChords = createRoofPart(gable, LAYERS.roofFraming, (painter) => {
      const webColor = getShade(color, -0.12)
      for (const x of painter.canResolve(WEB_DETAIL_M)
        ? listMemberPositions(painter, draft, patch)
        : []) {
        painter.strokeLine(
          listWebVertices(patch, x),
          webColor,
          painter.getLineWidth(WEB_WIDTH_M, 0.8),
        )
      }
      drawSlopedMembers(painter, draft, patch, CHORD_DEPTH_M)
    })
    const box = createBox(draft, gable.plateLevelM, gable.plateLevelM + CHORD_DEPTH_M)
    return [{ ...bottomChords, box, extent: box }, websAndTopChords]
  }),
)

export const raftersShape = defineContextualShape(readRoofPatches, (draft, patches) =>
  patches.map((patch) =>
    createRoofPart(patch.gable, LAYERS.roofFraming, (painter) => {
      const { heightM } = getBodySize(draft)
      if (patch.y[0] <= 0 && patch.y[1] >= 0) {
        const ridgeBoard = createSkirt(getRoofCourse(patch.gable, patch.x, 0), heightM)
        painter.fillPolygon(ridgeBoard, painter.getFaceColor(getItemColor(draft.itemId), "y"))
      }
      drawSlopedMembers(painter, draft, patch, heightM)
    }),
  ),
)

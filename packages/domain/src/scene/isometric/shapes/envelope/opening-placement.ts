import { getFloorLevelM, type StraightRun } from "../../../../geometry"
import { type ComponentDraft, getElevationRange } from "../../../../project"
import { getIntervalRange, getRangeEnd, type Range } from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  type Frame,
  LAYERS,
  type Painter,
  type Part,
  type Sign,
} from "../../drawing"
import { findOpeningWall, getOpeningRun, getWallFaceM, type HouseLayout } from "../../layout"
import type { FacadePlane } from "./facades"

export const CASING_WIDTH_M = 0.08
/** How far a casing stands out from the wall's finished face. */
const CASING_PROJECTION_M = 0.02

export interface OpeningPlacement extends StraightRun {
  readonly outwardSide: Sign
  /** The inner and outer casing planes, measured outward from the wall's centre line. */
  readonly faces: Range
}

export function readOpeningPlacement(draft: ComponentDraft, layout: HouseLayout): OpeningPlacement {
  const wall = findOpeningWall(draft, layout.getWalls(draft.storey))
  const run = getOpeningRun(draft, wall)

  const outwardSide = wall?.outwardSide ?? layout.getOutwardSide(run, draft.storey)
  const getFaceM = (side: number): number =>
    (wall ? getWallFaceM(wall, side) : 0) + CASING_PROJECTION_M
  return { ...run, outwardSide, faces: [-getFaceM(-outwardSide), getFaceM(outwardSide)] }
}

/** One plane on each face of the wall. Only the one that faces the camera is drawn. */
export function createOpeningParts(
  draft: ComponentDraft,
  placement: OpeningPlacement,
  drawContent: (painter: Painter, plane: FacadePlane) => void,
): Part[] {
  const floorM = getFloorLevelM(draft.storey)
  const { minZ, maxZ } = getElevationRange(draft)
  const x = getIntervalRange(placement)
  const z: Range = [minZ - floorM, maxZ - floorM]
  const frame = getOpeningFrame(draft, placement)
  return ([1, -1] as const).map((side) => {
    const y = getRangeEnd(placement.faces, side)
    return createPart(frame, createRangeBox(x, [y, y], z), LAYERS.opening, (painter) => {
      if (painter.toCamera.y === side) drawContent(painter, { x, y, z })
    })
  })
}

export function getOpeningFrame(draft: ComponentDraft, placement: OpeningPlacement): Frame {
  return createAxisFrame(
    placement.axis,
    placement.offsetM,
    placement.outwardSide,
    getFloorLevelM(draft.storey),
  )
}

import { hasTrait } from "../../../../catalog"
import {
  type Box,
  getFloorLevelM,
  type Interval,
  isNearInterval,
  subtractIntervals,
} from "../../../../geometry"
import { type ComponentDraft, getBodySize, getStoredInput } from "../../../../project"
import {
  createCenteredRange,
  expandRange,
  getIntervalRange,
  listMultiples,
  type Range,
} from "../../../common"
import {
  createAxisFrame,
  createPart,
  createRangeBox,
  drawFaces,
  getItemColor,
  getShade,
  LAYERS,
  type Painter,
  type Sign,
} from "../../drawing"
import { findHoles, getRuns, type HouseLayout, joinRun, type Opening, type Run } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { getDrawnThickness } from "./lumber"

/** Below this resolved size a stud is one line instead of a lit box. */
export const SOLID_STUD_DETAIL_M = 0.25
/** Below this resolved size a wall has no openings. */
const HOLE_DETAIL_M = 0.5
/** Walls behind the two nearest are darker and sparser, which gives the frame its depth. */
const BACKGROUND_SHADE = -0.2
const INTERIOR_SPARSENESS = 2

interface FramedRun extends Run {
  readonly outwardSide: Sign
  readonly holes: readonly Opening[]
}

interface WallFraming {
  readonly bottomPlates: readonly Box[]
  readonly studs: readonly Box[]
  /** Top plates, sills and the heads of openings. */
  readonly rails: readonly Box[]
}

/** The stretches of a line item inside stud walls, jointed at corners, with their holes. */
export function readFramedRuns(draft: ComponentDraft, layout: HouseLayout): FramedRun[] {
  const isExterior = hasTrait(draft.itemId, "exteriorWall") || !hasTrait(draft.itemId, "wall")
  return getRuns(draft).flatMap((run) =>
    joinRun(run, layout.getWalls(draft.storey)).map((interval) => {
      const piece = { ...run, ...interval }
      const outwardSide = layout.getOutwardSide(run, draft.storey)
      return {
        ...piece,
        outwardSide,
        holes: findHoles(piece, layout.getOpenings(draft.storey), isExterior),
      }
    }),
  )
}

function listFraming(
  run: FramedRun,
  heightM: number,
  spacingM: number,
  thicknessM: number,
): WallFraming {
  const y = createCenteredRange(0, run.widthM)
  const studTopM = heightM - 2 * thicknessM
  const createStud = (positionM: number, z: Range): Box =>
    createRangeBox(createCenteredRange(positionM, thicknessM), y, z)
  const createRail = (interval: Interval, z: Range): Box =>
    createRangeBox(getIntervalRange(interval), y, z)

  const ends = expandRange(getIntervalRange(run), -thicknessM / 2)
  const jambs = run.holes.flatMap((hole) => expandRange(getIntervalRange(hole), thicknessM / 2))
  const studs = [...ends, ...jambs].map((positionM) =>
    createStud(positionM, [thicknessM, studTopM]),
  )
  for (const positionM of listMultiples(expandRange(ends, -run.widthM), spacingM)) {
    const hole = run.holes.find((candidate) =>
      isNearInterval(positionM, candidate, thicknessM + run.widthM),
    )
    if (!hole) {
      studs.push(createStud(positionM, [thicknessM, studTopM]))
    } else if (isNearInterval(positionM, hole, -thicknessM)) {
      studs.push(createStud(positionM, [hole.headM + thicknessM, studTopM]))
      if (hole.sillM > thicknessM)
        studs.push(createStud(positionM, [thicknessM, hole.sillM - thicknessM]))
    }
  }

  const windows = run.holes.filter((hole) => hole.sillM > thicknessM)
  const doorways = run.holes.filter((hole) => hole.sillM <= thicknessM)
  return {
    bottomPlates: subtractIntervals(run, doorways).map((interval) =>
      createRail(interval, [0, thicknessM]),
    ),
    studs,
    rails: [
      createRail(run, [studTopM, heightM]),
      ...windows.map((hole) => createRail(hole, [hole.sillM - thicknessM, hole.sillM])),
      ...run.holes.map((hole) => createRail(hole, [hole.headM, hole.headM + thicknessM])),
    ],
  }
}

function drawSolidFraming(
  painter: Painter,
  { bottomPlates, studs, rails }: WallFraming,
  color: string,
): void {
  const members = [...studs, ...rails]
  const cutStuds = studs.filter((stud) => stud.maxZ > painter.clip.maxZ)
  drawFaces(painter, bottomPlates, "z", color)
  drawFaces(painter, [...bottomPlates, ...studs, ...rails.slice(0, 1)], "x", color)
  drawFaces(painter, [...rails, ...cutStuds], "z", color)
  drawFaces(painter, [...bottomPlates, ...members], "y", color)
}

function drawLineFraming(
  painter: Painter,
  { bottomPlates, studs, rails }: WallFraming,
  color: string,
): void {
  const width = painter.getLineWidth(0, 0.9)
  const studColor = painter.getFaceColor(color, "y")
  const railColor = painter.getFaceColor(color, "z")
  for (const { minX, minZ, maxZ } of studs)
    painter.strokeLine(
      [
        [minX, 0, minZ],
        [minX, 0, maxZ],
      ],
      studColor,
      width,
    )
  for (const { minX, maxX, maxZ } of [...bottomPlates, ...rails])
    painter.strokeLine(
      [
        [minX, 0, maxZ],
        [maxX, 0, maxZ],
      ],
      railColor,
      width,
    )
}

export const studWallShape = defineContextualShape(readFramedRuns, (draft, runs) => {
  const { heightM } = getBodySize(draft)
  const isExterior = hasTrait(draft.itemId, "exteriorWall")
  return runs.map((run) => {
    const frame = createAxisFrame(run.axis, run.offsetM, 1, getFloorLevelM(draft.storey))
    const box = createRangeBox(getIntervalRange(run), createCenteredRange(0, run.widthM), [
      0,
      heightM,
    ])
    return createPart(frame, box, LAYERS.framing, (painter) => {
      const isForeground = isExterior && painter.toCamera.y === run.outwardSide
      const color = getShade(
        getItemColor(draft.itemId),
        isForeground || painter.view.isCloseUp ? 0 : BACKGROUND_SHADE,
      )
      const spacingM = painter.getDrawnSpacing(
        getStoredInput(draft, "spacingM"),
        isExterior ? 1 : INTERIOR_SPARSENESS,
      )
      const isSolid = painter.canResolve(SOLID_STUD_DETAIL_M)
      const holes = painter.canResolve(HOLE_DETAIL_M) ? run.holes : []
      const framing = listFraming(
        { ...run, holes },
        heightM,
        spacingM,
        isSolid ? getDrawnThickness(painter) : 0,
      )
      const drawFraming = isSolid ? drawSolidFraming : drawLineFraming
      drawFraming(painter, framing, color)
    })
  })
})

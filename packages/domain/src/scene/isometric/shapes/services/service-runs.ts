import {
  type Box,
  EXCAVATION_LEVEL_M,
  getCenter,
  getPointDistance,
  getSegmentAxis,
} from "../../../../geometry"
import {
  type ComponentDraft,
  getBodySize,
  getComponentBoxes,
  getComponentSegments,
  getElevationRange,
  getSelectedOption,
  getVerticalZone,
} from "../../../../project"
import { getDuctSize } from "../../../../reference"
import {
  createPart,
  getItemColor,
  getShade,
  HOUSE_FRAME,
  LAYERS,
  MATERIAL_COLORS,
  type Part,
  type Vector3,
} from "../../drawing"
import { defineContextualShape, defineShape } from "../define-shape"
import { splitAtFloors } from "../split-at-floors"
import { createBoxPart } from "../structure/block"
import { readPenetrations, splitAtPenetration } from "./penetrations"
import { createTubePart, getTubeBox, type Tube } from "./tube"

const CABLE = { widthM: 0.02, minimumWidthPt: 0.7 }
const UTILITY_TRENCH_COLOR = getShade(MATERIAL_COLORS.soil, -0.45)

/** The straight lengths of a line or riser. */
export function listTubes(draft: ComponentDraft): Tube[] {
  const { minZ, maxZ } = getElevationRange(draft)
  const style = { diameterM: getBodySize(draft).widthM, color: getItemColor(draft.itemId) }
  if (!draft.path) {
    const { x, y } = getCenter(draft)
    return splitAtFloors([minZ, maxZ]).map((z) => ({
      ...style,
      start: [x, y, z[0]],
      end: [x, y, z[1]],
    }))
  }
  const centerZ = (minZ + maxZ) / 2
  return getComponentSegments(draft).map((segment, index, segments) => {
    const start: Vector3 = [
      segment.start.x,
      segment.start.y,
      centerZ + (segment.start.elevationM ?? 0),
    ]
    const end: Vector3 = [segment.end.x, segment.end.y, centerZ + (segment.end.elevationM ?? 0)]
    return {
      ...style,
      start,
      end,
      elbows: [start, end].slice(index === 0 ? 1 : 0, index === segments.length - 1 ? 1 : 2),
    }
  })
}

/** The wall of the trench above a buried pipe, which shows that the pipe is below the surface. */
function createUtilityTrench(tube: Tube): Part {
  const { start, end } = tube
  return createPart(HOUSE_FRAME, { ...getTubeBox(tube), maxZ: 0 }, LAYERS.marking, (painter) =>
    painter.fillPolygon(
      [start, end, [end[0], end[1], 0], [start[0], start[1], 0]],
      UTILITY_TRENCH_COLOR,
    ),
  )
}

export const pipeShape = defineContextualShape(readPenetrations, (draft, walls) => {
  const tubes = listTubes(draft)
  const trenches = getVerticalZone(draft) === "underground" ? tubes.map(createUtilityTrench) : []
  return [...trenches, ...tubes.flatMap((tube) => splitAtPenetration(tube, walls, createTubePart))]
})

/** Only the top of a ground rod is drawn, since the rest would pierce the site block. */
export const rodShape = defineShape((draft) =>
  listTubes(draft).map((tube) =>
    createTubePart({ ...tube, start: [tube.start[0], tube.start[1], EXCAVATION_LEVEL_M] }),
  ),
)

function createCablePart(tube: Tube): Part {
  return createPart(HOUSE_FRAME, getTubeBox(tube), LAYERS.service, (painter) =>
    painter.strokeLine(
      [tube.start, tube.end],
      tube.color,
      painter.getLineWidth(CABLE.widthM, CABLE.minimumWidthPt),
    ),
  )
}

export const cableShape = defineContextualShape(readPenetrations, (draft, walls) =>
  listTubes(draft).flatMap((tube) => splitAtPenetration(tube, walls, createCablePart)),
)

/** One box per length of a rectangular duct. At a bend, the earlier length takes the corner. */
function listDuctBoxes(draft: ComponentDraft): Box[] {
  const boxes = getComponentBoxes(draft)
  if (!draft.path)
    return boxes.flatMap((box) =>
      splitAtFloors([box.minZ, box.maxZ]).map(([minZ, maxZ]) => ({ ...box, minZ, maxZ })),
    )
  const halfWidthM = getBodySize(draft).widthM / 2
  const segments = getComponentSegments(draft)
  const isLevel = (index: number): boolean => {
    const segment = segments[index]
    return segment !== undefined && getPointDistance(segment.start, segment.end) > 0
  }
  return boxes.map((box, index) => {
    const segment = segments[index]
    if (!segment || !isLevel(index)) return box
    const axis = getSegmentAxis(segment)
    const stepM = Math.sign(segment.end[axis] - segment.start[axis]) * halfWidthM
    const startM = segment.start[axis] + (index > 0 ? stepM : 0)
    const bendM = isLevel(index + 1) ? stepM : -stepM
    const endM = segment.end[axis] + (index < segments.length - 1 ? bendM : 0)
    const [minM, maxM] = [Math.min(startM, endM), Math.max(startM, endM)]
    return axis === "x" ? { ...box, minX: minM, maxX: maxM } : { ...box, minY: minM, maxY: maxM }
  })
}

export function isRoundDuct(draft: ComponentDraft): boolean {
  return getDuctSize(getSelectedOption(draft, "ductSize")).shape === "round"
}

export const ductShape = defineShape((draft) =>
  isRoundDuct(draft)
    ? listTubes(draft).map(createTubePart)
    : listDuctBoxes(draft).map((box) =>
        createBoxPart(HOUSE_FRAME, box, LAYERS.service, getItemColor(draft.itemId)),
      ),
)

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
import { createTubePart, getLineColor, getTubeBox, type Tube } from "./tube"

const CABLE = { widthM: 0.02, minWidthPt: 1.2 }
const UTILITY_TRENCH_COLOR = getShade(MATERIAL_COLORS.soil, -0.45)

function splitUprightTube(tube: Tube): Tube[] {
  const [x, y, startZ] = tube.start
  const endZ = tube.end[2]
  if (x !== tube.end[0] || y !== tube.end[1]) return [tube]
  return splitAtFloors([Math.min(startZ, endZ), Math.max(startZ, endZ)]).map((z) => ({
    ...tube,
    start: [x, y, z[0]],
    end: [x, y, z[1]],
    elbows: tube.elbows?.filter((elbow) => z.includes(elbow[2])),
  }))
}

/** The straight lengths of a line or riser, from its start to its end. */
export function listStraightTubes(draft: ComponentDraft): Tube[] {
  const { minZ, maxZ } = getElevationRange(draft)
  const style = { diameterM: getBodySize(draft).widthM, color: getItemColor(draft.itemId) }
  if (!draft.path) {
    const { x, y } = getCenter(draft)
    return [{ ...style, start: [x, y, minZ], end: [x, y, maxZ] }]
  }
  const vertices = draft.path.map(({ x, y, elevationM = 0 }): Vector3 => [
    x,
    y,
    (minZ + maxZ) / 2 + elevationM,
  ])
  const bends = vertices.slice(1, -1)
  return vertices.flatMap((start, index) => {
    const end = vertices[index + 1]
    return end
      ? [{ ...style, start, end, elbows: [start, end].filter((vertex) => bends.includes(vertex)) }]
      : []
  })
}

function listTubes(draft: ComponentDraft): Tube[] {
  return listStraightTubes(draft).flatMap(splitUprightTube)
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
      getLineColor(tube.color, painter.view.theme),
      painter.getLineWidth(CABLE.widthM, CABLE.minWidthPt),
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

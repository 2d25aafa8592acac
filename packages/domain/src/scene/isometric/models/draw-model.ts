import type { Box, Point } from "../../../geometry"
import { distributePositions } from "../../common"
import {
  CONTACT_TOLERANCE_M,
  DIAMETER_SCALE,
  drawBoxes,
  drawCylinder,
  drawFaces,
  getArcStep,
  getLongestSideM,
  getShade,
  type Painter,
  type Vector3,
} from "../drawing"
import type { Decal, Model, Solid } from "./model-solids"
import { getToneColor } from "./tones"

const HOSE_HIGHLIGHT_RATIO = 0.6
/** A long edge stays visible when it is this many times thinner than the resolution. */
const EDGE_VISIBILITY_RATIO = 2

type GetFaceVertex = (across: number, up: number) => Vector3

function isBehind(first: Box, second: Box, toCamera: Point): boolean {
  const gapX = toCamera.x > 0 ? second.minX - first.maxX : first.minX - second.maxX
  const gapY = toCamera.y > 0 ? second.minY - first.maxY : first.minY - second.maxY
  return Math.max(gapX, gapY, second.minZ - first.maxZ) > -CONTACT_TOLERANCE_M
}

/** Back to front. A model has few solids, so each pass picks the first with none behind it. */
function sortSolids(solids: Model, toCamera: Point): Solid[] {
  const remaining = [...solids]
  const sorted: Solid[] = []
  const isRearmost = ({ box }: Solid): boolean =>
    !remaining.some(
      (other) => isBehind(other.box, box, toCamera) && !isBehind(box, other.box, toCamera),
    )
  while (remaining.length > 0)
    sorted.push(...remaining.splice(Math.max(0, remaining.findIndex(isRearmost)), 1))
  return sorted
}

function listPatchVertices(
  painter: Painter,
  { across, up, radiusM }: Decal & { type: "patch" },
  getFaceVertex: GetFaceVertex,
): Vector3[] {
  const cornerCenters = [
    { x: across[1] - radiusM, y: up[1] - radiusM },
    { x: across[0] + radiusM, y: up[1] - radiusM },
    { x: across[0] + radiusM, y: up[0] + radiusM },
    { x: across[1] - radiusM, y: up[0] + radiusM },
  ]
  const angles =
    radiusM > 0 ? distributePositions([0, Math.PI / 2], getArcStep(painter, 2 * radiusM)) : [0]
  return cornerCenters.flatMap(({ x, y }, quadrant) =>
    angles.map((angle) => {
      const turn = angle + (quadrant * Math.PI) / 2
      return getFaceVertex(x + radiusM * Math.cos(turn), y + radiusM * Math.sin(turn))
    }),
  )
}

function drawDecals(
  painter: Painter,
  decals: readonly Decal[],
  axis: "y" | "z",
  itemColor: string,
  getFaceVertex: GetFaceVertex,
): void {
  for (const decal of decals) {
    const sizeM =
      decal.type === "line"
        ? decal.widthM
        : Math.min(decal.across[1] - decal.across[0], decal.up[1] - decal.up[0])
    if (!painter.canResolve(sizeM)) continue
    const color = painter.getFaceColor(getToneColor(decal.tone, itemColor), axis)
    if (decal.type === "line")
      painter.strokeLine(
        decal.points.map((point) => getFaceVertex(...point)),
        color,
        decal.widthM,
      )
    else painter.fillPolygon(listPatchVertices(painter, decal, getFaceVertex), color)
  }
}

/** Omits the edges of a thin plate, each of which would cost an SVG node. */
function drawBlock(painter: Painter, box: Box, color: string): void {
  if (!painter.canResolve((box.maxZ - box.minZ) * EDGE_VISIBILITY_RATIO))
    drawFaces(painter, [box], "z", color)
  else if (!painter.canResolve((box.maxY - box.minY) * EDGE_VISIBILITY_RATIO))
    drawFaces(painter, [box], "y", color)
  else drawBoxes(painter, [box], color)
}

function drawSolid(painter: Painter, solid: Solid, color: string): void {
  switch (solid.type) {
    case "block":
      return drawBlock(painter, solid.box, color)
    case "cylinder":
      return drawCylinder(painter, solid.box, solid.axis, color, solid.taper)
    case "hose": {
      const width = solid.diameterM * DIAMETER_SCALE
      painter.strokeLine(solid.vertices, getShade(color, -0.25), width)
      if (painter.canResolve(width))
        painter.strokeLine(solid.vertices, getShade(color, 0.08), width * HOSE_HIGHLIGHT_RATIO)
    }
  }
}

export function drawModel(painter: Painter, model: Model, itemColor: string): void {
  const solids = model.filter((solid) => painter.canResolve(getLongestSideM(solid.box)))
  for (const solid of sortSolids(solids, painter.toCamera)) {
    const { box, front = [], top = [] } = solid
    drawSolid(painter, solid, getToneColor(solid.tone, itemColor))
    drawDecals(painter, top, "z", itemColor, (x, y) => [x, y, box.maxZ])
    if (painter.toCamera.y > 0)
      drawDecals(painter, front, "y", itemColor, (x, z) => [x, box.maxY, z])
  }
}

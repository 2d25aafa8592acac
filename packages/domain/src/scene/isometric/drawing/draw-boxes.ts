import type { Box } from "../../../geometry"
import type { Range } from "../../common"
import type { FaceAxis, Painter } from "./painter"
import type { Vector3 } from "./projection"

/** A vertical rectangle in the plane at local `y`. */
export function createPanel(x: Range, y: number, z: Range): Vector3[] {
  return [
    [x[0], y, z[0]],
    [x[1], y, z[0]],
    [x[1], y, z[1]],
    [x[0], y, z[1]],
  ]
}

/** A vertical rectangle in the plane at local `x`. */
function createEndPanel(x: number, y: Range, z: Range): Vector3[] {
  return [
    [x, y[0], z[0]],
    [x, y[1], z[0]],
    [x, y[1], z[1]],
    [x, y[0], z[1]],
  ]
}

/** A horizontal rectangle at elevation `z`. */
export function createSheet(x: Range, y: Range, z: number): Vector3[] {
  return [
    [x[0], y[0], z],
    [x[1], y[0], z],
    [x[1], y[1], z],
    [x[0], y[1], z],
  ]
}

export function closeOutline(vertices: readonly Vector3[]): Vector3[] {
  return [...vertices, ...vertices.slice(0, 1)]
}

/** The face of `box` that is perpendicular to `axis` and turned toward the camera. */
export function getVisibleFace({ toCamera, clip }: Painter, box: Box, axis: FaceAxis): Vector3[] {
  const { minX, minY, minZ, maxX, maxY, maxZ } = box
  switch (axis) {
    case "x":
      return createEndPanel(toCamera.x > 0 ? maxX : minX, [minY, maxY], [minZ, maxZ])
    case "y":
      return createPanel([minX, maxX], toCamera.y > 0 ? maxY : minY, [minZ, maxZ])
    case "z":
      return createSheet([minX, maxX], [minY, maxY], Math.max(minZ, Math.min(maxZ, clip.maxZ)))
  }
}

export function drawFaces(
  painter: Painter,
  boxes: readonly Box[],
  axis: FaceAxis,
  color: string,
  opacity = 1,
): void {
  const faceColor = painter.getFaceColor(color, axis)
  for (const box of boxes) {
    painter.fillPolygon(getVisibleFace(painter, box, axis), faceColor, opacity)
  }
}

/** Draws lit boxes as three marks. The boxes must not hide each other. */
export function drawBoxes(
  painter: Painter,
  boxes: readonly Box[],
  color: string,
  opacity = 1,
): void {
  drawFaces(painter, boxes, "x", color, opacity)
  drawFaces(painter, boxes, "z", color, opacity)
  drawFaces(painter, boxes, "y", color, opacity)
}

import type { Box, Point, Rectangle } from "../../../geometry"
import type { HouseSettings } from "../../../project"
import type { Rotation } from "../../types"

export type Vector3 = readonly [x: number, y: number, z: number]

export type FootprintSize = Pick<HouseSettings, "widthM" | "depthM">

export const COS_30 = Math.sqrt(3) / 2

/** Scene units per metre across the line of sight, which sets the width of pipes and spheres. */
export const DIAMETER_SCALE = Math.sqrt(1.5)

/** Turns a plan direction into view space, in which the camera is always toward +x, +y and +z. */
export function rotateDirection({ x, y }: Point, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y }
    case 1:
      return { x: y, y: -x }
    case 2:
      return { x: -x, y: -y }
    case 3:
      return { x: -y, y: x }
  }
}

/** Turns a plan position into view space, whose origin is the footprint's farthest corner. */
export function rotatePoint(point: Point, size: FootprintSize, rotation: Rotation): Point {
  const x = rotation === 1 || rotation === 2 ? point.x - size.widthM : point.x
  const y = rotation >= 2 ? point.y - size.depthM : point.y
  return rotateDirection({ x, y }, rotation)
}

export function createBoxBetween(first: Point, second: Point, minZ: number, maxZ: number): Box {
  return {
    minX: Math.min(first.x, second.x),
    minY: Math.min(first.y, second.y),
    minZ,
    maxX: Math.max(first.x, second.x),
    maxY: Math.max(first.y, second.y),
    maxZ,
  }
}

export function rotateBox(box: Box, size: FootprintSize, rotation: Rotation): Box {
  return createBoxBetween(
    rotatePoint({ x: box.minX, y: box.minY }, size, rotation),
    rotatePoint({ x: box.maxX, y: box.maxY }, size, rotation),
    box.minZ,
    box.maxZ,
  )
}

export function projectViewPoint({ x, y }: Point, z: number): Point {
  return { x: (x - y) * COS_30, y: (x + y) / 2 - z }
}

/** The scene position of a house position. */
export function projectPoint(
  point: Point & { readonly z: number },
  size: FootprintSize,
  rotation: Rotation,
): Point {
  return projectViewPoint(rotatePoint(point, size, rotation), point.z)
}

/** The scene rectangle that contains a box in view space. */
export function projectViewBox(box: Box): Rectangle {
  const planExtentM = box.maxX - box.minX + box.maxY - box.minY
  return {
    x: (box.minX - box.maxY) * COS_30,
    y: (box.minX + box.minY) / 2 - box.maxZ,
    w: planExtentM * COS_30,
    h: planExtentM / 2 + box.maxZ - box.minZ,
  }
}

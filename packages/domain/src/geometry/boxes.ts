import { EPSILON_M } from "./points"
import { intersectRectangles } from "./rectangles"
import type { Box, Rectangle } from "./types"

export function createBox({ x, y, w, h }: Rectangle, minZ: number, maxZ: number): Box {
  return { minX: x, minY: y, minZ, maxX: x + w, maxY: y + h, maxZ }
}

export function getBoxRectangle(box: Box): Rectangle {
  return { x: box.minX, y: box.minY, w: box.maxX - box.minX, h: box.maxY - box.minY }
}

/** False for boxes whose faces only touch. */
export function overlapsVertically(first: Box, second: Box): boolean {
  return Math.min(first.maxZ, second.maxZ) - Math.max(first.minZ, second.minZ) > EPSILON_M
}

/** False for boxes whose faces only touch. */
export function intersectsBox(first: Box, second: Box): boolean {
  return (
    overlapsVertically(first, second) &&
    intersectRectangles(getBoxRectangle(first), getBoxRectangle(second)) !== null
  )
}

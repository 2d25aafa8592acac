import { hasTrait, type ShapeKind } from "../../../catalog"
import {
  type Box,
  containsRectangle,
  expandRectangle,
  getBoxRectangle,
  getFloorLevelM,
  type Rectangle,
  subtractIntervals,
} from "../../../geometry"
import { CONTACT_TOLERANCE_M, LAYERS, uniteBoxes } from "../drawing"
import { WALL_REACH_M } from "../layout"
import { subtractRectangles } from "../shapes"
import type { ScenePart } from "./scene-part"

function selectParts(parts: readonly ScenePart[], kind: ShapeKind, storey: number): ScenePart[] {
  return parts.filter((part) => part.kind === kind && part.component.storey === storey)
}

function selectSiding(parts: readonly ScenePart[], storey: number): ScenePart[] {
  return selectParts(parts, "siding", storey).filter((part) => part.layer === LAYERS.skin)
}

/** True when `siding` covers the two sides of `outline` that face the camera. */
function isClad(siding: readonly ScenePart[], outline: Box): boolean {
  const boxes = siding.map((part) => part.box)
  const rightSide = boxes
    .filter((box) => Math.abs(box.minX - outline.maxX) < CONTACT_TOLERANCE_M)
    .map((box) => ({ startM: box.minY, endM: box.maxY }))
  const leftSide = boxes
    .filter((box) => Math.abs(box.minY - outline.maxY) < CONTACT_TOLERANCE_M)
    .map((box) => ({ startM: box.minX, endM: box.maxX }))
  return (
    subtractIntervals({ startM: outline.minY, endM: outline.maxY }, rightSide).length === 0 &&
    subtractIntervals({ startM: outline.minX, endM: outline.maxX }, leftSide).length === 0
  )
}

function isCovered(covers: readonly ScenePart[], area: Rectangle): boolean {
  return (
    subtractRectangles(
      area,
      covers.map((part) => part.component),
    ).length === 0
  )
}

/**
 * The volume, in view space, that siding and a floor or roof above it close off from the camera.
 * It is open-ended upward under a shingled roof, and downward inside foundation walls.
 */
export function findEnclosure(allParts: readonly ScenePart[]): Box | null {
  const parts = allParts.filter(
    ({ kind }) => kind === "siding" || kind === "deck" || kind === "shingles",
  )
  const groundSiding = selectSiding(parts, 1)
  if (groundSiding.length === 0) return null
  const outline = uniteBoxes(groundSiding.map(({ box }) => box))
  const interior = expandRectangle(
    getBoxRectangle(uniteBoxes(groundSiding.map(({ part }) => part.box))),
    -WALL_REACH_M,
  )

  let maxZ: number | null = null
  for (let storey = 1; isClad(selectSiding(parts, storey), outline); storey++) {
    if (isCovered(selectParts(parts, "deck", storey), interior))
      maxZ = getFloorLevelM(storey) - CONTACT_TOLERANCE_M
    // Where two roofs meet, the end of one stays open.
    const shingles = selectParts(parts, "shingles", storey).filter(({ part }) =>
      containsRectangle(getBoxRectangle(part.box), interior),
    )
    if (isCovered(shingles, interior)) maxZ = Infinity
  }
  const hasFoundationWalls = allParts.some(
    ({ kind, component }) => kind === "block" && hasTrait(component.itemId, "foundationWall"),
  )
  return maxZ === null
    ? null
    : { ...outline, minZ: hasFoundationWalls ? -Infinity : outline.minZ, maxZ }
}

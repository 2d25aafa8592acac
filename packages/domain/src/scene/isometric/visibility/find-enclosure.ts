import { hasTrait, type ShapeKind } from "../../../catalog"
import {
  type Box,
  containsRectangle,
  expandRectangle,
  getBoxRectangle,
  getFloorLevelM,
  type Rectangle,
  subtractIntervals,
  subtractRectangles,
} from "../../../geometry"
import { CONTACT_TOLERANCE_M, LAYERS, uniteBoxes } from "../drawing"
import { WALL_REACH_M } from "../layout"
import type { ScenePart } from "./scene-part"

export const ENCLOSING_KINDS: readonly ShapeKind[] = ["siding", "deck", "shingles"]

interface Enclosure {
  /** In view space. It is open-ended upward under a shingled roof, and downward inside foundation walls. */
  readonly box: Box
  /** In house coordinates. */
  readonly sidingOutline: Rectangle
}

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

/** The volume that siding and a floor or roof above it close off from the camera. */
export function findEnclosure(allParts: readonly ScenePart[]): Enclosure | null {
  const parts = allParts.filter(({ kind }) => ENCLOSING_KINDS.includes(kind))
  const groundSiding = selectSiding(parts, 1)
  if (groundSiding.length === 0) return null
  const outline = uniteBoxes(groundSiding.map(({ box }) => box))
  const sidingOutline = getBoxRectangle(uniteBoxes(groundSiding.map(({ part }) => part.box)))
  const interior = expandRectangle(sidingOutline, -WALL_REACH_M)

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
  if (maxZ === null) return null
  const minZ = hasFoundationWalls ? -Infinity : outline.minZ
  return { box: { ...outline, minZ, maxZ }, sidingOutline }
}

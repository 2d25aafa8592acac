import { type Box, getFloorLevelM } from "../../../geometry"
import {
  CONTACT_TOLERANCE_M,
  containsBox,
  expandBox,
  isGroundLayer,
  LAYERS,
  OVERLAP_TOLERANCE_M,
} from "../drawing"
import { FOUNDATION_TOP_M } from "../layout"
import { findEnclosure } from "./find-enclosure"
import type { ScenePart } from "./scene-part"

/** Far windows stand this much outside the siding, and foundation walls less than this inside it. */
const CLADDING_TOLERANCE_M = 0.05
/** A cable or pipe this close to a lined wall runs inside it. */
const CAVITY_REACH_M = 0.15

function removeEnclosedParts(
  parts: readonly ScenePart[],
  isSeenThroughStairwell: (box: Box) => boolean,
): readonly ScenePart[] {
  const enclosure = findEnclosure(parts)?.box
  if (!enclosure) return parts
  const isRoofed = enclosure.maxZ === Infinity
  const { maxX, maxY, maxZ } = expandBox(enclosure, -CONTACT_TOLERANCE_M)
  const interior = { ...expandBox(enclosure, CLADDING_TOLERANCE_M), maxX, maxY, maxZ }
  const crawlspace = expandBox(enclosure, -CLADDING_TOLERANCE_M)
  return parts.filter(({ box, part, kind }) => {
    if (isGroundLayer(part.layer)) return true
    if (part.layer >= LAYERS.roofFraming)
      return !isRoofed || kind === "siding" || part.layer >= LAYERS.roofing
    if (
      !containsBox(box.maxZ > FOUNDATION_TOP_M + CONTACT_TOLERANCE_M ? interior : crawlspace, box)
    )
      return true
    return !isRoofed && isSeenThroughStairwell(box)
  })
}

/** The region of the plane at `levelM` that lines of sight to `box` pass through. */
function projectUpward(box: Box, levelM: number): Box {
  return {
    minX: box.minX + levelM - box.maxZ,
    maxX: box.maxX + levelM - box.minZ,
    minY: box.minY + levelM - box.maxZ,
    maxY: box.maxY + levelM - box.minZ,
    minZ: levelM,
    maxZ: levelM,
  }
}

function isBelowStairwell(box: Box, { box: stair, component }: ScenePart): boolean {
  if (box.maxZ < stair.minZ - CONTACT_TOLERANCE_M) return false
  const { minX, maxX, minY, maxY } = projectUpward(box, getFloorLevelM(component.storey + 1))
  return minX < stair.maxX && maxX > stair.minX && minY < stair.maxY && maxY > stair.minY
}

function isUnderDeck({ box, layer }: ScenePart, deck: Box): boolean {
  return (
    !isGroundLayer(layer) &&
    box.maxZ < deck.maxZ &&
    containsBox(deck, projectUpward(box, deck.maxZ))
  )
}

/** Skips parts that closed walls, floors, roofs and wall linings hide. The picture is unchanged. */
export function removeHiddenParts(allParts: readonly ScenePart[]): ScenePart[] {
  const stairs = allParts.filter(({ kind }) => kind === "stair")
  const isSeenThroughStairwell = (box: Box): boolean =>
    stairs.some((stair) => isBelowStairwell(box, stair))
  const parts = removeEnclosedParts(allParts, isSeenThroughStairwell)
  const decks = parts.filter(({ kind }) => kind === "deck")
  const linings = parts
    .filter(({ kind }) => kind === "lining")
    .map(({ box, layer }) => ({
      layer,
      box: expandBox(box, OVERLAP_TOLERANCE_M),
      cavity: expandBox(box, CAVITY_REACH_M),
    }))
  return parts.filter((part) => {
    if (decks.some((deck) => isUnderDeck(part, deck.box))) return isSeenThroughStairwell(part.box)
    if (part.layer === LAYERS.service)
      return !linings.some(({ cavity }) => containsBox(cavity, part.box))
    return !linings.some(({ layer, box }) => part.layer < layer && containsBox(box, part.box))
  })
}

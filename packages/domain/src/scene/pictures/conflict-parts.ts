import { hasTrait, type ShapeKind } from "../../catalog"
import type { Box } from "../../geometry"
import { type ComponentDraft, getComponentBoxes, withPath } from "../../project"
import { clampValue } from "../../units"
import { splitRange } from "../common"
import {
  createPart,
  drawCylinder,
  type FaceAxis,
  getItemColor,
  getLongestSideM,
  getShade,
  HOUSE_FRAME,
  intersectBoxes,
  LAYERS,
  type Part,
} from "../isometric/drawing"
import { getShapeKind, type HouseLayout } from "../isometric/layout"
import { createBoxPart, getParts, isRoundDuct } from "../isometric/shapes"

const SUPPORT = { widthM: 0.14, heightM: 0.9, shade: -0.42 }

/** The kinds that are drawn from their plain boxes, so that they can be cut at the overlap. */
const CUTTABLE_KINDS: ReadonlySet<ShapeKind> = new Set<ShapeKind>([
  "block",
  "duct",
  "header",
  "pipe",
  "post",
  "roofVent",
  "solarArray",
])

function getLongestAxis(box: Box): FaceAxis {
  const lengthM = getLongestSideM(box)
  if (lengthM === box.maxX - box.minX) return "x"
  return lengthM === box.maxY - box.minY ? "y" : "z"
}

/** The pieces of `box` before, inside and after `focus`, which sort on either side of it. */
function splitAround(box: Box, focus: Box, axis: FaceAxis): Box[] {
  switch (axis) {
    case "x":
      return splitRange([box.minX, box.maxX], [focus.minX, focus.maxX]).map(([minX, maxX]) => ({
        ...box,
        minX,
        maxX,
      }))
    case "y":
      return splitRange([box.minY, box.maxY], [focus.minY, focus.maxY]).map(([minY, maxY]) => ({
        ...box,
        minY,
        maxY,
      }))
    case "z":
      return splitRange([box.minZ, box.maxZ], [focus.minZ, focus.maxZ]).map(([minZ, maxZ]) => ({
        ...box,
        minZ,
        maxZ,
      }))
  }
}

/** Short posts under both ends of a beam, which show what it is. */
function listSupports(beam: Box, color: string): Part[] {
  const post = { ...beam, minZ: beam.minZ - SUPPORT.heightM, maxZ: beam.minZ }
  const posts =
    getLongestAxis(beam) === "x"
      ? [
          { ...post, maxX: beam.minX + SUPPORT.widthM },
          { ...post, minX: beam.maxX - SUPPORT.widthM },
        ]
      : [
          { ...post, maxY: beam.minY + SUPPORT.widthM },
          { ...post, minY: beam.maxY - SUPPORT.widthM },
        ]
  return posts.map((box) =>
    createBoxPart(HOUSE_FRAME, box, LAYERS.framing, getShade(color, SUPPORT.shade)),
  )
}

/** The parts of `draft` within `region`, for a close-up of `focus`. */
export function listConflictParts(
  draft: ComponentDraft,
  layout: HouseLayout,
  focus: Box,
  region: Box,
): readonly Part[] {
  const kind = getShapeKind(draft)
  if (!CUTTABLE_KINDS.has(kind)) {
    const path = draft.path?.map(({ x, y }) => ({
      x: clampValue(x, region.minX, region.maxX),
      y: clampValue(y, region.minY, region.maxY),
    }))
    return getParts(path ? withPath(draft, path) : draft, layout)
  }
  const color = getItemColor(draft.itemId)
  const isRound = kind === "pipe" || kind === "roofVent" || (kind === "duct" && isRoundDuct(draft))
  return getComponentBoxes(draft).flatMap((wholeBox) => {
    const box = intersectBoxes(wholeBox, region)
    if (!box) return []
    const axis = getLongestAxis(wholeBox)
    const pieces = splitAround(box, focus, axis).map((piece) =>
      isRound
        ? createPart(HOUSE_FRAME, piece, LAYERS.framing, (painter) =>
            drawCylinder(painter, piece, axis, color),
          )
        : createBoxPart(HOUSE_FRAME, piece, LAYERS.framing, color),
    )
    return hasTrait(draft.itemId, "beam") ? [...pieces, ...listSupports(box, color)] : pieces
  })
}

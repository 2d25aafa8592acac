import { createBox, expandRectangle, getFloorLevelM } from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import {
  closeOutline,
  createPart,
  createSheet,
  getItemColor,
  HOUSE_FRAME,
  LAYERS,
  type Part,
} from "../../drawing"
import { defineShape } from "../define-shape"
import { getPlanRanges } from "../plan-ranges"

const OUTLINE_INSET_M = 0.1
const FILL_OPACITY = 0.06
const OUTLINE_OPACITY = 0.35

/** Marks an area that has no solid of its own as a tinted plane. */
export function createAreaOutline(
  draft: ComponentDraft,
  levelM = getFloorLevelM(draft.storey),
): Part {
  const area = expandRectangle(draft, -OUTLINE_INSET_M)
  const { x, y } = getPlanRanges(area)
  const color = getItemColor(draft.itemId)
  return createPart(HOUSE_FRAME, createBox(area, levelM, levelM), LAYERS.cabinet, (painter) => {
    const sheet = createSheet(x, y, levelM)
    painter.fillPolygon(sheet, color, FILL_OPACITY)
    painter.strokeLine(closeOutline(sheet), color, painter.hairlineWidth, OUTLINE_OPACITY)
  })
}

export const roomShape = defineShape((draft) => [createAreaOutline(draft)])

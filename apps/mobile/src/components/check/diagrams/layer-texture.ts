import type { Rectangle } from "@housewright/domain/geometry"
import type { LayerCategory } from "@housewright/domain/reference"

import { spreadEvenly } from "./diagram-marks"

const ROW_HEIGHT = 11
const DOT_SPACING = 13
const INSET = 3

/** The looping line that drawings use for batt insulation. */
function formatBatt({ x, y, w, h }: Rectangle): string {
  const radius = ROW_HEIGHT / 2
  const run = Math.max(w - 2 * (INSET + radius), 0)
  const arc = `a${radius} ${radius} 0 0`
  const loop = `h${run}${arc} 1 0 ${ROW_HEIGHT}h${-run}${arc} 0 0 ${ROW_HEIGHT}`
  return `M${x + (w - run) / 2} ${y}${loop.repeat(Math.floor(h / (2 * ROW_HEIGHT)))}`
}

function formatStipple({ x, y, w, h }: Rectangle, mark: string): string {
  const columnCount = Math.max(1, Math.floor(w / DOT_SPACING))
  const columnWidth = w / columnCount
  return spreadEvenly(y + 2 * INSET, y + h - 2 * INSET, Math.floor(h / ROW_HEIGHT))
    .flatMap((rowY, rowIndex) =>
      Array.from({ length: columnCount }, (_, columnIndex) => {
        const stagger = rowIndex % 2 === 0 ? 0.2 : 0.6
        return `M${x + (columnIndex + stagger) * columnWidth} ${rowY}${mark}`
      }),
    )
    .join("")
}

/** Path data of a material's hatching, or null for a plain material. */
export function formatLayerTexture(category: LayerCategory, bounds: Rectangle): string | null {
  if (category === "batt") return formatBatt(bounds)
  if (category === "rigidFoam") return formatStipple(bounds, "l3 -3")
  return category === "looseFill" || category === "sprayFoam" ? formatStipple(bounds, "h1") : null
}

import { getCatalogItem } from "../catalog"
import { getCenter, GRID_STEP_M, type Point } from "../geometry"
import { type ComponentDraft, getCanvasBounds, translateComponent } from "../project"
import type { FieldContext, NumericField } from "./types"

const COORDINATES = [
  { axis: "x", sizeKey: "w", label: "Distance east", origin: "West wall" },
  { axis: "y", sizeKey: "h", label: "Distance south", origin: "North wall" },
] as const

/** The point of a component that its numeric position refers to. */
function getAnchor(draft: ComponentDraft): { readonly point: Point; readonly name: string } {
  const start = draft.path?.[0]
  if (start) return { point: start, name: "start" }
  return getCatalogItem(draft.itemId).placementKind === "area"
    ? { point: draft, name: "near edge" }
    : { point: getCenter(draft), name: "centre" }
}

/** The position as two distances from the footprint's north-west corner. Neither is snapped. */
export function listCoordinateFields({ draft, project }: FieldContext): NumericField[] {
  const { point, name } = getAnchor(draft)
  const bounds = getCanvasBounds(project)
  return COORDINATES.map(({ axis, sizeKey, label, origin }) => ({
    type: "numeric",
    id: `coordinate/${axis}`,
    label,
    hint: [`${origin} to its ${name}`],
    unit: "length",
    value: point[axis],
    min: bounds[axis],
    max: bounds[axis] + bounds[sizeKey],
    step: GRID_STEP_M,
    applyValue: (coordinateM) =>
      translateComponent(draft, { x: 0, y: 0, [axis]: coordinateM - point[axis] }),
  }))
}

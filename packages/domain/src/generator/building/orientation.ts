import { getCatalogItem } from "../../catalog"
import { type CompassDirection, getCrossAxis, type Point, type Rectangle } from "../../geometry"
import { getFacing, getSpanAxis, type PlacedComponent } from "../../project"
import type { FloorPlan } from "../layout"

// Each function converts between plan and site coordinates, in either direction.

const TRANSPOSED_SIDES: Readonly<Record<CompassDirection, CompassDirection>> = {
  north: "west",
  east: "south",
  south: "east",
  west: "north",
}

export function orientSide(plan: FloorPlan, side: CompassDirection): CompassDirection {
  return plan.isTransposed ? TRANSPOSED_SIDES[side] : side
}

export function orientPoint<Value extends Point>(plan: FloorPlan, point: Value): Value {
  return plan.isTransposed ? { ...point, x: point.y, y: point.x } : point
}

export function orientRectangle(plan: FloorPlan, { x, y, w, h }: Rectangle): Rectangle {
  return plan.isTransposed ? { x: y, y: x, w: h, h: w } : { x, y, w, h }
}

export function orientComponent(plan: FloorPlan, component: PlacedComponent): PlacedComponent {
  if (!plan.isTransposed) return component
  const selectedOptions = { ...component.selectedOptions }
  for (const { name } of getCatalogItem(component.itemId).optionSchema) {
    if (name === "facing") selectedOptions[name] = orientSide(plan, getFacing(component))
    if (name === "spanDirection") selectedOptions[name] = getCrossAxis(getSpanAxis(component))
  }
  return {
    ...component,
    ...orientRectangle(plan, component),
    ...(component.path && { path: component.path.map((vertex) => orientPoint(plan, vertex)) }),
    ...(Object.keys(selectedOptions).length > 0 && { selectedOptions }),
  }
}

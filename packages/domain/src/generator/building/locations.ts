import {
  type CompassDirection,
  getCorners,
  type Point,
  type Rectangle,
  type StraightRun,
} from "../../geometry"
import { type FloorPlan, getEdge, SIDES } from "../layout"
import type { ComponentLocation } from "./house-builder"
import { orientSide } from "./orientation"

export const SITE_LOCATION: ComponentLocation = { storey: 1, label: "site" }
/** For a component on storey 1 that serves the whole house. */
export const HOUSE_LOCATION: ComponentLocation = { storey: 1, label: "house" }

export interface ExteriorSide extends ComponentLocation, StraightRun {
  readonly side: CompassDirection
}

export function getStoreyLocation(storey: number): ComponentLocation {
  return { storey, label: `storey-${storey}` }
}

export function getRoofLocation(plan: FloorPlan): ComponentLocation {
  return { storey: plan.topStorey, label: "roof" }
}

/** Labelled by the direction on the site. Without `storey`, the side of the foundation. */
export function getExteriorSide(
  plan: FloorPlan,
  side: CompassDirection,
  storey?: number,
): ExteriorSide {
  const name = orientSide(plan, side)
  const label = storey === undefined ? name : `storey-${storey}-${name}`
  return { ...getEdge(plan.footprint, side), side, storey: storey ?? 1, label }
}

export function listExteriorSides(plan: FloorPlan, storey?: number): ExteriorSide[] {
  return SIDES.map((side) => getExteriorSide(plan, side, storey))
}

/** The closed outline of `rectangle`. */
export function getOutlinePath(rectangle: Rectangle): Point[] {
  const corners = getCorners(rectangle)
  return [...corners, corners[0]]
}

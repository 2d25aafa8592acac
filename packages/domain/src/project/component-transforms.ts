import { getCatalogItem } from "../catalog"
import {
  createCenteredRectangle,
  getCenter,
  getSegmentRectangle,
  getSegments,
  type PathVertex,
  type Point,
  type Rectangle,
  roundCoordinate,
  roundRectangle,
  uniteRectangles,
} from "../geometry"
import { getFacing } from "./component-inputs"
import { getBodySize } from "./component-size"
import type { ComponentDraft } from "./types"

export function withRectangle<Draft extends ComponentDraft>(
  draft: Draft,
  rectangle: Rectangle,
): Draft {
  return { ...draft, ...roundRectangle(rectangle) }
}

export function withPath<Draft extends ComponentDraft>(
  draft: Draft,
  vertices: readonly PathVertex[],
): Draft {
  const path = vertices.map((vertex) => ({
    ...vertex,
    x: roundCoordinate(vertex.x),
    y: roundCoordinate(vertex.y),
  }))
  const { widthM } = getBodySize(draft)
  const rectangles = getSegments(path).map((segment) => getSegmentRectangle(segment, widthM))
  return { ...draft, ...roundRectangle(uniteRectangles(rectangles)), path }
}

export function translateComponent<Draft extends ComponentDraft>(
  draft: Draft,
  offset: Point,
): Draft {
  if (!draft.path) {
    return withRectangle(draft, { ...draft, x: draft.x + offset.x, y: draft.y + offset.y })
  }
  return withPath(
    draft,
    draft.path.map((vertex) => ({ ...vertex, x: vertex.x + offset.x, y: vertex.y + offset.y })),
  )
}

/** Moves a component so that its bounding box is centred on `center`. */
export function positionAt<Draft extends ComponentDraft>(draft: Draft, center: Point): Draft {
  const currentCenter = getCenter(draft)
  return translateComponent(draft, { x: center.x - currentCenter.x, y: center.y - currentCenter.y })
}

/** Recomputes the bounding box after a size input or the facing has changed. */
export function fitBounds<Draft extends ComponentDraft>(draft: Draft): Draft {
  if (draft.path) return withPath(draft, draft.path)
  if (getCatalogItem(draft.itemId).placementKind === "area") return draft
  const { widthM, depthM } = getBodySize(draft)
  const facing = getFacing(draft)
  const [w, h] = facing === "east" || facing === "west" ? [depthM, widthM] : [widthM, depthM]
  return withRectangle(draft, createCenteredRectangle(getCenter(draft), w, h))
}

export function withInputs<Draft extends ComponentDraft>(
  draft: Draft,
  inputs: Readonly<Record<string, number>>,
): Draft {
  return fitBounds({ ...draft, inputs: { ...draft.inputs, ...inputs } })
}

/** Drops a typed value, so that the model's value or the default applies again. */
export function withoutInput<Draft extends ComponentDraft>(draft: Draft, name: string): Draft {
  const entries = Object.entries(draft.inputs).filter(([inputName]) => inputName !== name)
  return fitBounds({ ...draft, inputs: Object.fromEntries(entries) })
}

export function withOptions<Draft extends ComponentDraft>(
  draft: Draft,
  options: Readonly<Record<string, string>>,
): Draft {
  return fitBounds({ ...draft, selectedOptions: { ...draft.selectedOptions, ...options } })
}

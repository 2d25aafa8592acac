import { getCatalogItem } from "../catalog"
import { getSpanM } from "../evaluation"
import {
  type Axis,
  getCrossAxis,
  getPointDistance,
  getSegmentAxis,
  GRID_STEP_M,
  type PathVertex,
} from "../geometry"
import {
  getCanvasBounds,
  getComponentSegments,
  getLengthM,
  getSpanAxis,
  withPath,
  withRectangle,
} from "../project"
import { createQuantity } from "../units"
import type { FieldContext, NumericField } from "./types"

const MIN_TYPED_EXTENT_M = 0.1
/** A span this close to the drawn length is that length. */
const SPAN_TOLERANCE_M = 0.005
const SIZE_KEYS_BY_AXIS = { x: "w", y: "h" } as const
const EXTENT_FIELD = { type: "numeric", unit: "length", step: GRID_STEP_M } as const

/** A typed length keeps the start of the line, and stretches its last horizontal segment. */
function createLengthField(
  { draft, project }: FieldContext,
  path: readonly PathVertex[],
): NumericField | null {
  const segment = getComponentSegments(draft)
    .filter(({ start, end }) => getPointDistance(start, end) > 0)
    .at(-1)
  if (!segment) return null

  const axis = getSegmentAxis(segment)
  const signedLengthM = segment.end[axis] - segment.start[axis]
  const lengthM = getLengthM(draft)
  const fixedLengthM = lengthM - Math.abs(signedLengthM)
  const endIndex = path.lastIndexOf(segment.end)
  return {
    ...EXTENT_FIELD,
    id: "extent/length",
    label: "Length",
    value: lengthM,
    min: fixedLengthM + MIN_TYPED_EXTENT_M,
    max: fixedLengthM + getCanvasBounds(project)[SIZE_KEYS_BY_AXIS[axis]],
    applyValue: (typedLengthM) => {
      const offsetM = (typedLengthM - lengthM) * Math.sign(signedLengthM)
      return withPath(
        draft,
        path.map((vertex, index) =>
          index < endIndex ? vertex : { ...vertex, [axis]: vertex[axis] + offsetM },
        ),
      )
    },
  }
}

function createSideField(
  { draft, project }: FieldContext,
  axis: Axis,
  label: string,
): NumericField {
  const sizeKey = SIZE_KEYS_BY_AXIS[axis]
  return {
    ...EXTENT_FIELD,
    id: `extent/${axis}`,
    label,
    hint: [axis === "x" ? "West to east" : "North to south"],
    value: draft[sizeKey],
    min: MIN_TYPED_EXTENT_M,
    max: getCanvasBounds(project)[sizeKey],
    applyValue: (sizeM) => withRectangle(draft, { ...draft, [sizeKey]: sizeM }),
  }
}

/** Calls a member's length its span when the two are equal, and otherwise states the span. */
function withSpanText(field: NumericField, { draft, derivedInputs }: FieldContext): NumericField {
  const spanM = getSpanM(draft, derivedInputs)
  if (Math.abs(spanM - field.value) < SPAN_TOLERANCE_M) return { ...field, label: "Span" }
  const source = derivedInputs.spanM ? [" · ", ...derivedInputs.spanM.source] : []
  return { ...field, hint: ["Spans ", createQuantity(spanM, "length"), ...source] }
}

/** The length of a line or the two sides of an area. The size of any other item follows its inputs. */
export function listExtentFields(context: FieldContext): NumericField[] {
  const { draft } = context
  const { checkType, placementKind } = getCatalogItem(draft.itemId)
  const hasSpan = checkType === "beam"
  if (draft.path) {
    const field = createLengthField(context, draft.path)
    if (!field) return []
    return [hasSpan ? withSpanText(field, context) : field]
  }
  if (placementKind !== "area") return []
  if (!hasSpan) {
    return [createSideField(context, "x", "Width"), createSideField(context, "y", "Depth")]
  }
  const spanAxis = getSpanAxis(draft)
  return [
    withSpanText(createSideField(context, spanAxis, "Length"), context),
    createSideField(context, getCrossAxis(spanAxis), "Width"),
  ]
}

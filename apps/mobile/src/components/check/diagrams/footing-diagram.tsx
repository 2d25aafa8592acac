import { type FootingEvaluation, getCriterion } from "@housewright/domain/checks"
import { clampValue, formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Path, Rect } from "react-native-svg"

import {
  CENTER_X,
  CONTENT_WIDTH,
  DIAGRAM_WIDTH,
  DiagramFrame,
  type DiagramProps,
} from "./diagram-frame"
import { formatArrow, Label, LimitLine, spreadEvenly, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

const HEIGHT = 186
const STEM_TOP = 40
const GRADE_Y = 60
const FOOTING_TOP = 84
const FOOTING_BOTTOM = 110
const PRESSURE_TOP = FOOTING_BOTTOM + 2
/** Depth of the pressure block at the allowable pressure. */
const LIMIT_DEPTH = 42
const MAX_PRESSURE_DEPTH = 66
const MIN_PRESSURE_DEPTH = 9
const ARROW_SPACING = 17
/** The drawn width approaches this as the footing widens, which leaves room for the labels. */
const MAX_FOOTING_WIDTH = 186
const WIDTH_SCALE_M = 0.5

/** A section through the footing, with the soil pressure drawn against its limit. */
export function FootingDiagram({
  evaluation,
  unitSystem,
}: DiagramProps<FootingEvaluation>): ReactElement {
  const palette = useDiagramPalette()
  const { inputs, computed, outcome, utilization } = evaluation
  const { valueText, limitText } = formatCriterion(
    getCriterion(evaluation, "bearingPressure"),
    unitSystem,
  )
  const loadText = inputs.isSquarePad
    ? formatQuantity(inputs.wallLoadKnPerM * inputs.widthM, "force", unitSystem)
    : formatQuantity(inputs.wallLoadKnPerM, "lineLoad", unitSystem)

  const width = MAX_FOOTING_WIDTH * (1 - Math.exp(-inputs.widthM / WIDTH_SCALE_M))
  const left = CENTER_X - width / 2
  const right = CENTER_X + width / 2
  const requiredWidth = Math.min((width * computed.requiredWidthM) / inputs.widthM, CONTENT_WIDTH)
  const stem = inputs.isSquarePad
    ? { width: 28, color: palette.wood }
    : { width: 46, color: palette.concrete }
  const pressureDepth = clampValue(
    LIMIT_DEPTH * utilization,
    MIN_PRESSURE_DEPTH,
    MAX_PRESSURE_DEPTH,
  )
  const limitY = PRESSURE_TOP + LIMIT_DEPTH
  const pressureArrows = spreadEvenly(left + 6, right - 6, Math.round(width / ARROW_SPACING) + 1)
    .map((x) => formatArrow({ x, y: PRESSURE_TOP + pressureDepth - 1 }, { x, y: PRESSURE_TOP + 2 }))
    .join("")

  return (
    <DiagramFrame height={HEIGHT}>
      <Rect y={GRADE_Y} width={DIAGRAM_WIDTH} height={HEIGHT} fill={palette.soil} />
      <Stroke path={`M0 ${GRADE_Y}H${DIAGRAM_WIDTH}`} color={palette.grass} width={2} />

      <Stroke
        path={formatArrow({ x: CENTER_X, y: 11 }, { x: CENTER_X, y: STEM_TOP - 4 })}
        color={palette.text}
        width={2}
      />
      <Label x={CENTER_X + 12} y={27} anchor="start" color={palette.text}>
        {loadText}
      </Label>
      <Label x={CENTER_X - 12} y={27} anchor="end">
        {inputs.isSquarePad ? "Post load" : "Wall load"}
      </Label>

      {outcome === "fail" && (
        <>
          <LimitLine
            path={`M${CENTER_X - requiredWidth / 2} ${FOOTING_TOP}h${requiredWidth}V${FOOTING_BOTTOM}h${-requiredWidth}Z`}
          />
          <Label x={CENTER_X + stem.width / 2 + 8} y={FOOTING_TOP - 7} anchor="start">
            width needed
          </Label>
        </>
      )}
      <Rect
        x={CENTER_X - stem.width / 2}
        y={STEM_TOP}
        width={stem.width}
        height={FOOTING_TOP - STEM_TOP}
        fill={stem.color}
        stroke={palette.outline}
      />
      <Path
        d={`M${left} ${FOOTING_TOP}H${right}V${FOOTING_BOTTOM}H${left}Z`}
        fill={palette.concrete}
        stroke={palette.outline}
      />
      <Label x={CENTER_X} y={FOOTING_BOTTOM - 8.5} color={palette.onConcrete} size={12}>
        {formatQuantity(inputs.widthM, "length", unitSystem)}
      </Label>

      <Rect
        x={left}
        y={PRESSURE_TOP}
        width={width}
        height={pressureDepth}
        fill={palette[outcome]}
        fillOpacity={0.16}
      />
      <Stroke path={pressureArrows} color={palette[outcome]} />
      <LimitLine path={`M${left - 4} ${limitY}H${right + 4}`} />
      <Label x={left - 9} y={limitY - 3} anchor="end">
        Soil limit
      </Label>
      <Label x={left - 9} y={limitY + 12} anchor="end">
        {limitText}
      </Label>
      <Label
        x={right + 7}
        y={PRESSURE_TOP + Math.max(pressureDepth / 2 + 4, 15)}
        anchor="start"
        color={palette[outcome]}
      >
        {valueText}
      </Label>
    </DiagramFrame>
  )
}

import {
  type DuctEvaluation,
  getCriterion,
  OVERSIZED_DUCT_UTILIZATION,
} from "@housewright/domain/checks"
import type { Point } from "@housewright/domain/geometry"
import { getDuctSize } from "@housewright/domain/reference"
import { formatEllipse } from "@housewright/domain/scene"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"

import { DiagramFrame, type DiagramProps } from "./diagram-frame"
import { formatArrow, Label, LimitLine, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

type DuctDiagramProps = DiagramProps<DuctEvaluation>

const HEIGHT = 184
const SECTION_CENTER: Point = { x: 88, y: 90 }
/** The drawn width approaches this as the duct widens. */
const MAX_SECTION_WIDTH = 146
const MAX_SECTION_HEIGHT = 112
const MIN_SECTION_WIDTH = 18
const WIDTH_SCALE_M = 0.14
const DIAL_CENTER: Point = { x: 256, y: 118 }
const DIAL_RADIUS = 66
/** The utilization at the end of the dial. */
const DIAL_RANGE = 1.5

function formatSection(isRound: boolean, width: number, aspectRatio: number): string {
  if (isRound) return formatEllipse(SECTION_CENTER, width / 2)
  const height = width / aspectRatio
  return `M${SECTION_CENTER.x - width / 2} ${SECTION_CENTER.y - height / 2}h${width}v${height}h${-width}Z`
}

/** The duct's opening, with the opening that the airflow needs dashed at the same scale. */
function DuctSection({ evaluation, unitSystem }: DuctDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { ductSizeId, areaM2, airflowM3PerS } = evaluation.inputs
  const size = ductSizeId === undefined ? null : getDuctSize(ductSizeId)
  const isRound = size?.shape === "round"
  const widthM = size?.widthM ?? Math.sqrt(areaM2)
  const aspectRatio = size ? size.widthM / size.heightM : 1
  const requiredWidthM = widthM * Math.sqrt(evaluation.utilization)
  const outerWidthM = Math.max(widthM, requiredWidthM)
  const maxWidth = Math.min(MAX_SECTION_WIDTH, MAX_SECTION_HEIGHT * aspectRatio)
  const scale = (maxWidth * (1 - Math.exp(-outerWidthM / WIDTH_SCALE_M))) / outerWidthM
  return (
    <>
      <Label x={SECTION_CENTER.x} y={24} color={palette.text}>
        {size ? size.label[unitSystem] : formatQuantity(areaM2, "area", unitSystem)}
      </Label>
      <Path
        d={formatSection(isRound, Math.max(widthM * scale, MIN_SECTION_WIDTH), aspectRatio)}
        fill={palette.air}
        fillOpacity={0.22}
        stroke={palette.air}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <LimitLine path={formatSection(isRound, requiredWidthM * scale, aspectRatio)} />
      <Label
        x={SECTION_CENTER.x}
        y={166}
      >{`carrying ${formatQuantity(airflowM3PerS, "airflow", unitSystem)}`}</Label>
    </>
  )
}

function getDialPoint(utilization: number, radius: number): Point {
  const angle = Math.PI * Math.min(utilization / DIAL_RANGE, 1)
  return {
    x: DIAL_CENTER.x - radius * Math.cos(angle),
    y: DIAL_CENTER.y - radius * Math.sin(angle),
  }
}

function formatDialArc(startUtilization: number, endUtilization: number): string {
  const start = getDialPoint(startUtilization, DIAL_RADIUS)
  const end = getDialPoint(endUtilization, DIAL_RADIUS)
  return `M${start.x} ${start.y}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 ${end.x} ${end.y}`
}

/** The duct's section beside a speedometer for the air in it. */
export function DuctDiagram({ evaluation, unitSystem }: DuctDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { valueText, limitText } = formatCriterion(getCriterion(evaluation, "velocity"), unitSystem)
  const zones = [
    {
      label: "Oversized",
      color: palette.outline,
      path: formatDialArc(0, OVERSIZED_DUCT_UTILIZATION),
    },
    { label: "Quiet", color: palette.passFill, path: formatDialArc(OVERSIZED_DUCT_UTILIZATION, 1) },
    { label: "Noisy", color: palette.failFill, path: formatDialArc(1, DIAL_RANGE) },
  ]
  const limitStart = getDialPoint(1, DIAL_RADIUS - 16)
  const limitEnd = getDialPoint(1, DIAL_RADIUS + 20)
  return (
    <DiagramFrame height={HEIGHT} legend={[{ label: "Size needed" }, ...zones]}>
      <DuctSection evaluation={evaluation} unitSystem={unitSystem} />
      {zones.map(({ label, color, path }) => (
        <Path key={label} d={path} fill="none" stroke={color} strokeWidth={11} />
      ))}
      <LimitLine path={`M${limitStart.x} ${limitStart.y}L${limitEnd.x} ${limitEnd.y}`} />
      <Label x={limitEnd.x - 8} y={limitEnd.y - 7}>{`limit ${limitText}`}</Label>
      <Stroke
        path={formatArrow(DIAL_CENTER, getDialPoint(evaluation.utilization, DIAL_RADIUS - 11))}
        color={palette.text}
        width={2.5}
      />
      <Circle cx={DIAL_CENTER.x} cy={DIAL_CENTER.y} r={5} fill={palette.text} />
      <Label x={DIAL_CENTER.x} y={DIAL_CENTER.y + 30} color={palette[evaluation.outcome]} size={17}>
        {valueText}
      </Label>
      <Label x={DIAL_CENTER.x} y={166}>{`in a ${evaluation.inputs.ductRole}`}</Label>
    </DiagramFrame>
  )
}

import {
  computeSolarOutputKw,
  DC_AC_RATIO_RANGE,
  getCriterion,
  type SolarEvaluation,
} from "@housewright/domain/checks"
import { formatPolyline } from "@housewright/domain/scene"
import { clampValue, formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"

import {
  CENTER_X,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  DiagramFrame,
  type DiagramProps,
} from "./diagram-frame"
import { Label, LimitLine, spreadEvenly, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

type SolarDiagramProps = DiagramProps<SolarEvaluation>

const HEIGHT = 216
const CHART_TOP = 30
const CHART_BOTTOM = 138
const HALF_DAY_HOURS = 8
const SAMPLE_COUNT = 129
const HOUR_TICKS = [
  { hoursFromNoon: -6, label: "6 am" },
  { hoursFromNoon: 0, label: "Noon" },
  { hoursFromNoon: 6, label: "6 pm" },
]
const GAUGE_Y = 182
const GAUGE_LEFT = 128
const GAUGE_WIDTH = CONTENT_RIGHT - GAUGE_LEFT
const GAUGE_RANGE = { min: 0.7, max: 1.6 }

function getHourX(hoursFromNoon: number): number {
  return CENTER_X + (CONTENT_WIDTH * hoursFromNoon) / (2 * HALF_DAY_HOURS)
}

function getRatioX(ratio: number): number {
  const { min, max } = GAUGE_RANGE
  return GAUGE_LEFT + (GAUGE_WIDTH * (clampValue(ratio, min, max) - min)) / (max - min)
}

function RatioGauge({ evaluation, unitSystem }: SolarDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { valueText } = formatCriterion(
    getCriterion(evaluation, evaluation.governingCriterionId),
    unitSystem,
  )
  const { min, max } = DC_AC_RATIO_RANGE
  const color = palette[evaluation.outcome]
  return (
    <>
      <Label
        x={CONTENT_LEFT}
        y={GAUGE_Y + 4.5}
        anchor="start"
        color={color}
      >{`DC/AC ${valueText}`}</Label>
      <Rect
        x={GAUGE_LEFT}
        y={GAUGE_Y - 4}
        width={GAUGE_WIDTH}
        height={8}
        rx={4}
        fill={palette.track}
      />
      <Rect
        x={getRatioX(min)}
        y={GAUGE_Y - 4}
        width={getRatioX(max) - getRatioX(min)}
        height={8}
        fill={palette.passFill}
        fillOpacity={0.55}
      />
      {[min, max].map((ratio) => (
        <Label key={ratio} x={getRatioX(ratio)} y={GAUGE_Y + 21}>
          {ratio.toFixed(1)}
        </Label>
      ))}
      <Circle
        cx={getRatioX(evaluation.computed.dcAcRatio)}
        cy={GAUGE_Y}
        r={7}
        fill={color}
        stroke={palette.raised}
        strokeWidth={2}
      />
    </>
  )
}

/** A day's output with the part that the inverter clips, above the DC/AC ratio in its range. */
export function SolarDiagram({ evaluation, unitSystem }: SolarDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { inputs, computed } = evaluation
  const { arrayKwDc, inverterKwAc } = inputs
  const getPowerY = (powerKw: number): number =>
    CHART_BOTTOM - ((CHART_BOTTOM - CHART_TOP) * powerKw) / Math.max(arrayKwDc, inverterKwAc)
  const formatCurve = (maxKw: number): string =>
    formatPolyline(
      spreadEvenly(-HALF_DAY_HOURS, HALF_DAY_HOURS, SAMPLE_COUNT).map((hours) => ({
        x: getHourX(hours),
        y: getPowerY(Math.min(computeSolarOutputKw(inputs, hours), maxKw)),
      })),
    )
  const deliveredCurve = formatCurve(inverterKwAc)
  const isClipped = computeSolarOutputKw(inputs, 0) > inverterKwAc
  const arrayY = getPowerY(arrayKwDc)
  const inverterY = getPowerY(inverterKwAc)
  const legend = [
    {
      color: palette.electric,
      label: `About ${formatQuantity(computed.annualEnergyKwh, "energy", unitSystem)} a year`,
    },
    { color: palette.failFill, label: "Clipped" },
  ]

  return (
    <DiagramFrame height={HEIGHT} legend={legend}>
      {isClipped && (
        <Path
          d={`${formatCurve(Infinity)}Z${deliveredCurve}Z`}
          fillRule="evenodd"
          fill={palette.failFill}
          fillOpacity={0.6}
        />
      )}
      <Path
        d={deliveredCurve}
        fill={palette.electric}
        fillOpacity={0.3}
        stroke={palette.electric}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Stroke
        path={`M${CONTENT_LEFT} ${CHART_BOTTOM}H${CONTENT_RIGHT}`}
        color={palette.outline}
        width={2}
      />
      <Stroke path={`M${CONTENT_LEFT} ${arrayY}H${CENTER_X}`} color={palette.outline} width={1} />
      <Label
        x={CONTENT_LEFT}
        y={arrayY - 7}
        anchor="start"
      >{`Array ${formatQuantity(arrayKwDc, "power", unitSystem)}`}</Label>
      <LimitLine path={`M${CENTER_X - 56} ${inverterY}H${CONTENT_RIGHT}`} />
      <Label
        x={CONTENT_RIGHT}
        y={inverterY - 7}
        anchor="end"
        color={palette.text}
      >{`Inverter ${formatQuantity(inverterKwAc, "power", unitSystem)}`}</Label>
      {HOUR_TICKS.map(({ hoursFromNoon, label }) => (
        <Label key={label} x={getHourX(hoursFromNoon)} y={CHART_BOTTOM + 17}>
          {label}
        </Label>
      ))}
      <RatioGauge evaluation={evaluation} unitSystem={unitSystem} />
    </DiagramFrame>
  )
}

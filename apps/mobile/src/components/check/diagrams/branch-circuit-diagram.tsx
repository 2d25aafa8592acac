import {
  type BranchCircuitEvaluation,
  BREAKER_LOAD_FACTOR,
  getCriterion,
} from "@housewright/domain/checks"
import { sumValues } from "@housewright/domain/collections"
import { WIRE_GAUGES_AWG } from "@housewright/domain/reference"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Circle, Rect } from "react-native-svg"

import {
  CENTER_X,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  DiagramFrame,
  type DiagramProps,
} from "./diagram-frame"
import { Label, LimitLine, StackedBar, stackSegments, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"
import { listCircuitLoads } from "./list-circuit-loads"

type CircuitDiagramProps = DiagramProps<BranchCircuitEvaluation>

const HEIGHT = 178
const WIRE_Y = 44
const BREAKER_WIDTH = 60
const OUTLET_RADIUS = 19
const OUTLET_X = CONTENT_RIGHT - OUTLET_RADIUS
const BAR_TOP = 112
const BAR_HEIGHT = 26
const BAR_BOTTOM = BAR_TOP + BAR_HEIGHT
/** Width of the bar at the breaker's full rating. The rest of the row shows an overload. */
const RATING_WIDTH = 224
const CAPACITY_WIDTH = RATING_WIDTH * BREAKER_LOAD_FACTOR

function Wiring({ evaluation, unitSystem }: CircuitDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { wireGaugeAwg, voltageV } = evaluation.inputs
  const protection = getCriterion(evaluation, "wireProtection")
  const { valueText: breakerText, limitText } = formatCriterion(protection, unitSystem)
  const wirePath = `M${CONTENT_LEFT + BREAKER_WIDTH} ${WIRE_Y}H${OUTLET_X}`
  const wireWidth = 2.5 + 1.3 * WIRE_GAUGES_AWG.indexOf(wireGaugeAwg)
  const isOverheating = protection.outcome === "fail"
  const currentText = formatQuantity(evaluation.computed.currentA, "current", unitSystem)
  return (
    <>
      {isOverheating && (
        <Rect
          x={CONTENT_LEFT}
          y={WIRE_Y - 7}
          width={OUTLET_X - CONTENT_LEFT}
          height={14}
          fill={palette.fail}
          fillOpacity={0.22}
        />
      )}
      <Stroke
        path={wirePath}
        color={isOverheating ? palette.fail : palette.copper}
        width={wireWidth}
      />
      <Label x={CENTER_X + 11} y={WIRE_Y - 13} color={isOverheating ? palette.fail : palette.text}>
        {`${formatQuantity(wireGaugeAwg, "wireGauge", unitSystem)} wire, safe to ${limitText}`}
      </Label>
      <Label
        x={CENTER_X + 11}
        y={WIRE_Y + 22}
      >{`carrying ${currentText} at ${formatQuantity(voltageV, "voltage", unitSystem)}`}</Label>

      <Rect
        x={CONTENT_LEFT}
        y={WIRE_Y - 24}
        width={BREAKER_WIDTH}
        height={48}
        rx={7}
        fill={palette.raised}
        stroke={palette.outline}
      />
      <Label x={CONTENT_LEFT + BREAKER_WIDTH / 2} y={WIRE_Y - 2} color={palette.text} size={15}>
        {breakerText}
      </Label>
      <Label x={CONTENT_LEFT + BREAKER_WIDTH / 2} y={WIRE_Y + 14}>
        breaker
      </Label>

      <Circle
        cx={OUTLET_X}
        cy={WIRE_Y}
        r={OUTLET_RADIUS}
        fill={palette.raised}
        stroke={palette.outline}
      />
      <Stroke
        path={`M${OUTLET_X - 6} ${WIRE_Y - 9}v8M${OUTLET_X + 6} ${WIRE_Y - 8}v6`}
        color={palette.text}
        width={2.5}
      />
      <Circle cx={OUTLET_X} cy={WIRE_Y + 8} r={2.6} fill={palette.text} />
    </>
  )
}

/** The breaker and its wire, above the loads stacked against 80% and 100% of the rating. */
export function BranchCircuitDiagram({
  evaluation,
  derivedInputs,
  unitSystem,
}: CircuitDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { loadVa, breakerRatingA, voltageV } = evaluation.inputs
  const loading = getCriterion(evaluation, "circuitLoad")
  const { valueText, limitText } = formatCriterion(loading, unitSystem)
  const ratingVa = breakerRatingA * voltageV
  const widthPerVa = Math.min(RATING_WIDTH / ratingVa, CONTENT_WIDTH / loadVa)
  const loads = listCircuitLoads(evaluation, derivedInputs?.connectedLoadVa, palette)
  const legend = loads.map(({ name, color, valuesVa }) => {
    const totalVa = sumValues(valuesVa, (valueVa) => valueVa)
    return { color, label: `${name} ${formatQuantity(totalVa, "apparentPower", unitSystem)}` }
  })
  const segments = loads.flatMap(({ color, valuesVa }) =>
    valuesVa.map((valueVa) => ({ color, width: valueVa * widthPerVa })),
  )
  const dividerPath = stackSegments(segments, CONTENT_LEFT)
    .map(({ x }) => `M${x} ${BAR_TOP + 5}v${BAR_HEIGHT - 10}`)
    .join("")
  const capacityX = CONTENT_LEFT + CAPACITY_WIDTH
  const ratingX = CONTENT_LEFT + RATING_WIDTH

  return (
    <DiagramFrame height={HEIGHT} legend={legend}>
      <Wiring evaluation={evaluation} unitSystem={unitSystem} />
      <Label
        x={CONTENT_LEFT}
        y={BAR_TOP - 9}
        anchor="start"
        color={palette[loading.outcome]}
      >{`Load ${valueText}`}</Label>
      <Rect
        x={CONTENT_LEFT}
        y={BAR_TOP}
        width={CAPACITY_WIDTH}
        height={BAR_HEIGHT}
        fill={palette.track}
      />
      <Rect
        x={capacityX}
        y={BAR_TOP}
        width={ratingX - capacityX}
        height={BAR_HEIGHT}
        fill={palette.warning}
        fillOpacity={0.35}
      />
      <Rect
        x={ratingX}
        y={BAR_TOP}
        width={CONTENT_RIGHT - ratingX}
        height={BAR_HEIGHT}
        fill={palette.fail}
        fillOpacity={0.3}
      />
      <StackedBar x={CONTENT_LEFT} y={BAR_TOP + 5} height={BAR_HEIGHT - 10} segments={segments} />
      <Stroke path={dividerPath} color={palette.track} width={1} />
      <Label x={(capacityX + ratingX) / 2} y={BAR_TOP - 9}>
        margin
      </Label>
      <Label x={(ratingX + CONTENT_RIGHT) / 2} y={BAR_TOP - 9}>
        trips
      </Label>
      <LimitLine path={`M${capacityX} ${BAR_TOP - 3}V${BAR_BOTTOM + 22}`} />
      <Label
        x={capacityX - 6}
        y={BAR_BOTTOM + 19}
        anchor="end"
        color={palette.text}
      >{`${BREAKER_LOAD_FACTOR * 100}% = ${limitText}`}</Label>
      <Stroke path={`M${ratingX} ${BAR_BOTTOM}v21`} color={palette.outline} width={1} />
      <Label x={ratingX + 6} y={BAR_BOTTOM + 19} anchor="start">
        {formatQuantity(ratingVa, "apparentPower", unitSystem)}
      </Label>
    </DiagramFrame>
  )
}

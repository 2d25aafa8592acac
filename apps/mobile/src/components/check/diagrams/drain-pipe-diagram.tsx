import { checkDrainPipe, type DrainPipeEvaluation, getCriterion } from "@housewright/domain/checks"
import { DRAIN_DIAMETERS_MM } from "@housewright/domain/reference"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"

import {
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  DiagramFrame,
  type DiagramProps,
} from "./diagram-frame"
import { Label, LimitLine, StackedBar, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

type DrainDiagramProps = DiagramProps<DrainPipeEvaluation>

const HEIGHT = 198
const COLUMN_WIDTH = 82
const FIRST_COLUMN_X = 52
const PIPE_CENTER_Y = 52
const RADIUS_PER_MM = 0.31
/** A drain is designed to run half full at its capacity. */
const FILL_AT_CAPACITY = 0.5
const MAX_FILL = 0.995
const BAR_TOP = 166
const BAR_HEIGHT = 20
/** Above this many fixture units the cells would be too narrow to count. */
const MAX_CELL_COUNT = 60

/** The circular segment that water fills to the fraction `fill` of the pipe's depth. */
function formatWater(centerX: number, radius: number, fill: number): string {
  const offsetY = radius * (1 - 2 * fill)
  const halfChord = Math.sqrt(radius ** 2 - offsetY ** 2)
  const largeArcFlag = offsetY < 0 ? 1 : 0
  return `M${centerX - halfChord} ${PIPE_CENTER_Y + offsetY}a${radius} ${radius} 0 ${largeArcFlag} 0 ${2 * halfChord} 0Z`
}

interface PipeSectionProps extends DrainDiagramProps {
  readonly centerX: number
  readonly isSelected: boolean
}

function PipeSection({
  evaluation,
  unitSystem,
  centerX,
  isSelected,
}: PipeSectionProps): ReactElement {
  const palette = useDiagramPalette()
  const { inputs, outcome, governingCriterionId } = evaluation
  const loading = getCriterion(evaluation, "drainLoad")
  const radius = inputs.nominalDiameterMm * RADIUS_PER_MM
  const fill = Math.min(FILL_AT_CAPACITY * Math.sqrt(loading.utilization), MAX_FILL)
  return (
    <>
      {isSelected && (
        <Rect
          x={centerX - COLUMN_WIDTH / 2}
          y={11}
          width={COLUMN_WIDTH}
          height={118}
          rx={12}
          fill={palette.raised}
          stroke={palette[outcome]}
          strokeWidth={1.5}
        />
      )}
      <Path
        d={formatWater(centerX, radius, fill)}
        fill={outcome === "pass" ? palette.water : palette.failFill}
        fillOpacity={isSelected ? 0.9 : 0.4}
      />
      <Circle
        cx={centerX}
        cy={PIPE_CENTER_Y}
        r={radius + 1}
        fill="none"
        stroke={isSelected ? palette.text : palette.outline}
        strokeWidth={2.5}
      />
      {isSelected && <LimitLine path={`M${centerX - radius} ${PIPE_CENTER_Y}h${2 * radius}`} />}
      <Label x={centerX} y={103} color={isSelected ? palette.text : palette.mutedText}>
        {formatQuantity(inputs.nominalDiameterMm, "pipeSize", unitSystem)}
      </Label>
      <Label x={centerX} y={119}>
        {governingCriterionId === "toiletDrainSize"
          ? "no toilets"
          : formatQuantity(loading.limit, "fixtureUnits", unitSystem)}
      </Label>
    </>
  )
}

/** The same load in every pipe size, above the fixture units counted against the capacity. */
export function DrainPipeDiagram({ evaluation, unitSystem }: DrainDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { inputs } = evaluation
  const loading = getCriterion(evaluation, "drainLoad")
  const { valueText, limitText } = formatCriterion(loading, unitSystem)
  const cellCount = Math.max(loading.value, loading.limit)
  const cellWidth = CONTENT_WIDTH / cellCount
  const isOverloaded = loading.outcome === "fail"
  const segments = [
    { color: palette.water, width: cellWidth * Math.min(loading.value, loading.limit) },
    {
      color: isOverloaded ? palette.failFill : palette.track,
      width: cellWidth * Math.abs(loading.value - loading.limit),
    },
  ]
  const dividerCount = cellCount > MAX_CELL_COUNT ? 0 : Math.ceil(cellCount) - 1
  const dividers = Array.from(
    { length: dividerCount },
    (_, index) => `M${CONTENT_LEFT + (index + 1) * cellWidth} ${BAR_TOP}v${BAR_HEIGHT}`,
  )

  return (
    <DiagramFrame height={HEIGHT} legend={[{ label: "Capacity, at which a drain runs half full" }]}>
      {DRAIN_DIAMETERS_MM.map((nominalDiameterMm, index) => (
        <PipeSection
          key={nominalDiameterMm}
          evaluation={checkDrainPipe({ ...inputs, nominalDiameterMm })}
          unitSystem={unitSystem}
          centerX={FIRST_COLUMN_X + index * COLUMN_WIDTH}
          isSelected={nominalDiameterMm === inputs.nominalDiameterMm}
        />
      ))}
      <Label
        x={CONTENT_LEFT}
        y={BAR_TOP - 11}
        anchor="start"
        color={palette[loading.outcome]}
      >{`Load ${valueText}`}</Label>
      <Label x={CONTENT_RIGHT} y={BAR_TOP - 11} anchor="end">{`capacity ${limitText}`}</Label>
      <StackedBar x={CONTENT_LEFT} y={BAR_TOP} height={BAR_HEIGHT} segments={segments} />
      {dividerCount > 0 && <Stroke path={dividers.join("")} color={palette.raised} width={1.25} />}
      <LimitLine
        path={`M${CONTENT_LEFT + cellWidth * loading.limit} ${BAR_TOP - 6}v${BAR_HEIGHT + 12}`}
      />
    </DiagramFrame>
  )
}

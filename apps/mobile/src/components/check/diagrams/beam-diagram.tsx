import { type BeamEvaluation, type Criterion, getCriterion } from "@housewright/domain/checks"
import { getBeamSection } from "@housewright/domain/reference"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { G, Path } from "react-native-svg"

import { BeamCrossSection } from "./beam-cross-section"
import { DiagramFrame, type DiagramProps } from "./diagram-frame"
import { formatArrow, Label, LimitLine, spreadEvenly, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

type BeamDiagramProps = DiagramProps<BeamEvaluation>

const HEIGHT = 222
const SPAN_LEFT = 26
const SPAN_WIDTH = 236
const SPAN_RIGHT = SPAN_LEFT + SPAN_WIDTH
const MIDSPAN_X = SPAN_LEFT + SPAN_WIDTH / 2
const SIDE_X = 309
const LOAD_Y = 30
const LOAD_ARROW_COUNT = 13
const BEAM_TOP = 50
const BEAM_BOTTOM = 63
/** The sag is exaggerated so that the deflection limit is always this deep. */
const LIMIT_SAG = 16
const MAX_SAG = 29
const DIMENSION_Y = 128
const MOMENT_AXIS_Y = 146
const LIMIT_MOMENT_DEPTH = 36
const MAX_MOMENT_DEPTH = 48

/** A parabola over the span whose middle lies `depth` below `y`. */
function formatParabola(y: number, depth: number): string {
  return `M${SPAN_LEFT} ${y}Q${MIDSPAN_X} ${y + 2 * depth} ${SPAN_RIGHT} ${y}`
}

function formatLoadArrows(sag: number): string {
  return spreadEvenly(0, 1, LOAD_ARROW_COUNT)
    .map((fraction) => {
      const x = SPAN_LEFT + fraction * SPAN_WIDTH
      const beamY = BEAM_TOP + 4 * sag * fraction * (1 - fraction)
      return formatArrow({ x, y: LOAD_Y }, { x, y: beamY - 2 })
    })
    .join("")
}

interface ReadingProps extends Pick<BeamDiagramProps, "unitSystem"> {
  readonly name: string
  readonly criterion: Criterion
  readonly y: number
}

function Reading({ name, criterion, y, unitSystem }: ReadingProps): ReactElement {
  const palette = useDiagramPalette()
  const { valueText, limitText } = formatCriterion(criterion, unitSystem)
  return (
    <>
      <Label
        x={MIDSPAN_X + 18}
        y={y}
        anchor="end"
        color={palette[criterion.outcome]}
      >{`${name} ${valueText}`}</Label>
      <Label x={MIDSPAN_X + 26} y={y} anchor="start">{`limit ${limitText}`}</Label>
    </>
  )
}

function LoadedBeam({ evaluation, unitSystem }: BeamDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { loadKnPerM, sectionId } = evaluation.inputs
  const deflection = getCriterion(evaluation, "deflection")
  const sag = Math.min(LIMIT_SAG * deflection.utilization, MAX_SAG)
  const isSteel = sectionId !== undefined && getBeamSection(sectionId).material === "steel"
  return (
    <>
      <Label x={MIDSPAN_X} y={LOAD_Y - 8} color={palette.text}>
        {formatQuantity(loadKnPerM, "lineLoad", unitSystem)}
      </Label>
      <Stroke
        path={`M${SPAN_LEFT} ${LOAD_Y}H${SPAN_RIGHT}${formatLoadArrows(sag)}`}
        color={palette.outline}
        width={1.25}
      />
      <Path
        d={`${formatParabola(BEAM_TOP, sag)}V${BEAM_BOTTOM}Q${MIDSPAN_X} ${BEAM_BOTTOM + 2 * sag} ${SPAN_LEFT} ${BEAM_BOTTOM}Z`}
        fill={isSteel ? palette.steel : palette.wood}
        stroke={isSteel ? palette.outline : palette.woodEdge}
      />
      <LimitLine path={formatParabola(BEAM_BOTTOM, LIMIT_SAG)} />
      {[SPAN_LEFT, SPAN_RIGHT].map((x) => (
        <Path key={x} d={`M${x} ${BEAM_BOTTOM}l8 14h-16Z`} fill={palette.outline} />
      ))}
      <Reading
        name="Sag"
        criterion={deflection}
        y={BEAM_BOTTOM + Math.max(sag, LIMIT_SAG) + 17}
        unitSystem={unitSystem}
      />
    </>
  )
}

function MomentCurve({ evaluation, unitSystem }: BeamDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { momentKnM, momentCapacityKnM } = evaluation.computed
  const bending = getCriterion(evaluation, "bending")
  const depth = Math.min(LIMIT_MOMENT_DEPTH * bending.utilization, MAX_MOMENT_DEPTH)
  const color = palette[bending.outcome]
  return (
    <>
      <Path
        d={`${formatParabola(MOMENT_AXIS_Y, depth)}Z`}
        fill={color}
        fillOpacity={0.2}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <LimitLine path={`M${SPAN_LEFT} ${MOMENT_AXIS_Y + LIMIT_MOMENT_DEPTH}H${SPAN_RIGHT}`} />
      <Reading
        name="Moment"
        criterion={{ ...bending, kind: "moment", value: momentKnM, limit: momentCapacityKnM }}
        y={MOMENT_AXIS_Y + Math.max(depth, LIMIT_MOMENT_DEPTH) + 18}
        unitSystem={unitSystem}
      />
    </>
  )
}

/** The loaded beam sagging against its limit, above its bending moment diagram. */
export function BeamDiagram({ evaluation, unitSystem }: BeamDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { spanM, sectionId } = evaluation.inputs
  const dimensionLines =
    formatArrow({ x: MIDSPAN_X - 60, y: DIMENSION_Y }, { x: SPAN_LEFT, y: DIMENSION_Y }) +
    formatArrow({ x: MIDSPAN_X + 60, y: DIMENSION_Y }, { x: SPAN_RIGHT, y: DIMENSION_Y })
  return (
    <DiagramFrame height={HEIGHT} legend={[{ label: "Limits. The sag is exaggerated." }]}>
      <LoadedBeam evaluation={evaluation} unitSystem={unitSystem} />
      <Stroke path={dimensionLines} color={palette.outline} width={1} />
      <Label
        x={MIDSPAN_X}
        y={DIMENSION_Y + 4}
      >{`Span ${formatQuantity(spanM, "length", unitSystem)}`}</Label>
      <MomentCurve evaluation={evaluation} unitSystem={unitSystem} />
      {sectionId !== undefined && (
        <G>
          <BeamCrossSection sectionId={sectionId} center={{ x: SIDE_X, y: 54 }} />
          <Label x={SIDE_X} y={103}>
            Section
          </Label>
        </G>
      )}
      <Label x={SIDE_X} y={MOMENT_AXIS_Y + 14}>
        End shear
      </Label>
      <Label
        x={SIDE_X}
        y={MOMENT_AXIS_Y + 31}
        color={palette[getCriterion(evaluation, "shear").outcome]}
      >
        {formatQuantity(evaluation.computed.shearKn, "force", unitSystem)}
      </Label>
    </DiagramFrame>
  )
}

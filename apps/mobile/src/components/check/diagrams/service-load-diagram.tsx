import {
  applyDemandFactor,
  getCriterion,
  type ServiceLoadEvaluation,
} from "@housewright/domain/checks"
import { SERVICE_VOLTAGE_V } from "@housewright/domain/reference"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Path, Rect } from "react-native-svg"

import {
  CENTER_X,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  DiagramFrame,
  type DiagramProps,
} from "./diagram-frame"
import { Label, LimitLine, stackSegments } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"
import { formatCriterion } from "./format-criterion"

const HEIGHT = 172
const BAR_HEIGHT = 24
const CONNECTED_TOP = 34
const CONNECTED_BOTTOM = CONNECTED_TOP + BAR_HEIGHT
const DEMAND_TOP = 94
const DEMAND_BOTTOM = DEMAND_TOP + BAR_HEIGHT
const RIBBON_MIDDLE_Y = (CONNECTED_BOTTOM + DEMAND_TOP) / 2

interface Extent {
  readonly left: number
  readonly right: number
}

interface LoadBandProps {
  readonly color: string
  readonly connected: Extent
  readonly demand: Extent
}

/** One kind of load in both bars, joined by a ribbon that narrows with the demand factor. */
function LoadBand({ color, connected, demand }: LoadBandProps): ReactElement {
  const ribbon =
    `M${connected.left} ${CONNECTED_BOTTOM}C${connected.left} ${RIBBON_MIDDLE_Y} ${demand.left} ${RIBBON_MIDDLE_Y} ${demand.left} ${DEMAND_TOP}` +
    `H${demand.right}C${demand.right} ${RIBBON_MIDDLE_Y} ${connected.right} ${RIBBON_MIDDLE_Y} ${connected.right} ${CONNECTED_BOTTOM}Z`
  return (
    <>
      <Rect
        x={connected.left}
        y={CONNECTED_TOP}
        width={connected.right - connected.left}
        height={BAR_HEIGHT}
        fill={color}
      />
      <Path d={ribbon} fill={color} fillOpacity={0.28} />
      <Rect
        x={demand.left}
        y={DEMAND_TOP}
        width={demand.right - demand.left}
        height={BAR_HEIGHT}
        fill={color}
      />
    </>
  )
}

/** Every load stacked up, shrinking to the likely peak that is held against the panel rating. */
export function ServiceLoadDiagram({
  evaluation,
  unitSystem,
}: DiagramProps<ServiceLoadEvaluation>): ReactElement {
  const palette = useDiagramPalette()
  const { inputs, computed, outcome } = evaluation
  const { generalLoadVa, lightingVa, climateControlVa } = computed
  const { valueText, limitText } = formatCriterion(
    getCriterion(evaluation, "serviceCurrent"),
    unitSystem,
  )
  const connectedVa = generalLoadVa + climateControlVa
  const panelVa = inputs.panelRatingA * SERVICE_VOLTAGE_V
  const getX = (loadVa: number): number =>
    CONTENT_LEFT + (CONTENT_WIDTH * loadVa) / Math.max(connectedVa, panelVa)
  // Heating or cooling is stacked last and counts in full.
  const getDemandX = (loadVa: number): number =>
    getX(applyDemandFactor(Math.min(loadVa, generalLoadVa)) + Math.max(loadVa - generalLoadVa, 0))
  const loads = [
    { label: "Lights and outlets", color: palette.electric, width: lightingVa },
    {
      label: "Kitchen and laundry",
      color: palette.kitchen,
      width: generalLoadVa - lightingVa - inputs.fixedApplianceVa,
    },
    { label: "Appliances", color: palette.appliance, width: inputs.fixedApplianceVa },
    {
      label: inputs.coolingVa > inputs.heatingVa ? "Cooling" : "Heating",
      color: palette.air,
      width: climateControlVa,
    },
  ]
  const panelX = getX(panelVa)

  return (
    <DiagramFrame height={HEIGHT} legend={loads}>
      <Label x={CONTENT_LEFT} y={CONNECTED_TOP - 9} anchor="start">
        {`Everything on at once: ${formatQuantity(connectedVa / SERVICE_VOLTAGE_V, "current", unitSystem)}`}
      </Label>
      <Rect
        x={CONTENT_LEFT}
        y={DEMAND_TOP}
        width={panelX - CONTENT_LEFT}
        height={BAR_HEIGHT}
        fill={palette.track}
      />
      {stackSegments(loads, 0).map(({ label, color, x: startVa, width: loadVa }) => (
        <LoadBand
          key={label}
          color={color}
          connected={{ left: getX(startVa), right: getX(startVa + loadVa) }}
          demand={{ left: getDemandX(startVa), right: getDemandX(startVa + loadVa) }}
        />
      ))}
      {outcome === "fail" && (
        <Rect
          x={panelX}
          y={DEMAND_BOTTOM + 2}
          width={getX(computed.demandVa) - panelX}
          height={4}
          fill={palette.failFill}
        />
      )}
      <LimitLine path={`M${panelX} ${DEMAND_TOP - 8}V${DEMAND_BOTTOM + 22}`} />
      <Label
        x={panelX + (panelX > CENTER_X ? -6 : 6)}
        y={DEMAND_BOTTOM + 20}
        anchor={panelX > CENTER_X ? "end" : "start"}
      >{`${limitText} panel`}</Label>
      <Label
        x={CONTENT_LEFT}
        y={DEMAND_BOTTOM + 40}
        anchor="start"
        color={palette[outcome]}
      >{`Likely peak: ${valueText}`}</Label>
      <Label x={CONTENT_RIGHT} y={DEMAND_BOTTOM + 40} anchor="end">
        {formatQuantity(computed.demandVa, "apparentPower", unitSystem)}
      </Label>
    </DiagramFrame>
  )
}

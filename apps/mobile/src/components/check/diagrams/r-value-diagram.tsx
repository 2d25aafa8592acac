import {
  computeLayerTemperatures,
  getCriterion,
  type RValueEvaluation,
  type ThermalLayer,
} from "@housewright/domain/checks"
import { sumValues } from "@housewright/domain/collections"
import { getClimateZone, getLayerMaterial, type LayerCategory } from "@housewright/domain/reference"
import { formatPolyline } from "@housewright/domain/scene"
import { formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { Circle, G, Path, Rect } from "react-native-svg"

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
import { formatLayerTexture } from "./layer-texture"

type RValueDiagramProps = DiagramProps<RValueEvaluation>

const HEIGHT = 206
const SECTION_WIDTH = 206
const SECTION_LEFT = CENTER_X - SECTION_WIDTH / 2
const SECTION_TOP = 32
const SECTION_HEIGHT = 110
/** The share of the section that is divided equally, so that a thin layer stays visible. */
const EQUAL_WIDTH_SHARE = 0.14
const INSIDE_Y = SECTION_TOP + 22
const OUTSIDE_Y = SECTION_TOP + SECTION_HEIGHT - 20
const BAR_TOP = 176
const BAR_HEIGHT = 14

function getCategory({ materialId, isContinuous }: ThermalLayer): LayerCategory {
  if (materialId !== undefined) return getLayerMaterial(materialId).category
  return isContinuous ? "rigidFoam" : "batt"
}

function layOutLayers(
  layers: readonly ThermalLayer[],
): { category: LayerCategory; x: number; width: number }[] {
  const getThickness = (layer: ThermalLayer): number => layer.thicknessM ?? 1
  const totalThickness = sumValues(layers, getThickness)
  const bands = layers.map((layer) => {
    const share =
      EQUAL_WIDTH_SHARE / layers.length +
      ((1 - EQUAL_WIDTH_SHARE) * getThickness(layer)) / totalThickness
    return { category: getCategory(layer), width: SECTION_WIDTH * share }
  })
  return stackSegments(bands, SECTION_LEFT)
}

/** The layers to scale, with the temperature falling through each in proportion to its R-value. */
function TemperatureSection({ evaluation, unitSystem }: RValueDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { insideC, outsideC, outerFacesC } = computeLayerTemperatures(evaluation)
  const bands = layOutLayers(evaluation.inputs.layers)
  const points = [
    { x: SECTION_LEFT, y: INSIDE_Y },
    ...bands.map((band, index) => {
      const dropFraction = (insideC - (outerFacesC[index] ?? outsideC)) / (insideC - outsideC)
      return { x: band.x + band.width, y: INSIDE_Y + dropFraction * (OUTSIDE_Y - INSIDE_Y) }
    }),
  ]
  const profile = `${formatPolyline([{ x: CONTENT_LEFT, y: INSIDE_Y }, ...points])}V${OUTSIDE_Y}H${CONTENT_RIGHT}`
  return (
    <>
      <Label
        x={CENTER_X}
        y={22}
      >{`A cold night in ${getClimateZone(evaluation.inputs.climateZone).city}`}</Label>
      {bands.map(({ category, x, width }, index) => {
        const texture = formatLayerTexture(category, {
          x,
          y: SECTION_TOP,
          w: width,
          h: SECTION_HEIGHT,
        })
        return (
          <G key={index}>
            <Rect
              x={x}
              y={SECTION_TOP}
              width={width}
              height={SECTION_HEIGHT}
              fill={palette[category]}
            />
            {texture !== null && (
              <Path
                d={texture}
                fill="none"
                stroke={palette.onConcrete}
                strokeOpacity={0.22}
                strokeWidth={1.25}
                strokeLinecap="round"
              />
            )}
          </G>
        )
      })}
      <Stroke path={profile} color={palette.text} width={2.25} />
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={palette.text} />
      ))}
      <Label x={CONTENT_LEFT} y={INSIDE_Y - 8} anchor="start" color={palette.text}>
        {formatQuantity(insideC, "temperature", unitSystem)}
      </Label>
      <Label x={CONTENT_LEFT} y={INSIDE_Y + 17} anchor="start">
        Inside
      </Label>
      <Label x={CONTENT_RIGHT} y={OUTSIDE_Y - 8} anchor="end" color={palette.text}>
        {formatQuantity(outsideC, "temperature", unitSystem)}
      </Label>
      <Label x={CONTENT_RIGHT} y={OUTSIDE_Y + 17} anchor="end">
        Outside
      </Label>
    </>
  )
}

/** A section through the assembly, above its layers' R-values stacked against the minimum. */
export function RValueDiagram({ evaluation, unitSystem }: RValueDiagramProps): ReactElement {
  const palette = useDiagramPalette()
  const { totalRsi, requiredRsi } = evaluation.computed
  const { valueText, limitText } = formatCriterion(
    getCriterion(evaluation, "thermalResistance"),
    unitSystem,
  )
  const widthPerRsi = CONTENT_WIDTH / Math.max(totalRsi, requiredRsi)
  const segments = evaluation.inputs.layers.map((layer) => ({
    label: layer.materialId === undefined ? "Layer" : getLayerMaterial(layer.materialId).name,
    color: palette[getCategory(layer)],
    width: layer.rsi * widthPerRsi,
  }))
  return (
    <DiagramFrame height={HEIGHT} legend={segments}>
      <TemperatureSection evaluation={evaluation} unitSystem={unitSystem} />
      <Label
        x={CONTENT_LEFT}
        y={BAR_TOP - 10}
        anchor="start"
        color={palette[evaluation.outcome]}
      >{`Total ${valueText}`}</Label>
      <Label x={CONTENT_RIGHT} y={BAR_TOP - 10} anchor="end">{`minimum ${limitText}`}</Label>
      <Rect
        x={CONTENT_LEFT}
        y={BAR_TOP}
        width={CONTENT_WIDTH}
        height={BAR_HEIGHT}
        fill={palette.track}
      />
      <StackedBar x={CONTENT_LEFT} y={BAR_TOP} height={BAR_HEIGHT} segments={segments} />
      <LimitLine
        path={`M${CONTENT_LEFT + requiredRsi * widthPerRsi} ${BAR_TOP - 5}v${BAR_HEIGHT + 11}`}
      />
    </DiagramFrame>
  )
}

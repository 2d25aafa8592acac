import { getClimateZone } from "../reference"
import type { RValueEvaluation } from "./types"

const INDOOR_TEMPERATURE_C = 21

interface LayerTemperatures {
  readonly insideC: number
  readonly outsideC: number
  /** The temperature on the cold side of each layer. */
  readonly outerFacesC: readonly number[]
}

/** Steady state at the zone's winter design temperature: each layer's drop follows its R-value. */
export function computeLayerTemperatures({
  inputs,
  computed,
}: RValueEvaluation): LayerTemperatures {
  const outsideC = getClimateZone(inputs.climateZone).winterDesignC
  const dropPerRsi =
    computed.totalRsi > 0 ? (INDOOR_TEMPERATURE_C - outsideC) / computed.totalRsi : 0
  let temperatureC = INDOOR_TEMPERATURE_C
  const outerFacesC = inputs.layers.map((layer) => {
    temperatureC -= dropPerRsi * layer.rsi
    return temperatureC
  })
  return { insideC: INDOOR_TEMPERATURE_C, outsideC, outerFacesC }
}

import { roundUpToMultiple } from "../units"
export const SERVICE_VOLTAGE_V = 240
export const BRANCH_VOLTAGE_V = 120
/** Household outlets and lights may not be on a larger breaker, whatever the wire. */
export const MAX_OUTLET_BREAKER_A = 20
export const BREAKER_RATINGS_A: readonly number[] = [15, 20, 30, 40, 50, 60, 70]
export const PANEL_RATINGS_A: readonly number[] = [100, 150, 200]
export const EV_CHARGER_LOADS_VA: readonly number[] = [16, 24, 32, 40, 48].map(
  (currentA) => currentA * SERVICE_VOLTAGE_V,
)

/** No size exceeds 1.3 times the previous one, so every array from 1 to 14.8 kW has a match. */
export const INVERTER_SIZES_KW: readonly number[] = [
  1, 1.2, 1.5, 1.8, 2, 2.5, 3, 3.8, 4, 5, 6, 7.6, 9, 10, 11.4,
]
export const SOLAR_MODULE_KW = 0.4
/** The length is foreshortened by the roof's slope. */
export const SOLAR_MODULE_PLAN_SIZE_M = { width: 1.1, length: 1.55 }

export function countSolarModules(arrayKwDc: number): number {
  return roundUpToMultiple(arrayKwDc / SOLAR_MODULE_KW, 1)
}

/** Copper cable: NEC 240.4(D) and the 60 °C column of Table 310.16. */
const COPPER_WIRES = [
  { gaugeAwg: 14, maxBreakerA: 15 },
  { gaugeAwg: 12, maxBreakerA: 20 },
  { gaugeAwg: 10, maxBreakerA: 30 },
  { gaugeAwg: 8, maxBreakerA: 40 },
  { gaugeAwg: 6, maxBreakerA: 50 },
  { gaugeAwg: 4, maxBreakerA: 70 },
]

/** From the thinnest wire to the thickest. */
export const WIRE_GAUGES_AWG: readonly number[] = COPPER_WIRES.map((wire) => wire.gaugeAwg)

/** NEC 705.12: 1.25 × inverter current + main breaker ≤ 1.2 × busbar rating. */
const BUSBAR_SPARE_FRACTION = 0.2
const INVERTER_CURRENT_FACTOR = 1.25
const W_PER_KW = 1000

export function exceedsOutletLimit(breakerRatingA: number, voltageV: number): boolean {
  return voltageV === BRANCH_VOLTAGE_V && breakerRatingA > MAX_OUTLET_BREAKER_A
}

/** The thinnest wire that the breaker protects. */
export function getWireGaugeForBreaker(breakerRatingA: number): number {
  const wire = COPPER_WIRES.find(({ maxBreakerA }) => breakerRatingA <= maxBreakerA)
  if (!wire) {
    throw new RangeError(
      `breakerRatingA must be at most ${Math.max(...BREAKER_RATINGS_A)}, received ${breakerRatingA}`,
    )
  }
  return wire.gaugeAwg
}

export function getMaxBreakerForWire(wireGaugeAwg: number): number {
  const wire = COPPER_WIRES.find(({ gaugeAwg }) => gaugeAwg === wireGaugeAwg)
  if (!wire) {
    throw new RangeError(
      `wireGaugeAwg must be one of ${WIRE_GAUGES_AWG.join(", ")}, received ${wireGaugeAwg}`,
    )
  }
  return wire.maxBreakerA
}

/** The largest inverter that may feed a panel whose busbar and main breaker have the same rating. */
export function getMaxInverterKw(panelRatingA: number): number {
  const maxCurrentA = (panelRatingA * BUSBAR_SPARE_FRACTION) / INVERTER_CURRENT_FACTOR
  return (maxCurrentA * SERVICE_VOLTAGE_V) / W_PER_KW
}

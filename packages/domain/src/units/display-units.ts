import {
  KN_PER_LB,
  KPA_PER_PSF,
  M2_PER_FT2,
  M3_PER_S_PER_CFM,
  M_PER_FT,
  M_PER_IN,
  M_PER_S_PER_FPM,
  MPA_PER_PSI,
  R_PER_RSI,
  removeFloatError,
} from "./conversions"
import type { QuantityKind, UnitSystem } from "./types"

export const UNIT_SYSTEMS: readonly UnitSystem[] = ["metric", "imperial"]

export interface Unit {
  readonly symbol: string
  /** Size of one unit in the kind's stored unit. */
  readonly factor: number
  /** The unit's reading when the stored value is zero. */
  readonly offset: number
  /** Other spellings that the parser accepts. */
  readonly aliases: readonly string[]
}

interface KindUnits extends Readonly<Record<UnitSystem, Unit>> {
  /** Every unit that the parser accepts, in either unit system. */
  readonly accepted: readonly Unit[]
}

function defineUnit(symbol: string, factor: number, ...aliases: string[]): Unit {
  return { symbol, factor, offset: 0, aliases }
}

function defineKind(metric: Unit, imperial: Unit = metric, ...others: Unit[]): KindUnits {
  return { metric, imperial, accepted: [metric, imperial, ...others] }
}

const METRE = defineUnit("m", 1, "metre", "metres", "meter", "meters")
const CENTIMETRE = defineUnit("cm", 0.01)
const MILLIMETRE = defineUnit("mm", 0.001)
export const FOOT = defineUnit("ft", M_PER_FT, "'", "foot", "feet")
export const INCH = defineUnit("in", M_PER_IN, '"', "inch", "inches")

export const UNITS_BY_KIND: Readonly<Record<QuantityKind, KindUnits>> = {
  length: defineKind(METRE, FOOT, CENTIMETRE, MILLIMETRE, INCH),
  decimalLength: defineKind(METRE, FOOT, CENTIMETRE, MILLIMETRE, INCH),
  thickness: defineKind(MILLIMETRE, INCH, CENTIMETRE, METRE, FOOT),
  area: defineKind(defineUnit("m²", 1, "sqm"), defineUnit("ft²", M2_PER_FT2, "sqft", "sf")),
  sectionArea: defineKind(defineUnit("mm²", 1e-6), defineUnit("in²", M_PER_IN ** 2, "sqin")),
  sectionModulus: defineKind(defineUnit("cm³", 1e-6), defineUnit("in³", M_PER_IN ** 3)),
  momentOfInertia: defineKind(defineUnit("cm⁴", 1e-8), defineUnit("in⁴", M_PER_IN ** 4)),
  volume: defineKind(
    defineUnit("m³", 1),
    defineUnit("yd³", (3 * M_PER_FT) ** 3, "cuyd"),
    defineUnit("ft³", M_PER_FT ** 3, "cuft"),
  ),
  force: defineKind(
    defineUnit("kN", 1),
    defineUnit("lb", KN_PER_LB, "lbs", "lbf"),
    defineUnit("N", 0.001),
    defineUnit("kip", 1000 * KN_PER_LB, "kips"),
  ),
  lineLoad: defineKind(
    defineUnit("kN/m", 1),
    defineUnit("lb/ft", KN_PER_LB / M_PER_FT, "plf", "lbs/ft"),
  ),
  pressure: defineKind(defineUnit("kPa", 1, "kN/m²"), defineUnit("psf", KPA_PER_PSF, "lb/ft²")),
  stress: defineKind(defineUnit("MPa", 1, "N/mm²"), defineUnit("psi", MPA_PER_PSI)),
  moment: defineKind(defineUnit("kN·m", 1, "kNm"), defineUnit("lb·ft", KN_PER_LB * M_PER_FT)),
  apparentPower: defineKind(
    defineUnit("VA", 1, "W", "watts"),
    defineUnit("VA", 1),
    defineUnit("kVA", 1000, "kW"),
  ),
  current: defineKind(defineUnit("A", 1, "amp", "amps")),
  voltage: defineKind(defineUnit("V", 1, "volts")),
  power: defineKind(
    defineUnit("kW", 1, "kWdc", "kWac", "kWp"),
    defineUnit("kW", 1),
    defineUnit("W", 0.001, "watts"),
  ),
  energy: defineKind(defineUnit("kWh", 1)),
  airflow: defineKind(
    defineUnit("L/s", 0.001),
    defineUnit("CFM", M3_PER_S_PER_CFM),
    defineUnit("m³/s", 1),
    defineUnit("m³/h", 1 / 3600),
  ),
  velocity: defineKind(defineUnit("m/s", 1), defineUnit("fpm", M_PER_S_PER_FPM, "ft/min")),
  thermalResistance: defineKind(defineUnit("RSI", 1), defineUnit("R", 1 / R_PER_RSI)),
  temperature: defineKind(defineUnit("°C", 1), { ...defineUnit("°F", 5 / 9), offset: 32 }),
  fixtureUnits: defineKind(defineUnit("DFU", 1)),
  // Nominal pipe sizes convert at 25 mm to the inch.
  pipeSize: defineKind(defineUnit("mm", 1), defineUnit("in", 25, '"')),
  wireGauge: defineKind(defineUnit("AWG", 1)),
  hours: defineKind(defineUnit("h", 1, "hr", "hrs", "hour", "hours")),
  percent: defineKind(defineUnit("%", 1)),
  ratio: defineKind(defineUnit("", 1)),
  count: defineKind(defineUnit("", 1)),
}

/** The unit that a bare typed number is read in, such as "ft" for an imperial length. */
export function getUnitSymbol(kind: QuantityKind, unitSystem: UnitSystem): string {
  return UNITS_BY_KIND[kind][unitSystem].symbol
}

/** A stored value as a number in the unit that `getUnitSymbol` names. */
export function getDisplayAmount(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): number {
  return convertToUnit(value, UNITS_BY_KIND[kind][unitSystem])
}

export function convertToUnit(storedValue: number, unit: Unit): number {
  return removeFloatError(storedValue / unit.factor + unit.offset)
}

export function convertFromUnit(amount: number, unit: Unit): number {
  return removeFloatError((amount - unit.offset) * unit.factor)
}

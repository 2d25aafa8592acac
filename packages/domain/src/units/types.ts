export type UnitSystem = "metric" | "imperial"

/** Each kind is stored in the unit that its comment names first. */
export type QuantityKind =
  | "length" // m; shown in m, or ft and in
  | "decimalLength" // m; shown in m or decimal ft, for arithmetic
  | "thickness" // m; shown in mm or in
  | "area" // m²
  | "sectionArea" // m²; shown in mm² or in²
  | "sectionModulus" // m³; shown in cm³ or in³
  | "momentOfInertia" // m⁴; shown in cm⁴ or in⁴
  | "volume" // m³
  | "force" // kN
  | "lineLoad" // kN/m
  | "pressure" // kPa
  | "stress" // MPa
  | "moment" // kN·m
  | "apparentPower" // VA
  | "current" // A
  | "voltage" // V
  | "power" // kW
  | "energy" // kWh
  | "airflow" // m³/s
  | "velocity" // m/s
  | "thermalResistance" // RSI, m²·K/W
  | "temperature" // °C
  | "fixtureUnits" // DFU
  | "pipeSize" // nominal mm
  | "wireGauge" // AWG
  | "hours" // h
  | "percent" // 0 to 100
  | "ratio"
  | "count"

export interface Quantity {
  readonly kind: QuantityKind
  readonly value: number
  /** Significant digits to show beyond the kind's usual number. */
  readonly extraDigits?: number
}

/** Inclusive bounds in the stored unit. */
export interface QuantityRange {
  readonly min: number
  readonly max: number
}

/** Text that differs by unit system, such as a trade size or a conversion factor. */
export type UnitText = Readonly<Record<UnitSystem, string>>

/** Learner-facing text whose numbers stay in SI until `formatMessage` applies a unit system. */
export type Message = readonly (string | Quantity | UnitText)[]

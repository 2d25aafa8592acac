import type { AssemblyKind, AssemblyLayer, DuctRole } from "../reference"
import type { QuantityKind } from "../units"

export type CheckType =
  | "footing"
  | "beam"
  | "serviceLoad"
  | "branchCircuit"
  | "duct"
  | "plumbing"
  | "rValue"
  | "solar"

export type CheckOutcome = "pass" | "fail"

export type CriterionId =
  | "bearingPressure"
  | "bending"
  | "deflection"
  | "shear"
  | "serviceCurrent"
  | "circuitLoad"
  | "wireProtection"
  | "velocity"
  | "drainLoad"
  | "toiletDrainSize"
  | "thermalResistance"
  | "maxDcAcRatio"
  | "minDcAcRatio"

export interface Criterion {
  readonly id: CriterionId
  readonly kind: QuantityKind
  readonly value: number
  readonly limit: number
  readonly comparison: "atMost" | "atLeast"
  /** Fraction of the limit that is used. A value above 1 fails, for either comparison. */
  readonly utilization: number
  readonly outcome: CheckOutcome
}

export interface Verdict {
  readonly outcome: CheckOutcome
  readonly criteria: readonly Criterion[]
  readonly governingCriterionId: CriterionId
  /** `value`, `limit` and `utilization` are those of the governing criterion. */
  readonly value: number
  readonly limit: number
  readonly utilization: number
}

interface Evaluation<Type extends CheckType, Inputs, ComputedName extends string> extends Verdict {
  readonly checkType: Type
  readonly inputs: Inputs
  readonly computed: Readonly<Record<ComputedName, number>>
}

export interface FootingInputs {
  /** For a square pad, the post load divided by the width. */
  readonly wallLoadKnPerM: number
  readonly widthM: number
  readonly allowablePressureKpa: number
  readonly isSquarePad?: boolean
}

/** The area loads that a joist's or rafter's line loads come from. */
export interface FramingLoads {
  readonly spacingM: number
  readonly liveLoadKpa: number
  readonly deadLoadKpa: number
}

export interface BeamInputs {
  readonly spanM: number
  readonly loadKnPerM: number
  readonly deflectionLoadKnPerM: number
  readonly sectionModulusM3: number
  readonly momentOfInertiaM4: number
  /** ⅔bd for a rectangle, or the web of a steel shape. */
  readonly shearAreaM2: number
  readonly elasticModulusMpa: number
  readonly allowableBendingMpa: number
  readonly allowableShearMpa: number
  /** For the description only. */
  readonly sectionId?: string
  /** For the description only. */
  readonly framing?: FramingLoads
}

export interface ServiceLoadInputs {
  readonly floorAreaM2: number
  readonly smallApplianceCircuitCount: number
  readonly fixedApplianceVa: number
  readonly heatingVa: number
  readonly coolingVa: number
  readonly panelRatingA: number
  /** For the description only: the part of `fixedApplianceVa` that no placed item accounts for. */
  readonly otherLoadVa?: number
}

export interface BranchCircuitInputs {
  readonly loadVa: number
  readonly breakerRatingA: number
  readonly voltageV: number
  readonly wireGaugeAwg: number
  /** For the description only: the part of `loadVa` that no placed device accounts for. */
  readonly otherLoadVa?: number
}

export interface DuctInputs {
  readonly airflowM3PerS: number
  readonly areaM2: number
  readonly ductRole: DuctRole
  /** For the description only. */
  readonly ductSizeId?: string
  /** For the description only: the floor area that `airflowM3PerS` was derived from. */
  readonly areaServedM2?: number
}

export interface DrainPipeInputs {
  readonly fixtureUnits: number
  readonly nominalDiameterMm: number
  readonly servesToilet: boolean
}

/** `materialId` and `thicknessM` are for the description only. */
export interface ThermalLayer extends Partial<AssemblyLayer> {
  readonly rsi: number
  readonly isContinuous: boolean
}

export interface RValueInputs {
  readonly assembly: AssemblyKind
  readonly climateZone: number
  readonly layers: readonly ThermalLayer[]
}

export interface SolarInputs {
  readonly arrayKwDc: number
  readonly inverterKwAc: number
  readonly peakSunHours: number
}

export type FootingEvaluation = Evaluation<
  "footing",
  FootingInputs,
  "bearingPressureKpa" | "requiredWidthM"
>

export type BeamEvaluation = Evaluation<
  "beam",
  BeamInputs,
  | "momentKnM"
  | "momentCapacityKnM"
  | "bendingStressMpa"
  | "deflectionM"
  | "deflectionLimitM"
  | "shearKn"
  | "shearStressMpa"
>

export type ServiceLoadEvaluation = Evaluation<
  "serviceLoad",
  ServiceLoadInputs,
  | "lightingVa"
  | "smallApplianceVa"
  | "generalLoadVa"
  | "generalDemandVa"
  | "climateControlVa"
  | "demandVa"
  | "currentA"
>

export type BranchCircuitEvaluation = Evaluation<
  "branchCircuit",
  BranchCircuitInputs,
  "capacityVa" | "currentA" | "maxBreakerA"
>

export type DuctEvaluation = Evaluation<"duct", DuctInputs, "velocityMPerS" | "requiredAreaM2">

export type DrainPipeEvaluation = Evaluation<"plumbing", DrainPipeInputs, "capacityFixtureUnits">

export type RValueEvaluation = Evaluation<
  "rValue",
  RValueInputs,
  "totalRsi" | "continuousRsi" | "requiredRsi"
>

export type SolarEvaluation = Evaluation<"solar", SolarInputs, "annualEnergyKwh" | "dcAcRatio">

export type CheckEvaluation =
  | FootingEvaluation
  | BeamEvaluation
  | ServiceLoadEvaluation
  | BranchCircuitEvaluation
  | DuctEvaluation
  | DrainPipeEvaluation
  | RValueEvaluation
  | SolarEvaluation

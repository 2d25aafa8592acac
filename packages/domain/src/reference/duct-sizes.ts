import {
  convertInchesToM,
  M2_PER_FT2,
  M3_PER_S_PER_CFM,
  M_PER_S_PER_FPM,
  type UnitText,
} from "../units"
import { appendToLabel, createSizeLabel } from "./create-size-label"
import { indexTable } from "./index-table"

export type DuctRole = "trunk" | "branch"

export interface DuctSize {
  readonly id: string
  readonly shape: "round" | "rectangular"
  readonly group: string
  /** The size alone, such as "6 in". */
  readonly label: UnitText
  /** The size and the shape, such as "6 in round". */
  readonly name: UnitText
  readonly widthM: number
  readonly heightM: number
  readonly areaM2: number
}

export const MAX_DUCT_VELOCITY_M_PER_S: Readonly<Record<DuctRole, number>> = {
  trunk: 900 * M_PER_S_PER_FPM,
  branch: 600 * M_PER_S_PER_FPM,
}

/** The rule of thumb of 1 CFM per square foot of floor. */
export const AIRFLOW_M3_PER_S_PER_M2 = M3_PER_S_PER_CFM / M2_PER_FT2

const ROUND_DIAMETERS_IN = [4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 24]
const RECTANGULAR_SIZES_IN = [
  { heightIn: 3.25, widthsIn: [10, 12, 14] },
  { heightIn: 8, widthsIn: [8, 10, 12, 14, 16, 18, 20, 24] },
  { heightIn: 10, widthsIn: [20, 24] },
  { heightIn: 12, widthsIn: [24] },
]

function createRoundSize(diameterIn: number): DuctSize {
  const diameterM = convertInchesToM(diameterIn)
  const label = createSizeLabel([diameterIn])
  return {
    id: `round-${diameterIn}`,
    shape: "round",
    group: "Round",
    label,
    name: appendToLabel(label, "round"),
    widthM: diameterM,
    heightM: diameterM,
    areaM2: (Math.PI * diameterM ** 2) / 4,
  }
}

function createRectangularSize(widthIn: number, heightIn: number): DuctSize {
  const widthM = convertInchesToM(widthIn)
  const heightM = convertInchesToM(heightIn)
  const label = createSizeLabel([widthIn, heightIn])
  return {
    id: `rect-${widthIn}x${heightIn}`,
    shape: "rectangular",
    group: "Rectangular",
    label,
    name: appendToLabel(label, "rectangular"),
    widthM,
    heightM,
    areaM2: widthM * heightM,
  }
}

/** Round sizes, then rectangular sizes, each by ascending area. */
export const ductSizes: readonly DuctSize[] = [
  ...ROUND_DIAMETERS_IN.map(createRoundSize),
  ...RECTANGULAR_SIZES_IN.flatMap(({ heightIn, widthsIn }) =>
    widthsIn.map((widthIn) => createRectangularSize(widthIn, heightIn)),
  ),
]

export const getDuctSize: (ductSizeId: string) => DuctSize = indexTable(ductSizes, "ductSizeId")

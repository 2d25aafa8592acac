import { convertInchesToM, M_PER_IN, MPA_PER_PSI, type UnitText } from "../units"
import { BEAM_MATERIALS, type BeamMaterial, SAWN_MATERIALS } from "./beam-materials"
import { appendToLabel, createSizeLabel } from "./create-size-label"
import { indexTable } from "./index-table"

export interface BeamSection {
  readonly id: string
  readonly material: BeamMaterial
  /** Display name of the material. */
  readonly group: string
  /** The size alone, such as "3-ply 2×10". */
  readonly label: UnitText
  /** The size and the material, such as "3-ply 2×10 hem-fir". */
  readonly name: UnitText
  readonly plyCount: number
  /** Overall width of all plies, or of a steel flange. */
  readonly widthM: number
  readonly depthM: number
  readonly areaM2: number
  readonly sectionModulusM3: number
  readonly momentOfInertiaM4: number
  readonly shearAreaM2: number
  readonly elasticModulusMpa: number
  /** The material's tabulated Fb, before any factor. */
  readonly referenceBendingMpa: number
  /** Includes the size factor. `getAllowableBendingMpa` adds the factors that depend on use. */
  readonly allowableBendingMpa: number
  readonly allowableShearMpa: number
}

interface SectionGeometry {
  readonly widthIn: number
  readonly depthIn: number
  readonly areaIn2: number
  readonly sectionModulusIn3: number
  readonly momentOfInertiaIn4: number
  readonly shearAreaIn2: number
}

interface SectionDefinition {
  readonly material: BeamMaterial
  readonly sizeId: string
  readonly label: UnitText
  readonly geometry: SectionGeometry
  readonly plyCount?: number
  readonly sizeFactor?: number
}

const SAWN_PLY_WIDTH_IN = 1.5
const SAWN_PLY_COUNTS = [1, 2, 3, 4]
/** Dressed depths from NDS Supplement Table 1B and size factors from Table 4A. */
const SAWN_SIZES = [
  { nominalDepthIn: 4, depthIn: 3.5, sizeFactor: 1.5 },
  { nominalDepthIn: 6, depthIn: 5.5, sizeFactor: 1.3 },
  { nominalDepthIn: 8, depthIn: 7.25, sizeFactor: 1.2 },
  { nominalDepthIn: 10, depthIn: 9.25, sizeFactor: 1.1 },
  { nominalDepthIn: 12, depthIn: 11.25, sizeFactor: 1 },
]

const LVL_PLY_WIDTH_IN = 1.75
const LVL_PLY_COUNTS = [1, 2, 3]
const LVL_DEPTHS_IN = [5.5, 7.25, 9.25, 9.5, 11.25, 11.875, 14, 16, 18]
const LVL_DEPTH_FACTOR = { referenceDepthIn: 12, exponent: 0.136 }

const GLULAM_WIDTHS_IN = [3.5, 5.5, 6.75]
const GLULAM_DEPTHS_IN = [6, 7.5, 9, 10.5, 12, 13.5, 15, 16.5, 18, 21, 24]

/** AISC W shapes. */
const STEEL_SHAPES = [
  {
    shape: "W8x10",
    widthIn: 3.94,
    depthIn: 7.89,
    webIn: 0.17,
    areaIn2: 2.96,
    sectionModulusIn3: 7.81,
    momentOfInertiaIn4: 30.8,
  },
  {
    shape: "W8x18",
    widthIn: 5.25,
    depthIn: 8.14,
    webIn: 0.23,
    areaIn2: 5.26,
    sectionModulusIn3: 15.2,
    momentOfInertiaIn4: 61.9,
  },
  {
    shape: "W10x22",
    widthIn: 5.75,
    depthIn: 10.2,
    webIn: 0.24,
    areaIn2: 6.49,
    sectionModulusIn3: 23.2,
    momentOfInertiaIn4: 118,
  },
  {
    shape: "W12x26",
    widthIn: 6.49,
    depthIn: 12.2,
    webIn: 0.23,
    areaIn2: 7.65,
    sectionModulusIn3: 33.4,
    momentOfInertiaIn4: 204,
  },
]

function computeRectangleGeometry(widthIn: number, depthIn: number): SectionGeometry {
  return {
    widthIn,
    depthIn,
    areaIn2: widthIn * depthIn,
    sectionModulusIn3: (widthIn * depthIn ** 2) / 6,
    momentOfInertiaIn4: (widthIn * depthIn ** 3) / 12,
    shearAreaIn2: (2 / 3) * widthIn * depthIn,
  }
}

function createTradeLabel(tradeName: string): UnitText {
  return { metric: tradeName, imperial: tradeName }
}

function createSection(definition: SectionDefinition): BeamSection {
  const { material, sizeId, label, geometry, plyCount = 1, sizeFactor = 1 } = definition
  const values = BEAM_MATERIALS[material]
  return {
    id: `${material}-${sizeId}`,
    material,
    group: values.name,
    label,
    name: appendToLabel(label, values.inlineName),
    plyCount,
    widthM: convertInchesToM(geometry.widthIn),
    depthM: convertInchesToM(geometry.depthIn),
    areaM2: geometry.areaIn2 * M_PER_IN ** 2,
    sectionModulusM3: geometry.sectionModulusIn3 * M_PER_IN ** 3,
    momentOfInertiaM4: geometry.momentOfInertiaIn4 * M_PER_IN ** 4,
    shearAreaM2: geometry.shearAreaIn2 * M_PER_IN ** 2,
    elasticModulusMpa: values.elasticModulusPsi * MPA_PER_PSI,
    referenceBendingMpa: values.bendingPsi * MPA_PER_PSI,
    allowableBendingMpa: values.bendingPsi * sizeFactor * MPA_PER_PSI,
    allowableShearMpa: values.shearPsi * MPA_PER_PSI,
  }
}

const sawnSections = SAWN_MATERIALS.flatMap((material) =>
  SAWN_PLY_COUNTS.flatMap((plyCount) =>
    SAWN_SIZES.map(({ nominalDepthIn, depthIn, sizeFactor }) =>
      createSection({
        material,
        sizeId: `${plyCount}-2x${nominalDepthIn}`,
        label: createTradeLabel(`${plyCount > 1 ? `${plyCount}-ply ` : ""}2×${nominalDepthIn}`),
        geometry: computeRectangleGeometry(plyCount * SAWN_PLY_WIDTH_IN, depthIn),
        plyCount,
        sizeFactor,
      }),
    ),
  ),
)

const lvlSections = LVL_PLY_COUNTS.flatMap((plyCount) =>
  LVL_DEPTHS_IN.map((depthIn) =>
    createSection({
      material: "lvl",
      sizeId: `${plyCount}-${depthIn}`,
      label: createSizeLabel([plyCount * LVL_PLY_WIDTH_IN, depthIn]),
      geometry: computeRectangleGeometry(plyCount * LVL_PLY_WIDTH_IN, depthIn),
      plyCount,
      sizeFactor: (LVL_DEPTH_FACTOR.referenceDepthIn / depthIn) ** LVL_DEPTH_FACTOR.exponent,
    }),
  ),
)

const glulamSections = GLULAM_WIDTHS_IN.flatMap((widthIn) =>
  GLULAM_DEPTHS_IN.map((depthIn) =>
    createSection({
      material: "glulam",
      sizeId: `${widthIn}-${depthIn}`,
      label: createSizeLabel([widthIn, depthIn]),
      geometry: computeRectangleGeometry(widthIn, depthIn),
    }),
  ),
)

const steelSections = STEEL_SHAPES.map(({ shape, webIn, ...geometry }) =>
  createSection({
    material: "steel",
    sizeId: shape,
    label: createTradeLabel(shape.replace("x", "×")),
    geometry: { ...geometry, shearAreaIn2: webIn * geometry.depthIn },
  }),
)

export const beamSections: readonly BeamSection[] = [
  ...sawnSections,
  ...lvlSections,
  ...glulamSections,
  ...steelSections,
]

export const getBeamSection: (sectionId: string) => BeamSection = indexTable(
  beamSections,
  "sectionId",
)

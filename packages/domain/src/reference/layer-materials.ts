import { convertInchesToM, M_PER_IN, R_PER_RSI } from "../units"
import { indexTable } from "./index-table"
import { ASSEMBLY_KINDS, type AssemblyKind } from "./insulation-minimums"

/** An assembly lists its layers from the heated side to the outside. */
export interface AssemblyLayer {
  readonly materialId: string
  readonly thicknessM: number
}

export type LayerCategory =
  | "batt"
  | "looseFill"
  | "sprayFoam"
  | "rigidFoam"
  | "wood"
  | "board"
  | "masonry"

export interface LayerMaterial {
  readonly id: string
  readonly name: string
  readonly category: LayerCategory
  readonly rsiPerM: number
  readonly isInsulation: boolean
  /** True for insulation that covers the framing instead of sitting between it. */
  readonly isContinuous: boolean
  /** Standard thicknesses, ascending. */
  readonly thicknessesM: readonly number[]
  /** The assemblies that the material is used in. */
  readonly assemblies: readonly AssemblyKind[]
}

const INSULATION_CATEGORIES: readonly LayerCategory[] = [
  "batt",
  "looseFill",
  "sprayFoam",
  "rigidFoam",
]
const BATT_THICKNESSES_IN = [3.5, 5.5, 7.25, 9.25, 11.25]
const LOOSE_FILL_THICKNESSES_IN = [4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28]
const SPRAY_THICKNESSES_IN = [1, 2, 3, ...BATT_THICKNESSES_IN]
const RIGID_THICKNESSES_IN = [0.5, 1, 1.5, 2, 3, 4]

function defineMaterial(
  id: string,
  name: string,
  category: LayerCategory,
  rPerIn: number,
  thicknessesIn: readonly number[],
  assemblies: readonly AssemblyKind[] = ASSEMBLY_KINDS,
): LayerMaterial {
  return {
    id,
    name,
    category,
    rsiPerM: rPerIn / R_PER_RSI / M_PER_IN,
    isInsulation: INSULATION_CATEGORIES.includes(category),
    isContinuous: category === "rigidFoam",
    thicknessesM: thicknessesIn.map(convertInchesToM),
    assemblies,
  }
}

/** Typical R-values per inch. On a real job the product label governs. */
export const layerMaterials: readonly LayerMaterial[] = [
  defineMaterial("fiberglass-batt", "Fibreglass batt", "batt", 3.5, BATT_THICKNESSES_IN),
  defineMaterial(
    "blown-cellulose",
    "Blown cellulose",
    "looseFill",
    3.13,
    LOOSE_FILL_THICKNESSES_IN,
    ["roof"],
  ),
  defineMaterial(
    "blown-fiberglass",
    "Blown fibreglass",
    "looseFill",
    2.2,
    LOOSE_FILL_THICKNESSES_IN,
    ["roof"],
  ),
  defineMaterial("dense-cellulose", "Dense-pack cellulose", "looseFill", 3.7, BATT_THICKNESSES_IN, [
    "wall",
    "floor",
  ]),
  defineMaterial("open-cell-foam", "Open-cell spray foam", "sprayFoam", 3.6, SPRAY_THICKNESSES_IN),
  defineMaterial(
    "closed-cell-foam",
    "Closed-cell spray foam",
    "sprayFoam",
    6.5,
    SPRAY_THICKNESSES_IN,
  ),
  defineMaterial("eps-board", "Rigid EPS foam", "rigidFoam", 4, RIGID_THICKNESSES_IN),
  defineMaterial("xps-board", "Rigid XPS foam", "rigidFoam", 5, RIGID_THICKNESSES_IN),
  defineMaterial("polyiso-board", "Rigid polyiso foam", "rigidFoam", 6, RIGID_THICKNESSES_IN),
  defineMaterial("gypsum-board", "Gypsum board", "board", 0.9, [0.5, 0.625]),
  defineMaterial(
    "wood-sheathing",
    "Wood sheathing",
    "wood",
    1.25,
    [0.5, 0.625, 0.75],
    ["wall", "roof"],
  ),
  defineMaterial("wood-subfloor", "Wood subfloor", "wood", 1.25, [0.625, 0.75], ["floor"]),
  defineMaterial("wood-siding", "Wood lap siding", "wood", 1.62, [0.5], ["wall"]),
  defineMaterial("vinyl-siding", "Vinyl siding", "board", 1.22, [0.5], ["wall"]),
  defineMaterial("face-brick", "Face brick", "masonry", 0.11, [4], ["wall"]),
  defineMaterial("stucco", "Stucco", "masonry", 0.22, [0.875], ["wall"]),
  defineMaterial("concrete", "Concrete", "masonry", 0.08, [4, 6, 8], ["wall", "floor"]),
]

export const getLayerMaterial: (materialId: string) => LayerMaterial = indexTable(
  layerMaterials,
  "materialId",
)

export function getLayerRsi({ materialId, thicknessM }: AssemblyLayer): number {
  return getLayerMaterial(materialId).rsiPerM * thicknessM
}

export type BeamMaterial = "spf" | "dfl" | "hf" | "lvl" | "glulam" | "steel"

interface BeamMaterialValues {
  readonly name: string
  /** The name as written inside a sentence. */
  readonly inlineName: string
  readonly bendingPsi: number
  readonly shearPsi: number
  readonly elasticModulusPsi: number
}

export const SAWN_MATERIALS: readonly BeamMaterial[] = ["spf", "dfl", "hf"]

/**
 * Sawn lumber: NDS Supplement Table 4A, grade No. 2. LVL: 2.0E. Glulam: 24F-1.8E.
 * Steel: ASTM A992, at 0.6 Fy in bending and 0.4 Fy in shear.
 */
export const BEAM_MATERIALS: Readonly<Record<BeamMaterial, BeamMaterialValues>> = {
  spf: {
    name: "Spruce-pine-fir",
    inlineName: "spruce-pine-fir",
    bendingPsi: 875,
    shearPsi: 135,
    elasticModulusPsi: 1_400_000,
  },
  dfl: {
    name: "Douglas fir-larch",
    inlineName: "Douglas fir-larch",
    bendingPsi: 900,
    shearPsi: 180,
    elasticModulusPsi: 1_600_000,
  },
  hf: {
    name: "Hem-fir",
    inlineName: "hem-fir",
    bendingPsi: 850,
    shearPsi: 150,
    elasticModulusPsi: 1_300_000,
  },
  lvl: {
    name: "LVL",
    inlineName: "LVL",
    bendingPsi: 2600,
    shearPsi: 285,
    elasticModulusPsi: 2_000_000,
  },
  glulam: {
    name: "Glulam",
    inlineName: "glulam",
    bendingPsi: 2400,
    shearPsi: 265,
    elasticModulusPsi: 1_800_000,
  },
  steel: {
    name: "Steel",
    inlineName: "steel",
    bendingPsi: 30_000,
    shearPsi: 20_000,
    elasticModulusPsi: 29_000_000,
  },
}

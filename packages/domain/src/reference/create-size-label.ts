import { formatFraction, type UnitText } from "../units"

const MM_PER_IN = 25.4

/** "89 × 241 mm" and "3½ × 9½ in" from dimensions in inches. */
export function createSizeLabel(dimensionsIn: readonly number[]): UnitText {
  return {
    metric: `${dimensionsIn.map((sizeIn) => Math.round(sizeIn * MM_PER_IN)).join(" × ")} mm`,
    imperial: `${dimensionsIn.map(formatFraction).join(" × ")} in`,
  }
}

export function appendToLabel(label: UnitText, suffix: string): UnitText {
  return { metric: `${label.metric} ${suffix}`, imperial: `${label.imperial} ${suffix}` }
}

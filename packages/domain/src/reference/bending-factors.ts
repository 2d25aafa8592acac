import { isAtMost, M_PER_FT, M_PER_IN } from "../units"
import { SAWN_MATERIALS } from "./beam-materials"
import type { BeamSection } from "./beam-sections"

/** NDS 4.3.9: sawn members that share their load through a deck. */
const REPETITIVE_MEMBER_FACTOR = 1.15
/** 24 in, as it is written in metric. */
const MAX_REPETITIVE_SPACING_M = 0.61
const GLULAM_REFERENCE_VOLUME_M3 = 21 * M_PER_FT * (12 * M_PER_IN) * (5.125 * M_PER_IN)
const GLULAM_VOLUME_EXPONENT = 0.1

function getUseFactor(section: BeamSection, spanM: number, spacingM: number | undefined): number {
  if (section.material === "glulam") {
    const volumeRatio = GLULAM_REFERENCE_VOLUME_M3 / (spanM * section.areaM2)
    return Math.min(1, volumeRatio ** GLULAM_VOLUME_EXPONENT)
  }
  const isRepetitive =
    SAWN_MATERIALS.includes(section.material) &&
    spacingM !== undefined &&
    isAtMost(spacingM, MAX_REPETITIVE_SPACING_M)
  return isRepetitive ? REPETITIVE_MEMBER_FACTOR : 1
}

/** Fb with every adjustment. Pass `spacingM` for joists and rafters, and omit it for a lone beam. */
export function getAllowableBendingMpa(
  section: BeamSection,
  spanM: number,
  spacingM?: number,
): number {
  return section.allowableBendingMpa * getUseFactor(section, spanM, spacingM)
}

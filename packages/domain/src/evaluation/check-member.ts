import { type BeamEvaluation, type BeamInputs, checkBeam, type FramingLoads } from "../checks"
import { type BeamSection, getAllowableBendingMpa } from "../reference"

export type MemberLoads = Pick<BeamInputs, "loadKnPerM" | "deflectionLoadKnPerM" | "framing">

/** Each joist or rafter carries a strip as wide as the spacing, and deflects under live load. */
export function computeFramingLoads(framing: FramingLoads): MemberLoads {
  const { spacingM, liveLoadKpa, deadLoadKpa } = framing
  return {
    loadKnPerM: (liveLoadKpa + deadLoadKpa) * spacingM,
    deflectionLoadKnPerM: liveLoadKpa * spacingM,
    framing,
  }
}

/** Runs the beam check on a listed section. */
export function checkMember(
  section: BeamSection,
  spanM: number,
  { loadKnPerM, deflectionLoadKnPerM, framing }: MemberLoads,
): BeamEvaluation {
  return checkBeam({
    spanM,
    loadKnPerM,
    deflectionLoadKnPerM,
    sectionModulusM3: section.sectionModulusM3,
    momentOfInertiaM4: section.momentOfInertiaM4,
    shearAreaM2: section.shearAreaM2,
    elasticModulusMpa: section.elasticModulusMpa,
    allowableBendingMpa: getAllowableBendingMpa(section, spanM, framing?.spacingM),
    allowableShearMpa: section.allowableShearMpa,
    sectionId: section.id,
    ...(framing && { framing }),
  })
}

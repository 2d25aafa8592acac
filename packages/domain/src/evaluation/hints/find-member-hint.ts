import { findInputDefinition, findOptionDefinition, hasTrait } from "../../catalog"
import type { BeamEvaluation, FramingLoads } from "../../checks"
import { memoizeByReference } from "../../collections"
import { type ComponentDraft, getSelectedOption, withInputs, withOptions } from "../../project"
import { type BeamMaterial, type BeamSection, beamSections, getBeamSection } from "../../reference"
import { createMessage, createQuantity, type Message, roundDownToMultiple } from "../../units"
import { checkMember, computeFramingLoads } from "../check-member"
import { roundLength } from "./round-length"
import type { Hint } from "./types"

/** A nominal 12 in member, the deepest that fits in a floor or above a door. */
const MAX_FLUSH_DEPTH_M = 0.31
/** A replacement in another material keeps a bearing at least as wide as a 2×4 wall. */
const MIN_BEARING_WIDTH_M = 0.0889
/** A header has to fit inside a 2×6 wall. */
const MAX_HEADER_WIDTH_M = 0.14
/** The order in which a builder turns to other materials. */
const MATERIAL_ORDER: readonly BeamMaterial[] = ["lvl", "glulam", "steel", "dfl", "spf", "hf"]

/** Replacements in order of preference: flush depths, then the same material, then least area. */
const listReplacements = memoizeByReference((current: BeamSection): readonly BeamSection[] => {
  const maxDepthM = current.depthM > MAX_FLUSH_DEPTH_M ? Infinity : MAX_FLUSH_DEPTH_M
  const rankDepth = (section: BeamSection): number => (section.depthM > maxDepthM ? 1 : 0)
  const rankMaterial = ({ material }: BeamSection): number =>
    material === current.material ? -1 : MATERIAL_ORDER.indexOf(material)
  const isWideEnough = ({ material, widthM }: BeamSection): boolean =>
    widthM >= current.widthM || (material !== current.material && widthM >= MIN_BEARING_WIDTH_M)
  return beamSections
    .filter(isWideEnough)
    .sort(
      (first, second) =>
        rankDepth(first) - rankDepth(second) ||
        rankMaterial(first) - rankMaterial(second) ||
        first.areaM2 - second.areaM2,
    )
})

function findBeamHint(
  draft: ComponentDraft,
  current: BeamSection,
  evaluation: BeamEvaluation,
): Hint | null {
  const { inputs } = evaluation
  const isHeader = hasTrait(draft.itemId, "header")
  const maxWidthM = isHeader ? Math.max(current.widthM, MAX_HEADER_WIDTH_M) : Infinity
  const section = listReplacements(current).find(
    (candidate) =>
      candidate.widthM <= maxWidthM &&
      checkMember(candidate, inputs.spanM, inputs).outcome === "pass",
  )
  if (!section) return null
  const alternative =
    isHeader || section.material === current.material
      ? []
      : createMessage` Or add posts underneath${describeMaxSpan(evaluation)}.`
  return {
    message: createMessage`Change the section to ${section.name}.${alternative}`,
    draft: withOptions(draft, { section: section.id }),
  }
}

/** Tries a deeper member first, then a closer spacing, and only then another species. */
function findFramingHint(
  draft: ComponentDraft,
  current: BeamSection,
  spanM: number,
  framing: FramingLoads,
): Hint | null {
  const option = findOptionDefinition(draft.itemId, "section")
  const sections = (option?.choices ?? []).map(({ id }) => getBeamSection(id))
  const sameSpeciesSections = sections.filter(({ material }) => material === current.material)
  const spacingsM = (findInputDefinition(draft.itemId, "spacingM")?.options ?? [])
    .filter((spacingM) => spacingM <= framing.spacingM)
    .reverse()

  for (const candidates of [sameSpeciesSections, sections]) {
    for (const spacingM of spacingsM) {
      const loads = computeFramingLoads({ ...framing, spacingM })
      const section = candidates.find(
        (candidate) => checkMember(candidate, spanM, loads).outcome === "pass",
      )
      if (!section) continue
      const resizedDraft = withOptions(draft, { section: section.id })
      return {
        message: createMessage`Use ${section.name} at ${createQuantity(spacingM, "thickness")} spacing.`,
        draft:
          spacingM === framing.spacingM ? resizedDraft : withInputs(resizedDraft, { spacingM }),
      }
    }
  }
  return null
}

/** Utilization grows with the span for shear, its square for bending and its cube for deflection. */
function computeMaxSpanM({ inputs, computed }: BeamEvaluation): number {
  const spanRatio = Math.min(
    inputs.allowableShearMpa / computed.shearStressMpa,
    Math.sqrt(inputs.allowableBendingMpa / computed.bendingStressMpa),
    Math.cbrt(computed.deflectionLimitM / computed.deflectionM),
  )
  return inputs.spanM * spanRatio
}

function describeMaxSpan(evaluation: BeamEvaluation): Message {
  const { lengthsM, text } = roundLength(computeMaxSpanM(evaluation), roundDownToMultiple)
  return lengthsM.metric > 0 ? createMessage`: this section can span ${text}` : []
}

function createSupportHint(draft: ComponentDraft, evaluation: BeamEvaluation): Hint {
  const support = evaluation.inputs.framing
    ? "Add a beam or bearing wall underneath"
    : "Add posts underneath"
  const remedy = hasTrait(draft.itemId, "header") ? "Narrow the opening" : support
  return {
    message: createMessage`No listed size carries this load over this span. ${remedy}${describeMaxSpan(evaluation)}.`,
    draft: null,
  }
}

export function findMemberHint(draft: ComponentDraft, evaluation: BeamEvaluation): Hint {
  const current = getBeamSection(getSelectedOption(draft, "section"))
  const { spanM, framing } = evaluation.inputs
  const sizeHint = framing
    ? findFramingHint(draft, current, spanM, framing)
    : findBeamHint(draft, current, evaluation)
  return sizeHint ?? createSupportHint(draft, evaluation)
}

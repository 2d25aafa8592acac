import type { OptionDefinition } from "../catalog"
import { groupValues } from "../collections"
import { type BeamSection, getBeamSection } from "../reference"
import type { FieldChoice } from "./types"

/** One aspect of a beam section. Each choice's id is the whole section that it leads to. */
interface SectionFacet {
  readonly label: string
  readonly choices: readonly FieldChoice[]
}

/** Depth decides a section's strength, so it is matched before width. */
function findNearestSection(sections: readonly BeamSection[], target: BeamSection): BeamSection {
  const getGapM = (section: BeamSection, dimension: "depthM" | "widthM"): number =>
    Math.abs(section[dimension] - target[dimension])
  return sections.reduce((nearest, section) => {
    const order =
      getGapM(section, "depthM") - getGapM(nearest, "depthM") ||
      getGapM(section, "widthM") - getGapM(nearest, "widthM")
    return order < 0 ? section : nearest
  })
}

function listNearestChoices(
  sections: readonly BeamSection[],
  selected: BeamSection,
  getLabel: (section: BeamSection) => string,
): FieldChoice[] {
  return [...groupValues(sections, getLabel)].map(([label, members]) => ({
    id: members.includes(selected) ? selected.id : findNearestSection(members, selected).id,
    label: [label],
  }))
}

/** Each size is labelled as one ply, because the number of plies is a facet of its own. */
function listSizeChoices(sections: readonly BeamSection[], plyCount: number): FieldChoice[] {
  const findSinglePly = ({ depthM }: BeamSection): BeamSection | undefined =>
    sections.find((section) => section.plyCount === 1 && section.depthM === depthM)
  return sections
    .filter((section) => section.plyCount === plyCount)
    .map((section) => {
      const singlePly = plyCount > 1 ? findSinglePly(section) : section
      return { id: section.id, label: [(singlePly ?? section).label] }
    })
}

/** Splits a long list of sections into material, plies and size. A facet of one choice is omitted. */
export function listSectionFacets(option: OptionDefinition, selectedId: string): SectionFacet[] {
  const selected = getBeamSection(selectedId)
  const sections = option.choices.map(({ id }) => getBeamSection(id))
  const materialSections = sections.filter(({ material }) => material === selected.material)
  return [
    { label: "Material", choices: listNearestChoices(sections, selected, ({ group }) => group) },
    { label: option.label, choices: listSizeChoices(materialSections, selected.plyCount) },
    {
      label: "Plies",
      choices: listNearestChoices(materialSections, selected, ({ plyCount }) => String(plyCount)),
    },
  ].filter(({ choices }) => choices.length > 1)
}

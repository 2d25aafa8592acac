import type { OptionDefinition } from "../catalog"
import { getSelectedOption, withOptions } from "../project"
import { listSectionFacets } from "./section-facets"
import type { ChoiceField, FieldContext } from "./types"

/** The pickers of one option: one for each facet of a beam section, or else a single one. */
export function listOptionFields(
  { draft, project }: FieldContext,
  option: OptionDefinition,
): ChoiceField[] {
  const selectedId = getSelectedOption(draft, option.name)
  const facets =
    option.name === "section"
      ? listSectionFacets(option, selectedId)
      : [
          {
            label: option.label,
            choices: option.choices.map((choice) => ({ ...choice, label: [choice.label] })),
          },
        ]
  return facets.map(({ label, choices }) => ({
    type: "choice",
    id: `${option.name}/${label}`,
    label,
    choices,
    selectedId,
    isLocked: project.lockedInputs.includes(option.name),
    applyChoice: (choiceId) => withOptions(draft, { [option.name]: choiceId }),
  }))
}

import { checkServiceLoad, type ServiceLoadEvaluation } from "../../checks"
import { type ComponentDraft, withInputs } from "../../project"
import { PANEL_RATINGS_A } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import type { Hint } from "./types"

export function findPanelHint(draft: ComponentDraft, { inputs }: ServiceLoadEvaluation): Hint {
  const panelRatingA = PANEL_RATINGS_A.find(
    (ratingA) => checkServiceLoad({ ...inputs, panelRatingA: ratingA }).outcome === "pass",
  )
  if (panelRatingA === undefined) {
    const maxRating = createQuantity(Math.max(...PANEL_RATINGS_A), "current")
    return {
      message: createMessage`This is more than one ${maxRating} panel can supply. Add another service panel and move some circuits to it.`,
      draft: null,
    }
  }
  return {
    message: createMessage`Increase the panel rating to ${createQuantity(panelRatingA, "current")}.`,
    draft: withInputs(draft, { panelRatingA }),
  }
}

import { evaluateComponent, findHint } from "../src/evaluation"
import type { ComponentDraft, DerivedInputs, HouseSettings } from "../src/project"
import type { UnitSystem } from "../src/units"

/** Evaluates `draft` and returns the hint for that evaluation. */
export function findTestHint(
  draft: ComponentDraft,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
  unitSystem: UnitSystem = "metric",
) {
  const evaluation = evaluateComponent(draft, derivedInputs, settings)
  return evaluation && findHint(draft, evaluation, unitSystem)
}

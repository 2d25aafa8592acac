import type { CheckEvaluation } from "../../checks"
import type { ComponentDraft } from "../../project"
import type { UnitSystem } from "../../units"
import { findAssemblyHint } from "./find-assembly-hint"
import { findCircuitHint } from "./find-circuit-hint"
import { findDrainHint } from "./find-drain-hint"
import { findDuctHint } from "./find-duct-hint"
import { findFootingHint } from "./find-footing-hint"
import { findMemberHint } from "./find-member-hint"
import { findPanelHint } from "./find-panel-hint"
import { findSolarHint } from "./find-solar-hint"
import type { Hint } from "./types"

/**
 * The smallest standard change that makes a failing check pass, or else the design change that
 * would. It never changes a given. Null unless the check fails. `unitSystem` selects the round
 * number that a free dimension is set to.
 */
export function findHint(
  draft: ComponentDraft,
  evaluation: CheckEvaluation,
  unitSystem: UnitSystem,
): Hint | null {
  if (evaluation.outcome === "pass") return null
  switch (evaluation.checkType) {
    case "footing":
      return findFootingHint(draft, evaluation, unitSystem)
    case "beam":
      return findMemberHint(draft, evaluation)
    case "serviceLoad":
      return findPanelHint(draft, evaluation)
    case "branchCircuit":
      return findCircuitHint(draft, evaluation)
    case "duct":
      return findDuctHint(draft, evaluation)
    case "plumbing":
      return findDrainHint(draft, evaluation)
    case "rValue":
      return findAssemblyHint(draft, evaluation)
    case "solar":
      return findSolarHint(draft, evaluation)
  }
}

import type { ComponentEvaluation, DerivedInputs, PlacedComponent, RuleFlag } from "../project"
import type { CallMemoized, DerivedInputsById, HouseModel } from "../systems"

/** A component with a check, the model's values for it, and its result. */
export interface CheckedComponent {
  readonly component: PlacedComponent
  readonly derivedInputs: DerivedInputs
  readonly evaluation: ComponentEvaluation
}

/** The components of one check type, with their results. */
export interface CheckGroup {
  readonly components: readonly PlacedComponent[]
  readonly derivedInputsById: DerivedInputsById
  readonly checkedComponents: readonly CheckedComponent[]
}

export interface RuleContext extends HouseModel {
  readonly checkGroups: readonly CheckGroup[]
  /** Skips a search whose arguments are unchanged since the previous analysis. */
  readonly callMemoized: CallMemoized
}

export type Rule = (context: RuleContext) => readonly RuleFlag[]

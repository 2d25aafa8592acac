import type { CheckType } from "../checks"
import type { ComponentEvaluation, DerivedInputs, PlacedComponent, RuleFlag } from "../project"
import type { CallMemoized, HouseModel } from "../systems"

/** A component with a check, the model's values for it, and its result. */
export interface CheckedComponent {
  readonly component: PlacedComponent
  readonly derivedInputs: DerivedInputs
  readonly evaluation: ComponentEvaluation
}

export interface RuleContext extends HouseModel {
  readonly checkedByCheckType: ReadonlyMap<CheckType, readonly CheckedComponent[]>
  /** Skips a search whose arguments are unchanged since the previous analysis. */
  readonly callMemoized: CallMemoized
}

export type Rule = (context: RuleContext) => readonly RuleFlag[]

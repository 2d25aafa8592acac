import type { ComponentEvaluation, ComponentIndex, DerivedInputs, RuleFlag } from "../project"
import type { CheckGroup } from "../rules"
import type { CallCache, HouseModel } from "../systems"
import type { Message } from "../units"

export interface HouseAnalysis {
  readonly results: readonly ComponentEvaluation[]
  readonly flags: readonly RuleFlag[]
  readonly index: ComponentIndex
  /** Returns an empty object for a component that the model says nothing about. */
  readonly getDerivedInputs: (componentId: string) => DerivedInputs
  readonly model: HouseModel
  readonly checkGroups: readonly CheckGroup[]
  /** Lets the next analysis skip every system and rule whose components are unchanged. */
  readonly cache: CallCache
}

export interface TraceStep {
  readonly componentId: string
  /** The value carried at this step, such as a load or an airflow. */
  readonly value: Message
}

/** A component's path to the soil, the panel, the sewer or the air handler. */
export interface Trace {
  readonly destination: "soil" | "panel" | "sewer" | "airHandler"
  readonly steps: readonly TraceStep[]
  /** Why the path stops at its last step, or null when it reaches the destination. */
  readonly breakMessage: Message | null
}

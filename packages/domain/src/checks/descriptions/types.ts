import type { Message, Quantity } from "../../units"
import type { Criterion } from "../types"

export interface DescribedInput {
  /** The name of the catalog input that the row shows, where there is one. */
  readonly name: string
  readonly label: string
  readonly value: Message
}

export interface CalculationStep {
  readonly label: string
  /** The formula in symbols, or the rule that the step applies. */
  readonly method: Message
  /** Numbers that a calculator turns into `result` in either unit system. Null for a table look-up. */
  readonly arithmetic: Message | null
  readonly result: Quantity
}

export interface DescribedCriterion extends Omit<Criterion, "kind" | "value" | "limit"> {
  readonly label: string
  readonly value: Quantity
  readonly limit: Quantity
  /** "limit" or "minimum". */
  readonly limitLabel: string
  /** "133%". */
  readonly percentText: string
  /** "133% of what the soil can carry". */
  readonly caption: string
}

/** The part of a description that is written separately for each check. */
export interface CheckWorking {
  readonly inputs: readonly DescribedInput[]
  /** The formula in words. */
  readonly formula: Message
  readonly steps: readonly CalculationStep[]
  /** What this particular result means. */
  readonly interpretation: Message
  /** The "In real practice" text: what the simplification leaves out. */
  readonly practice: Message
}

export interface CheckDescription extends CheckWorking {
  readonly name: string
  readonly criteria: readonly DescribedCriterion[]
  readonly governingCriterion: DescribedCriterion
}

import type { HouseAnalysis } from "../../analysis"
import type { Discipline } from "../../catalog"
import type { PlacedComponent } from "../../project"
import type { Message, Quantity } from "../../units"

export const materialNames = ["Concrete", "Lumber", "Insulation", "Pipe", "Duct", "Cable"] as const

/** A material that has a total for the whole house. */
export type MaterialName = (typeof materialNames)[number]

export interface Amount extends Quantity {
  readonly kind: "volume" | "area" | "decimalLength" | "count"
}

export interface Measurement {
  readonly amount: Amount
  /** Defaults to the name of the catalog item. */
  readonly name?: string
  readonly size?: Message
  readonly material?: MaterialName
  /** The number of members that share `amount`. */
  readonly pieceCount?: number
}

export interface MeasurementMethod {
  readonly name: string
  /** Tells the learner what the method includes and omits. */
  readonly assumption: string
  readonly measureComponent: (component: PlacedComponent, analysis: HouseAnalysis) => Measurement[]
}

/** The sum of the measurements of one item in one size. */
export interface QuantityRow extends Measurement {
  readonly key: string
  readonly name: string
  readonly size: Message
  readonly method: MeasurementMethod
}

export interface QuantitySection {
  readonly discipline: Discipline
  readonly rows: readonly QuantityRow[]
}

export interface MaterialTotal {
  readonly material: MaterialName
  readonly amount: Amount
}

export interface HouseQuantities {
  readonly totals: readonly MaterialTotal[]
  readonly sections: readonly QuantitySection[]
  /** The methods that at least one row uses. */
  readonly methods: readonly MeasurementMethod[]
}

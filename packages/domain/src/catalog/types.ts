import type { CheckType } from "../checks"
import type { VerticalZone } from "../geometry"
import type { AssemblyKind } from "../reference"
import type { QuantityKind, UnitSystem } from "../units"
import type { DisciplineId } from "./disciplines"
import type { ItemAppearance } from "./item-appearance"
import type { ItemId } from "./item-ids"
import type { ItemShape } from "./item-shape"
import type { ItemTrait } from "./item-trait"
import type { Stage } from "./stages"

export type PlacementKind = "point" | "line" | "area" | "riser"

/** `ductBarrier` items conflict with ducts alone, because pipes pass through them in sleeves. */
export type ConflictClass = "rigidRun" | "structure" | "equipment" | "ductBarrier"

export type ConnectionKind =
  | "power"
  | "ground"
  | "solar"
  | "drain"
  | "vent"
  | "coldWater"
  | "hotWater"
  | "sprinkler"
  | "air"
  | "exhaust"
  | "refrigerant"
  | "control"
  | "data"

/** One connection that an item needs. Any one of `targets` satisfies it. */
export interface ConnectionDefinition {
  readonly kind: ConnectionKind
  readonly targets: readonly ItemId[]
}

export interface InputPreset {
  readonly label: string
  readonly value: number
}

/** A numeric input. A typed value is stored in `PlacedComponent.inputs` under `name`. */
export interface InputDefinition {
  readonly name: string
  readonly label: string
  readonly unit: QuantityKind
  readonly default: number
  readonly min: number
  readonly max: number
  readonly step: number
  /** `given` describes the problem, such as soil or load. `design` is the learner's answer. */
  readonly role: "given" | "design"
  /** True when a typed value below the model's value would hide an overload. */
  readonly isDemand?: boolean
  /** Standard sizes from the smallest capacity up. When present, no other value is valid. */
  readonly options?: readonly number[]
  /** Named shortcuts. Any value in range stays valid. */
  readonly presets?: readonly InputPreset[]
}

export interface OptionChoice {
  readonly id: string
  readonly label: Readonly<Record<UnitSystem, string>>
  /** Heading for a two-level picker, such as a beam section's material. */
  readonly group?: string
}

/** A non-numeric choice, stored in `PlacedComponent.selectedOptions` under `name`. */
export interface OptionDefinition {
  readonly name: string
  readonly label: string
  readonly default: string
  readonly choices: readonly OptionChoice[]
}

/** A fixed size in metres, or the name of the input that holds it. */
export type Dimension = number | { readonly inputName: string }

export interface ItemBody {
  /** Across a line; left to right on a point or riser that faces south; default x extent of an area. */
  readonly width: Dimension
  /** Default length of a line; front to back on a point or riser; default y extent of an area. */
  readonly depth: Dimension
  readonly height: Dimension
  /** Height of the underside above the zone's datum, or of the top when `isHung`. */
  readonly offsetM: number
  readonly isHung?: boolean
  /** A standard size that replaces the cross-section's fixed dimensions. */
  readonly sizedBy?: "section" | "ductSize" | "nominalDiameterMm"
}

export interface EngineeringCard {
  readonly whatItIs: string
  readonly purpose: string
  readonly whereUsed: string
  readonly inputs: string
  readonly installation: string
  readonly dependencies: string
  readonly connectedSystems: string
  /** One point per line. */
  readonly commonMistakes: string
  /** One point per line. */
  readonly inspectionPoints: string
}

export interface ItemText {
  readonly synonyms: readonly string[]
  /** The physical reason for each group in `prerequisites`, in the same order. */
  readonly prerequisiteReasons: readonly string[]
  readonly card: EngineeringCard
}

export interface CatalogItem extends ItemText {
  readonly id: ItemId
  readonly disciplineId: DisciplineId
  readonly parentGroup: string
  readonly name: string
  readonly stage: Stage
  readonly tutorialStep: number
  readonly sequenceOrder: number
  /** Every group needs one placed member. */
  readonly prerequisites: readonly (readonly ItemId[])[]
  readonly checkType: CheckType | null
  readonly inputSchema: readonly InputDefinition[]
  readonly optionSchema: readonly OptionDefinition[]
  readonly placementKind: PlacementKind
  readonly verticalZone: VerticalZone
  readonly conflictClass: ConflictClass | null
  /** Items that can carry or contain this one. The host is found from position. */
  readonly hosts: readonly ItemId[]
  readonly connections: readonly ConnectionDefinition[]
  readonly traits: readonly ItemTrait[]
  /** The layers that this item owns (with an R-value check) or edits on its host (without one). */
  readonly assembly: AssemblyKind | null
  readonly body: ItemBody
  readonly shape: ItemShape
  readonly appearance: ItemAppearance
}

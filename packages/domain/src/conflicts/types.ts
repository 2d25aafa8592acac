import type { Conflict, PlacedComponent } from "../project"
import type { Message } from "../units"

/** Two components that conflict, before the project has a record of them. */
export type Overlap = Omit<Conflict, "id" | "status">

export interface ConflictPair {
  /** The component whose placement or edit caused the overlap. */
  readonly componentA: PlacedComponent
  readonly componentB: PlacedComponent
}

export interface AvailablePlan {
  readonly isAvailable: true
  /** One component of the pair, as the plan leaves it. */
  readonly preview: PlacedComponent
  readonly description: Message
  readonly clearsOverlap: boolean
}

export interface UnavailablePlan {
  readonly isAvailable: false
  readonly reason: Message
}

export type ResolutionPlan = AvailablePlan | UnavailablePlan

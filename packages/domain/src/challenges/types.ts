import type { DisciplineId, ItemId } from "../catalog"
import type { ProjectDocument } from "../commands"
import type { ComponentDraft, HouseSettings, PlacedComponent } from "../project"
import type { Message } from "../units"

/** A component of a starting house. It has the same `id` in every project of its challenge. */
export interface StartingComponent extends ComponentDraft {
  readonly id: string
}

/** The learner's house, as a goal reads it. */
export interface Attempt extends ProjectDocument {
  /** For each starting component that must stay: itself, or an equivalent that replaced it. */
  readonly retainedById: ReadonlyMap<string, PlacedComponent>
}

export interface GoalResult {
  readonly isMet: boolean
  /** The current figure, or what is still missing. */
  readonly status: Message | null
}

export interface Goal {
  readonly id: string
  readonly text: Message
  readonly evaluateAttempt: (attempt: Attempt) => GoalResult
}

export type Difficulty = "beginner" | "intermediate" | "advanced"

export interface Challenge {
  readonly id: string
  readonly title: string
  readonly summary: string
  readonly difficulty: Difficulty
  /** Null for a challenge across the trades. */
  readonly disciplineId: DisciplineId | null
  readonly pictureItemId: ItemId
  readonly brief: Message
  readonly settings: HouseSettings
  readonly createComponents: () => StartingComponent[]
  /** The starting component that Build selects first. */
  readonly focusId: string | null
  /** True when the work is too small to touch with the whole house in view. */
  readonly zoomsToFocus?: boolean
  /** Whether the 3D view must see through the walls to show the work. */
  readonly isXray: boolean
  readonly hidesIssues?: boolean
  readonly lockedInputs: readonly string[]
  /** Starting components that may be moved or deleted. Every other one must stay in position. */
  readonly replaceableIds: readonly string[]
  readonly goals: readonly Goal[]
  /** From where to look, to what to do. */
  readonly hints: readonly [Message, Message, Message]
  readonly explanation: Message
}

export type EvaluatedGoal = GoalResult & Pick<Goal, "id" | "text">

export interface ChallengeEvaluation {
  readonly challenge: Challenge
  readonly title: string
  readonly goals: readonly EvaluatedGoal[]
  readonly metCount: number
  readonly isSolved: boolean
}

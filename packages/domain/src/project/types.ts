import type { ConnectionKind, ItemId } from "../catalog"
import type { CheckEvaluation } from "../checks"
import type { PathVertex, Point, Rectangle, Segment, VerticalZone } from "../geometry"
import type { AssemblyLayer } from "../reference"
import type { Message, UnitSystem } from "../units"

/** The project fields that analysis, conflicts, the generator and drawing depend on. */
export interface HouseSettings {
  readonly widthM: number
  readonly depthM: number
  readonly storeys: number
  readonly climateZone: number
}

/** The two impure inputs of the domain. `getTimestamp` returns an ISO 8601 string. */
export interface DomainContext {
  readonly createId: () => string
  readonly getTimestamp: () => string
}

export type ProjectMode = "tutorial" | "free"

export type StepStatus = "pending" | "placed" | "reviewed"

export interface ChallengeState {
  readonly challengeId: string
  readonly revealedHintCount: number
  /** True until the learner calls the inspection, in a challenge that starts without the Issues panel. */
  readonly hidesIssues: boolean
  readonly solvedAt: string | null
}

export interface Project extends HouseSettings {
  readonly id: string
  readonly name: string
  readonly mode: ProjectMode
  readonly units: UnitSystem
  /** 1 to 14. */
  readonly tutorialStep: number
  /** One status per tutorial step. Empty for a project that was created as a free build. */
  readonly stepStatuses: readonly StepStatus[]
  /** How many components of each item the placed steps left. Fewer than this unlocks the item. */
  readonly tutorialItemCounts: Readonly<Partial<Record<ItemId, number>>>
  readonly completedAt: string | null
  /** Input names that no command may change, and "climateZone". */
  readonly lockedInputs: readonly string[]
  readonly challenge: ChallengeState | null
  readonly createdAt: string
  readonly updatedAt: string
}

/** A component without an identity: what a card edits and what a placement carries. */
export interface ComponentDraft extends Rectangle {
  readonly itemId: ItemId
  readonly storey: number
  /** Typed values only. Model values and catalog defaults are never stored here. */
  readonly inputs: Readonly<Record<string, number>>
  /** Stored on the item served, pointing toward the panel, air handler, water supply or sewer. */
  readonly connectedTo: readonly string[]
  /** Centre line of a line item: an orthogonal polyline. x, y, w and h bound it with its width. */
  readonly path?: readonly PathVertex[]
  readonly verticalZone?: VerticalZone
  /** Last storey of a riser. Absent means `storey`. */
  readonly endStorey?: number
  readonly hostId?: string
  /** Stable role in a generated house, such as "strip-footing/north". */
  readonly generatorKey?: string
  readonly selectedOptions?: Readonly<Record<string, string>>
  readonly layers?: readonly AssemblyLayer[]
  /** Demands that the generator sized for. Each stands until the model's value is larger. */
  readonly designInputs?: Readonly<Record<string, number>>
}

export interface PlacedComponent extends ComponentDraft {
  readonly id: string
  readonly placedAt: string
}

export interface DerivedTerm {
  readonly itemId: ItemId
  readonly value: number
}

/** A value that the model supplies for one input, with where it came from. */
export interface DerivedInput {
  readonly value: number
  readonly source: Message
  /** What each component adds to `value`, where a diagram draws the sum term by term. */
  readonly terms?: readonly DerivedTerm[]
}

/**
 * Model values by input name. Two names are not in any `inputSchema`: `spanM`, the largest gap
 * between supports, and `servesToilet`, 1 when a placed toilet drains through the pipe.
 */
export type DerivedInputs = Readonly<Record<string, DerivedInput>>

export type ComponentEvaluation = CheckEvaluation & { readonly componentId: string }

export type CheckResult = ComponentEvaluation & {
  readonly id: string
  readonly ranAt: string
  readonly viewedAt: string | null
}

/** The button that a flag offers. */
export type FlagAction =
  | { readonly type: "connect"; readonly connectionKind: ConnectionKind }
  | { readonly type: "showItem"; readonly itemId: ItemId }
  | { readonly type: "showResult" }
  | { readonly type: "openCard" }

/** An open flag. A flag is resolved by its absence from the next analysis. */
export interface RuleFlag {
  /** `${ruleId}:${componentId}`. */
  readonly id: string
  readonly ruleId: string
  readonly componentId: string
  readonly severity: "error" | "warning"
  readonly message: Message
  readonly remedy: Message
  readonly action: FlagAction | null
  /** The tutorial step whose work normally clears the flag. Until that step is placed it is "Coming up". */
  readonly dueStep: number | null
  /** Plan positions to mark, such as an unsupported end. */
  readonly points?: readonly Point[]
  /** Plan stretches to mark, such as a gap in the perimeter. */
  readonly segments?: readonly Segment[]
}

export type ConflictStatus = "open" | "rerouted" | "resized" | "reviewed" | "undone"

export interface Conflict {
  readonly id: string
  /** The component whose placement or edit caused the overlap. */
  readonly componentAId: string
  readonly componentBId: string
  /** Item ids keep the record readable after either component is deleted. */
  readonly itemAId: ItemId
  readonly itemBId: ItemId
  readonly region: Rectangle
  readonly status: ConflictStatus
}

/** One row of the Home index. */
export interface ProjectSummary {
  readonly project: Project
  readonly revision: number
  readonly componentCount: number
  readonly passCount: number
  readonly failCount: number
  readonly issueCount: number
}

/** One side of an undo entry. `null` means that the record does not exist on that side. */
export interface DocumentPatch {
  readonly componentsById: Readonly<Record<string, PlacedComponent | null>>
  /** Index in the component list of each component that exists on this side. */
  readonly componentIndexesById: Readonly<Record<string, number>>
  readonly conflictsById: Readonly<Record<string, Conflict | null>>
  readonly project: Partial<Project>
}

export interface UndoEntry {
  /** Unique within a project and never reused: the document revision that the entry produced. */
  readonly seq: number
  readonly action: "place" | "edit" | "delete"
  readonly before: DocumentPatch
  readonly after: DocumentPatch
}

export interface UndoHistory {
  readonly entries: readonly UndoEntry[]
  /** Number of entries that are applied. Entries from this index on can be redone. */
  readonly cursor: number
}

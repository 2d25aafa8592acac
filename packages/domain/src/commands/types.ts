import type { HouseAnalysis } from "../analysis"
import type { ItemId } from "../catalog"
import type {
  CheckResult,
  ComponentDraft,
  Conflict,
  PlacedComponent,
  Project,
  UndoHistory,
} from "../project"
import type { Message } from "../units"

/** An open project. Immutable: a command returns a new document that shares unchanged records. */
export interface ProjectDocument {
  /** Increases by 1 with every applied command. */
  readonly revision: number
  readonly project: Project
  readonly components: readonly PlacedComponent[]
  readonly resultsByComponentId: ReadonlyMap<string, CheckResult>
  readonly conflicts: readonly Conflict[]
  readonly history: UndoHistory
  readonly analysis: HouseAnalysis
}

/** A project without its identity and times. */
export type ProjectFields = Omit<Project, "id" | "createdAt" | "updatedAt">

export type ProjectChanges = Partial<ProjectFields>

export interface ComponentEdit {
  readonly componentId: string
  /** Supplies geometry, inputs, options and layers. Identity, connections and host are not read. */
  readonly draft: ComponentDraft
}

export type Command =
  /** A learner's placement. `servedComponentId` is connected to the new component in the same action. */
  | {
      readonly type: "place"
      readonly drafts: readonly ComponentDraft[]
      readonly servedComponentId?: string
    }
  | { readonly type: "edit"; readonly edits: readonly ComponentEdit[] }
  | { readonly type: "delete"; readonly componentId: string }
  | { readonly type: "duplicate"; readonly componentId: string }
  | { readonly type: "connect"; readonly componentId: string; readonly targetId: string }
  | { readonly type: "disconnect"; readonly componentId: string; readonly targetId: string }
  | {
      readonly type: "resolveConflict"
      readonly conflictId: string
      readonly resolution: "reroute" | "resize" | "accept" | "undo"
    }
  /** Makes no undo entry. */
  | { readonly type: "markResultsViewed"; readonly componentIds: readonly string[] }
  | { readonly type: "updateProject"; readonly changes: ProjectChanges }
  /** Prepared components with their own ids and connections, such as one tutorial step. */
  | {
      readonly type: "applyBatch"
      readonly components: readonly PlacedComponent[]
      readonly deletedIds: readonly string[]
      readonly projectChanges: ProjectChanges
      /** Merges into the latest undo entry, so that one undo reverts both. */
      readonly amendsLastEntry?: boolean
    }
  | { readonly type: "undo" }
  | { readonly type: "redo" }

export interface MissingPrerequisite {
  readonly alternatives: readonly ItemId[]
  readonly reason: string
}

export type BlockedMove =
  | {
      readonly cause: "prerequisite"
      readonly itemId: ItemId
      readonly missingPrerequisites: readonly MissingPrerequisite[]
    }
  | { readonly cause: "laterStep" | "earlierStep"; readonly itemId: ItemId }

export interface Connection {
  readonly componentId: string
  readonly targetId: string
}

export type CommandOutcome =
  | {
      readonly status: "applied"
      /** The components that the command placed or edited directly. */
      readonly componentIds: readonly string[]
      readonly openedConflictIds: readonly string[]
      readonly automaticConnections: readonly Connection[]
      /** Results whose outcome changed between PASS and FAIL. */
      readonly flippedResults: readonly CheckResult[]
    }
  | { readonly status: "unchanged" }
  | { readonly status: "blocked"; readonly blockedMove: BlockedMove }
  | { readonly status: "rejected"; readonly message: Message }

export type CommandOfType<Type extends Command["type"]> = Extract<Command, { type: Type }>

export interface CommandResult {
  readonly document: ProjectDocument
  readonly outcome: CommandOutcome
}

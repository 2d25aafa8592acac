import type { Conflict, PlacedComponent, Project, UndoEntry } from "../project"
import type { Message } from "../units"
import type { CommandOutcome, Connection, ProjectChanges } from "./types"

/** The part of a document that commands edit and that undo entries patch. */
export interface DocumentContent {
  readonly project: Project
  readonly components: readonly PlacedComponent[]
  readonly conflicts: readonly Conflict[]
}

/** What a valid command asks for, before checks, rules and conflicts are run. */
export interface DocumentChange {
  readonly status: "planned"
  readonly action: UndoEntry["action"]
  /** New components, and replacements for those with the same id. */
  readonly components: readonly PlacedComponent[]
  readonly deletedIds: readonly string[]
  readonly projectChanges: ProjectChanges
  /** The components that the command names. The others only changed host or connection. */
  readonly subjectIds: readonly string[]
  readonly automaticConnections: readonly Connection[]
  /** The status of a conflict whose overlap this change removes. */
  readonly clearedConflictStatus: "rerouted" | "resized"
  readonly acceptedConflictId: string | null
  readonly amendsLastEntry: boolean
}

export type Refusal = Exclude<CommandOutcome, { status: "applied" }>

export type CommandPlan = DocumentChange | Refusal

export const UNCHANGED: Refusal = { status: "unchanged" }

export const COMPONENT_NOT_FOUND = createRejection(["That component is no longer in the project."])

export function createChange(fields: Partial<DocumentChange>): DocumentChange {
  return {
    status: "planned",
    action: "edit",
    components: [],
    deletedIds: [],
    projectChanges: {},
    subjectIds: [],
    automaticConnections: [],
    clearedConflictStatus: "rerouted",
    acceptedConflictId: null,
    amendsLastEntry: false,
    ...fields,
  }
}

export function createRejection(message: Message): Refusal {
  return { status: "rejected", message }
}

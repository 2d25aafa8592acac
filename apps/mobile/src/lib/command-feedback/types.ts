import {
  type Command,
  type CommandOutcome,
  type ProjectDocument,
} from "@housewright/domain/commands"

import type { SheetRoute } from "@/hooks/use-sheet-navigation"
import type { HapticPattern } from "@/services/haptics"

export type FeedbackAction =
  | { readonly label: "Undo" }
  | { readonly label: "Change" | "View"; readonly sheet: SheetRoute }

export interface FeedbackToast {
  readonly message: string
  readonly action?: FeedbackAction
}

export interface CommandFeedback {
  readonly sheet?: SheetRoute
  readonly toast?: FeedbackToast
  readonly haptic?: HapticPattern
}

export interface CommandRun<Outcome extends CommandOutcome = CommandOutcome> {
  readonly command: Command
  readonly outcome: Outcome
  readonly previousDocument: ProjectDocument
  /** The document after the command. */
  readonly document: ProjectDocument
  /** An edit from a sheet changes inputs. One from the canvas is a drag. */
  readonly isFromSheet: boolean
}

export type AppliedRun = CommandRun<Extract<CommandOutcome, { status: "applied" }>>

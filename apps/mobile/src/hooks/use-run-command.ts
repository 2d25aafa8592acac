import type { Command, CommandOutcome, ProjectDocument } from "@housewright/domain/commands"

import { getCommandFeedback } from "@/lib/command-feedback/get-command-feedback"
import type { FeedbackAction } from "@/lib/command-feedback/types"

import { useHaptics } from "./use-haptics"
import { useSheetNavigation } from "./use-sheet-navigation"
import { useStores } from "./use-stores"

export interface RunCommandOptions {
  /** Reports an edit's result in a toast, instead of replacing the calling sheet with it. */
  readonly keepsSheetOpen?: boolean
}

/**
 * Returns a function that applies a command to the open project and tells the learner what came of
 * it. A sheet that it opens replaces the caller's, so a sheet should close itself afterwards only
 * while it is still focused.
 */
export function useRunCommand({ keepsSheetOpen = false }: RunCommandOptions = {}): (
  command: Command,
) => CommandOutcome {
  const stores = useStores()
  const playHaptic = useHaptics()
  const { isSheetOpen, showSheet } = useSheetNavigation()

  function runAction(action: FeedbackAction, { history }: ProjectDocument): void {
    const { document, dispatch } = stores.projects.getState()
    if (action.label !== "Undo") showSheet(action.sheet)
    // After a later command, an undo would revert that one instead.
    else if (document?.history === history) dispatch({ type: "undo" })
  }

  return (command) => {
    const previousDocument = stores.projects.getState().document
    const outcome = stores.projects.getState().dispatch(command)
    const { document } = stores.projects.getState()
    if (!previousDocument || !document) return outcome

    const { sheet, toast, haptic } = getCommandFeedback({
      command,
      outcome,
      previousDocument,
      document,
      isFromSheet: isSheetOpen() && !keepsSheetOpen,
    })
    if (haptic) playHaptic(haptic)
    if (sheet) showSheet(sheet)
    if (toast) {
      const { message, action } = toast
      stores.toast.getState().showToast({
        message,
        action: action && { label: action.label, onPress: () => runAction(action, document) },
      })
    }
    return outcome
  }
}

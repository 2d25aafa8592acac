import { findBlockedMove } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useHaptics } from "@/hooks/use-haptics"
import { useRunCommand } from "@/hooks/use-run-command"
import { useStores } from "@/hooks/use-stores"

import type { CardForm } from "./use-card-form"

/** Arms placement on the plan or, when the learner has typed a position, places the draft there. */
export function PlaceButton({ form }: { readonly form: CardForm }): ReactElement {
  const { draft, hasPosition, hasChanges, error } = form
  const document = useDocument()
  const navigation = useAppNavigation()
  const runCommand = useRunCommand()
  const playHaptic = useHaptics()
  const { projects, canvasView } = useStores()

  function placeAtTypedPosition(): void {
    const outcome = runCommand({ type: "place", drafts: [draft] })
    if (outcome.status !== "applied") return
    const component = projects
      .getState()
      .document?.components.find(({ id }) => id === outcome.componentIds[0])
    if (component) canvasView.getState().focusComponent(component)
    if (navigation.isFocused()) navigation.popTo("Build")
  }

  function handlePress(): void {
    if (findBlockedMove(document, draft.itemId)) {
      playHaptic("error")
      navigation.navigate("BlockedMove", { itemId: draft.itemId, hasUnsavedChanges: hasChanges })
    } else if (hasPosition) {
      placeAtTypedPosition()
    } else {
      canvasView.getState().startPlacing(draft)
      navigation.popTo("Build")
    }
  }

  return <Button label="Place" className="grow-2" disabled={error !== null} onPress={handlePress} />
}

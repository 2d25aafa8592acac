import { StackActions, useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect, useState } from "react"

import { ConfirmDialog } from "./confirm-dialog"

export interface SheetCloseGuardProps {
  /** Asks before closing. After saving, leave with `pop` or `replace` instead of `goBack`. */
  readonly hasUnsavedChanges?: boolean
  /** Keeps the sheet open, without a question, while work that needs it is running. */
  readonly isLocked?: boolean
  /** Called when the route is about to be removed, by any means. */
  readonly onDismiss?: () => void
}

/** Intercepts `goBack` and Android back. Other actions, such as `pop` and `replace`, pass. */
export function SheetCloseGuard({
  hasUnsavedChanges,
  isLocked,
  onDismiss,
}: SheetCloseGuardProps): ReactElement {
  const navigation = useNavigation()
  const [isConfirming, setIsConfirming] = useState(false)

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type === "GO_BACK" && (isLocked || hasUnsavedChanges)) {
          event.preventDefault()
          setIsConfirming(!isLocked)
        } else {
          onDismiss?.()
        }
      }),
    [navigation, hasUnsavedChanges, isLocked, onDismiss],
  )

  return (
    <ConfirmDialog
      isDestructive
      isOpen={isConfirming}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(StackActions.pop())}
      onCancel={() => setIsConfirming(false)}
    />
  )
}

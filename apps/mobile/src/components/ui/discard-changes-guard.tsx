import { StackActions, useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect, useState } from "react"

import { ConfirmDialog } from "./confirm-dialog"

/**
 * While mounted, asks before `goBack` or Android back removes the route. Other actions, such as
 * `pop` and `replace`, pass, so that a form can leave after it saves.
 */
export function DiscardChangesGuard(): ReactElement {
  const navigation = useNavigation()
  const [isConfirming, setIsConfirming] = useState(false)

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (event.data.action.type !== "GO_BACK") return
        event.preventDefault()
        setIsConfirming(true)
      }),
    [navigation],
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

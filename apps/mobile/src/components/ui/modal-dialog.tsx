import { type ReactElement, useEffect } from "react"
import { Keyboard, Modal, Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

import { Dialog, type DialogProps } from "./dialog"

/** A dialog that needs no route of its own. It is open for as long as it is mounted. */
export function ModalDialog(dialogProps: DialogProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), [])

  const dialog = <Dialog {...dialogProps} />
  // On iOS a Modal is a view controller. UIKit ignores the dismissal of the sheet under it while
  // its own dismissal is running, and a confirmation often closes both at once.
  if (Platform.OS === "ios") return <FullWindowOverlay>{dialog}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialogProps.title}
      animationType="fade"
      onRequestClose={dialogProps.onClose}
    >
      {dialog}
    </Modal>
  )
}

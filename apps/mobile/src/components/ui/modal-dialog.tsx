import type { ReactElement } from "react"
import { Modal } from "react-native"

import { Dialog, type DialogProps } from "./dialog"

/** A dialog that needs no route of its own. It is open for as long as it is mounted. */
export function ModalDialog(dialogProps: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialogProps.title}
      animationType="fade"
      onRequestClose={dialogProps.onClose}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    >
      <Dialog {...dialogProps} />
    </Modal>
  )
}

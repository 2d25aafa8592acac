import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Toast } from "@/components/ui/toast"
import { useToast } from "@/hooks/use-stores"

const TOP_GAP_PT = 4

/** Shows the current toast over the header's title, clear of the back button and the action. */
export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast)
  const dismissToast = useToast((state) => state.dismissToast)
  const insets = useSafeAreaInsets()

  if (!toast) return null
  const { id, message, action } = toast

  function handleActionPress(): void {
    dismissToast()
    action?.onPress()
  }

  return (
    <View
      className="absolute inset-x-14"
      style={[action ? styles.withAction : styles.withoutAction, { top: insets.top + TOP_GAP_PT }]}
    >
      <Toast
        key={id}
        message={message}
        action={action && { label: action.label, onPress: handleActionPress }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  withAction: { pointerEvents: "box-none" },
  withoutAction: { pointerEvents: "none" },
})

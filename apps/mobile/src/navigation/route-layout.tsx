import { useIsFocused } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { ToastHost } from "@/components/toast/toast-host"

function RouteLayout({ children }: { readonly children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  return (
    <>
      {/* A modal view hides its siblings from screen readers, so the toast must not be one. */}
      <View collapsable={false} className="flex-1" style={!isFocused && styles.covered}>
        {children}
      </View>
      {/* iOS presents a modal route above the root view, so the focused route hosts the toast. */}
      {isFocused && <ToastHost />}
    </>
  )
}

export function renderRouteLayout({ children }: { children: ReactNode }): ReactElement {
  return <RouteLayout>{children}</RouteLayout>
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler sends a touch through a transparent backdrop to the canvas below.
  covered: { pointerEvents: "none" },
})

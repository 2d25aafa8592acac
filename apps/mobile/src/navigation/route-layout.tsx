import { useIsFocused } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { ToastHost } from "@/components/toast/toast-host"

/** iOS presents a modal route above the root view, so the focused route hosts the toast. */
function FocusedToastHost(): ReactElement | null {
  return useIsFocused() ? <ToastHost /> : null
}

export function renderRouteLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {/* A modal view hides its siblings from screen readers, so the toast must not be one. */}
      <View collapsable={false} className="flex-1">
        {children}
      </View>
      <FocusedToastHost />
    </>
  )
}

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, type ReactNode, use } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClassNames } from "@/lib/merge-class-names"

interface ScreenProps {
  readonly header?: ReactNode
  /** Lifts the maximum content width that keeps lists readable on a tablet. */
  readonly isFullWidth?: boolean
  readonly children: ReactNode
}

export function Screen({ header, isFullWidth = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      }}
    >
      <View className={mergeClassNames("w-full flex-1 self-center", !isFullWidth && "max-w-2xl")}>
        {header}
        {children}
      </View>
    </View>
  )
}

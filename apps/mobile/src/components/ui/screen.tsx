import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, type ReactNode, use } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

interface ScreenProps {
  readonly header?: ReactNode
  readonly children: ReactNode
}

export function Screen({ header, children }: ScreenProps): ReactElement {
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
      <View className="w-full max-w-2xl flex-1 self-center">
        {header}
        {children}
      </View>
    </View>
  )
}

import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"
import { HomeScreen } from "@/screens/home-screen"
import { SequenceScreen } from "@/screens/sequence-screen"
import { SettingsScreen } from "@/screens/settings-screen"

import type { TabParams } from "./routes"

const Tab = createBottomTabNavigator<TabParams>()

const ICON_ROW_HEIGHT_PT = 40
const LABEL_HEIGHT_PT = 16

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={22} tone={focused ? "foreground" : "mutedForeground"} />
    ),
    // As in the system's tab bars, the label ignores the system font scale: the height is fixed.
    tabBarLabel: ({ focused, children }) => (
      <Text
        allowFontScaling={false}
        variant="caption"
        className={focused ? "font-semibold text-foreground" : undefined}
      >
        {children}
      </Text>
    ),
  }
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation">
      <BottomTabBar {...props} />
    </View>
  )
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets()
  const height = ICON_ROW_HEIGHT_PT + Math.round(LABEL_HEIGHT_PT * useTextScale()) + insets.bottom
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions("home")} />
      <Tab.Screen name="Sequence" component={SequenceScreen} options={createTabOptions("list")} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("settings")}
      />
    </Tab.Navigator>
  )
}

import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

import { AboutScreen } from "@/screens/about-screen"
import { BlockedMoveScreen } from "@/screens/blocked-move-screen"
import { BuildScreen } from "@/screens/build-screen"
import { BuildSequenceScreen } from "@/screens/build-sequence-screen"
import { ChallengeScreen } from "@/screens/challenge-screen"
import { ChallengesScreen } from "@/screens/challenges-screen"
import { CheckResultScreen } from "@/screens/check-result-screen"
import { ComponentChooserScreen } from "@/screens/component-chooser-screen"
import { ConflictScreen } from "@/screens/conflict-screen"
import { ConnectScreen } from "@/screens/connect-screen"
import { EngineeringCardScreen } from "@/screens/engineering-card-screen"
import { IssuesScreen } from "@/screens/issues-screen"
import { ModeSwitchScreen } from "@/screens/mode-switch-screen"
import { NewProjectScreen } from "@/screens/new-project-screen"
import { ProjectActionsScreen } from "@/screens/project-actions-screen"
import { ProjectMenuScreen } from "@/screens/project-menu-screen"
import { ProjectSettingsScreen } from "@/screens/project-settings-screen"
import { ProjectSwitcherScreen } from "@/screens/project-switcher-screen"
import { RenameProjectScreen } from "@/screens/rename-project-screen"
import { ShareScreen } from "@/screens/share-screen"
import { StoreyPickerScreen } from "@/screens/storey-picker-screen"
import { TutorialCompleteScreen } from "@/screens/tutorial-complete-screen"
import { TutorialLessonScreen } from "@/screens/tutorial-lesson-screen"
import { TutorialReviewScreen } from "@/screens/tutorial-review-screen"
import { ViewOptionsScreen } from "@/screens/view-options-screen"

import { renderRouteLayout } from "./route-layout"
import type { StackParams } from "./routes"
import { TabNavigator } from "./tab-navigator"

const Stack = createNativeStackNavigator<StackParams>()

/** The route only fades in. `Sheet` and `Dialog` draw their own backdrop and run their own spring. */
const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
}

/** A phone in landscape has no height left for the canvas, or for a field above the keyboard. */
const MIN_ROTATABLE_SIDE_PT = 520

export function RootNavigator(): ReactElement {
  const { width, height } = useWindowDimensions()
  const orientation = Math.min(width, height) < MIN_ROTATABLE_SIDE_PT ? "portrait_up" : "default"
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation }}
      screenLayout={renderRouteLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* The iOS back swipe would take over pans on the canvas. */}
      <Stack.Screen name="Build" component={BuildScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="BuildSequence" component={BuildSequenceScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Challenges" component={ChallengesScreen} />
      <Stack.Screen name="TutorialComplete" component={TutorialCompleteScreen} />
      <Stack.Group screenOptions={OVERLAY_OPTIONS}>
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen name="ProjectActions" component={ProjectActionsScreen} />
        <Stack.Screen name="RenameProject" component={RenameProjectScreen} />
        <Stack.Screen name="ProjectSwitcher" component={ProjectSwitcherScreen} />
        <Stack.Screen name="ProjectMenu" component={ProjectMenuScreen} />
        <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="EngineeringCard" component={EngineeringCardScreen} />
        <Stack.Screen name="CheckResult" component={CheckResultScreen} />
        <Stack.Screen name="BlockedMove" component={BlockedMoveScreen} />
        <Stack.Screen name="Issues" component={IssuesScreen} />
        <Stack.Screen name="Conflict" component={ConflictScreen} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="ComponentChooser" component={ComponentChooserScreen} />
        <Stack.Screen name="StoreyPicker" component={StoreyPickerScreen} />
        <Stack.Screen name="ViewOptions" component={ViewOptionsScreen} />
        <Stack.Screen name="ModeSwitch" component={ModeSwitchScreen} />
        <Stack.Screen name="TutorialLesson" component={TutorialLessonScreen} />
        <Stack.Screen name="TutorialReview" component={TutorialReviewScreen} />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}

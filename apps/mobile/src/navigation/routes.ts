import type { ConnectionKind, ItemId } from "@housewright/domain/catalog"
import type { HouseSettings, ProjectMode } from "@housewright/domain/project"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

export type TabParams = {
  Home: undefined
  Sequence: undefined
  Settings: undefined
}

export type StackParams = {
  // Full screens
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Build: undefined
  BuildSequence: undefined
  About: undefined
  Challenges: undefined
  TutorialComplete: undefined

  // Sheets and dialogs
  NewProject: { mode: ProjectMode; settings?: HouseSettings }
  ProjectActions: { projectId: string }
  RenameProject: { projectId: string }
  ProjectSwitcher: undefined
  ProjectMenu: undefined
  ProjectSettings: undefined
  Share: undefined
  EngineeringCard: { itemId: ItemId } | { componentId: string }
  CheckResult: { componentId: string }
  BlockedMove: { itemId: ItemId; hasUnsavedChanges?: boolean }
  Issues: undefined
  Conflict: { conflictIds: readonly string[]; canAccept?: boolean }
  Connect: { componentId: string; connectionKind?: ConnectionKind }
  ComponentChooser: { componentIds: readonly string[] }
  StoreyPicker: undefined
  ViewOptions: undefined
  ModeSwitch: undefined
  TutorialLesson: undefined
  TutorialReview: undefined
  Challenge: { challengeId: string }
}

export type ScreenProps<RouteName extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  RouteName
>

export type AppNavigation = NativeStackNavigationProp<StackParams>

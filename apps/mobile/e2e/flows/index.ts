import type { Flow, RouteName } from "../support/run-flow"
import { editingFlow, viewingFlow } from "./canvas-flows"
import { cardFlow, checkResultFlow } from "./card-flows"
import { challengeFlow } from "./challenge-flow"
import { coordinationFlow } from "./coordination-flow"
import { damagedFileFlow, failedSaveFlow, recoveryFlow, slowSaveFlow } from "./error-flows"
import { freshInstallFlow, projectListFlow } from "./project-flows"
import { lessonFlow, tutorialFlow } from "./tutorial-flows"

/** A flow that visits each route. A new route is a type error until it is listed here. */
export const FLOWS_BY_ROUTE_NAME: Record<RouteName, Flow> = {
  Home: freshInstallFlow,
  NewProject: freshInstallFlow,
  Settings: freshInstallFlow,
  About: freshInstallFlow,
  ProjectActions: projectListFlow,
  ProjectSettings: projectListFlow,
  RenameProject: projectListFlow,
  Sequence: projectListFlow,
  ProjectSwitcher: projectListFlow,
  Share: projectListFlow,
  Build: editingFlow,
  BuildSequence: editingFlow,
  ProjectMenu: editingFlow,
  StoreyPicker: viewingFlow,
  ViewOptions: viewingFlow,
  ComponentChooser: viewingFlow,
  EngineeringCard: cardFlow,
  CheckResult: checkResultFlow,
  Issues: coordinationFlow,
  Conflict: coordinationFlow,
  Connect: coordinationFlow,
  BlockedMove: lessonFlow,
  ModeSwitch: lessonFlow,
  TutorialLesson: lessonFlow,
  TutorialReview: tutorialFlow,
  TutorialComplete: tutorialFlow,
  Challenges: challengeFlow,
  Challenge: challengeFlow,
}

export const FLOWS = [
  ...new Set(Object.values(FLOWS_BY_ROUTE_NAME)),
  damagedFileFlow,
  failedSaveFlow,
  slowSaveFlow,
  recoveryFlow,
]

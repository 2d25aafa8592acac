import { CommonActions, type NavigationState } from "@react-navigation/native"

import type { StackParams } from "@/navigation/routes"

import { useAppNavigation } from "./use-app-navigation"

const FULL_SCREEN_ROUTE_NAMES: ReadonlySet<string> = new Set<keyof StackParams>([
  "Tabs",
  "Build",
  "BuildSequence",
  "About",
  "Challenges",
  "TutorialComplete",
])

export type SheetRoute = {
  [Name in keyof StackParams]: { readonly name: Name; readonly params: StackParams[Name] }
}[keyof StackParams]

interface SheetNavigation {
  readonly isSheetOpen: () => boolean
  /** Shows `sheet` in place of every open sheet. It stays as it is when it is already on top. */
  readonly showSheet: (sheet: SheetRoute) => void
}

function isFullScreen({ name }: { readonly name: string }): boolean {
  return FULL_SCREEN_ROUTE_NAMES.has(name)
}

function createSheetAction(state: NavigationState, sheet: SheetRoute): CommonActions.Action {
  const topRoute = state.routes.at(-1)
  const isOnTop =
    topRoute?.name === sheet.name &&
    JSON.stringify(topRoute.params) === JSON.stringify(sheet.params)
  const routes = [...state.routes.filter(isFullScreen), isOnTop ? topRoute : sheet]
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
}

/** For screens and sheets of the root stack. */
export function useSheetNavigation(): SheetNavigation {
  const navigation = useAppNavigation()
  return {
    isSheetOpen: () => !navigation.getState().routes.every(isFullScreen),
    showSheet: (sheet) => navigation.dispatch((state) => createSheetAction(state, sheet)),
  }
}

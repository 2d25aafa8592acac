import { useIsFocused } from "@react-navigation/native"
import { useSyncExternalStore } from "react"

import type { ProjectsState } from "@/stores/projects-store"

import { useStores } from "./use-stores"

function skipSubscription(): () => void {
  return () => undefined
}

/** `useProjects` for a tab. Tabs stay mounted under Build, where an edit must not render them. */
export function useProjectsWhileFocused<Selection>(
  selector: (state: ProjectsState) => Selection,
): Selection {
  const { projects } = useStores()
  const subscribe = useIsFocused() ? projects.subscribe : skipSubscription
  return useSyncExternalStore(subscribe, () => selector(projects.getState()))
}

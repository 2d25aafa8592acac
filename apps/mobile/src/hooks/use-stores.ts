import { createContext, use } from "react"
import { useStore } from "zustand"

import type { CanvasViewState } from "@/stores/canvas-view-store"
import type { Stores } from "@/stores/create-stores"
import type { ProjectsState } from "@/stores/projects-store"
import type { SettingsState } from "@/stores/settings-store"
import type { ToastState } from "@/stores/toast-store"

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = use(StoresContext)
  if (!stores) throw new Error("useStores requires a StoresContext value, received null")
  return stores
}

export function useProjects<Selection>(selector: (state: ProjectsState) => Selection): Selection {
  return useStore(useStores().projects, selector)
}

export function useSettings<Selection>(selector: (state: SettingsState) => Selection): Selection {
  return useStore(useStores().settings, selector)
}

export function useCanvasView<Selection>(
  selector: (state: CanvasViewState) => Selection,
): Selection {
  return useStore(useStores().canvasView, selector)
}

export function useToast<Selection>(selector: (state: ToastState) => Selection): Selection {
  return useStore(useStores().toast, selector)
}

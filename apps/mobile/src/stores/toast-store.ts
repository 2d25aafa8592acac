import { createStore, type StoreApi } from "zustand"

export interface ToastContent {
  readonly message: string
  readonly action?: { readonly label: string; readonly onPress: () => void }
}

export const SAVE_FAILURE_TOAST: ToastContent = { message: "Could not save — try again" }

export interface ToastState {
  readonly toast: (ToastContent & { readonly id: number }) | null
  readonly showToast: (content: ToastContent) => void
  readonly dismissToast: () => void
}

export function createToastStore(): StoreApi<ToastState> {
  let toastCount = 0
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (content) => set({ toast: { ...content, id: ++toastCount } }),
    dismissToast: () => set({ toast: null }),
  }))
}

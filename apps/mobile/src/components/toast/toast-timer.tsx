import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

import { useToast } from "@/hooks/use-stores"

const TOAST_DURATION_MS = 4500

/** Announces and expires each toast. It is mounted once, so a change of route restarts neither. */
export function ToastTimer(): null {
  const toast = useToast((state) => state.toast)
  const dismissToast = useToast((state) => state.dismissToast)
  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast, dismissToast])
  return null
}

import type { HapticPattern } from "@/services/haptics"

import { useServices } from "./use-services"
import { useSettings } from "./use-stores"

/** Returns a function that plays a pattern if the haptics setting is on. */
export function useHaptics(): (pattern: HapticPattern) => void {
  const { haptics } = useServices()
  const isEnabled = useSettings((state) => state.settings.isHapticsEnabled)
  return (pattern) => {
    // A device without a vibrator rejects, which changes nothing for the learner.
    if (isEnabled) haptics.playPattern(pattern).catch(() => undefined)
  }
}

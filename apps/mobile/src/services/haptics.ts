import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics"

export type HapticPattern = "light" | "success" | "error"

export interface Haptics {
  readonly playPattern: (pattern: HapticPattern) => Promise<void>
}

export const deviceHaptics: Haptics = {
  playPattern: (pattern) => {
    switch (pattern) {
      case "light":
        return impactAsync(ImpactFeedbackStyle.Light)
      case "success":
        return notificationAsync(NotificationFeedbackType.Success)
      case "error":
        return notificationAsync(NotificationFeedbackType.Error)
    }
  },
}

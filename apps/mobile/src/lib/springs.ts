import { ReduceMotion, type WithSpringConfig } from "react-native-reanimated"

/** For sheets, the camera and other movement toward a fixed position. */
export const MOVEMENT_SPRING = {
  damping: 20,
  stiffness: 200,
  mass: 1,
  overshootClamping: true,
  reduceMotion: ReduceMotion.System,
} satisfies WithSpringConfig

export const PRESS_SPRING = {
  damping: 15,
  stiffness: 300,
  mass: 0.5,
  reduceMotion: ReduceMotion.System,
} satisfies WithSpringConfig

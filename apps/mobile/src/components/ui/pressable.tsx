import type { ReactElement, ReactNode } from "react"
import {
  type GestureResponderEvent,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"

import { mergeClassNames } from "@/lib/merge-class-names"
import { PRESS_SPRING } from "@/lib/springs"

import { useDoubleTapGuard } from "./use-double-tap-guard"

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable)

const CONTROL_PRESSED_SCALE = 0.95
const ROW_PRESSED_SCALE = 0.985

export interface PressableProps extends Omit<
  NativePressableProps,
  "children" | "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  readonly accessibilityLabel: string
  readonly onPress?: () => void
  /** Drops a second quick tap at the same position, on whichever control is there by then. */
  readonly ignoresDoubleTap?: boolean
  /** A full-width row shrinks less than a compact control. */
  readonly isRow?: boolean
  readonly style?: StyleProp<ViewStyle>
  readonly children?: ReactNode
}

export function Pressable({
  onPress,
  ignoresDoubleTap = false,
  isRow = false,
  className,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  const { recordTouch, acceptPress } = useDoubleTapGuard(ignoresDoubleTap)

  function handlePressIn(event: GestureResponderEvent): void {
    recordTouch(event)
    if (isMotionReduced) return
    scale.set(withSpring(isRow ? ROW_PRESSED_SCALE : CONTROL_PRESSED_SCALE, PRESS_SPRING))
  }

  function handlePress(): void {
    if (acceptPress()) onPress?.()
  }

  return (
    <AnimatedPressable
      role="button"
      className={mergeClassNames(
        pressableProps.disabled ? "opacity-40" : "active:opacity-70",
        className,
      )}
      style={[style, scaleStyle]}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      {...pressableProps}
    />
  )
}

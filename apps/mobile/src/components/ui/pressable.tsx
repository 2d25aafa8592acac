import { type ReactElement, type ReactNode, useRef } from "react"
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

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable)

const DOUBLE_TAP_INTERVAL_MS = 350
const CONTROL_PRESSED_SCALE = 0.95
const ROW_PRESSED_SCALE = 0.985

export interface PressableProps extends Omit<
  NativePressableProps,
  "children" | "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  readonly accessibilityLabel: string
  readonly onPress?: () => void
  /** Ignores a touch that starts within `DOUBLE_TAP_INTERVAL_MS` of the last accepted one. */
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
  // Native touch timestamps stay accurate while the first tap's action blocks the JavaScript
  // thread. A screen reader activates a control without a touch, so it is never ignored.
  const touchStartMs = useRef<number | null>(null)
  const acceptedTouchStartMs = useRef(-Infinity)

  function handlePressIn(event: GestureResponderEvent): void {
    touchStartMs.current = event.nativeEvent.timestamp
    if (isMotionReduced) return
    scale.set(withSpring(isRow ? ROW_PRESSED_SCALE : CONTROL_PRESSED_SCALE, PRESS_SPRING))
  }

  function handlePress(): void {
    const startMs = touchStartMs.current
    touchStartMs.current = null
    if (ignoresDoubleTap && startMs !== null) {
      if (startMs - acceptedTouchStartMs.current < DOUBLE_TAP_INTERVAL_MS) return
      acceptedTouchStartMs.current = startMs
    }
    onPress?.()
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

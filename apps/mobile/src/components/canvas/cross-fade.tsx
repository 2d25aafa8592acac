import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated"

interface CrossFadeProps {
  /** A new key fades the new `children` in over the old ones. */
  readonly contentKey: string
  readonly isDimmed: boolean
  readonly children: ReactNode
}

const FADE_DURATION_MS = 220
const DIMMED_OPACITY = 0.4
const FADE_IN = FadeIn.duration(FADE_DURATION_MS)
// The delay keeps the parts that both drawings share from turning translucent halfway.
const FADE_OUT = FadeOut.duration(FADE_DURATION_MS).delay(FADE_DURATION_MS / 2)

export function CrossFade({ contentKey, isDimmed, children }: CrossFadeProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1, { duration: FADE_DURATION_MS }),
  }))
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Animated.View collapsable={false} style={[StyleSheet.absoluteFill, opacityStyle]}>
        <Animated.View
          key={contentKey}
          entering={FADE_IN}
          exiting={FADE_OUT}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Animated.View>
      </Animated.View>
    </LayoutAnimationConfig>
  )
}

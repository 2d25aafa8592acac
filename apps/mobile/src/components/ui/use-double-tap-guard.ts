import { useRef } from "react"
import type { GestureResponderEvent, NativeTouchEvent } from "react-native"

const DOUBLE_TAP_INTERVAL_MS = 350
const DOUBLE_TAP_RADIUS_PT = 24

type TouchStart = Pick<NativeTouchEvent, "timestamp" | "pageX" | "pageY">

/** Shared by all controls: when a tap closes a sheet, the second tap lands on the control below. */
let lastGuardedTouch: TouchStart | null = null

/** Native timestamps stay accurate while the first tap's action blocks the JavaScript thread. */
function isDoubleTap(first: TouchStart, second: TouchStart): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS_PT
  )
}

function acceptTouch(touch: TouchStart, isGuarded: boolean): boolean {
  if (lastGuardedTouch && isDoubleTap(lastGuardedTouch, touch)) return false
  if (isGuarded) lastGuardedTouch = touch
  return true
}

interface DoubleTapGuard {
  readonly recordTouch: (event: GestureResponderEvent) => void
  /** False for the second tap of a double tap that began on a guarded control. */
  readonly acceptPress: () => boolean
}

/** A screen reader or a keyboard activates a control without a touch, so it is never ignored. */
export function useDoubleTapGuard(isGuarded: boolean): DoubleTapGuard {
  const touchRef = useRef<TouchStart>(undefined)
  return {
    recordTouch: (event) => {
      touchRef.current = event.nativeEvent.changedTouches?.[0]
    },
    acceptPress: () => {
      const touch = touchRef.current
      touchRef.current = undefined
      return !touch || acceptTouch(touch, isGuarded)
    },
  }
}

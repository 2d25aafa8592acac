import { fireEvent } from "@testing-library/react-native"
import type { ReactTestInstance } from "react-test-renderer"

let timestamp = 0

/** Unlike `fireEvent.press`, this has a touch, which starts `delayMs` after the previous one. */
export function tapControl(control: ReactTestInstance, delayMs: number, pageX = 100) {
  timestamp += delayMs
  fireEvent(control, "pressIn", {
    nativeEvent: { changedTouches: [{ timestamp, pageX, pageY: 700 }] },
  })
  fireEvent.press(control)
}

export function doubleTapControl(control: ReactTestInstance) {
  tapControl(control, 1000)
  tapControl(control, 150)
}

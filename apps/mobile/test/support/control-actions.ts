import { act, fireEvent, screen } from "@testing-library/react-native"
import type { ReactTestInstance } from "react-test-renderer"

/** Lets queued storage calls and the renders that they cause finish. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)))
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name })
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name })
}

async function pressControl(role: string | RegExp, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name)
}

export function selectOption(name: string | RegExp) {
  return pressControl("radio", name)
}

export function toggleSwitch(name: string) {
  return pressControl("switch", name)
}

/** React Navigation gives a tab the role "button" on iOS. */
export function openTab(name: "Home" | "Sequence" | "Settings") {
  return pressControl(/^(tab|button)$/, name)
}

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

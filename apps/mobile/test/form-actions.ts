import { fireEvent, screen } from "@testing-library/react-native"

import { flushUpdates } from "./render-app"

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }))
  await flushUpdates()
}

export async function toggleSwitch(name: string) {
  fireEvent.press(await screen.findByRole("switch", { name }))
  await flushUpdates()
}

/** React Navigation gives a tab the role "button" on iOS. */
export async function openTab(name: "Home" | "Sequence" | "Settings") {
  fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name }))
  await flushUpdates()
}

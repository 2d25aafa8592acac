import { fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "./button"

function renderButton(props = {}) {
  const onPress = jest.fn()
  render(<Button label="Place" onPress={onPress} {...props} />)
  return { onPress, button: screen.getByRole("button", { name: "Place" }) }
}

function tapButton(button, timestampMs) {
  fireEvent(button, "pressIn", { nativeEvent: { timestamp: timestampMs } })
  fireEvent.press(button)
}

test("two quick taps make one action", () => {
  const { button, onPress } = renderButton()
  tapButton(button, 1000)
  tapButton(button, 1150)
  expect(onPress).toHaveBeenCalledTimes(1)
})

test("two deliberate taps make two actions", () => {
  const { button, onPress } = renderButton()
  tapButton(button, 1000)
  tapButton(button, 1400)
  expect(onPress).toHaveBeenCalledTimes(2)
})

test("an activation without a touch is never ignored", () => {
  const { button, onPress } = renderButton()
  tapButton(button, 1000)
  fireEvent.press(button)
  expect(onPress).toHaveBeenCalledTimes(2)
})

test("a disabled button does nothing", () => {
  const { button, onPress } = renderButton({ disabled: true })
  fireEvent.press(button)
  expect(onPress).not.toHaveBeenCalled()
})

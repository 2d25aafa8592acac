import { fireEvent, render } from "@testing-library/react-native"

import { Button } from "@/components/ui/button"

import { getButton, tapControl } from "../../support/control-actions"

function renderButton(props = {}) {
  const onPress = jest.fn()
  render(<Button label="Place" onPress={onPress} {...props} />)
  return { onPress, button: getButton("Place") }
}

test("two quick taps make one action", () => {
  const { button, onPress } = renderButton()
  tapControl(button, 1000)
  tapControl(button, 150)
  expect(onPress).toHaveBeenCalledTimes(1)
})

test("two deliberate taps make two actions", () => {
  const { button, onPress } = renderButton()
  tapControl(button, 1000)
  tapControl(button, 400)
  expect(onPress).toHaveBeenCalledTimes(2)
})

test("an activation without a touch is never ignored", () => {
  const { button, onPress } = renderButton()
  tapControl(button, 1000)
  fireEvent.press(button)
  expect(onPress).toHaveBeenCalledTimes(2)
})

test("a disabled button does nothing", () => {
  const { button, onPress } = renderButton({ disabled: true })
  fireEvent.press(button)
  expect(onPress).not.toHaveBeenCalled()
})

test("the second quick tap does not reach a control that replaced the first", () => {
  tapControl(renderButton().button, 1000)
  const { button, onPress } = renderButton()
  tapControl(button, 150)
  expect(onPress).not.toHaveBeenCalled()
})

test("a quick tap at another position counts", () => {
  tapControl(renderButton().button, 1000)
  const { button, onPress } = renderButton()
  tapControl(button, 150, 300)
  expect(onPress).toHaveBeenCalledTimes(1)
})

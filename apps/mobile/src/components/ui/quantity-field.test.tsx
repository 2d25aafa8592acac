import { catalogItems } from "@housewright/domain/catalog"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { useState } from "react"

import { QuantityField } from "./quantity-field"

const onChange = jest.fn()
const onValidityChange = jest.fn()

function WidthField(overrides) {
  const [widthM, setWidthM] = useState(0.6095)
  return (
    <QuantityField
      label="Width"
      kind="length"
      unitSystem="metric"
      value={widthM}
      min={0.3}
      max={5}
      step={0.05}
      onChange={(value) => {
        setWidthM(value)
        onChange(value)
      }}
      onValidityChange={onValidityChange}
      {...overrides}
    />
  )
}

function getInput() {
  return screen.getByLabelText("Width")
}

beforeEach(() => jest.clearAllMocks())

test("typed text counts at once and stays as typed", () => {
  render(<WidthField />)
  fireEvent.changeText(getInput(), "0,45")
  expect(onChange).toHaveBeenLastCalledWith(0.45)
  expect(getInput()).toHaveDisplayValue("0,45")
})

test("an imperial length has a keypad for feet and inches", () => {
  render(<WidthField unitSystem="imperial" />)
  fireEvent.changeText(getInput(), `12'6"`)
  expect(getInput()).toHaveProp("keyboardType", "numbers-and-punctuation")
  expect(onChange).toHaveBeenLastCalledWith(expect.closeTo(3.81))
})

test("focus, blur and a change of units write nothing back", () => {
  render(<WidthField />)
  fireEvent(getInput(), "focus")
  fireEvent(getInput(), "blur")
  screen.rerender(<WidthField unitSystem="imperial" />)
  expect(onChange).not.toHaveBeenCalled()
})

test.each(["", "abc", "-1", "1e999", "1.2.3", "6"])("%j is rejected inline", (text) => {
  render(<WidthField />)
  fireEvent.changeText(getInput(), text)
  fireEvent(getInput(), "blur")
  expect(screen.getByRole("alert")).toBeOnTheScreen()
  expect(onValidityChange).toHaveBeenLastCalledWith(false)
  expect(onChange).not.toHaveBeenCalled()
})

test("a step replaces invalid text", () => {
  render(<WidthField />)
  fireEvent.changeText(getInput(), "abc")
  fireEvent.press(screen.getByRole("button", { name: "Increase Width" }))
  expect(onChange).toHaveBeenLastCalledWith(0.65)
  expect(onValidityChange).toHaveBeenLastCalledWith(true)
})

test("a value from outside replaces typed text", () => {
  render(<WidthField />)
  fireEvent.changeText(getInput(), "abc")
  screen.rerender(<WidthField value={1.25} />)
  expect(getInput()).toHaveDisplayValue("1.25 m")
  expect(onValidityChange).toHaveBeenLastCalledWith(true)
})

test.each(["metric", "imperial"])(
  "the %s text of each catalog unit can be typed back",
  (unitSystem) => {
    const inputsByKind = new Map(
      catalogItems.flatMap((item) => item.inputSchema).map((input) => [input.unit, input]),
    )
    for (const [kind, input] of inputsByKind) {
      render(
        <WidthField
          kind={kind}
          unitSystem={unitSystem}
          value={input.max}
          min={0}
          max={input.max * 2}
        />,
      )
      fireEvent.changeText(getInput(), getInput().props.value)
    }
    expect(onChange).toHaveBeenCalledTimes(inputsByKind.size)
  },
)

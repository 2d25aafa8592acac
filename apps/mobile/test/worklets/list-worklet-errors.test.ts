import { scheduleOnRN } from "react-native-worklets"

import { listWorkletErrors } from "./list-worklet-errors"

function doubleValue(value: number) {
  return value * 2
}

test("a callback without the directive is an error", () => {
  expect(listWorkletErrors(doubleValue, "onEnd")).toEqual(["onEnd is not a worklet"])
})

test("a plain function is an error at any depth of calls", () => {
  const scaleValue = (value: number) => {
    "worklet"
    return doubleValue(value)
  }
  const handleEnd = () => {
    "worklet"
    return scaleValue(1)
  }
  expect(listWorkletErrors(handleEnd, "onEnd")).toEqual([
    "onEnd > scaleValue > doubleValue is not a worklet",
  ])
})

test("a plain function may be passed to scheduleOnRN", () => {
  const handleEnd = () => {
    "worklet"
    scheduleOnRN(doubleValue, 1)
  }
  expect(listWorkletErrors(handleEnd, "onEnd")).toEqual([])
})

test("a captured class instance is an error", () => {
  const project = { createdAt: new Date(0) }
  const handleEnd = () => {
    "worklet"
    return project
  }
  expect(listWorkletErrors(handleEnd, "onEnd")).toEqual([
    "onEnd > project.createdAt is a Date, not plain data",
  ])
})

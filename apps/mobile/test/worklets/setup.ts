// Jest and the browser run worklets on the JavaScript thread, where a lost "worklet" directive does
// no harm. These spies let every test check the callbacks that a phone would run on the UI thread.
import { GestureDetector } from "react-native-gesture-handler"
import { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { listWorkletErrors } from "./list-worklet-errors"

function mockSpyOnExports(moduleName: string, exportNames: string[]) {
  const actualExports = jest.requireActual(moduleName)
  // Copying the properties keeps a worklet recognizable as one.
  const spies = exportNames.map((name) => [
    name,
    Object.assign(jest.fn(actualExports[name]), actualExports[name]),
  ])
  return { __esModule: true, ...actualExports, ...Object.fromEntries(spies) }
}

jest.mock("react-native-gesture-handler", () =>
  mockSpyOnExports("react-native-gesture-handler", ["GestureDetector"]),
)
jest.mock("react-native-reanimated", () =>
  mockSpyOnExports("react-native-reanimated", ["useAnimatedStyle", "withSpring"]),
)

const detectorSpy = jest.mocked(GestureDetector)
const styleSpy = jest.mocked(useAnimatedStyle)
const springSpy = jest.mocked(withSpring)

function listUiThreadCallbacks() {
  const gestureCallbacks = detectorSpy.mock.calls
    .flatMap(([props]) => props?.gesture.toGestureArray() ?? [])
    .flatMap(({ config, handlers }) =>
      Object.entries(handlers).map(([name, callback]) => ({
        path: `${config.testId}.${name}`,
        callback,
      })),
    )
  return [
    ...gestureCallbacks,
    ...styleSpy.mock.calls.map(([callback]) => ({ path: "useAnimatedStyle", callback })),
    ...springSpy.mock.calls.map(([, , callback]) => ({ path: "withSpring", callback })),
  ].filter(({ callback }) => typeof callback === "function")
}

afterEach(() => {
  const errors = listUiThreadCallbacks().flatMap(({ path, callback }) =>
    listWorkletErrors(callback, path),
  )
  for (const spy of [detectorSpy, styleSpy, springSpy]) spy.mockClear()
  if (errors.length > 0) throw new Error([...new Set(errors)].join("\n"))
})

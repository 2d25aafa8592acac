import "react-native-gesture-handler/jestSetup"
import "@testing-library/react-native/dont-cleanup-after-each"
import { cleanupAsync, configure } from "@testing-library/react-native"
import { loadAsync } from "expo-font"
import { Dimensions } from "react-native"
import { setUpTests } from "react-native-reanimated"

import { applyAppearance } from "@/lib/appearance"
import { fontSourcesByFamily } from "@/lib/fonts"

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)

setUpTests()
configure({ asyncUtilTimeout: 10_000 })

beforeAll(() => loadAsync(fontSourcesByFamily))

// Jest does not compile global.css, so the variables that it declares are set here.
beforeEach(() => applyAppearance({ theme: "system", textSize: "standard" }))

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }))

// The automatic cleanup first yields to the event loop, where the timers of lists and tabs would
// update the finished test's components outside act().
afterEach(cleanupAsync)

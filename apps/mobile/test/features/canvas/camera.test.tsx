import { act, render } from "@testing-library/react-native"
import { Profiler } from "react"

import { App } from "@/app"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { seedProjects } from "../../../dev/seed-projects"
import { getScreenPoint, layOutCanvas, runGestureCallback } from "../../support/canvas-actions"
import { createFakeServices } from "../../support/create-fake-services"
import { openProject } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

const ORIGIN = { x: 0, y: 0 }
const FRAME_COUNT = 20
/** Longer than the chained timers with which the tab bar and Home's list update after they mount. */
const IDLE_INTERVAL_MS = 1000
const components = [createTestComponent("toilet"), createTestComponent("partition-wall")]

// On the real clock, the machine's load decides whether such an update is counted as a redraw.
jest.useFakeTimers({ advanceTimers: 1, doNotFake: ["queueMicrotask", "setImmediate"] })
afterAll(() => jest.useRealTimers())

describe.each([
  ["canvas-pan", { changeX: -2, changeY: 0, numberOfPointers: 1 }],
  ["canvas-pinch", { scaleChange: 1.05, focalX: 195, focalY: 370 }],
])("%s", (testId, frameEvent) => {
  async function runFrames() {
    const services = createFakeServices()
    await seedProjects(services, [createTestDocument({ components })])
    const onRender = jest.fn()
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    )
    await openProject("Test")
    await layOutCanvas()
    await act(() => jest.advanceTimersByTimeAsync(IDLE_INTERVAL_MS))
    onRender.mockClear()
    const startPoint = getScreenPoint(ORIGIN)
    for (let frame = 0; frame < FRAME_COUNT; frame++)
      await runGestureCallback(testId, "onChange", frameEvent)
    return { onRender, startPoint }
  }

  test("moves the drawing without a React render", async () => {
    const { onRender, startPoint } = await runFrames()
    expect(getScreenPoint(ORIGIN).x).toBeLessThan(startPoint.x - FRAME_COUNT)
    expect(onRender).not.toHaveBeenCalled()
  })

  test("redraws once at release and leaves the drawing where it is", async () => {
    const { onRender } = await runFrames()
    const releasePoint = getScreenPoint(ORIGIN)
    await runGestureCallback(testId, "onEnd", frameEvent)
    expect(onRender).toHaveBeenCalledTimes(1)
    expect(getScreenPoint(ORIGIN)).toEqual(releasePoint)
  })
})

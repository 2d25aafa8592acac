import { act, render, screen } from "@testing-library/react-native"
import { Profiler } from "react"

import { App } from "@/app"

import { createTestComponent } from "../../../../packages/domain/test/create-test-component"
import { seedProjects } from "../../dev/seed-projects"
import {
  createPanEvents,
  fireGesture,
  listDrawnPaths,
  getScreenPoint,
  layOutCanvas,
  runGestureCallback,
  tapPlan,
} from "../canvas-driver"
import { createFakeServices } from "../fakes/create-fake-services"
import { toggleSwitch } from "../form-actions"
import { createTestDocument, openProject, pressButton, renderBuild } from "../render-app"

const ORIGIN = { x: 0, y: 0 }
const FRAME_COUNT = 20
/** Longer than the timers with which the tab bar and Home's list update after they mount. */
const IDLE_INTERVAL_MS = 100
const components = [createTestComponent("toilet"), createTestComponent("partition-wall")]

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
    while (onRender.mock.calls.length > 0) {
      onRender.mockClear()
      await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS)))
    }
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

test("an empty canvas points to the catalog", async () => {
  await renderBuild()
  expect(screen.getByText(/your first component/)).toBeOnTheScreen()
})

test("a generated house opens in 3D", async () => {
  await renderBuild(
    createTestDocument({
      components: [createTestComponent("subfloor", { generatorKey: "subfloor/1" })],
    }),
  )
  await layOutCanvas()
  expect(screen.getByLabelText(/^3D view showing 1 of 1/)).toBeOnTheScreen()
})

test("a hidden discipline leaves the plan until Show all", async () => {
  await renderBuild(createTestDocument({ components }))
  await layOutCanvas()
  await pressButton("View options")
  await toggleSwitch("Show Plumbing")
  await pressButton("Done")
  expect(screen.getByLabelText("Plan showing 1 of 2 components")).toBeOnTheScreen()
  await pressButton("View options")
  await pressButton("Show all")
  await pressButton("Done")
  expect(screen.getByLabelText("Plan showing 2 of 2 components")).toBeOnTheScreen()
})

test("only an isolated discipline takes taps", async () => {
  await renderBuild(createTestDocument({ components }))
  await layOutCanvas()
  await pressButton("View options")
  await toggleSwitch("Isolate Architectural")
  await pressButton("Done")
  await tapPlan({ x: 5, y: 6 })
  expect(screen.getByRole("heading", { name: "Partition wall" })).toBeOnTheScreen()
})

test("a swipe to the left closes the catalog drawer", async () => {
  await renderBuild()
  await pressButton("Catalog")
  expect(screen.getByLabelText("Search components")).toBeOnTheScreen()
  await fireGesture("catalog-swipe", createPanEvents({ x: 300, y: 400 }, { x: 20, y: 400 }))
  expect(screen.queryByLabelText("Search components")).toBeNull()
})

test("a challenge that hides its issues shows no Issues button and no marks", async () => {
  const document = createTestDocument({ components })
  await renderBuild(document)
  await layOutCanvas()
  const markedPathCount = listDrawnPaths().length
  screen.unmount()

  const challenge = {
    challengeId: "before-the-drywall",
    revealedHintCount: 0,
    hidesIssues: true,
    solvedAt: null,
  }
  await renderBuild(createTestDocument({ components, challenge }))
  await layOutCanvas()
  expect(screen.queryByRole("button", { name: /^Issues/ })).toBeNull()
  expect(listDrawnPaths().length).toBeLessThan(markedPathCount)
})

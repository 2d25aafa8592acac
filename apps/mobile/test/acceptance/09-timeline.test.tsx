import { act, fireEvent, screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../packages/domain/test/create-test-component"
import {
  createPanEvents,
  fireGesture,
  layOutCanvas,
  listDrawnPaths,
  tapPlan,
} from "../support/canvas-actions"
import { armPlacement } from "../support/card-actions"
import { getButton, pressButton, queryButton } from "../support/control-actions"
import { renderBuild } from "../support/render-app"
import { createTestDocument } from "../support/test-documents"

const FOOTING_POINT = { x: 3, y: 2 }
const TOILET_POINT = { x: 7, y: 9 }

async function renderTimeline() {
  const components = [
    createTestComponent("strip-footing", { center: [FOOTING_POINT.x, FOOTING_POINT.y] }),
    createTestComponent("toilet", { center: [TOILET_POINT.x, TOILET_POINT.y] }),
  ]
  await renderBuild(createTestDocument({ components }))
  await layOutCanvas()
  await pressButton("Timeline")
}

function getSlider() {
  return screen.getByRole("slider", { name: "Construction stage" })
}

/** True when a drawn path starts within half a metre of the row that `point` is in. */
function isDrawnAt(point: { y: number }) {
  return listDrawnPaths().some((d) => Math.abs(Number.parseFloat(d.split(" ")[1]) - point.y) < 0.5)
}

test("acceptance check 9: at Frame, finish items are hidden and foundation items are visible", async () => {
  await renderTimeline()
  expect([FOOTING_POINT, TOILET_POINT].map(isDrawnAt)).toEqual([true, true])

  await pressButton("Frame")

  expect(screen.getByRole("heading", { name: "Frame" })).toBeOnTheScreen()
  expect(screen.getByLabelText("Plan showing 1 of 2 components")).toBeOnTheScreen()
  expect([FOOTING_POINT, TOILET_POINT].map(isDrawnAt)).toEqual([true, false])
})

test("a hidden component cannot be selected and a visible one can", async () => {
  await renderTimeline()
  await pressButton("Frame")
  await tapPlan(TOILET_POINT)
  expect(queryButton("Delete")).toBeNull()
  await tapPlan(FOOTING_POINT)
  expect(screen.getByRole("heading", { name: "Strip footing" })).toBeOnTheScreen()
})

test("closing the timeline shows everything", async () => {
  await renderTimeline()
  await pressButton("Site")
  await pressButton("Timeline")
  expect(screen.getByLabelText("Plan showing 2 of 2 components")).toBeOnTheScreen()
})

test("dragging the slider selects the nearest stop", async () => {
  await renderTimeline()
  fireEvent(screen.getByTestId("timeline-track"), "layout", {
    nativeEvent: { layout: { width: 350 } },
  })
  await fireGesture("timeline-drag", createPanEvents({ x: 325, y: 20 }, { x: 90, y: 20 }))
  expect(getSlider()).toHaveAccessibilityValue({ text: "Foundation" })
})

test("a screen reader adjusts the slider one stop at a time and stops at the end", async () => {
  await renderTimeline()
  for (const actionName of ["increment", "decrement"]) {
    fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName } })
  }
  expect(getSlider()).toHaveAccessibilityValue({ text: "Finish" })
})

test("placing a later-stage item moves the timeline forward with a note", async () => {
  await renderTimeline()
  await pressButton("Foundation")
  await armPlacement("partition-wall")
  await tapPlan({ x: 5, y: 6 })
  expect(screen.getByText("Timeline moved to Frame to show “Partition wall”")).toBeOnTheScreen()
  expect(screen.getByLabelText("Plan showing 2 of 3 components")).toBeOnTheScreen()
})

describe("playback", () => {
  afterEach(() => jest.useRealTimers())

  async function startPlayback() {
    await renderTimeline()
    jest.useFakeTimers()
    fireEvent.press(getButton("Play"))
  }

  async function advanceStages(stageCount: number) {
    for (let index = 0; index < stageCount; index++) {
      await act(async () => jest.advanceTimersByTime(1500))
    }
  }

  test("runs from Site to Complete and then stops", async () => {
    await startPlayback()
    expect(getSlider()).toHaveAccessibilityValue({ text: "Site" })
    await advanceStages(6)
    expect(getSlider()).toHaveAccessibilityValue({ text: "Complete" })
    expect(getButton("Play")).toBeOnTheScreen()
  })

  test("stays on its stage while paused", async () => {
    await startPlayback()
    await advanceStages(2)
    fireEvent.press(getButton("Pause"))
    await advanceStages(2)
    expect(getSlider()).toHaveAccessibilityValue({ text: "Frame" })
  })
})

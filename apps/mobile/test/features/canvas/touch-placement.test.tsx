import { getLengthM } from "@housewright/domain/project"
import { act, fireEvent, screen } from "@testing-library/react-native"

import {
  createPanEvents,
  dragOnPlan,
  fireGesture,
  getScreenPoint,
  layOutCanvas,
  runGestureCallback,
  tapPlan,
} from "../../support/canvas-actions"
import { armPlacement } from "../../support/card-actions"
import { getButton, pressButton, selectOption } from "../../support/control-actions"
import { readStoredComponents, readStoredDocument, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

async function renderArmedPlacement(itemId, documentOptions = {}) {
  const services = await renderBuild(createTestDocument(documentOptions))
  await armPlacement(itemId)
  await layOutCanvas()
  return services
}

test("a tap places the default size on the grid", async () => {
  const services = await renderArmedPlacement("partition-wall")
  await tapPlan({ x: 4.04, y: 3.1 })
  expect(await readStoredComponents(services)).toMatchObject([
    {
      path: [
        { x: 2.5, y: 3 },
        { x: 5.5, y: 3 },
      ],
    },
  ])
})

test("a drag of 1 mm places the default size", async () => {
  const services = await renderArmedPlacement("partition-wall")
  await dragOnPlan({ x: 4, y: 3 }, { x: 4.001, y: 3 })
  expect((await readStoredComponents(services)).map(getLengthM)).toEqual([3])
})

test("a drag up and to the left places a component with a positive extent", async () => {
  const services = await renderArmedPlacement("room")
  await dragOnPlan({ x: 6, y: 7 }, { x: 2, y: 4 })
  expect(await readStoredComponents(services)).toMatchObject([{ x: 2, y: 4, w: 4, h: 3 }])
})

test("60 drag events make one command", async () => {
  const services = await renderArmedPlacement("partition-wall")
  const { revision } = await readStoredDocument(services)
  await dragOnPlan({ x: 1, y: 3 }, { x: 9, y: 3 }, 60)
  const document = await readStoredDocument(services)
  expect(document.revision).toBe(revision + 1)
  expect(document.components.map(getLengthM)).toEqual([8])
})

test("a drag shows its live length and saves nothing before release", async () => {
  const services = await renderArmedPlacement("partition-wall")
  await runGestureCallback("canvas-pan", "onBegin", {
    ...getScreenPoint({ x: 1, y: 3 }),
    numberOfPointers: 1,
  })
  await runGestureCallback("canvas-pan", "onChange", {
    ...getScreenPoint({ x: 6.75, y: 3 }),
    numberOfPointers: 1,
  })
  expect(screen.getByText("5.75 m")).toBeOnTheScreen()
  expect(await readStoredComponents(services)).toEqual([])
})

test("a second finger during a drag pinches and places nothing", async () => {
  const services = await renderArmedPlacement("partition-wall")
  const cornerBefore = getScreenPoint({ x: 0, y: 0 })
  const events = createPanEvents(getScreenPoint({ x: 4, y: 6 }), getScreenPoint({ x: 5, y: 6 }))
  await fireGesture(
    "canvas-pan",
    events.map((event, index) => ({ ...event, numberOfPointers: index < 3 ? 1 : 2 })),
  )
  await fireGesture(
    "canvas-pinch",
    [1, 1, 2, 2].map((scale) => ({ scale, focalX: 195, focalY: 370 })),
  )

  expect(getScreenPoint({ x: 0, y: 0 }).y).toBeCloseTo(370 + (cornerBefore.y - 370) * 2)
  expect(await readStoredComponents(services)).toEqual([])
  expect(screen.queryByTestId("canvas-highlight")).toBeNull()
  expect(getButton("Place at centre")).toBeOnTheScreen()
})

test("a second finger that lands before any movement cancels the tap", async () => {
  const services = await renderArmedPlacement("partition-wall")
  const screenPoint = getScreenPoint({ x: 4, y: 6 })
  await runGestureCallback("canvas-pan", "onBegin", { ...screenPoint, numberOfPointers: 1 })
  await runGestureCallback("canvas-pan", "onTouchesDown", { numberOfTouches: 2 })
  await fireGesture("canvas-tap", [screenPoint])
  expect(await readStoredComponents(services)).toEqual([])
})

test("two quick taps on Place at centre place one component", async () => {
  const services = await renderArmedPlacement("partition-wall")
  const button = getButton("Place at centre")
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  expect(await readStoredComponents(services)).toHaveLength(1)
})

test("Around perimeter places four walls that one undo removes", async () => {
  const services = await renderArmedPlacement("exterior-stud-wall")
  await pressButton("Around perimeter")
  expect((await readStoredComponents(services)).map(getLengthM)).toEqual([10, 12, 10, 12])
  await pressButton("Undo")
  expect(await readStoredComponents(services)).toEqual([])
})

test("Fill footprint covers the footprint", async () => {
  const services = await renderArmedPlacement("subfloor")
  await pressButton("Fill footprint")
  expect(await readStoredComponents(services)).toMatchObject([{ x: 0, y: 0, w: 10, h: 12 }])
})

test("Cancel disarms the placement", async () => {
  const services = await renderArmedPlacement("partition-wall")
  await pressButton("Cancel")
  await tapPlan({ x: 4, y: 3 })
  expect(await readStoredComponents(services)).toEqual([])
})

test("a storey that is chosen while placing receives the component", async () => {
  const services = await renderArmedPlacement("partition-wall", { storeys: 2 })
  await pressButton("Storey 1")
  await selectOption("Storey 2")
  await tapPlan({ x: 4, y: 3 })
  expect(await readStoredComponents(services)).toMatchObject([{ storey: 2 }])
})

test("arming a placement switches from 3D to the plan", async () => {
  await renderBuild()
  await selectOption("3D")
  await armPlacement("partition-wall")
  expect(screen.getByRole("radio", { name: "Plan" })).toBeChecked()
})

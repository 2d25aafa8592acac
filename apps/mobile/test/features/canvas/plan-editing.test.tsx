import { getLengthM } from "@housewright/domain/project"
import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { dragOnPlan, tapPlan } from "../../support/canvas-actions"
import { getButton, pressButton } from "../../support/control-actions"
import {
  openProject,
  readStoredComponents,
  readStoredDocument,
  renderBuild,
  restartApp,
} from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

const wall = createTestComponent("partition-wall", {
  line: [
    [1, 3],
    [6.1, 3],
  ],
})
const WALL_POINT = { x: 3.5, y: 3 }

async function renderSelection(components, point) {
  const services = await renderBuild(createTestDocument({ components }))
  await tapPlan(point)
  return services
}

test("a typed length of 5.10 m survives a move and a restart", async () => {
  const services = await renderSelection([wall], WALL_POINT)
  await dragOnPlan(WALL_POINT, { x: 4.55, y: 7.05 })
  const { components } = await readStoredDocument(await restartApp(services))
  expect(components[0].path).toEqual([
    { x: 2, y: 7 },
    { x: 7.1, y: 7 },
  ])
})

test("dragging a handle resizes the selection", async () => {
  const services = await renderSelection([wall], WALL_POINT)
  await dragOnPlan({ x: 6.1, y: 3 }, { x: 9, y: 3 })
  expect((await readStoredComponents(services)).map(getLengthM)).toEqual([8])
})

test("a drag that starts away from the selection changes no component", async () => {
  const services = await renderSelection([wall], WALL_POINT)
  await dragOnPlan({ x: 5, y: 9 }, { x: 7, y: 10 })
  expect((await readStoredDocument(services)).history.entries).toEqual([])
})

test("Duplicate selects the copy, so Delete then leaves the original", async () => {
  const services = await renderSelection([wall], WALL_POINT)
  await pressButton("Duplicate")
  expect(await readStoredComponents(services)).toHaveLength(2)
  await pressButton("Delete")
  expect(await readStoredComponents(services)).toMatchObject([{ id: wall.id }])
})

test("a tap on overlapping components opens a chooser", async () => {
  await renderSelection(
    [
      wall,
      createTestComponent("beam", {
        line: [
          [3.5, 1],
          [3.5, 5],
        ],
      }),
    ],
    WALL_POINT,
  )
  expect(getButton("Partition wall")).toBeOnTheScreen()
  await pressButton("Beam (girder)")
  expect(screen.getByRole("heading", { name: "Beam (girder)" })).toBeOnTheScreen()
})

describe("undo and redo", () => {
  test("are disabled without a history", async () => {
    await renderBuild()
    expect(getButton("Undo")).toBeDisabled()
    expect(getButton("Redo")).toBeDisabled()
  })

  test("step through a move and a deletion, across a restart", async () => {
    const firstServices = await renderSelection([wall], WALL_POINT)
    await dragOnPlan(WALL_POINT, { x: 3.5, y: 7 })
    await pressButton("Delete")
    await pressButton("Undo")
    await pressButton("Undo")
    expect(await readStoredComponents(firstServices)).toMatchObject([{ path: wall.path }])

    const services = await restartApp(firstServices)
    await openProject("Test")
    await pressButton("Redo")
    expect((await readStoredComponents(services))[0].path[0]).toEqual({ x: 1, y: 7 })
    await pressButton("Redo")
    expect(await readStoredComponents(services)).toEqual([])
  })
})

describe("a sink and a distant drain stack", () => {
  const stack = createTestComponent("drain-stack", { center: [8, 9] })
  const sink = createTestComponent("kitchen-sink", { center: [2, 2] })

  test("Connect joins them when the stack is tapped, and ignores a tap elsewhere", async () => {
    const services = await renderSelection([sink, stack], { x: 2, y: 2 })
    await pressButton("Connect")
    await tapPlan({ x: 5, y: 5 })
    await tapPlan({ x: 8, y: 9 })
    expect((await readStoredComponents(services))[0].connectedTo).toEqual([stack.id])
  })

  test("Trace lists each step with its value and shows the break", async () => {
    await renderSelection([{ ...sink, connectedTo: [stack.id] }, stack], { x: 2, y: 2 })
    await pressButton("Trace")
    expect(screen.getByText("Never reaches the sewer")).toBeOnTheScreen()
    expect(screen.getByText("Drain stack")).toBeOnTheScreen()
    expect(screen.getAllByText(/^2 DFU/)).toHaveLength(2)
    expect(screen.getAllByTestId("canvas-highlight")).toHaveLength(2)
  })
})

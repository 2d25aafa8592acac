import { screen } from "@testing-library/react-native"

import { tapPlan } from "../support/canvas-actions"
import { armPlacement } from "../support/card-actions"
import { getButton, pressButton } from "../support/control-actions"
import { renderBuild } from "../support/render-app"

async function placeUnconnectedSink() {
  expect(getButton("Issues, 0 open")).toBeOnTheScreen()
  await armPlacement("kitchen-sink")
  await tapPlan({ x: 2, y: 2 })
  await pressButton("Issues, 1 open")
  expect(screen.getByText(/no sanitary connection/)).toBeOnTheScreen()
}

test("acceptance check 7: a sink without a drain raises a flag, and connecting a drain clears it", async () => {
  await renderBuild()
  await armPlacement("drain-stack")
  await tapPlan({ x: 8, y: 8 })
  await pressButton("Keep")
  await placeUnconnectedSink()

  await pressButton("Connect a drain")
  await pressButton("Connect to drain stack")

  await pressButton("Issues, 0 open")
  expect(screen.getByText("No open issues")).toBeOnTheScreen()
})

test("with no drain in the project, the flag places one and connects it", async () => {
  await renderBuild()
  await placeUnconnectedSink()

  await pressButton("Place a drain stack and connect")
  await pressButton("Keep")

  expect(getButton("Issues, 0 open")).toBeOnTheScreen()
})

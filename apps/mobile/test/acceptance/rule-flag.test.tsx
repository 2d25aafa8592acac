import { screen } from "@testing-library/react-native"

import { tapPlan } from "../canvas-driver"
import { armPlacement } from "../card-driver"
import { pressButton, renderBuild } from "../render-app"

async function placeUnconnectedSink() {
  expect(screen.getByRole("button", { name: "Issues, 0 open" })).toBeOnTheScreen()
  await armPlacement("kitchen-sink")
  await tapPlan({ x: 2, y: 2 })
  await pressButton("Issues, 1 open")
  expect(screen.getByText(/no sanitary connection/)).toBeOnTheScreen()
}

test("a sink without a drain raises a flag, and connecting a drain clears it", async () => {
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

  expect(screen.getByRole("button", { name: "Issues, 0 open" })).toBeOnTheScreen()
})

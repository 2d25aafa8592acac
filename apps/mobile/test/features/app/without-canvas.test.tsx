import { screen } from "@testing-library/react-native"

import { expectVerdict, placeItemAt } from "../../support/card-actions"
import { getButton, pressButton } from "../../support/control-actions"
import { renderBuild } from "../../support/render-app"

test("a screen-reader user places, connects, fixes and traces without touching the canvas", async () => {
  await renderBuild()
  await placeItemAt("drain-stack", { x: 8, y: 8 }, { "Pipe size": "50 mm" })
  await pressButton("Keep")
  await placeItemAt("toilet", { x: 2, y: 2 })
  expect(screen.getByText("This toilet has no sanitary connection.")).toBeOnTheScreen()

  await pressButton("Issues, 1 open")
  await pressButton("Connect a drain")
  await pressButton("Connect to drain stack")
  expect(screen.getByText("The drain stack now fails")).toBeOnTheScreen()

  await pressButton("Issues, 1 open")
  await pressButton("Show result")
  await pressButton("Apply")
  expectVerdict("PASS")
  await pressButton("Keep")

  await pressButton("Sequence")
  await pressButton(/^Drain stack/)
  await pressButton("Show in the house")
  expect(getButton("Check result: PASS")).toBeOnTheScreen()
  await pressButton("Trace")
  expect(screen.getByText("Never reaches the sewer")).toBeOnTheScreen()
  expect(getButton("Issues, 0 open")).toBeOnTheScreen()
})

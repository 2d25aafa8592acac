import { screen } from "@testing-library/react-native"

import { tapPlan } from "../support/canvas-actions"
import { armPlacement } from "../support/card-actions"
import { getButton, openTab, pressButton } from "../support/control-actions"
import { openProject, renderBuild, restartApp } from "../support/render-app"

test("acceptance check 11: components, results and flags remain after a force-quit with a result still open", async () => {
  const services = await renderBuild()
  await armPlacement("kitchen-sink")
  await tapPlan({ x: 3, y: 3 })
  await armPlacement("strip-footing", { "Footing width": "0.3" })
  await tapPlan({ x: 5, y: 9 })

  await restartApp(services)

  await openTab("Sequence")
  expect(getButton(/^1\. Strip footing.*FAIL$/)).toBeOnTheScreen()
  expect(getButton(/^2\. Kitchen sink/)).toBeOnTheScreen()

  await openTab("Home")
  await openProject("Test")
  await pressButton(/^Issues/)
  expect(screen.getByText(/no sanitary connection/i)).toBeOnTheScreen()
  await pressButton("Show result")
  expect(screen.getByRole("img", { name: /100 kPa, limit 75 kPa/ })).toBeOnTheScreen()
})

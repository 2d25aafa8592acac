import { screen } from "@testing-library/react-native"

import { dragOnPlan } from "../support/canvas-actions"
import { expectVerdict, fillCard, openCatalog } from "../support/card-actions"
import { pressButton } from "../support/control-actions"
import { readStoredComponents, renderBuild } from "../support/render-app"

test("acceptance check 4: a 0.3 m footing fails at 100 kPa, and passes at 66.7 kPa once it is 0.45 m wide", async () => {
  const services = await renderBuild()
  await openCatalog()
  for (const name of ["Structural", "Foundations", "Strip footing"]) await pressButton(name)
  fillCard({ "Wall load": "30", "Footing width": "0.3", "Soil pressure": "75" })
  await pressButton("Place")
  await dragOnPlan({ x: 0, y: 0 }, { x: 10, y: 0 })

  expectVerdict("FAIL")
  expect(screen.getByRole("img", { name: /100 kPa, limit 75 kPa/ })).toBeOnTheScreen()

  await pressButton("Adjust inputs")
  fillCard({ "Footing width": "0.45" })
  await pressButton("Edit")

  expectVerdict("PASS")
  expect(screen.getByRole("img", { name: /66\.7 kPa, limit 75 kPa/ })).toBeOnTheScreen()
  await pressButton("Keep")
  expect(await readStoredComponents(services)).toMatchObject([
    { itemId: "strip-footing", w: 10, inputs: { widthM: 0.45 } },
  ])
})

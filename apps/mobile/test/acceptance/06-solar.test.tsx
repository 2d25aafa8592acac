import { screen } from "@testing-library/react-native"

import { tapPlan } from "../support/canvas-actions"
import { armPlacement, chooseOption, expectVerdict } from "../support/card-actions"
import { pressButton } from "../support/control-actions"
import { renderBuild } from "../support/render-app"

test("acceptance check 6: a 6 kW array fails at 1.5 on a 4 kW inverter, and passes at 1.2 on a 5 kW one", async () => {
  await renderBuild()
  await armPlacement("solar-array", { "Array size (DC)": "6", "Inverter (AC)": "4 kW" })
  await tapPlan({ x: 5, y: 6 })

  expectVerdict("FAIL")
  expect(screen.getByRole("img", { name: /DC\/AC ratio 1\.5,/ })).toBeOnTheScreen()

  await pressButton("Adjust inputs")
  chooseOption("Inverter (AC)", "5 kW")
  await pressButton("Run check")

  expectVerdict("PASS")
  expect(screen.getByRole("img", { name: /DC\/AC ratio 1\.2,/ })).toBeOnTheScreen()
})

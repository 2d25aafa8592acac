import { screen } from "@testing-library/react-native"

import { tapPlan } from "../support/canvas-actions"
import { expectVerdict, fillCard, openItemCard } from "../support/card-actions"
import { pressButton } from "../support/control-actions"
import { renderBuild } from "../support/render-app"

test("acceptance check 5: 1,500 VA on a 15 A circuit fails against 1,440 VA, before and after it is placed", async () => {
  await renderBuild()
  await openItemCard("branch-circuit")
  fillCard({ Breaker: "15 A", "Other load": "1,500" })
  await pressButton("Run check")

  expectVerdict("FAIL")
  expect(screen.getByText("limit 1,440 VA")).toBeOnTheScreen()

  await pressButton("Place")
  await tapPlan({ x: 5, y: 6 })

  expectVerdict("FAIL")
  expect(screen.getByRole("img", { name: /1,500 VA, limit 1,440 VA/ })).toBeOnTheScreen()
})

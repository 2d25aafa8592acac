import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { tapPlan } from "../../support/canvas-actions"
import { armPlacement } from "../../support/card-actions"
import { pressButton } from "../../support/control-actions"
import { readStoredComponents, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

const nearStack = createTestComponent("drain-stack", { center: [2, 2] })
const farDrain = createTestComponent("branch-drain", { center: [8, 8] })

async function readLastConnections(services) {
  return (await readStoredComponents(services)).at(-1)?.connectedTo
}

test("an automatic connection is announced and can be changed", async () => {
  const services = await renderBuild(createTestDocument({ components: [nearStack, farDrain] }))
  await armPlacement("kitchen-sink")
  await tapPlan({ x: 2, y: 2.5 })
  expect(screen.getByText("Connected to drain stack")).toBeOnTheScreen()

  await pressButton("Change")
  await pressButton("Connect to branch drain")
  expect(await readLastConnections(services)).toEqual([farDrain.id])
})

test("a placement that fails another component's check is announced", async () => {
  const services = await renderBuild(createTestDocument({ components: [farDrain] }))
  await armPlacement("toilet")
  await tapPlan({ x: 8, y: 8 })
  expect(screen.getByText("The branch drain now fails")).toBeOnTheScreen()
  expect(services.haptics.playPattern).toHaveBeenLastCalledWith("error")
})

test("a placed component's card connects and disconnects it", async () => {
  const sink = createTestComponent("kitchen-sink", { center: [6, 6] })
  const services = await renderBuild(createTestDocument({ components: [nearStack, sink] }))
  await pressButton("Sequence")
  await pressButton(/Kitchen sink/)

  await pressButton("Connect to drain stack")
  expect(await readLastConnections(services)).toEqual([nearStack.id])
  await pressButton("Disconnect from drain stack")
  expect(await readLastConnections(services)).toEqual([])
})

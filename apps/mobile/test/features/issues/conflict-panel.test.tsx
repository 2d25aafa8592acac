import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { rejectWrites } from "../../../dev/memory-storage"
import { dragOnPlan } from "../../support/canvas-actions"
import { armPlacement } from "../../support/card-actions"
import { getButton, pressButton, queryButton } from "../../support/control-actions"
import { SAVE_FAILURE_MESSAGE } from "../../support/messages"
import { readStoredDocument, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

const PANEL_TITLE = "Coordination conflict"

function createGirder(y: number) {
  return createTestComponent("beam", {
    line: [
      [0, y],
      [10, y],
    ],
  })
}

async function drawDuct() {
  await armPlacement("supply-trunk-duct")
  await dragOnPlan({ x: 5, y: 2 }, { x: 5, y: 10 })
}

async function reopenConflict(ductSize: string) {
  const duct = createTestComponent("supply-trunk-duct", {
    line: [
      [5, 2],
      [5, 10],
    ],
    selectedOptions: { ductSize },
  })
  const services = await renderBuild(createTestDocument({ components: [createGirder(6), duct] }))
  await pressButton(/^Issues/)
  await pressButton(/^Open conflict: Supply trunk duct and beam/)
  return services
}

async function readStatuses(services) {
  return (await readStoredDocument(services)).conflicts.map(({ status }) => status)
}

test("several conflicts are paged, and each takes its own option", async () => {
  const services = await renderBuild(createTestDocument({ components: [4, 8].map(createGirder) }))
  await drawDuct()
  expect(screen.getByText("1 of 2")).toBeOnTheScreen()

  await pressButton("Review")
  expect(screen.getByText("2 of 2")).toBeOnTheScreen()
  await pressButton("Reroute")

  expect(screen.queryByText(PANEL_TITLE)).toBeNull()
  expect(await readStatuses(services)).toEqual(["open", "rerouted"])
})

test("the panel comes before the result, which its chip opens", async () => {
  await renderBuild(createTestDocument({ components: [createGirder(6)] }))
  await drawDuct()
  expect(queryButton("Keep")).toBeNull()

  await pressButton(/^PASS/)
  await pressButton("Keep")
  expect(screen.getByText(PANEL_TITLE)).toBeOnTheScreen()
})

test("a Resize that still overlaps keeps the panel open and enables Reroute", async () => {
  await reopenConflict("round-14")
  expect(getButton("Reroute")).toBeDisabled()
  expect(screen.getByText(/too deep to pass under/)).toBeOnTheScreen()

  await pressButton("Resize")
  expect(getButton("Reroute")).toBeEnabled()
})

test("a conflict reopened from Issues can be accepted as designed", async () => {
  const services = await reopenConflict("round-8")
  await pressButton("Accept as designed")
  expect(await readStatuses(services)).toEqual(["reviewed"])
})

test("the panel closes when the placement is rolled back", async () => {
  const services = await renderBuild(createTestDocument({ components: [createGirder(6)] }))
  services.storage.setInterceptor(rejectWrites)
  await drawDuct()
  expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
  expect(screen.queryByText(PANEL_TITLE)).toBeNull()
})

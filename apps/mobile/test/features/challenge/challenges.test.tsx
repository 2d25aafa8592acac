import { challenges, createChallengeDocument, findChallenge } from "@housewright/domain/challenges"
import { applyCommand } from "@housewright/domain/commands"
import { exportProjectFile } from "@housewright/domain/persistence"
import { withInputs } from "@housewright/domain/project"
import { screen } from "@testing-library/react-native"

import { rejectWrites } from "../../../dev/memory-storage"
import { layOutCanvas } from "../../support/canvas-actions"
import { fillCard } from "../../support/card-actions"
import { getButton, openTab, pressButton, queryButton } from "../../support/control-actions"
import { createFakeServices, createPickedFile } from "../../support/create-fake-services"
import { readStoredDocument, renderApp, renderBuild, restartApp } from "../../support/render-app"

function createStartingDocument(challengeId: string, units: "metric" | "imperial" = "metric") {
  return createChallengeDocument(findChallenge(challengeId)!, units, createFakeServices())
}

async function editSelection(valuesByLabel: Record<string, string>) {
  await pressButton("Card")
  fillCard(valuesByLabel)
  await pressButton("Edit")
}

function expectSolvedSheet() {
  expect(screen.getByRole("heading", { name: "Solved" })).toBeOnTheScreen()
}

test("reading a brief creates no project, so a fresh install stays empty", async () => {
  const services = await renderApp()
  expect(screen.getByText(/0 of 12 solved/)).toBeOnTheScreen()
  await pressButton("Challenges")
  await pressButton("Soft ground, Not started")
  expect(screen.getByText(/this clay carries only 60 kPa/)).toBeOnTheScreen()

  await restartApp(services)
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
})

test("a challenge is started, solved, explained and still solved after a relaunch", async () => {
  const services = await renderApp()
  await pressButton("Challenges")
  await pressButton("Soft ground, Not started")
  await pressButton("Start")
  expect(screen.getByRole("heading", { name: "Strip footing" })).toBeOnTheScreen()

  await editSelection({ "Footing width": "0.6" })
  await pressButton("Keep")
  expectSolvedSheet()
  expect(screen.getByText(/A footing does not reduce the load/)).toBeOnTheScreen()
  await pressButton("Next challenge")
  expect(screen.getByRole("heading", { name: challenges[1]!.title })).toBeOnTheScreen()

  await restartApp(services)
  expect(screen.getByText(/1 of 12 solved/)).toBeOnTheScreen()
  await pressButton("Challenges")
  await pressButton("Soft ground, Solved")
  expectSolvedSheet()
})

test("a solution is stored before its result sheet is closed", async () => {
  const services = await renderBuild(createStartingDocument("soft-ground"))
  await editSelection({ "Footing width": "0.6" })

  await restartApp(services)
  expect(screen.getByText(/1 of 12 solved/)).toBeOnTheScreen()
})

test("goals tick off as the house changes, and undo takes them back", async () => {
  await renderBuild(createStartingDocument("soft-ground"))
  await editSelection({ "Footing width": "0.9" })
  await pressButton("Keep")
  await pressButton("Deselect")
  expect(screen.getByText("2 of 3 goals")).toBeOnTheScreen()
  expect(screen.getByText("It is 0.90 m wide.")).toBeOnTheScreen()

  await pressButton("Undo")
  expect(screen.getByText("0 of 3 goals")).toBeOnTheScreen()
})

test("deleting the fault is explained and does not solve it", async () => {
  const services = await renderBuild(createStartingDocument("soft-ground"))
  await pressButton("Delete")

  expect(screen.getByText(/You deleted the strip footing/)).toBeOnTheScreen()
  expect((await readStoredDocument(services)).project.challenge?.solvedAt).toBeNull()
})

test("the imperial answer in the last hint solves it", async () => {
  await renderBuild(createStartingDocument("soft-ground", "imperial"))
  for (const name of ["Brief and hints", "Show hint 1 of 3", "Show hint 2 of 3", "Show the answer"])
    await pressButton(name)
  expect(screen.getByText(/about 2 ft/)).toBeOnTheScreen()
  await pressButton("Continue")

  await editSelection({ "Footing width": "2" })
  await pressButton("Keep")
  expectSolvedSheet()
})

test("work and hints are kept through a relaunch, and Continue opens the same project", async () => {
  const services = await renderBuild(createStartingDocument("soft-ground"))
  await editSelection({ "Footing width": "0.5" })
  await pressButton("Keep")
  await pressButton("Brief and hints")
  await pressButton("Show hint 1 of 3")

  await restartApp(services)
  await pressButton("Challenges")
  await pressButton("Soft ground, In progress")
  expect(screen.getByText("Where to look")).toBeOnTheScreen()
  expect(screen.queryByText("The idea")).toBeNull()
  await pressButton("Continue")
  expect(screen.getByText(/Bearing pressure 72 kPa/)).toBeOnTheScreen()
})

test("Restart asks first, returns to the starting house and keeps the solved count", async () => {
  const services = await renderBuild(createStartingDocument("soft-ground"))
  await editSelection({ "Footing width": "0.6" })
  await pressButton("Keep")
  await pressButton("Restart")
  await pressButton("Cancel")
  expectSolvedSheet()

  await pressButton("Restart")
  await pressButton("Restart challenge")
  expect(screen.getByText(/Bearing pressure 80 kPa/)).toBeOnTheScreen()
  expect((await readStoredDocument(services)).project.challenge?.solvedAt).toBeNull()

  await restartApp(services)
  expect(screen.getByText(/1 of 12 solved/)).toBeOnTheScreen()
})

test("the Issues panel stays hidden until the inspection is called", async () => {
  await renderBuild(createStartingDocument("before-the-drywall"))
  await pressButton("Call the inspection")
  await pressButton("Keep looking")
  expect(queryButton(/^Issues/)).toBeNull()

  await pressButton("Call the inspection")
  await pressButton("Call now")
  expect(screen.getByText(/The drain narrows/)).toBeOnTheScreen()
  await pressButton("Close")
  expect(getButton("Issues, 5 open")).toBeOnTheScreen()
})

test("an imported file that only claims to be solved does not count", async () => {
  const document = createStartingDocument("soft-ground")
  const challenge = { ...document.project.challenge!, solvedAt: document.project.createdAt }
  const { text } = exportProjectFile({ ...document, project: { ...document.project, challenge } })
  const { fileExchange } = await renderApp()
  fileExchange.pickFile.mockResolvedValue(createPickedFile(text))
  await pressButton("Import project")

  expect(screen.getByText(/In progress/)).toBeOnTheScreen()
  expect(screen.getByText(/0 of 12 solved/)).toBeOnTheScreen()
})

test("a student's solved file is marked, and is not the educator's own attempt", async () => {
  const document = createStartingDocument("soft-ground")
  const footing = document.analysis.index.componentsById.get(
    findChallenge("soft-ground")!.focusId!,
  )!
  const edits = [{ componentId: footing.id, draft: withInputs(footing, { widthM: 0.6 }) }]
  const solution = applyCommand(document, { type: "edit", edits }, createFakeServices())
  const { fileExchange } = await renderApp()
  fileExchange.pickFile.mockResolvedValue(
    createPickedFile(exportProjectFile(solution.document).text),
  )
  await pressButton("Import project")

  expect(screen.getByText("Challenge · Solved")).toBeOnTheScreen()
  expect(screen.getByText(/0 of 12 solved/)).toBeOnTheScreen()
  await pressButton("Challenges")
  await pressButton("Soft ground, Not started")
  expect(getButton("Start")).toBeOnTheScreen()
})

test("a solution made from the Sequence tab counts without opening Build", async () => {
  const services = await restartApp(await renderBuild(createStartingDocument("soft-ground")))
  await openTab("Sequence")
  await pressButton(/Strip footing.*FAIL/)
  fillCard({ "Footing width": "0.6" })
  await pressButton("Edit")

  await restartApp(services)
  expect(screen.getByText(/1 of 12 solved/)).toBeOnTheScreen()
})

test("a challenge on the roof opens in 3D", async () => {
  await renderBuild(createStartingDocument("solar-brief"))
  await layOutCanvas()
  expect(screen.getByLabelText(/^3D view showing/)).toBeOnTheScreen()
})

test("a challenge that cannot be stored stays on its brief", async () => {
  const { storage } = await renderApp()
  await pressButton("Challenges")
  await pressButton("Soft ground, Not started")
  storage.setInterceptor(rejectWrites)
  await pressButton("Start")

  expect(getButton("Start")).toBeEnabled()
  expect(queryButton("Catalog")).toBeNull()
})

import { exportProjectFile, MAX_FILE_BYTES } from "@housewright/domain/persistence"
import { screen } from "@testing-library/react-native"

import { rewriteStoredProject } from "../../../dev/seed-projects"
import { pressButton, selectOption } from "../../support/control-actions"
import { createFakeServices, createPickedFile } from "../../support/create-fake-services"
import { renderApp, renderBuild, renderHome, restartApp } from "../../support/render-app"
import { createFootingDocument, createTestDocument } from "../../support/test-documents"

async function renderRewrittenProject(rewriteText) {
  const document = createTestDocument()
  const services = await renderHome(document, createTestDocument({ name: "Intact" }))
  rewriteStoredProject(services.storage, document, rewriteText)
  await restartApp(services)
}

test("a filter shows the projects of one mode", async () => {
  await renderHome(createTestDocument(), createTestDocument({ name: "Lesson", mode: "tutorial" }))
  await selectOption("Tutorial")
  expect(screen.getByText(/^Tutorial · Step 1/)).toBeOnTheScreen()
  expect(screen.queryByText("Test")).toBeNull()
})

test("Home skips an edit while Build covers it, and shows the edit on return", async () => {
  await renderBuild(createFootingDocument())
  for (const name of [/^Issues/, "Show result", "Apply", "Keep"]) await pressButton(name)
  expect(screen.getByText("1 FAIL", { includeHiddenElements: true })).toBeOnTheScreen()

  await pressButton("Back")
  expect(screen.getByText("0 FAIL")).toBeOnTheScreen()
})

test("the suggested name of a new project is not in use", async () => {
  await renderHome(createTestDocument({ name: "My house" }))
  await pressButton("New project")
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("My house 2")
})

test("Duplicate adds a copy", async () => {
  await renderHome(createTestDocument())
  await pressButton("Actions for Test")
  await pressButton("Duplicate")
  expect(screen.getAllByRole("button", { name: /^Actions for Test/ })).toHaveLength(2)
})

test("importing a project's own file adds a project and overwrites nothing", async () => {
  const document = createTestDocument()
  const { fileExchange } = await renderHome(document)
  fileExchange.pickFile.mockResolvedValue(createPickedFile(exportProjectFile(document).text))
  await pressButton("Import project")
  expect(screen.getAllByRole("button", { name: /^Actions for Test/ })).toHaveLength(2)
})

test.each([
  ["foreign", createPickedFile("{}"), /not a Housewright project/],
  ["oversized", { sizeBytes: MAX_FILE_BYTES + 1 }, /larger than 5 MB/],
  [
    "missing",
    { sizeBytes: 1, readText: () => Promise.reject(new Error("ENOENT")) },
    /could not be opened/,
  ],
])("a file that is %s gets its cause and changes nothing", async (_description, file, expected) => {
  const { fileExchange } = await renderApp()
  fileExchange.pickFile.mockResolvedValue(file)
  await pressButton("Import project")
  expect(screen.getByText(expected)).toBeOnTheScreen()
  await pressButton("OK")
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
})

test("an unreadable project is listed beside the others and can be deleted", async () => {
  await renderRewrittenProject((text) => text.slice(0, -20))
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen()
  await pressButton(/^Delete /)
  await pressButton("Delete project")
  expect(screen.queryByText(/could not be read/)).toBeNull()
  expect(screen.getByText("Intact")).toBeOnTheScreen()
})

test("a project from a newer version asks for an update", async () => {
  await renderRewrittenProject((text) => text.replace('"schemaVersion":1', '"schemaVersion":999'))
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen()
})

test("a failed list read can be retried", async () => {
  const services = createFakeServices()
  jest.spyOn(services.storage, "getAllKeys").mockRejectedValueOnce(new Error("read failed"))
  await renderApp(services)
  expect(screen.getByText("Could not load your projects")).toBeOnTheScreen()
  await pressButton("Try again")
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
})

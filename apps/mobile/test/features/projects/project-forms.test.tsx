import { act, fireEvent, screen } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { listProjectIds } from "@/storage/storage-keys"

import { rejectWrites } from "../../../dev/memory-storage"
import {
  enterText,
  flushUpdates,
  getButton,
  pressButton,
  selectOption,
  toggleSwitch,
} from "../../support/control-actions"
import { SAVE_FAILURE_MESSAGE } from "../../support/messages"
import {
  readStoredComponents,
  readStoredDocument,
  renderApp,
  renderHome,
} from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

async function openNewProject(buttonName = "New free build") {
  const services = await renderApp()
  await pressButton(buttonName)
  return services
}

async function dragSheet(translationY) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("sheet-drag"), [{ translationY, velocityY: 0 }])
  })
  await flushUpdates()
}

describe("New project", () => {
  test("Start tutorial creates a tutorial at step 1 with the defaults", async () => {
    const services = await openNewProject("Start tutorial")
    await pressButton("Create project")
    expect((await readStoredDocument(services)).project).toMatchObject({
      name: "My first house",
      mode: "tutorial",
      tutorialStep: 1,
      units: "metric",
      widthM: 10,
      depthM: 12,
      storeys: 1,
      climateZone: 4,
    })
  })

  test("every field is stored, and a change of units alters no length", async () => {
    const services = await openNewProject()
    enterText("Name", "  Cabin ")
    await selectOption("Imperial")
    enterText("Width", "20")
    await selectOption("3 storeys")
    await selectOption(/^Zone 7/)
    expect(screen.getByText(/Duluth/)).toBeOnTheScreen()
    await pressButton("Create project")
    expect((await readStoredDocument(services)).project).toMatchObject({
      name: "Cabin",
      units: "imperial",
      widthM: expect.closeTo(6.096),
      depthM: 12,
      storeys: 3,
      climateZone: 7,
    })
  })

  test.each([
    ["Name", "   "],
    ["Name", "x".repeat(61)],
    ["Width", "3.9"],
    ["Depth", "abc"],
  ])("%s %j shows an error and cannot be created", async (label, text) => {
    await openNewProject()
    enterText(label, text)
    expect(screen.getByRole("alert")).toBeOnTheScreen()
    expect(getButton("Create project")).toBeDisabled()
  })

  test("two quick presses create one project", async () => {
    const { storage } = await openNewProject()
    const button = getButton("Create project")
    fireEvent.press(button)
    fireEvent.press(button)
    await flushUpdates()
    expect(listProjectIds(await storage.getAllKeys())).toHaveLength(1)
  })

  test("a failed save keeps the form and its text", async () => {
    const { storage } = await openNewProject()
    storage.setInterceptor(rejectWrites)
    enterText("Name", "Cabin")
    await pressButton("Create project")
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen()
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cabin")
    expect(getButton("Create project")).toBeEnabled()
  })

  test("a project can start from a complete house", async () => {
    const services = await openNewProject()
    await toggleSwitch("Start from a complete house")
    await pressButton("Create project")
    await screen.findByRole("button", { name: "Catalog" })
    expect((await readStoredComponents(services)).length).toBeGreaterThan(100)
  })

  test("a long drag closes the sheet and a short one does not", async () => {
    await openNewProject()
    await dragSheet(30)
    expect(screen.getByText("New project")).toBeOnTheScreen()
    await dragSheet(300)
    expect(screen.queryByText("New project")).toBeNull()
  })

  test("closing asks before it discards typed text", async () => {
    await openNewProject()
    enterText("Name", "Cabin")
    await pressButton("Close")
    await pressButton("Keep editing")
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cabin")
    await pressButton("Close")
    await pressButton("Discard")
    expect(screen.getByText("No projects yet")).toBeOnTheScreen()
  })
})

describe("an existing project", () => {
  async function openProjectSheet(rowName) {
    const services = await renderHome(createTestDocument())
    await pressButton("Actions for Test")
    await pressButton(rowName)
    return services
  }

  test("Rename accepts 60 emoji and updates Home", async () => {
    await openProjectSheet("Rename")
    enterText("Name", "🏠".repeat(60))
    await pressButton("Save")
    expect(screen.getByText("🏠".repeat(60))).toBeOnTheScreen()
  })

  test("Rename rejects a name of spaces", async () => {
    await openProjectSheet("Rename")
    enterText("Name", "  ")
    fireEvent(screen.getByLabelText("Name"), "submitEditing")
    expect(screen.getByText("Enter a name for the project.")).toBeOnTheScreen()
  })

  test("Project settings stores a new footprint and climate zone", async () => {
    const services = await openProjectSheet("Project settings")
    enterText("Depth", "8,5")
    await selectOption(/^Zone 8/)
    await pressButton("Save")
    expect((await readStoredDocument(services)).project).toMatchObject({
      depthM: 8.5,
      climateZone: 8,
    })
  })

  test("in a built house the footprint is locked, and a colder zone fails checks", async () => {
    await renderApp()
    await pressButton("Open a sample house")
    await pressButton("Back")
    expect(screen.getByText("0 FAIL")).toBeOnTheScreen()
    await pressButton("Actions for Sample house")
    await pressButton("Project settings")
    expect(screen.getByLabelText("Width")).toBeDisabled()
    await selectOption(/^Zone 8/)
    await pressButton("Save")
    expect(screen.getByText(/^[1-9]\d* FAIL$/)).toBeOnTheScreen()
  })
})

import { summarizeProject } from "@housewright/domain/commands"

import { getProjectKey, INDEX_KEY } from "@/storage/storage-keys"
import { refreshThumbnail } from "@/storage/thumbnail-cache"
import { selectCurrentSummary } from "@/stores/projects-store"

import { rejectWrites } from "../../dev/memory-storage"
import { createRestartedServices } from "../support/create-fake-services"
import {
  createPlaceCommand,
  flushTasks,
  launchStores,
  launchWithProjects,
  stallWrites,
} from "../support/launch-stores"
import { SAVE_FAILURE_MESSAGE } from "../support/messages"
import { createTestDocument } from "../support/test-documents"

const documentA = createTestDocument({ name: "A" })
const documentB = createTestDocument({ name: "B" })
const idA = documentA.project.id
const idB = documentB.project.id
const placement = createPlaceCommand(documentA)

describe("slow writes", () => {
  test("a project keeps its edit when another is opened before the write ends", async () => {
    const app = await launchWithProjects(documentA, documentB)
    const resumeWrites = stallWrites(app.services)
    app.getProjects().dispatch(placement)
    await app.getProjects().openProject(idB)
    await resumeWrites()

    const restartedApp = await app.restartStores()
    expect((await restartedApp.getProjects().loadProject(idA))?.components).toHaveLength(1)
  })

  test("reopening a project shows an edit that is still being written", async () => {
    const app = await launchWithProjects(documentA, documentB)
    const resumeWrites = stallWrites(app.services)
    app.getProjects().dispatch(placement)
    await app.getProjects().openProject(idB)
    await app.getProjects().openProject(idA)

    expect(app.getProjects().document?.components).toHaveLength(1)
    await resumeWrites()
  })

  test("isSaving is true only while a write is slow", async () => {
    const app = await launchWithProjects(documentA)
    jest.useFakeTimers({ doNotFake: ["setImmediate"] })
    const resumeWrites = stallWrites(app.services)
    app.getProjects().dispatch(placement)
    const readings = [app.getProjects().isSaving]
    jest.advanceTimersByTime(2000)
    readings.push(app.getProjects().isSaving)
    await resumeWrites()
    readings.push(app.getProjects().isSaving)
    jest.useRealTimers()

    expect(readings).toEqual([false, true, false])
  })
})

describe("full storage", () => {
  test("edits roll back with their undo entries, and the learner is told", async () => {
    const app = await launchWithProjects(documentA)
    const savedDocument = app.getProjects().document
    app.storage.setInterceptor(rejectWrites)
    app.getProjects().dispatch(placement)
    app.getProjects().dispatch(placement)
    await flushTasks()

    expect(app.getProjects().document).toBe(savedDocument)
    expect(app.getProjects().summaries[0]?.componentCount).toBe(0)
    expect(app.getToastMessage()).toBe(SAVE_FAILURE_MESSAGE)
  })

  test("a new project is not listed", async () => {
    const app = await launchWithProjects()
    app.storage.setInterceptor(rejectWrites)

    expect(await app.getProjects().addProject(documentA)).toBe(false)
    expect(app.getProjects().summaries).toEqual([])
  })

  test("deleting a project still works", async () => {
    const app = await launchWithProjects(documentA, documentB)
    app.storage.setInterceptor(rejectWrites)
    await app.getProjects().deleteProject(idA)
    await flushTasks()

    const restartedApp = await app.restartStores()
    expect(restartedApp.getProjects().summaries.map(({ project }) => project.name)).toEqual(["B"])
    expect(app.getToastMessage()).toBeUndefined()
  })

  test("a failed value that stays cached does not come back on reopening", async () => {
    const app = await launchWithProjects(documentA, documentB)
    jest.spyOn(app.storage, "setItem").mockImplementationOnce((key, value) => {
      app.storage.valuesByKey.set(key, value)
      return Promise.reject(new Error(`write of key "${key}" failed`))
    })
    app.getProjects().dispatch(placement)
    await flushTasks()
    await app.getProjects().openProject(idB)
    await app.getProjects().openProject(idA)

    expect(app.getProjects().document?.components).toEqual([])
  })
})

describe("the Home index", () => {
  test.each(["dirty", "undo", "project", "index"])(
    "matches the project after the %s key fails to write",
    async (keyPrefix) => {
      const app = await launchWithProjects(documentA)
      app.storage.setInterceptor((operation, key) => {
        if (key.startsWith(keyPrefix)) rejectWrites(operation, key)
      })
      app.getProjects().dispatch(placement)
      await flushTasks()

      const { getProjects } = await app.restartStores()
      const document = await getProjects().loadProject(idA)
      expect(getProjects().summaries).toEqual([summarizeProject(document!)])
      expect(document?.components).toEqual(app.getProjects().document?.components)
    },
  )

  test("is rebuilt when it is cut short", async () => {
    const app = await launchWithProjects(documentA, documentB)
    app.storage.valuesByKey.set(INDEX_KEY, '{"schemaVersion":1,"summ')

    expect((await app.restartStores()).getProjects().summaries).toHaveLength(2)
  })

  test("lists projects without reading them", async () => {
    const services = createRestartedServices((await launchWithProjects(documentA)).services)
    const readKeys: string[] = []
    services.storage.setInterceptor((_operation, key) => void readKeys.push(key))
    await launchStores(services)

    expect(readKeys).toEqual(["settings", "index"])
  })

  test("keeps the last opened project across a restart", async () => {
    const app = await launchWithProjects(documentA, documentB)

    expect(selectCurrentSummary((await app.restartStores()).getProjects())?.project.id).toBe(idA)
  })
})

describe.each([
  ["cut short", "unreadable", (text: string) => text.slice(0, -10)],
  [
    "from a newer version",
    "newer",
    (text: string) => text.replace(/"schemaVersion":1/, '"schemaVersion":2'),
  ],
])("a project that is %s", (_description, reason, corruptText) => {
  async function launchWithCorruptProject() {
    const app = await launchWithProjects(documentB, documentA)
    const corruptedText = corruptText(app.storage.valuesByKey.get(getProjectKey(idA))!)
    app.storage.valuesByKey.set(getProjectKey(idA), corruptedText)
    await app.getProjects().openProject(idA)
    await flushTasks()
    return { app, corruptedText }
  }

  test("stays listed with its reason after a restart", async () => {
    const { app } = await launchWithCorruptProject()

    expect((await app.restartStores()).getProjects().unavailableProjects).toEqual([
      { projectId: idA, reason, name: "A" },
    ])
  })

  test("is untouched while another project is edited", async () => {
    const { app, corruptedText } = await launchWithCorruptProject()
    app.getProjects().dispatch(placement)
    await flushTasks()

    expect(app.getProjects().document?.project.id).toBe(idB)
    expect(app.storage.valuesByKey.get(getProjectKey(idA))).toBe(corruptedText)
  })
})

test("a project whose read throws opens once reading works again", async () => {
  const app = await launchWithProjects(documentB, documentA)
  jest.spyOn(app.storage, "getItem").mockRejectedValueOnce(new Error("read failed"))

  expect(await app.getProjects().openProject(idA)).toBe(false)
  expect(app.getProjects().unavailableProjects).toHaveLength(1)
  expect(await app.getProjects().openProject(idA)).toBe(true)
  expect(app.getProjects().unavailableProjects).toEqual([])
})

test("the last 50 actions can be undone after a restart", async () => {
  const app = await launchWithProjects(documentA)
  for (let actionIndex = 0; actionIndex < 55; actionIndex++) {
    app.getProjects().dispatch(placement)
    await flushTasks()
  }

  const { getProjects, storage } = await app.restartStores()
  await getProjects().openProject(idA)
  while (getProjects().dispatch({ type: "undo" }).status === "applied");

  expect(getProjects().document?.components).toHaveLength(5)
  expect([...storage.valuesByKey.keys()].filter((key) => key.startsWith("undo:"))).toHaveLength(50)
})

test("deleting a project removes all of its keys", async () => {
  const app = await launchWithProjects()
  await app.getProjects().addProject(documentA)
  refreshThumbnail(app.storage, documentA)
  app.getProjects().dispatch(placement)
  await app.getProjects().deleteProject(idA)
  await flushTasks()

  expect([...app.storage.valuesByKey.keys()]).toEqual([INDEX_KEY])
})

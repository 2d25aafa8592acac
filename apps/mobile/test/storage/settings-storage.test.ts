import { rejectWrites } from "../../dev/memory-storage"
import { createRestartedServices } from "../support/create-fake-services"
import { flushTasks, launchStores, launchWithProjects } from "../support/launch-stores"
import { SAVE_FAILURE_MESSAGE } from "../support/messages"

test("a setting is kept across a restart", async () => {
  const app = await launchWithProjects()
  app.getSettings().updateSettings({ units: "imperial" })
  await flushTasks()

  expect((await app.restartStores()).getSettings().settings.units).toBe("imperial")
})

test("a setting that cannot be written rolls back", async () => {
  const app = await launchWithProjects()
  app.storage.setInterceptor(rejectWrites)
  app.getSettings().updateSettings({ theme: "dark" })
  await flushTasks()

  expect(app.getSettings().settings.theme).toBe("system")
  expect(app.getToastMessage()).toBe(SAVE_FAILURE_MESSAGE)
})

test("a failed read at launch does not let defaults overwrite stored progress", async () => {
  const app = await launchWithProjects()
  app.getSettings().recordSolvedChallenge("soft-ground")
  await flushTasks()
  const services = createRestartedServices(app.services)
  jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("read failed"))

  const restartedApp = await launchStores(services)
  restartedApp.getSettings().updateSettings({ theme: "dark" })
  await flushTasks()

  expect((await restartedApp.restartStores()).getSettings().settings).toMatchObject({
    theme: "dark",
    solvedChallengeIds: ["soft-ground"],
  })
})

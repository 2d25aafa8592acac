import { rejectWrites } from "../../dev/memory-storage"
import { createRestartedServices } from "../fakes/create-fake-services"
import { flushTasks, launchStores, launchWithProjects } from "./launch-stores"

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
  expect(app.getToastMessage()).toBe("Could not save — try again")
})

test("a failed read at launch does not let defaults overwrite stored progress", async () => {
  const app = await launchWithProjects()
  app.getSettings().recordSolvedChallenge("soft-ground")
  await flushTasks()
  const services = createRestartedServices(app.services)
  jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("read failed"))

  const secondLaunch = await launchStores(services)
  secondLaunch.getSettings().updateSettings({ theme: "dark" })
  await flushTasks()

  expect((await secondLaunch.restartStores()).getSettings().settings).toMatchObject({
    theme: "dark",
    solvedChallengeIds: ["soft-ground"],
  })
})

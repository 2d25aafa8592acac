import type { ItemId } from "@housewright/domain/catalog"
import type { Command, ProjectDocument } from "@housewright/domain/commands"
import { createDraft } from "@housewright/domain/project"

import { createStores } from "@/stores/create-stores"

import { seedProjects } from "../../dev/seed-projects"
import {
  createFakeServices,
  createRestartedServices,
  type FakeServices,
} from "./create-fake-services"

export function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve))
}

export function createPlaceCommand(
  document: ProjectDocument,
  itemId: ItemId = "strip-footing",
): Command {
  return { type: "place", drafts: [createDraft(itemId, document.project)] }
}

/** The app's stores without its screens. */
export async function launchStores(services: FakeServices) {
  const stores = createStores(services)
  await stores.settings.getState().loadSettings()
  await stores.projects.getState().loadList()
  return {
    services,
    storage: services.storage,
    getProjects: stores.projects.getState,
    getSettings: stores.settings.getState,
    getToastMessage: () => stores.toast.getState().toast?.message,
    restartStores: () => launchStores(createRestartedServices(services)),
  }
}

/** Launches with `documents` stored and the first of them open. */
export async function launchWithProjects(...documents: ProjectDocument[]) {
  const services = createFakeServices()
  await seedProjects(services, documents)
  const app = await launchStores(services)
  if (documents[0]) await app.getProjects().openProject(documents[0].project.id)
  await flushTasks()
  return app
}

/** Holds every write until the returned function is called. */
export function stallWrites({ storage }: FakeServices) {
  let resumeWrites = () => {}
  const resumption = new Promise<void>((resolve) => (resumeWrites = resolve))
  storage.setInterceptor((operation) => (operation === "write" ? resumption : undefined))
  return () => {
    resumeWrites()
    return flushTasks()
  }
}

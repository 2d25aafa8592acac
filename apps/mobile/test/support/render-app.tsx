import type { ProjectDocument } from "@housewright/domain/commands"
import { fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "@/app"
import { createProjectRepository } from "@/storage/project-repository"
import { listProjectIds } from "@/storage/storage-keys"

import { seedProjects } from "../../dev/seed-projects"
import { flushUpdates } from "./control-actions"
import {
  createFakeServices,
  createRestartedServices,
  type FakeServices,
} from "./create-fake-services"
import { createTestDocument } from "./test-documents"

/** Launches the app on Home. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />)
  await screen.findByText("Projects")
  await flushUpdates()
  return services
}

/** Launches the app on Home with `documents` already stored. */
export async function renderHome(...documents: ProjectDocument[]) {
  const services = createFakeServices()
  await seedProjects(services, documents)
  return renderApp(services)
}

export async function openProject(name: string) {
  fireEvent.press(await screen.findByText(name))
  await screen.findByRole("button", { name: "Catalog" })
  await flushUpdates()
}

/** Launches the app and opens `document` in Build. */
export async function renderBuild(document = createTestDocument()) {
  const services = await renderHome(document)
  await openProject(document.project.name)
  return services
}

/** Force-quits the app and launches it again on what was stored. */
export async function restartApp(services: FakeServices) {
  const restartedServices = createRestartedServices(services)
  screen.unmount()
  return renderApp(restartedServices)
}

/** Reads a project back from storage: by default, the one that was created last. */
export async function readStoredDocument(services: FakeServices, projectId?: string) {
  await flushUpdates()
  const storedId = projectId ?? listProjectIds(await services.storage.getAllKeys()).at(-1) ?? ""
  const result = await createProjectRepository(services).readProject(storedId)
  if (result.status !== "ok")
    throw new Error(`status of project "${storedId}" must be "ok", received "${result.status}"`)
  return result.document
}

export async function readStoredComponents(services: FakeServices) {
  const { components } = await readStoredDocument(services)
  return components
}

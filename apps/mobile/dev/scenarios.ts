import {
  createDocument,
  type NewDocumentOptions,
  type ProjectDocument,
} from "@housewright/domain/commands"
import { generateHouse } from "@housewright/domain/generator"
import type { HouseSettings } from "@housewright/domain/project"

import type { Services } from "@/services/services"
import { refreshThumbnail } from "@/storage/thumbnail-cache"

import { createWriteDelay, type MemoryStorage, rejectWrites } from "./memory-storage"
import { rewriteStoredProject, seedProjects } from "./seed-projects"

type ScenarioServices = Services & { readonly storage: MemoryStorage }
type Scenario = (services: ScenarioServices) => Promise<void>

const COTTAGE: HouseSettings = { widthM: 8.4, depthM: 6.6, storeys: 1, climateZone: 5 }
const USUAL_HOUSE: HouseSettings = { widthM: 10, depthM: 12, storeys: 2, climateZone: 4 }
const LARGEST_HOUSE: HouseSettings = { widthM: 30, depthM: 30, storeys: 3, climateZone: 8 }
const LONG_NAME = "Second-year timber framing coursework, final submission (v2)"
const SLOW_WRITE_DELAY_MS = 2000

function createProject(
  services: Services,
  options: Partial<NewDocumentOptions> & { readonly name: string },
): ProjectDocument {
  return createDocument({ mode: "free", units: "metric", ...COTTAGE, ...options }, services)
}

function createHouse(services: Services, name: string, settings: HouseSettings): ProjectDocument {
  const components = generateHouse(settings, services)
  return createProject(services, { name, ...settings, components })
}

async function seedWithThumbnails(
  services: Services,
  documents: readonly ProjectDocument[],
): Promise<void> {
  await seedProjects(services, documents)
  for (const document of documents) refreshThumbnail(services.storage, document)
}

export const scenariosByName: Readonly<Record<string, Scenario>> = {
  "complete-house": (services) =>
    seedWithThumbnails(services, [createHouse(services, "Complete house", USUAL_HOUSE)]),

  "largest-house": (services) =>
    seedWithThumbnails(services, [createHouse(services, "Largest house", LARGEST_HOUSE)]),

  "many-projects": (services) =>
    seedWithThumbnails(services, [
      ...Array.from({ length: 96 }, (_, index) =>
        createProject(services, { name: `Exercise ${index + 1}` }),
      ),
      createHouse(services, "Week 8 demo", USUAL_HOUSE),
      createProject(services, { name: LONG_NAME, units: "imperial" }),
      createHouse(services, "Solar cottage", COTTAGE),
      createProject(services, { name: "My first house", mode: "tutorial" }),
    ]),

  "failing-storage": async (services) => {
    await seedWithThumbnails(services, [createProject(services, { name: "Footing demo" })])
    services.storage.setInterceptor(rejectWrites)
  },

  "slow-storage": async (services) => {
    await seedWithThumbnails(services, [createProject(services, { name: "Footing demo" })])
    services.storage.setInterceptor(createWriteDelay(SLOW_WRITE_DELAY_MS))
  },

  "corrupt-project": async (services) => {
    const truncatedDocument = createProject(services, { name: "Damaged project" })
    const newerDocument = createProject(services, { name: "Newer project" })
    const house = createHouse(services, "Solar cottage", COTTAGE)
    await seedWithThumbnails(services, [truncatedDocument, newerDocument, house])
    rewriteStoredProject(services.storage, truncatedDocument, (text) => text.slice(0, -20))
    rewriteStoredProject(services.storage, newerDocument, (text) =>
      text.replace(/"schemaVersion":\d+/, '"schemaVersion":999'),
    )
  },
}

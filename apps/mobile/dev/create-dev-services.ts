/// <reference lib="dom" />
import { Platform } from "react-native"

import { createDeviceServices } from "@/services/create-device-services"
import type { KeyValueStorage } from "@/services/key-value-storage"
import type { Services } from "@/services/services"

import { browserFileExchange } from "./browser-file-exchange"
import { createMemoryStorage } from "./memory-storage"
import { scenariosByName } from "./scenarios"

function createScenarioStorage(scenarioName: string, services: Services): KeyValueStorage {
  const seedScenario = scenariosByName[scenarioName]
  if (!seedScenario) {
    const names = Object.keys(scenariosByName).join(", ")
    throw new RangeError(`scenario must be one of ${names}, received "${scenarioName}"`)
  }
  const storage = createMemoryStorage()
  const seeding = seedScenario({ ...services, storage })
  // The app lists the keys before it reads any project, so this call alone has to wait.
  return { ...storage, getAllKeys: () => seeding.then(storage.getAllKeys) }
}

export function createDevServices(): Services {
  const isBrowser = Platform.OS === "web"
  const services: Services = {
    ...createDeviceServices(),
    ...(isBrowser && { fileExchange: browserFileExchange }),
  }
  const scenarioName = isBrowser
    ? new URLSearchParams(location.search).get("scenario")
    : process.env.EXPO_PUBLIC_SCENARIO
  if (!scenarioName) return services
  return { ...services, storage: createScenarioStorage(scenarioName, services) }
}

import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"

import { deviceFileExchange } from "./file-exchange"
import { deviceHaptics } from "./haptics"
import type { Services } from "./services"

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    haptics: deviceHaptics,
    fileExchange: deviceFileExchange,
    createId: randomUUID,
    getTimestamp: () => new Date().toISOString(),
  }
}

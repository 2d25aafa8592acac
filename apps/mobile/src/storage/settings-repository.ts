import { TUTORIAL_STEP_COUNT } from "@housewright/domain/catalog"
import { z } from "zod"

import type { KeyValueStorage } from "@/services/key-value-storage"

import { parseStoredValue } from "./parse-stored-value"
import { SETTINGS_KEY } from "./storage-keys"

const settingsSchema = z.object({
  /** The unit system of new projects. */
  units: z.enum(["metric", "imperial"]).catch("metric"),
  textSize: z.enum(["standard", "large", "presentation"]).catch("standard"),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  isHapticsEnabled: z.boolean().catch(true),
  /** 0 until a tutorial is started. */
  furthestTutorialStep: z.int().min(0).max(TUTORIAL_STEP_COUNT).catch(0),
  solvedChallengeIds: z.array(z.string()).readonly().catch([]),
})

export type Settings = Readonly<z.infer<typeof settingsSchema>>

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})

/** Rejects when storage cannot be read, so that a caller never saves defaults over stored values. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  return parseStoredValue(await storage.getItem(SETTINGS_KEY), settingsSchema) ?? DEFAULT_SETTINGS
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify({ schemaVersion: 1, ...settings }))
}

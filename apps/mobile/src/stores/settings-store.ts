import { createStore, type StoreApi } from "zustand"

import type { KeyValueStorage } from "@/services/key-value-storage"
import {
  DEFAULT_SETTINGS,
  readSettings,
  type Settings,
  writeSettings,
} from "@/storage/settings-repository"
import { createTaskQueue } from "@/storage/task-queue"

type SettingsUpdate = (settings: Settings) => Settings

export interface SettingsState {
  readonly settings: Settings
  readonly loadSettings: () => Promise<void>
  readonly updateSettings: (changes: Partial<Settings>) => void
  readonly recordTutorialStep: (step: number) => void
  readonly recordSolvedChallenge: (challengeId: string) => void
}

export function createSettingsStore(
  storage: KeyValueStorage,
  onSaveFailure: () => void,
): StoreApi<SettingsState> {
  const enqueueTask = createTaskQueue()
  /** Null until a read has succeeded. */
  let savedSettings: Settings | null = null
  const pendingUpdates: SettingsUpdate[] = []

  return createStore<SettingsState>()((set) => {
    function publishSettings(): void {
      const baseSettings = savedSettings ?? DEFAULT_SETTINGS
      set({ settings: pendingUpdates.reduce((settings, update) => update(settings), baseSettings) })
    }

    function applyUpdate(update: SettingsUpdate): void {
      pendingUpdates.push(update)
      publishSettings()
      void enqueueTask(async () => {
        try {
          const settings = update(savedSettings ?? (await readSettings(storage)))
          await writeSettings(storage, settings)
          savedSettings = settings
        } catch {
          onSaveFailure()
        }
        pendingUpdates.shift()
        publishSettings()
      })
    }

    return {
      settings: DEFAULT_SETTINGS,
      loadSettings: async () => {
        savedSettings = await readSettings(storage).catch(() => null)
        publishSettings()
      },
      updateSettings: (changes) => applyUpdate((settings) => ({ ...settings, ...changes })),
      recordTutorialStep: (step) =>
        applyUpdate((settings) => ({
          ...settings,
          furthestTutorialStep: Math.max(settings.furthestTutorialStep, step),
        })),
      recordSolvedChallenge: (challengeId) =>
        applyUpdate((settings) => ({
          ...settings,
          solvedChallengeIds: [...new Set([...settings.solvedChallengeIds, challengeId])],
        })),
    }
  })
}

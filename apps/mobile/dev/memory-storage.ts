import type { KeyValueStorage } from "@/services/key-value-storage"

export type StorageOperation = "read" | "write" | "remove"

/** Runs before each key is accessed. It can delay the access, or reject to make it fail. */
export type StorageInterceptor = (operation: StorageOperation, key: string) => Promise<void> | void

export interface MemoryStorage extends KeyValueStorage {
  readonly valuesByKey: Map<string, string>
  readonly setInterceptor: (interceptor: StorageInterceptor | null) => void
}

/** As on iOS, `multiSet` writes each key on its own and rejects afterwards if any of them failed. */
export function createMemoryStorage(valuesByKey = new Map<string, string>()): MemoryStorage {
  let intercept: StorageInterceptor | null = null

  async function setItem(key: string, value: string): Promise<void> {
    await intercept?.("write", key)
    valuesByKey.set(key, value)
  }

  async function removeItem(key: string): Promise<void> {
    await intercept?.("remove", key)
    valuesByKey.delete(key)
  }

  async function settleAll(operations: Promise<void>[]): Promise<void> {
    await Promise.allSettled(operations)
    await Promise.all(operations)
  }

  return {
    valuesByKey,
    setInterceptor: (interceptor) => {
      intercept = interceptor
    },
    getAllKeys: () => Promise.resolve([...valuesByKey.keys()]),
    getItem: async (key) => {
      await intercept?.("read", key)
      return valuesByKey.get(key) ?? null
    },
    setItem,
    multiSet: (entries) => settleAll(entries.map(([key, value]) => setItem(key, value))),
    removeItem,
    multiRemove: (keys) => settleAll(keys.map(removeItem)),
  }
}

/** Storage that is full: reads and removals work, and every write fails. */
export function rejectWrites(operation: StorageOperation, key: string): void {
  if (operation === "write") throw new Error(`write of key "${key}" failed: storage is full`)
}

export function createWriteDelay(delayMs: number): StorageInterceptor {
  return async (operation) => {
    if (operation === "write") await new Promise<void>((resolve) => setTimeout(resolve, delayMs))
  }
}

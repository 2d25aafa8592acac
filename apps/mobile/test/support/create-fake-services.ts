import type { PickedFile } from "@/services/file-exchange"

import { createMemoryStorage } from "../../dev/memory-storage"

let idCount = 0
let lastTimeMs = 0

/** The real time, made strictly increasing so that "most recently edited" has one answer. */
function getTimestamp() {
  lastTimeMs = Math.max(lastTimeMs + 1, Date.now())
  return new Date(lastTimeMs).toISOString()
}

export function createFakeServices(storage = createMemoryStorage()) {
  return {
    storage,
    haptics: { playPattern: jest.fn().mockResolvedValue(undefined) },
    fileExchange: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
    createId: () => `id-${++idCount}`,
    getTimestamp,
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>

/** Services for the next launch after a force-quit: only what is stored by now carries over. */
export function createRestartedServices({ storage }: FakeServices) {
  return createFakeServices(createMemoryStorage(new Map(storage.valuesByKey)))
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: text.length, readText: () => Promise.resolve(text) }
}

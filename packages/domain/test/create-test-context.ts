import type { DomainContext } from "../src/project"

const START_TIME_MS = Date.UTC(2026, 0, 1)

/** Sequential ids, and a clock that advances one second per reading. */
export function createTestContext(idPrefix = "id"): DomainContext {
  let idCount = 0
  let readingCount = 0
  return {
    createId: () => `${idPrefix}-${++idCount}`,
    getTimestamp: () => new Date(START_TIME_MS + 1000 * readingCount++).toISOString(),
  }
}

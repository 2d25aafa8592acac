export const INDEX_KEY = "index"
export const SETTINGS_KEY = "settings"

const PROJECT_PREFIX = "project:"

export function getProjectKey(projectId: string): string {
  return `${PROJECT_PREFIX}${projectId}`
}

export function getUndoKey(projectId: string, seq: number): string {
  return `undo:${projectId}:${seq}`
}

export function getThumbnailKey(projectId: string): string {
  return `thumbnail:${projectId}`
}

/** Exists from before a project is written until its index row is written too. */
export function getDirtyKey(projectId: string): string {
  return `dirty:${projectId}`
}

export function listProjectIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(PROJECT_PREFIX))
    .map((key) => key.slice(PROJECT_PREFIX.length))
}

/** The project that a key belongs to, or undefined for the index and the settings. */
export function findOwnerId(key: string): string | undefined {
  return key.split(":")[1]
}

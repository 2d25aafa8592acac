import { summarizeProject } from "@housewright/domain/commands"
import { projectSummarySchema } from "@housewright/domain/persistence"
import type { ProjectSummary } from "@housewright/domain/project"
import { z } from "zod"

import type { KeyValueStorage } from "@/services/key-value-storage"

import { parseStoredValue } from "./parse-stored-value"
import type { ProjectRepository, ReadFailure } from "./project-repository"
import { getDirtyKey, INDEX_KEY, listProjectIds } from "./storage-keys"

const indexSchema = z.object({
  schemaVersion: z.literal(1),
  lastOpenedProjectId: z.string().nullable(),
  summaries: z.array(projectSummarySchema),
})

export interface UnavailableProject {
  readonly projectId: string
  readonly reason: ReadFailure
  /** The name that the index last held, if any. */
  readonly name: string | null
}

interface ProjectListing {
  readonly summaries: readonly ProjectSummary[]
  readonly unavailableProjects: readonly UnavailableProject[]
  readonly lastOpenedProjectId: string | null
}

/**
 * The Home list. It is a cache of the project keys, so its writes never reject: `loadListing`
 * rebuilds every row that is missing or marked dirty.
 */
export interface ProjectIndex {
  readonly loadListing: () => Promise<ProjectListing>
  readonly putSummary: (summary: ProjectSummary) => Promise<void>
  readonly removeSummary: (projectId: string) => Promise<void>
  readonly markDirty: (projectId: string) => Promise<void>
  readonly setLastOpened: (projectId: string) => Promise<void>
}

export function createProjectIndex(
  storage: KeyValueStorage,
  repository: ProjectRepository,
): ProjectIndex {
  const summariesById = new Map<string, ProjectSummary>()
  let lastOpenedProjectId: string | null = null

  async function writeIndex(cleanProjectIds: readonly string[] = []): Promise<void> {
    const index = { schemaVersion: 1, lastOpenedProjectId, summaries: [...summariesById.values()] }
    try {
      await storage.setItem(INDEX_KEY, JSON.stringify(index))
      if (cleanProjectIds.length > 0) await storage.multiRemove(cleanProjectIds.map(getDirtyKey))
    } catch {
      // The dirty keys remain, so the next start rebuilds these rows.
    }
  }

  async function loadListing(): Promise<ProjectListing> {
    const keys = await storage.getAllKeys()
    const projectIds = listProjectIds(keys)
    const index = parseStoredValue(await storage.getItem(INDEX_KEY).catch(() => null), indexSchema)
    lastOpenedProjectId = index?.lastOpenedProjectId ?? null
    for (const summary of index?.summaries ?? []) {
      if (projectIds.includes(summary.project.id)) summariesById.set(summary.project.id, summary)
    }

    const summaries: ProjectSummary[] = []
    const unavailableProjects: UnavailableProject[] = []
    const rebuiltIds: string[] = []
    for (const projectId of projectIds) {
      const indexedSummary = summariesById.get(projectId)
      if (indexedSummary && !keys.includes(getDirtyKey(projectId))) {
        summaries.push(indexedSummary)
        continue
      }
      const result = await repository.readProject(projectId)
      if (result.status === "ok") {
        const summary = summarizeProject(result.document)
        summariesById.set(projectId, summary)
        summaries.push(summary)
        rebuiltIds.push(projectId)
      } else {
        const name = indexedSummary?.project.name ?? null
        unavailableProjects.push({ projectId, reason: result.status, name })
      }
    }
    if (rebuiltIds.length > 0) await writeIndex(rebuiltIds)
    return { summaries, unavailableProjects, lastOpenedProjectId }
  }

  return {
    loadListing,
    putSummary: (summary) => {
      summariesById.set(summary.project.id, summary)
      return writeIndex([summary.project.id])
    },
    removeSummary: (projectId) => {
      summariesById.delete(projectId)
      if (lastOpenedProjectId === projectId) lastOpenedProjectId = null
      return writeIndex()
    },
    markDirty: (projectId) => storage.setItem(getDirtyKey(projectId), "1").catch(() => undefined),
    setLastOpened: async (projectId) => {
      if (lastOpenedProjectId === projectId) return
      lastOpenedProjectId = projectId
      await writeIndex()
    },
  }
}

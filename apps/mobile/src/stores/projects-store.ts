import { verifySolvedState } from "@housewright/domain/challenges"
import {
  applyCommand,
  type Command,
  type CommandOutcome,
  type ProjectDocument,
  summarizeProject,
} from "@housewright/domain/commands"
import type { ProjectSummary } from "@housewright/domain/project"
import { addDesignLoads } from "@housewright/domain/tutorial"
import { createStore, type StoreApi } from "zustand"

import type { Services } from "@/services/services"
import { createProjectIndex } from "@/storage/project-index"
import { createProjectRepository } from "@/storage/project-repository"
import { createSaveQueue } from "@/storage/save-queue"
import { createTaskQueue } from "@/storage/task-queue"

import {
  markProjectUnavailable,
  type ProjectList,
  putListedProject,
  removeListedProject,
  sortSummaries,
} from "./project-list"
import { trackSlowTasks } from "./track-slow-tasks"

export interface ProjectsState extends ProjectList {
  readonly listStatus: "loading" | "ready" | "failed"
  readonly lastOpenedProjectId: string | null
  /** True while writes take long enough for the learner to notice. */
  readonly isSaving: boolean
  readonly loadList: () => Promise<void>
  /** Resolves to null, and lists the project as unavailable, when it cannot be read. */
  readonly loadProject: (projectId: string) => Promise<ProjectDocument | null>
  /** Makes the project the open `document`. Resolves to false when it cannot be read. */
  readonly openProject: (projectId: string) => Promise<boolean>
  /** Stores and opens a new project. Resolves to false, with nothing changed, when the write fails. */
  readonly addProject: (document: ProjectDocument) => Promise<boolean>
  readonly deleteProject: (projectId: string) => Promise<boolean>
  /** Applies a command to the open document at once, and saves it in the background. */
  readonly dispatch: (command: Command) => CommandOutcome
  /** Applies a command to any project. Resolves to null when the project cannot be read. */
  readonly applyToProject: (
    projectId: string,
    createCommand: (document: ProjectDocument) => Command,
  ) => Promise<CommandOutcome | null>
}

/** The last opened project or, when that is gone, the most recently edited one. */
export function selectCurrentSummary(state: ProjectsState): ProjectSummary | undefined {
  const { summaries, lastOpenedProjectId } = state
  return summaries.find(({ project }) => project.id === lastOpenedProjectId) ?? summaries[0]
}

export function createProjectsStore(
  services: Services,
  onSaveFailure: () => void,
): StoreApi<ProjectsState> {
  return createStore<ProjectsState>()((set, get) => {
    const repository = createProjectRepository(services)
    const index = createProjectIndex(services.storage, repository)
    const enqueueTask = trackSlowTasks(createTaskQueue(), (isSaving) => set({ isSaving }))
    const saveQueue = createSaveQueue({
      repository,
      index,
      enqueueTask,
      onRollback: (savedDocument) => {
        set((list) => putListedProject(list, savedDocument))
        onSaveFailure()
      },
    })

    function findLoadedDocument(projectId: string): ProjectDocument | undefined {
      const { document } = get()
      if (document?.project.id === projectId) return document
      return saveQueue.findUnsettledDocument(projectId)
    }

    async function loadProject(projectId: string): Promise<ProjectDocument | null> {
      const loadedDocument = findLoadedDocument(projectId)
      if (loadedDocument) return loadedDocument
      const result = await repository.readProject(projectId)
      // The project may have been opened and edited during the read.
      if (result.status === "ok") return findLoadedDocument(projectId) ?? result.document
      if (get().summaries.some(({ project }) => project.id === projectId)) {
        set((list) => markProjectUnavailable(list, projectId, result.status))
        void enqueueTask(() => index.markDirty(projectId))
      }
      return null
    }

    function setOpenDocument(document: ProjectDocument): void {
      const lastOpenedProjectId = document.project.id
      set((list) => ({ ...putListedProject(list, document), document, lastOpenedProjectId }))
      void enqueueTask(() => index.setLastOpened(lastOpenedProjectId))
    }

    function applyAndSave(previousDocument: ProjectDocument, command: Command): CommandOutcome {
      const result = applyCommand(previousDocument, command, services, addDesignLoads)
      if (result.outcome.status === "applied") {
        const document = verifySolvedState(result.document)
        void saveQueue.saveChange(previousDocument, document)
        set((list) => putListedProject(list, document))
      }
      return result.outcome
    }

    async function tryWrite(write: () => Promise<void>): Promise<boolean> {
      try {
        await enqueueTask(write)
        return true
      } catch {
        onSaveFailure()
        return false
      }
    }

    return {
      listStatus: "loading",
      summaries: [],
      unavailableProjects: [],
      lastOpenedProjectId: null,
      document: null,
      isSaving: false,
      loadList: async () => {
        try {
          const listing = await index.loadListing()
          set({ ...listing, summaries: sortSummaries(listing.summaries), listStatus: "ready" })
        } catch {
          set({ listStatus: "failed" })
        }
      },
      loadProject,
      openProject: async (projectId) => {
        const document = await loadProject(projectId)
        if (document) setOpenDocument(document)
        return document !== null
      },
      addProject: async (document) => {
        if (!(await tryWrite(() => repository.writeProject(document, null)))) {
          enqueueTask(() => repository.removeProject(document.project.id)).catch(() => undefined)
          return false
        }
        void enqueueTask(() => index.putSummary(summarizeProject(document)))
        setOpenDocument(document)
        return true
      },
      deleteProject: async (projectId) => {
        if (!(await tryWrite(() => repository.removeProject(projectId)))) return false
        set((list) => removeListedProject(list, projectId))
        void enqueueTask(() => index.removeSummary(projectId))
        return true
      },
      dispatch: (command) => {
        const { document } = get()
        if (!document)
          throw new Error(`command "${command.type}" requires an open document, received null`)
        return applyAndSave(document, command)
      },
      applyToProject: async (projectId, createCommand) => {
        const storedDocument = await loadProject(projectId)
        const document = findLoadedDocument(projectId) ?? storedDocument
        return document && applyAndSave(document, createCommand(document))
      },
    }
  })
}

import type { Project } from "@housewright/domain/project"
import type { StoreApi } from "zustand"

import type { Services } from "@/services/services"

import { type CanvasViewState, createCanvasViewStore } from "./canvas-view-store"
import { createProjectsStore, type ProjectsState } from "./projects-store"
import { createSettingsStore, type SettingsState } from "./settings-store"
import { createToastStore, SAVE_FAILURE_TOAST, type ToastState } from "./toast-store"

export interface Stores {
  readonly projects: StoreApi<ProjectsState>
  readonly settings: StoreApi<SettingsState>
  readonly canvasView: StoreApi<CanvasViewState>
  readonly toast: StoreApi<ToastState>
}

/** Copies progress into the settings, where it outlives the project. */
function recordProgress(
  project: Project,
  previousProject: Project | undefined,
  state: SettingsState,
): void {
  const { furthestTutorialStep, solvedChallengeIds } = state.settings
  if (project.mode === "tutorial" && project.tutorialStep > furthestTutorialStep) {
    state.recordTutorialStep(project.tutorialStep)
  }
  // A project that arrives solved, as a student's file does, is not this learner's solution.
  const wasUnsolved = previousProject?.id === project.id && !previousProject.challenge?.solvedAt
  const { challenge } = project
  if (wasUnsolved && challenge?.solvedAt && !solvedChallengeIds.includes(challenge.challengeId)) {
    state.recordSolvedChallenge(challenge.challengeId)
  }
}

export function createStores(services: Services): Stores {
  const toast = createToastStore()
  const reportSaveFailure = (): void => toast.getState().showToast(SAVE_FAILURE_TOAST)
  const settings = createSettingsStore(services.storage, reportSaveFailure)
  const projects = createProjectsStore(services, reportSaveFailure)
  const canvasView = createCanvasViewStore()

  projects.subscribe(({ document }, { document: previousDocument }) => {
    if (!document || document === previousDocument) return
    if (document.project.id !== previousDocument?.project.id) {
      canvasView.getState().resetView(document)
    }
    recordProgress(document.project, previousDocument?.project, settings.getState())
  })

  return { projects, settings, canvasView, toast }
}

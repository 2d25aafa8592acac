import { analyzeHouse } from "../analysis"
import { TUTORIAL_STEP_COUNT } from "../catalog"
import type {
  ChallengeState,
  DomainContext,
  HouseSettings,
  PlacedComponent,
  Project,
  ProjectMode,
} from "../project"
import type { UnitSystem } from "../units"
import { createResult } from "./check-results"
import type { ResultTimestamps } from "./check-results"
import { retestAllConflicts } from "./conflict-records"
import type { DocumentContent } from "./document-change"
import type { ProjectDocument, ProjectFields } from "./types"
import { EMPTY_HISTORY } from "./undo-history"

export interface NewDocumentOptions extends HouseSettings {
  readonly name: string
  readonly mode: ProjectMode
  readonly units: UnitSystem
  readonly components?: readonly PlacedComponent[]
  readonly lockedInputs?: readonly string[]
  readonly challenge?: ChallengeState
}

/** Analyses `content` and returns it as a document at revision 0 with no history. */
export function assembleDocument(
  { project, components, conflicts }: DocumentContent,
  getTimestamps: (componentId: string) => ResultTimestamps,
): ProjectDocument {
  const analysis = analyzeHouse(project, components)
  const resultsByComponentId = new Map(
    analysis.results.map((evaluation) => [
      evaluation.componentId,
      createResult(evaluation, getTimestamps(evaluation.componentId)),
    ]),
  )
  return {
    revision: 0,
    project,
    components,
    conflicts,
    resultsByComponentId,
    history: EMPTY_HISTORY,
    analysis,
  }
}

/** Makes a new project from `content`: a new id, and checks and conflicts run afresh. */
export function createDocumentFromContent(
  content: Omit<DocumentContent, "project"> & {
    readonly project: ProjectFields
  },
  context: DomainContext,
): ProjectDocument {
  const { components } = content
  const timestamp = context.getTimestamp()
  const project: Project = {
    ...content.project,
    id: context.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }
  const conflicts = retestAllConflicts({ ...content, project }, context)
  return assembleDocument({ project, components, conflicts }, () => ({
    ranAt: timestamp,
    viewedAt: null,
  }))
}

export function createDocument(
  options: NewDocumentOptions,
  context: DomainContext,
): ProjectDocument {
  const { name, mode, units, widthM, depthM, storeys, climateZone } = options
  const stepCount = mode === "tutorial" ? TUTORIAL_STEP_COUNT : 0
  const project = {
    name,
    mode,
    units,
    widthM,
    depthM,
    storeys,
    climateZone,
    tutorialStep: 1,
    stepStatuses: Array.from({ length: stepCount }, () => "pending" as const),
    tutorialItemCounts: {},
    completedAt: null,
    lockedInputs: options.lockedInputs ?? [],
    challenge: options.challenge ?? null,
  }
  return createDocumentFromContent(
    { project, components: options.components ?? [], conflicts: [] },
    context,
  )
}

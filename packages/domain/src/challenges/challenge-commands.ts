import { type Command, createDocument, type ProjectDocument } from "../commands"
import type { ChallengeState, DomainContext } from "../project"
import type { UnitSystem } from "../units"
import { evaluateChallenge } from "./evaluate-challenge"
import { placeStartingComponents } from "./starting-components"
import type { Challenge } from "./types"

function createInitialState({ id, hidesIssues = false }: Challenge): ChallengeState {
  return { challengeId: id, revealedHintCount: 0, hidesIssues, solvedAt: null }
}

export function createChallengeDocument(
  challenge: Challenge,
  units: UnitSystem,
  context: DomainContext,
): ProjectDocument {
  return createDocument(
    {
      ...challenge.settings,
      name: challenge.title,
      mode: "free",
      units,
      components: placeStartingComponents(challenge, context.getTimestamp()),
      lockedInputs: challenge.lockedInputs,
      challenge: createInitialState(challenge),
    },
    context,
  )
}

/** Returns the project to the starting house, as one undo entry. */
export function createRestartCommand(
  challenge: Challenge,
  document: ProjectDocument,
  context: DomainContext,
): Command {
  return {
    type: "applyBatch",
    components: placeStartingComponents(challenge, context.getTimestamp()),
    deletedIds: document.components.map(({ id }) => id),
    projectChanges: {
      ...challenge.settings,
      lockedInputs: challenge.lockedInputs,
      challenge: createInitialState(challenge),
    },
  }
}

/** Makes no undo entry, and leaves a project without a challenge unchanged. */
export function createProgressCommand(
  { project }: ProjectDocument,
  changes: Partial<ChallengeState>,
): Command {
  return {
    type: "updateProject",
    changes: { challenge: project.challenge && { ...project.challenge, ...changes } },
  }
}

/**
 * Replaces the `solvedAt` of an edited or imported document with what its house earns. A challenge that this
 * version does not know cannot be marked, so its project becomes a free build.
 */
export function verifySolvedState(document: ProjectDocument): ProjectDocument {
  const { project } = document
  if (!project.challenge) return document
  const evaluation = evaluateChallenge(document)
  if (!evaluation)
    return { ...document, project: { ...project, challenge: null, lockedInputs: [] } }
  const solvedAt = evaluation.isSolved ? (project.challenge.solvedAt ?? project.updatedAt) : null
  if (solvedAt === project.challenge.solvedAt) return document
  return { ...document, project: { ...project, challenge: { ...project.challenge, solvedAt } } }
}

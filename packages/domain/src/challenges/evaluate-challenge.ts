import { memoizeByReference } from "../collections"
import type { ProjectDocument } from "../commands"
import { compareWithStart } from "./compare-with-start"
import { findChallenge } from "./definitions"
import type { ChallengeEvaluation, EvaluatedGoal } from "./types"

const RESTORATION_GOAL = { id: "restore", text: ["Put back what was given"], isMet: false }

/**
 * Marks a project from its analysis, and never from the stored `solvedAt`. While the problem differs
 * from the one that was set, one more goal comes first. Null when the project has no known challenge.
 */
export const evaluateChallenge = memoizeByReference(
  (document: ProjectDocument): ChallengeEvaluation | null => {
    const challenge = findChallenge(document.project.challenge?.challengeId)
    if (!challenge) return null

    const { retainedById, violation } = compareWithStart(challenge, document)
    const attempt = { ...document, retainedById }
    const goals: EvaluatedGoal[] = [
      ...(violation ? [{ ...RESTORATION_GOAL, status: violation }] : []),
      ...challenge.goals.map(({ id, text, evaluateAttempt }) => ({
        id,
        text,
        ...evaluateAttempt(attempt),
      })),
    ]
    const metCount = goals.filter((goal) => goal.isMet).length
    return {
      challenge,
      title: challenge.title,
      goals,
      metCount,
      isSolved: metCount === goals.length,
    }
  },
)

import {
  type ChallengeEvaluation,
  challenges,
  type Difficulty,
} from "@housewright/domain/challenges"

export const DIFFICULTY_LABELS: Readonly<Record<Difficulty, string>> = {
  beginner: "Easy",
  intermediate: "Medium",
  advanced: "Hard",
}

export function formatSolvedCount(solvedCount: number): string {
  return `${solvedCount} of ${challenges.length} solved`
}

export function formatGoalCount({ metCount, goals }: ChallengeEvaluation): string {
  return `${metCount} of ${goals.length} goals`
}

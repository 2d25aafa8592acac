import type { EvaluatedGoal } from "@housewright/domain/challenges"

/** Up to `maxCount` consecutive goals that include the first unmet one, which alone keeps its status. */
export function selectBannerGoals(
  goals: readonly EvaluatedGoal[],
  maxCount: number,
): EvaluatedGoal[] {
  const unmetIndex = goals.findIndex((goal) => !goal.isMet)
  const centeredIndex = unmetIndex - Math.floor(maxCount / 2)
  const startIndex = Math.max(0, Math.min(centeredIndex, goals.length - maxCount))
  return goals
    .map((goal, index) => (index === unmetIndex ? goal : { ...goal, status: null }))
    .slice(startIndex, startIndex + maxCount)
}

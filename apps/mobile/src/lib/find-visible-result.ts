import type { ProjectDocument } from "@housewright/domain/commands"
import type { CheckResult } from "@housewright/domain/project"

/** While a challenge hides its issues, the learner has to open a card to see a verdict. */
export function findVisibleResult(
  { project, resultsByComponentId }: ProjectDocument,
  componentId: string,
): CheckResult | undefined {
  return project.challenge?.hidesIssues ? undefined : resultsByComponentId.get(componentId)
}

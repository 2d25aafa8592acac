import type { Project, ProjectMode, ProjectSummary } from "@housewright/domain/project"
import { formatCompletion, getTutorialStep } from "@housewright/domain/tutorial"
import { formatFootprint } from "@housewright/domain/units"

export type ProjectKind = ProjectMode | "challenge"

export const PROJECT_KIND_LABELS: Readonly<Record<ProjectKind, string>> = {
  tutorial: "Tutorial",
  free: "Free build",
  challenge: "Challenge",
}

export function getProjectKind(project: Project): ProjectKind {
  return project.challenge ? "challenge" : project.mode
}

export function formatTutorialStep(step: number): string {
  return `Step ${step}, ${getTutorialStep(step).title}`
}

function describeProgress({ project, issueCount }: ProjectSummary): string {
  if (project.challenge) return project.challenge.solvedAt ? "Solved" : "In progress"
  if (project.mode === "free") return formatFootprint(project.widthM, project.depthM, project.units)
  if (!project.completedAt) return formatTutorialStep(project.tutorialStep)
  return formatCompletion(issueCount)
}

/** As in "Free build · 10 × 12 m" or "Tutorial · Step 5, Structural Frame". */
export function describeProject(summary: ProjectSummary): string {
  return `${PROJECT_KIND_LABELS[getProjectKind(summary.project)]} · ${describeProgress(summary)}`
}

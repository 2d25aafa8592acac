import type { ProjectSummary } from "@housewright/domain/project"

/** Returns `baseName`, followed by a number if a project in `summaries` already has that name. */
export function suggestProjectName(baseName: string, summaries: readonly ProjectSummary[]): string {
  const usedNames = new Set(summaries.map(({ project }) => project.name))
  let name = baseName
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${baseName} ${suffix}`
  return name
}

import type { ProjectIssues } from "@housewright/domain/commands"
import { formatCount } from "@housewright/domain/units"

/** "1 conflict · 2 errors · 1 warning", or an empty string when nothing is open. */
export function describeIssueCounts({ flags, openConflicts }: ProjectIssues): string {
  const errorCount = flags.filter((flag) => flag.severity === "error").length
  const countsByNoun = {
    conflict: openConflicts.length,
    error: errorCount,
    warning: flags.length - errorCount,
  }
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(" · ")
}

import { listIssues } from "../../commands"
import { formatCount } from "../../units"
import {
  describeConflict,
  listReportIssues,
  MAX_MARKED_ISSUE_COUNT,
  type ReportIssue,
} from "./list-report-issues"
import { type Content, createMarkup, type Markup } from "./markup"
import {
  type Column,
  renderBadge,
  renderNote,
  renderTable,
  renderTitledTable,
} from "./render-elements"
import {
  formatLocation,
  formatReference,
  type ReportContext,
  type ReportSection,
} from "./report-context"

const ISSUE_COLUMNS: readonly Column[] = [
  { label: "Mark", widthPercent: 7 },
  { label: "Component", widthPercent: 30 },
  { label: "Problem and remedy", widthPercent: 51 },
  { label: "Kind", widthPercent: 12, isRightAligned: true },
]

const ACCEPTED_OVERLAP_COLUMNS: readonly Column[] = [
  { label: "Components", widthPercent: 37 },
  { label: "Overlap", widthPercent: 63 },
]

function renderComponents(
  { components }: Pick<ReportIssue, "components">,
  context: ReportContext,
): Markup[] {
  return components.map(
    (component) =>
      createMarkup`<div>${formatReference(component, context)}</div>${renderNote(formatLocation(component, context))}`,
  )
}

function renderOpenIssues(issues: readonly ReportIssue[], context: ReportContext): Content {
  const rows = issues.map((issue) => [
    createMarkup`<span class="mark">${issue.issueNumber}</span>`,
    renderComponents(issue, context),
    [issue.description, renderNote(issue.remedy)],
    renderBadge(issue.kind.toUpperCase(), issue.kind === "warning" ? "warning" : "fail"),
  ])
  return rows.length > 0 && renderTable(ISSUE_COLUMNS, rows)
}

function renderAcceptedOverlaps(context: ReportContext): Content {
  const rows = listIssues(context.document)
    .resolvedConflicts.filter(({ status }) => status === "reviewed")
    .map((conflict) => describeConflict(conflict, context))
    .map((overlap) => [renderComponents(overlap, context), overlap.description])
  return (
    rows.length > 0 &&
    renderTitledTable("Overlaps accepted as they are", ACCEPTED_OVERLAP_COLUMNS, rows)
  )
}

function summarizeIssues(issueCount: number): string {
  if (issueCount === 0) return "None. No check fails, no rule is broken and no conflict is open."
  const scope = issueCount > MAX_MARKED_ISSUE_COUNT ? ` the first ${MAX_MARKED_ISSUE_COUNT}` : ""
  return `${formatCount(issueCount, "issue")} to resolve,${scope} marked by number on the plans.`
}

export function createIssuesSection(context: ReportContext): ReportSection {
  const issues = listReportIssues(context)
  const upcomingCount = listIssues(context.document).upcomingFlags.length
  const sentences = [
    summarizeIssues(issues.length),
    upcomingCount > 0 &&
      `Later tutorial steps will clear ${formatCount(upcomingCount, "other point")}.`,
  ]
  return {
    title: "Open issues",
    introduction: sentences.filter(Boolean).join(" "),
    // The table can exceed a page, so no block is tied to the heading.
    blocks: [null, renderOpenIssues(issues, context), renderAcceptedOverlaps(context)],
  }
}

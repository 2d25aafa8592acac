import type { ProjectDocument } from "../../commands"
import { createChallengeSection } from "./create-challenge-section"
import { createChecksSection } from "./create-checks-section"
import { createIssuesSection } from "./create-issues-section"
import { createPlansSection } from "./create-plans-section"
import { createQuantitiesSection } from "./create-quantities-section"
import { createSequenceSection } from "./create-sequence-section"
import { createMarkup, type Markup } from "./markup"
import { renderCover } from "./render-cover"
import { createReportContext, type ReportContext, type ReportSection } from "./report-context"
import { REPORT_STYLES } from "./report-styles"

function listSections(context: ReportContext): ReportSection[] {
  const hasComponents = context.document.components.length > 0
  const hasResults = hasComponents && context.showsResults
  return [
    createChallengeSection(context),
    hasResults ? createIssuesSection(context) : null,
    hasComponents ? createPlansSection(context) : null,
    hasResults ? createChecksSection(context) : null,
    hasComponents ? createSequenceSection(context) : null,
    hasComponents ? createQuantitiesSection(context) : null,
  ].filter((section) => section !== null)
}

function renderSection({ title, introduction, blocks }: ReportSection, index: number): Markup {
  const [firstBlock, ...otherBlocks] = blocks
  return createMarkup`<section>
    <div class="unbroken">
      <h2><span class="muted">${index + 1}</span> ${title}</h2>
      <p class="muted">${introduction}</p>
      ${firstBlock}
    </div>
    ${otherBlocks}
  </section>`
}

/** A self-contained page for a web view to print. `timestamp` is the report's date, in ISO 8601. */
export function renderReportHtml(document: ProjectDocument, timestamp: string): string {
  const context = createReportContext(document)
  const sections = listSections(context)
  return createMarkup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${document.project.name}</title>
  <style>${{ source: REPORT_STYLES }}</style>
</head>
<body>
  ${renderCover(context, sections, timestamp)}
  ${sections.length > 0 && createMarkup`<main>${sections.map(renderSection)}</main>`}
</body>
</html>`.source
}

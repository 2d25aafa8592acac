import { type ChallengeEvaluation, evaluateChallenge } from "../../challenges"
import { formatCount } from "../../units"
import { createMarkup, type Markup } from "./markup"
import { type Column, renderBadge, renderNote, renderTable } from "./render-elements"
import type { ReportContext, ReportSection } from "./report-context"

const GOAL_COLUMNS: readonly Column[] = [
  { label: "Goal", widthPercent: 86 },
  { label: "Result", widthPercent: 14, isRightAligned: true },
]

export function renderChallengeBadge({ isSolved }: ChallengeEvaluation): Markup {
  return isSolved ? renderBadge("SOLVED", "pass") : renderBadge("NOT SOLVED", "fail")
}

/** Returns null for a project that is not a known challenge. */
export function createChallengeSection({
  document,
  formatText,
  showsResults,
}: ReportContext): ReportSection | null {
  const evaluation = evaluateChallenge(document)
  if (!evaluation) return null
  const { challenge, title, goals, metCount } = evaluation
  const hintCount = document.project.challenge?.revealedHintCount ?? 0
  const rows = goals.map(({ text, status, isMet }) => [
    [formatText(text), status && renderNote(formatText(status))],
    isMet ? renderBadge("MET", "pass") : renderBadge("NOT MET", "fail"),
  ])
  const result = createMarkup`<h3>${title} ${renderChallengeBadge(evaluation)}</h3>
    <p>${formatText(challenge.brief)}</p>
    ${renderTable(GOAL_COLUMNS, rows)}
    <p>${metCount} of ${formatCount(goals.length, "goal")} met, with ${formatCount(hintCount, "hint")} opened.
      ${!showsResults && "Checks and issues are left out of this report until the inspection is called."}</p>`
  return {
    title: "Challenge result",
    introduction: "Marked from the house as it stands in this report.",
    blocks: [result],
  }
}

import type { ReactElement } from "react"

import { Badge } from "./badge"

interface OutcomeBadgeProps {
  readonly outcome: "pass" | "fail"
  /** Follows the outcome, as in "PASS · 89% of limit". */
  readonly detail?: string
}

export function OutcomeBadge({ outcome, detail }: OutcomeBadgeProps): ReactElement {
  const outcomeLabel = outcome.toUpperCase()
  return (
    <Badge
      tone={outcome}
      icon={outcome === "pass" ? "check" : "x"}
      label={detail ? `${outcomeLabel} · ${detail}` : outcomeLabel}
    />
  )
}

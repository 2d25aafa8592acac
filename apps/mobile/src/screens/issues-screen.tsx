import { listIssues } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { useCatalogPresentation } from "@/components/build/use-catalog-presentation"
import { describeIssueCounts } from "@/components/issues/describe-issue-counts"
import { IssueList } from "@/components/issues/issue-list"
import { EmptyState } from "@/components/ui/empty-state"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"

export function IssuesScreen(): ReactElement {
  const document = useDocument()
  // In a wide window, the controls beside the sheet would otherwise look usable.
  const isDimmed = useCatalogPresentation() !== "drawer"

  if (document.project.challenge?.hidesIssues) {
    return (
      <Sheet title="Issues" isDimmed={isDimmed}>
        <EmptyState
          icon="eye-off"
          title="Find them yourself"
          message="In this challenge the issues stay hidden until you call the inspection."
        />
      </Sheet>
    )
  }

  const issues = listIssues(document)
  return (
    <Sheet
      title="Issues"
      isDimmed={isDimmed}
      subtitle={describeIssueCounts(issues)}

      isScrollable={false}
    >
      <IssueList issues={issues} />
    </Sheet>
  )
}

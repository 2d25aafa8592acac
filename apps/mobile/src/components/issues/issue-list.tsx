import type { ProjectIssues } from "@housewright/domain/commands"
import type { Conflict } from "@housewright/domain/project"
import type { ReactElement } from "react"
import { SectionList, useWindowDimensions } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { useDocument } from "@/hooks/use-document"

import { ConflictRow } from "./conflict-row"
import { EmptyIssues } from "./empty-issues"
import { FlagRow } from "./flag-row"
import { groupFlags, type ListedFlag } from "./group-flags"

/** Leaves the top of the plan in view. */
const MAX_HEIGHT_FRACTION = 0.56

interface IssueSection {
  readonly key: "open" | "upcoming" | "resolved"
  readonly label?: string
  readonly data: readonly (ListedFlag | Conflict)[]
}

export function IssueList({ issues }: { readonly issues: ProjectIssues }): ReactElement {
  const { height } = useWindowDimensions()
  const { index } = useDocument().analysis
  const sections: IssueSection[] = [
    { key: "open", data: [...issues.openConflicts, ...groupFlags(issues.flags, index)] },
    { key: "upcoming", label: "Coming up", data: groupFlags(issues.upcomingFlags, index) },
    { key: "resolved", label: "Resolved", data: issues.resolvedConflicts },
  ]

  return (
    <SectionList
      tabIndex={0}
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      className="border-t border-border"
      contentContainerClassName="px-5 pb-5"
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(issue) => issue.id}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={issues.issueCount === 0 ? <EmptyIssues /> : null}
      renderSectionHeader={({ section: { label } }) =>
        label ? <SectionLabel label={label} className="pt-5" /> : null
      }
      renderItem={({ item: issue, section }) =>
        "ruleId" in issue ? (
          <FlagRow flag={issue} isUpcoming={section.key === "upcoming"} />
        ) : (
          <ConflictRow conflict={issue} />
        )
      }
    />
  )
}

import type { CommandOfType, ConflictDetails } from "@housewright/domain/commands"
import type { ResolutionPlan } from "@housewright/domain/conflicts"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { Badge } from "@/components/ui/badge"
import type { IconName } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"

interface ConflictOptionsProps {
  readonly details: ConflictDetails
  readonly canAccept: boolean
  readonly onReview: () => void
}

export function ConflictOptions({
  details,
  canAccept,
  onReview,
}: ConflictOptionsProps): ReactElement {
  const runCommand = useRunCommand()

  function resolveConflict(resolution: CommandOfType<"resolveConflict">["resolution"]): void {
    runCommand({ type: "resolveConflict", conflictId: details.conflict.id, resolution })
  }

  return (
    <>
      <ResolutionRow
        icon="corner-down-right"
        title="Reroute"
        plan={details.reroute}
        onPress={() => resolveConflict("reroute")}
      />
      <ResolutionRow
        icon="minimize-2"
        title="Resize"
        plan={details.resize}
        onPress={() => resolveConflict("resize")}
      />
      <ListRow
        icon="flag"
        title="Review"
        subtitle="Keep both and log it as open"
        onPress={onReview}
      />
      <ListRow
        icon="corner-up-left"
        title="Undo"
        subtitle={details.undoDescription}
        hasDivider={canAccept}
        onPress={() => resolveConflict("undo")}
      />
      {canAccept && (
        <ListRow
          icon="check"
          title="Accept as designed"
          subtitle="Close it until either one changes"
          hasDivider={false}
          onPress={() => resolveConflict("accept")}
        />
      )}
    </>
  )
}

interface ResolutionRowProps {
  readonly icon: IconName
  readonly title: string
  readonly plan: ResolutionPlan
  readonly onPress: () => void
}

function ResolutionRow({ plan, ...rowProps }: ResolutionRowProps): ReactElement {
  const { units } = useDocument().project
  if (!plan.isAvailable) {
    // The reason must stay readable, so the row is muted instead of faded.
    return (
      <ListRow
        {...rowProps}
        disabled
        tone="mutedForeground"
        subtitle={formatMessage(plan.reason, units)}
        className="opacity-100"
      />
    )
  }
  const description = formatMessage(plan.description, units)
  return plan.clearsOverlap ? (
    <ListRow {...rowProps} subtitle={description} trailing={<Badge tone="pass" label="Clears" />} />
  ) : (
    <ListRow {...rowProps} subtitle={`${description} · still overlaps`} />
  )
}

import { type ChallengeEvaluation, evaluateChallenge } from "@housewright/domain/challenges"
import { formatMessage } from "@housewright/domain/units"
import { type ReactElement, useEffect } from "react"

import { useActiveTool } from "@/components/canvas/use-active-tool"
import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useIsTallWindow } from "@/hooks/use-is-tall-window"
import { useStores } from "@/hooks/use-stores"

import { formatGoalCount } from "./challenge-labels"
import { showStartingView } from "./show-starting-view"
import { useSolvedSheet } from "./use-solved-sheet"

/** Stays mounted in Build. It marks the challenge, and shows the next goal while a tool hides the banner. */
export function ChallengeTracker(): ReactElement | null {
  const document = useDocument()
  const evaluation = evaluateChallenge(document)
  return evaluation && <AttemptTracker key={document.project.id} evaluation={evaluation} />
}

function AttemptTracker({
  evaluation,
}: {
  readonly evaluation: ChallengeEvaluation
}): ReactElement | null {
  const navigation = useAppNavigation()
  const stores = useStores()
  const { project } = useDocument()
  const isTallWindow = useIsTallWindow()
  const tool = useActiveTool()
  const { challenge, goals, metCount } = evaluation
  const nextGoal = goals.find((goal) => !goal.isMet)

  useEffect(() => showStartingView(stores), [stores])
  useSolvedSheet(evaluation)

  if (tool.type === "idle" || !isTallWindow || !nextGoal) return null
  const goalText = formatMessage(nextGoal.text, project.units)

  return (
    <Pressable
      isRow
      ignoresDoubleTap
      accessibilityLabel="Brief and hints"
      accessibilityHint={`${formatGoalCount(evaluation)}. ${goalText}`}
      className="-mb-1 min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-card pr-3.5 pl-2.5"
      onPress={() => navigation.navigate("Challenge", { challengeId: challenge.id })}
    >
      <Badge
        icon="target"
        tone={metCount > 0 ? "pass" : "neutral"}
        label={`${metCount}/${goals.length}`}
      />
      <Text variant="label" numberOfLines={1} className="flex-1 text-sm">
        {goalText}
      </Text>
      <Icon name="chevron-up" size={16} tone="mutedForeground" />
    </Pressable>
  )
}

import { type Challenge, evaluateChallenge } from "@housewright/domain/challenges"
import { formatMessage } from "@housewright/domain/units"
import { useNavigationState } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useSettings } from "@/hooks/use-stores"

import { ChallengeBadges } from "./challenge-badges"
import { ChallengePicture } from "./challenge-picture"
import { GoalList } from "./goal-list"
import { HintList } from "./hint-list"
import { NextChallengeButton } from "./next-challenge-button"
import { RestartButton } from "./restart-button"
import { SolvedSummary } from "./solved-summary"
import { useAttemptDocument, useAttemptProjectId } from "./use-attempt"
import { useChallengeActions } from "./use-challenge-actions"

export function ChallengeSheet({
  challenge,
}: {
  readonly challenge: Challenge
}): ReactElement | null {
  const isOverBuild = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === "Build"),
  )
  const projectId = useAttemptProjectId(challenge.id, isOverBuild)
  const document = useAttemptDocument(projectId)
  const defaultUnits = useSettings(({ settings }) => settings.units)
  const { isPending, openAttempt, restartAttempt, setRevealedHintCount } = useChallengeActions(
    challenge,
    projectId,
  )
  if (projectId && !document) return null

  const units = document?.project.units ?? defaultUnits
  const hintCount = document?.project.challenge?.revealedHintCount ?? 0
  const evaluation = document && evaluateChallenge(document)
  const goals =
    evaluation?.goals ??
    challenge.goals.map(({ id, text }) => ({ id, text, isMet: false, status: null }))

  return (
    <Sheet
      title={challenge.title}
      overline={<ChallengeBadges challenge={challenge} />}
      footer={
        <>
          {document && (
            <RestartButton projectName={document.project.name} onRestart={restartAttempt} />
          )}
          {evaluation?.isSolved ? (
            <NextChallengeButton challenge={challenge} />
          ) : (
            <Button
              label={projectId ? "Continue" : "Start"}
              disabled={isPending}
              className="flex-1"
              onPress={openAttempt}
            />
          )}
        </>
      }
    >
      {evaluation?.isSolved ? (
        <View className="gap-5">
          <SolvedSummary challenge={challenge} hintCount={hintCount} units={units} />
          <GoalList goals={goals} units={units} />
          <Button
            variant="secondary"
            size="small"
            icon="home"
            label="Show my solution"
            className="self-start"
            onPress={openAttempt}
          />
        </View>
      ) : (
        <View className="gap-5">
          {!isOverBuild && <ChallengePicture challenge={challenge} />}
          <Text>{formatMessage(challenge.brief, units)}</Text>
          <GoalList goals={goals} units={units} />
          {document && (
            <HintList
              hints={challenge.hints}
              revealedCount={hintCount}
              units={units}
              onReveal={() => setRevealedHintCount(hintCount + 1)}
            />
          )}
        </View>
      )}
    </Sheet>
  )
}

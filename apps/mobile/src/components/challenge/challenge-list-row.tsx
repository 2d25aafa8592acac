import type { Challenge } from "@housewright/domain/challenges"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ItemPicture } from "@/components/scene/item-picture"
import { Badge, type BadgeProps } from "@/components/ui/badge"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useSettings } from "@/hooks/use-stores"

import { ChallengeBadges } from "./challenge-badges"
import { DIFFICULTY_LABELS } from "./challenge-labels"
import { useAttemptProjectId } from "./use-attempt"

function useStatusBadge({ id }: Challenge): BadgeProps | null {
  const isSolved = useSettings(({ settings }) => settings.solvedChallengeIds.includes(id))
  const isStarted = useAttemptProjectId(id) !== undefined
  if (isSolved) return { label: "Solved", tone: "pass", icon: "check" }
  return isStarted ? { label: "In progress", tone: "warning" } : null
}

export function ChallengeListRow({ challenge }: { readonly challenge: Challenge }): ReactElement {
  const navigation = useAppNavigation()
  const statusBadge = useStatusBadge(challenge)
  const { id, title, summary, difficulty, pictureItemId } = challenge

  return (
    <Pressable
      isRow
      ignoresDoubleTap
      accessibilityLabel={`${title}, ${statusBadge?.label ?? "Not started"}`}
      accessibilityHint={`${DIFFICULTY_LABELS[difficulty]}. ${summary}`}
      className="flex-row items-center gap-3 border-b border-border py-3.5"
      onPress={() => navigation.navigate("Challenge", { challengeId: id })}
    >
      <ItemPicture itemId={pictureItemId} className="size-18 rounded-2xl bg-group p-2" />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium text-lg">{title}</Text>
        <Text variant="secondary">{summary}</Text>
        <ChallengeBadges challenge={challenge}>
          {statusBadge && <Badge {...statusBadge} />}
        </ChallengeBadges>
      </View>
    </Pressable>
  )
}

import { type CatalogItem, STAGE_LABELS } from "@housewright/domain/catalog"
import { type CheckEvaluation, formatPercentUsed } from "@housewright/domain/checks"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineBadge } from "@/components/ui/discipline-badge"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"

interface CardOverlineProps {
  readonly item: CatalogItem
  /** Replaces the group and stage, so that the outcome stays in view when the diagram does not. */
  readonly evaluation: CheckEvaluation | null
}

export function CardOverline({ item, evaluation }: CardOverlineProps): ReactElement {
  // The header is pinned, so enlarged text leaves it no room for a second line.
  const showsCaption = useTextScale() === 1 && !evaluation
  return (
    <View className="mb-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <DisciplineBadge disciplineId={item.disciplineId} />
      {evaluation && (
        <OutcomeBadge outcome={evaluation.outcome} detail={formatPercentUsed(evaluation)} />
      )}
      {showsCaption && (
        <Text variant="caption">{`${item.parentGroup} · ${STAGE_LABELS[item.stage]} stage`}</Text>
      )}
    </View>
  )
}

import { type CatalogItem, getDiscipline } from "@housewright/domain/catalog"
import { CHECK_NAMES } from "@housewright/domain/checks"
import { isItemLocked } from "@housewright/domain/commands"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ItemPicture } from "@/components/scene/item-picture"
import { Badge } from "@/components/ui/badge"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useProjects } from "@/hooks/use-stores"

import { useOpenCard } from "./use-open-card"

interface CatalogItemRowProps {
  readonly item: CatalogItem
  /** For a row that is listed outside its discipline. */
  readonly showsDiscipline?: boolean
}

export function CatalogItemRow({
  item,
  showsDiscipline = false,
}: CatalogItemRowProps): ReactElement {
  const openCard = useOpenCard()
  // Primitive selections, so that a command renders only the rows that it changes.
  const placedCount = useProjects(
    ({ document }) => document?.analysis.index.componentsByItemId.get(item.id)?.length ?? 0,
  )
  const isLocked = useProjects(
    ({ document }) => document !== null && isItemLocked(document, item.id),
  )

  const status =
    placedCount > 0 ? `${placedCount} placed` : item.checkType && CHECK_NAMES[item.checkType]
  const subtitle = [showsDiscipline && getDiscipline(item.disciplineId).name, status]
    .filter(Boolean)
    .join(" · ")
  const stepLabel = `Step ${item.tutorialStep}`

  return (
    <Pressable
      isRow
      ignoresDoubleTap
      accessibilityLabel={item.name}
      accessibilityHint={isLocked ? `Locked. ${stepLabel}. ${subtitle}` : subtitle}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => openCard(item.id)}
    >
      <View className="size-12 rounded-xl bg-muted p-1">
        <ItemPicture itemId={item.id} className="size-full" />
      </View>
      <View className="flex-1">
        <Text variant="label" tone={isLocked ? "mutedForeground" : "foreground"}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {isLocked && <Badge icon="lock" label={stepLabel} />}
          {subtitle ? (
            <Text variant="caption" className="shrink">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
    </Pressable>
  )
}

import { listPrerequisiteChain } from "@housewright/domain/card"
import type { CatalogItem } from "@housewright/domain/catalog"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Icon, type IconName } from "@/components/ui/icon"
import { Pressable, type PressableProps } from "@/components/ui/pressable"
import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

import { useOpenCard } from "./use-open-card"

/** A longer chain is folded, so that its placeable end stays on screen. */
const MAX_UNFOLDED_LENGTH = 4
const FOLDED_HEAD_LENGTH = 2

/** What `item` is waiting for, step by step, back to an item that has all of its prerequisites. */
export function PrerequisiteChain({ item }: { readonly item: CatalogItem }): ReactElement | null {
  const openCard = useOpenCard()
  const [isExpanded, setIsExpanded] = useState(false)
  const chain = listPrerequisiteChain(item, useDocument().analysis.index)
  const placeableItem = chain.at(-1)
  if (!placeableItem) return null

  const isFolded = !isExpanded && chain.length > MAX_UNFOLDED_LENGTH
  const listedItems = chain.slice(0, isFolded ? FOLDED_HEAD_LENGTH : -1)
  const moreLabel = `Show ${chain.length - listedItems.length - 1} more`

  return (
    <View className="mt-1 border-t border-border pt-3">
      <SectionLabel label="Which needs" />
      {listedItems.map(({ id, name }) => (
        <ChainRow
          key={id}
          icon="corner-down-right"
          accessibilityLabel={`Needs: ${name}`}
          onPress={() => openCard(id)}
        >
          <Text className="shrink">{name}</Text>
        </ChainRow>
      ))}
      {isFolded && (
        <ChainRow
          icon="more-vertical"
          accessibilityLabel={moreLabel}
          onPress={() => setIsExpanded(true)}
        >
          <Text tone="mutedForeground">{moreLabel}</Text>
        </ChainRow>
      )}
      <ChainRow
        icon="corner-down-right"
        accessibilityLabel={`Start here: ${placeableItem.name}`}
        onPress={() => openCard(placeableItem.id)}
      >
        <Text className="shrink font-semibold">{placeableItem.name}</Text>
        <Badge tone="pass" label="Start here" />
      </ChainRow>
    </View>
  )
}

function ChainRow({
  icon,
  children,
  ...pressableProps
}: PressableProps & { readonly icon: IconName }): ReactElement {
  return (
    <Pressable
      isRow
      ignoresDoubleTap
      className="min-h-11 flex-row items-center gap-2.5 py-1.5"
      {...pressableProps}
    >
      <Icon name={icon} size={16} tone="mutedForeground" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">{children}</View>
    </Pressable>
  )
}

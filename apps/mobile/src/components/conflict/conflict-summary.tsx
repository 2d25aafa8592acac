import { getCatalogItem, getItemNoun } from "@housewright/domain/catalog"
import { explainConflict } from "@housewright/domain/conflicts"
import type { Conflict } from "@housewright/domain/project"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineBadge } from "@/components/ui/discipline-badge"
import { Icon } from "@/components/ui/icon"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"

import { formatOverlap } from "./format-overlap"

export function ConflictSummary({ conflict }: { readonly conflict: Conflict }): ReactElement {
  const { project, resultsByComponentId } = useDocument()
  const navigation = useAppNavigation()
  const { itemAId, itemBId, componentAId } = conflict
  const result = resultsByComponentId.get(componentAId)

  return (
    <View className="border-b border-border">
      <Text tone="mutedForeground">{explainConflict(itemAId, itemBId)}</Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5 py-3">
          {[itemAId, itemBId].map(getCatalogItem).map((item) => (
            <DisciplineBadge key={item.id} disciplineId={item.disciplineId} label={item.name} />
          ))}
          <Text variant="caption">{formatOverlap(conflict, project.units)}</Text>
        </View>
        {result && (
          <Pressable
            ignoresDoubleTap
            accessibilityLabel={`${result.outcome.toUpperCase()}: show the check of the ${getItemNoun(itemAId)}`}
            className="min-h-11 flex-row items-center"
            onPress={() => navigation.navigate("CheckResult", { componentId: componentAId })}
          >
            <OutcomeBadge outcome={result.outcome} />
            <Icon name="chevron-right" size={16} tone="mutedForeground" />
          </Pressable>
        )}
      </View>
    </View>
  )
}

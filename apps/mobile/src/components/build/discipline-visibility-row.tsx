import type { Discipline } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { useHaptics } from "@/hooks/use-haptics"
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window"
import { useCanvasView } from "@/hooks/use-stores"
import { allowBreakAfterSlash } from "@/lib/allow-break-after-slash"
import { mergeClassNames } from "@/lib/merge-class-names"

export function DisciplineVisibilityRow({
  discipline: { id, name },
}: {
  readonly discipline: Discipline
}): ReactElement {
  const playHaptic = useHaptics()
  const isNarrowWindow = useIsNarrowWindow()
  const isHidden = useCanvasView((view) => view.hiddenDisciplineIds.includes(id))
  const isIsolated = useCanvasView((view) => view.isolatedDisciplineId === id)
  const setDisciplineVisibility = useCanvasView((view) => view.setDisciplineVisibility)

  function toggleVisibility(visibility: "hidden" | "isolated", isActive: boolean): void {
    setDisciplineVisibility(id, isActive ? "shown" : visibility)
    playHaptic("light")
  }

  return (
    <ListRow
      title={allowBreakAfterSlash(name)}
      tone={isHidden ? "mutedForeground" : "foreground"}
      leading={!isNarrowWindow && <DisciplineIcon disciplineId={id} />}
      className="min-h-13 py-1"
      trailing={
        <View className="flex-row">
          <Pressable
            role="switch"
            aria-checked={isIsolated}
            accessibilityLabel={`Isolate ${name}`}
            className="min-h-11 justify-center"
            onPress={() => toggleVisibility("isolated", isIsolated)}
          >
            <View
              className={mergeClassNames(
                "rounded-full px-3 py-1.5",
                isIsolated ? "bg-primary" : "bg-muted",
              )}
            >
              <Text
                variant="caption"
                tone={isIsolated ? "primaryForeground" : "foreground"}
                className="font-medium"
              >
                Isolate
              </Text>
            </View>
          </Pressable>
          <IconButton
            role="switch"
            aria-checked={!isHidden}
            accessibilityLabel={`Show ${name}`}
            icon={isHidden ? "eye-off" : "eye"}
            tone={isHidden ? "mutedForeground" : "foreground"}
            className="-mr-2"
            onPress={() => toggleVisibility("hidden", isHidden)}
          />
        </View>
      }
    />
  )
}

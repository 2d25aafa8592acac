import { listIssues } from "@housewright/domain/commands"
import type { ReactElement } from "react"
import { View } from "react-native"

import { FloatingActionButton } from "@/components/ui/floating-action-button"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"
import { useCanvasView } from "@/hooks/use-stores"

import { useCatalogPresentation } from "./use-catalog-presentation"

const MAX_BADGE_COUNT = 99

function IssuesButton(): ReactElement {
  const navigation = useAppNavigation()
  const { issueCount } = listIssues(useDocument())
  return (
    <IconButton
      icon="alert-triangle"
      accessibilityLabel={`Issues, ${issueCount} open`}
      onPress={() => navigation.navigate("Issues")}
    >
      {issueCount > 0 && (
        <View className="absolute top-0.5 left-6 min-w-4.5 items-center rounded-full bg-fail px-1 py-px">
          <Text
            numberOfLines={1}
            tone="primaryForeground"
            allowFontScaling={false}
            className="font-bold text-[11px]/4"
          >
            {Math.min(issueCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </IconButton>
  )
}

function CatalogButton(): ReactElement {
  const isDockShown = useCatalogPresentation() === "dock"
  const openCatalog = useCanvasView((view) => view.openCatalog)
  const collapseCatalogDock = useCanvasView((view) => view.collapseCatalogDock)
  return (
    <FloatingActionButton
      accessibilityLabel="Catalog"
      aria-expanded={isDockShown}
      icon={isDockShown ? "sidebar" : "plus"}
      onPress={isDockShown ? collapseCatalogDock : openCatalog}
    />
  )
}

export function BuildToolbar(): ReactElement {
  const navigation = useAppNavigation()
  const runCommand = useRunCommand()
  const { project, history } = useDocument()
  const isTimelineOpen = useCanvasView((view) => view.timelineStage !== null)
  const setTimelineStage = useCanvasView((view) => view.setTimelineStage)

  return (
    <View className="flex-row gap-1.5">
      <View
        role="toolbar"
        aria-label="Build tools"
        className="h-14 flex-1 flex-row items-center justify-evenly rounded-full border border-border bg-floating"
      >
        <IconButton
          icon="corner-up-left"
          accessibilityLabel="Undo"
          disabled={history.cursor === 0}
          onPress={() => runCommand({ type: "undo" })}
        />
        <IconButton
          icon="corner-up-right"
          accessibilityLabel="Redo"
          disabled={history.cursor === history.entries.length}
          onPress={() => runCommand({ type: "redo" })}
        />
        {!project.challenge?.hidesIssues && <IssuesButton />}
        <IconButton
          icon="list"
          accessibilityLabel="Sequence"
          onPress={() => navigation.navigate("BuildSequence")}
        />
        <IconButton
          icon="clock"
          accessibilityLabel="Timeline"
          aria-expanded={isTimelineOpen}
          variant={isTimelineOpen ? "selected" : undefined}
          onPress={() => setTimelineStage(isTimelineOpen ? null : "complete")}
        />
        {!project.challenge && (
          <IconButton
            icon="book-open"
            accessibilityLabel="Mode"
            onPress={() => navigation.navigate("ModeSwitch")}
          />
        )}
      </View>
      <CatalogButton />
    </View>
  )
}

import { type ReactElement, useState } from "react"
import { FlatList, View } from "react-native"

import { ChallengesRow } from "@/components/challenge/challenges-row"
import {
  getProjectKind,
  PROJECT_KIND_LABELS,
  type ProjectKind,
} from "@/components/project/project-labels"
import { FloatingActionButton } from "@/components/ui/floating-action-button"
import { PillRow } from "@/components/ui/pill-row"
import type { Option } from "@/components/ui/single-choice"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useProjectsWhileFocused } from "@/hooks/use-projects-while-focused"

import { ProjectRow } from "./project-row"
import { UnavailableProjectRow } from "./unavailable-project-row"
import { useCurrentTime } from "./use-current-time"

type ProjectFilter = ProjectKind | "all"

/** With more rows than this, Challenges moves above the list so that it stays in view. */
const MAX_ROW_COUNT_ABOVE_CHALLENGES = 4

function listFilterOptions(hasChallenges: boolean): Option<ProjectFilter>[] {
  const kinds: ProjectKind[] = hasChallenges
    ? ["tutorial", "free", "challenge"]
    : ["tutorial", "free"]
  return [
    { value: "all", label: "All" },
    ...kinds.map((kind) => ({ value: kind, label: PROJECT_KIND_LABELS[kind] })),
  ]
}

export function ProjectList(): ReactElement {
  const navigation = useAppNavigation()
  const summaries = useProjectsWhileFocused((state) => state.summaries)
  const unavailableProjects = useProjectsWhileFocused((state) => state.unavailableProjects)
  const now = useCurrentTime()
  const [filter, setFilter] = useState<ProjectFilter>("all")

  const hasChallenges = summaries.some(({ project }) => project.challenge !== null)
  if (filter === "challenge" && !hasChallenges) setFilter("all")
  const visibleSummaries = summaries.filter(
    ({ project }) => filter === "all" || getProjectKind(project) === filter,
  )
  const isListLong = visibleSummaries.length > MAX_ROW_COUNT_ABOVE_CHALLENGES

  function startNewProject(): void {
    navigation.navigate("NewProject", { mode: filter === "tutorial" ? "tutorial" : "free" })
    // The mode can change in the sheet, and a filter must not hide the new project.
    setFilter("all")
  }

  return (
    <>
      <PillRow
        accessibilityLabel="Show projects"
        options={listFilterOptions(hasChallenges)}
        value={filter}
        contentClassName="px-4 pb-1"
        onChange={setFilter}
      />

      <FlatList
        data={visibleSummaries}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <ProjectRow summary={item} now={now} />}
        initialNumToRender={7}
        windowSize={5}
        contentContainerClassName="px-4 pb-24"
        ListHeaderComponent={
          <>
            {isListLong && (
              <View className="pt-2">
                <ChallengesRow />
              </View>
            )}
            {filter === "all" &&
              unavailableProjects.map((project) => (
                <UnavailableProjectRow key={project.projectId} {...project} />
              ))}
          </>
        }
        ListEmptyComponent={
          <Text tone="mutedForeground" className="px-6 py-12 text-center">
            Nothing here yet. Tap + to start a project.
          </Text>
        }
        ListFooterComponent={<View className="pt-4">{!isListLong && <ChallengesRow />}</View>}
      />
      <FloatingActionButton
        accessibilityLabel="New project"
        className="absolute right-4 bottom-4"
        onPress={startNewProject}
      />
    </>
  )
}

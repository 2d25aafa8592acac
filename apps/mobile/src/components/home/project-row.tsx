import { TUTORIAL_STEP_COUNT } from "@housewright/domain/catalog"
import type { ProjectSummary } from "@housewright/domain/project"
import { formatCount } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { describeProject } from "@/components/project/project-labels"
import { ProjectThumbnail } from "@/components/project/project-thumbnail"
import { Badge, type BadgeProps } from "@/components/ui/badge"
import { IconButton } from "@/components/ui/icon-button"
import { Pressable } from "@/components/ui/pressable"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useProjects } from "@/hooks/use-stores"

import { formatLastEdited } from "./format-last-edited"

function listBadges({ project, passCount, failCount, issueCount }: ProjectSummary): BadgeProps[] {
  if (project.challenge?.hidesIssues) return [{ label: "Not inspected yet" }]
  return [
    { label: `${passCount} PASS`, tone: passCount > 0 ? "pass" : "neutral" },
    { label: `${failCount} FAIL`, tone: failCount > 0 ? "fail" : "neutral" },
    { label: formatCount(issueCount, "issue"), tone: issueCount > 0 ? "warning" : "neutral" },
  ]
}

interface ProjectRowProps {
  readonly summary: ProjectSummary
  readonly now: string
}

export function ProjectRow({ summary, now }: ProjectRowProps): ReactElement {
  const navigation = useAppNavigation()
  const openProject = useProjects((state) => state.openProject)
  const { project } = summary
  const description = describeProject(summary)
  const lastEdited = formatLastEdited(project.updatedAt, now)
  const badges = listBadges(summary)

  async function openInBuild(): Promise<void> {
    if (await openProject(project.id)) navigation.navigate("Build")
  }

  return (
    <View className="border-b border-border">
      <Pressable
        isRow
        ignoresDoubleTap
        accessibilityLabel={project.name}
        accessibilityHint={[description, lastEdited, ...badges.map(({ label }) => label)].join(
          ", ",
        )}
        className="flex-row items-center gap-3 py-3.5"
        onPress={() => void openInBuild()}
      >
        <ProjectThumbnail summary={summary} className="size-22 rounded-2xl bg-group" />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text numberOfLines={2} className="max-w-full font-medium text-lg">
              {project.name}
            </Text>
            <Text variant="caption">{lastEdited}</Text>
          </View>
          <Text variant="secondary">{description}</Text>
          {project.mode === "tutorial" && (
            <ProgressBar
              accessibilityLabel="Tutorial progress"
              value={project.tutorialStep}
              max={TUTORIAL_STEP_COUNT}
              className="my-1"
            />
          )}
          <View className="mt-1 flex-row flex-wrap gap-1.5 pr-7">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
      </Pressable>
      <IconButton
        ignoresDoubleTap
        icon="more-horizontal"
        tone="mutedForeground"
        accessibilityLabel={`Actions for ${project.name}`}
        className="absolute -right-3 bottom-2"
        onPress={() => navigation.navigate("ProjectActions", { projectId: project.id })}
      />
    </View>
  )
}

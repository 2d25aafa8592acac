import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { EmptySequence } from "@/components/sequence/empty-sequence"
import { ProjectSequence } from "@/components/sequence/project-sequence"
import { useCurrentDocument } from "@/components/sequence/use-current-document"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useProjects } from "@/hooks/use-stores"
import { useTheme } from "@/lib/theme"

export function SequenceScreen(): ReactElement {
  const navigation = useAppNavigation()
  const { colors } = useTheme()
  const document = useCurrentDocument()
  const hasProjects = useProjects((state) => state.summaries.length > 0)

  if (document) {
    const menu = {
      accessibilityLabel: `Switch project, now ${document.project.name}`,
      onPress: () => navigation.navigate("ProjectSwitcher"),
    }
    return <ProjectSequence document={document} menu={menu} />
  }
  return (
    <Screen header={<ScreenHeader title="Sequence" />}>
      {hasProjects ? (
        <ActivityIndicator
          aria-label="Opening the project"
          color={colors.mutedForeground}
          className="flex-1"
        />
      ) : (
        <EmptySequence>
          <Button
            label="Start a project"
            onPress={() => navigation.navigate("NewProject", { mode: "tutorial" })}
          />
        </EmptySequence>
      )}
    </Screen>
  )
}

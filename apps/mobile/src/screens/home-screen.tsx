import type { ReactElement } from "react"

import { EmptyHome } from "@/components/home/empty-home"
import { ImportProjectButton } from "@/components/home/import-project-button"
import { ProjectList } from "@/components/home/project-list"
import { ProjectListError } from "@/components/home/project-list-error"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useProjects } from "@/hooks/use-stores"

function HomeContent(): ReactElement {
  const hasLoadFailed = useProjects((state) => state.listStatus === "failed")
  const hasProjects = useProjects(
    (state) => state.summaries.length + state.unavailableProjects.length > 0,
  )
  if (hasLoadFailed) return <ProjectListError />
  return hasProjects ? <ProjectList /> : <EmptyHome />
}

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Projects" action={<ImportProjectButton />} />}>
      <HomeContent />
    </Screen>
  )
}

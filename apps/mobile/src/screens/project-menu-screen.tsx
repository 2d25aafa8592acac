import type { ReactElement } from "react"

import { ProjectActionRows } from "@/components/project/project-action-rows"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"

export function ProjectMenuScreen(): ReactElement {
  const { project } = useDocument()
  return (
    <Sheet title={project.name}>
      <ProjectActionRows projectId={project.id} />
    </Sheet>
  )
}

import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { ScrollableEmptyState } from "@/components/ui/scrollable-empty-state"
import { useProjects } from "@/hooks/use-stores"

export function ProjectListError(): ReactElement {
  const loadList = useProjects((state) => state.loadList)
  return (
    <ScrollableEmptyState
      icon="alert-triangle"
      iconTone="warning"
      title="Could not load your projects"
      message="This device's storage could not be read. Nothing has been changed or removed."
    >
      <Button label="Try again" onPress={() => void loadList()} />
    </ScrollableEmptyState>
  )
}

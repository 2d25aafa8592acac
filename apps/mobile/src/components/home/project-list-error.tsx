import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useProjects } from "@/hooks/use-stores"

export function ProjectListError(): ReactElement {
  const loadList = useProjects((state) => state.loadList)
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState
        icon="alert-triangle"
        iconTone="warning"
        title="Could not load your projects"
        message="This device's storage could not be read. Nothing has been changed or removed."
      >
        <Button label="Try again" onPress={() => void loadList()} />
      </EmptyState>
    </ScrollView>
  )
}

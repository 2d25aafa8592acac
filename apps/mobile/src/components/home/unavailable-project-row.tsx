import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { DeleteProjectDialog } from "@/components/project/delete-project-dialog"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useProjects, useToast } from "@/hooks/use-stores"
import type { UnavailableProject } from "@/storage/project-index"

const MESSAGES_BY_REASON: Readonly<Record<UnavailableProject["reason"], string>> = {
  unreadable: "This project could not be read. Its data has been left as it is.",
  newer: "Saved by a newer version of Housewright. Update the app to open it.",
}

export function UnavailableProjectRow({
  projectId,
  name,
  reason,
}: UnavailableProject): ReactElement {
  const openProject = useProjects((state) => state.openProject)
  const deleteProject = useProjects((state) => state.deleteProject)
  const showToast = useToast((state) => state.showToast)
  const [isConfirming, setIsConfirming] = useState(false)
  const isNewer = reason === "newer"
  const projectName = name ?? (isNewer ? "Newer project" : "Unreadable project")

  async function retryRead(): Promise<void> {
    if (!(await openProject(projectId))) showToast({ message: "It still could not be read" })
  }

  function confirmDeletion(): void {
    setIsConfirming(false)
    void deleteProject(projectId)
  }

  return (
    <View className="flex-row items-center gap-3 border-b border-border py-3.5">
      <View className="size-22 items-center justify-center rounded-2xl bg-warning-muted">
        <Icon name={isNewer ? "arrow-up-circle" : "alert-triangle"} size={28} tone="warning" />
      </View>
      <View className="flex-1 gap-1">
        <Text numberOfLines={2} className="font-medium text-lg">
          {projectName}
        </Text>
        <Text variant="secondary">{MESSAGES_BY_REASON[reason]}</Text>
        <View className="mt-1 flex-row flex-wrap gap-2">
          {!isNewer && (
            <Button
              size="small"
              variant="secondary"
              label="Try again"
              onPress={() => void retryRead()}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            label="Delete"
            accessibilityLabel={`Delete ${projectName}`}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </View>
      <DeleteProjectDialog
        isOpen={isConfirming}
        projectName={projectName}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  )
}

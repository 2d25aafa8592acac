import { listEmptyDisciplines } from "@housewright/domain/commands"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineBadge } from "@/components/ui/discipline-badge"
import { EmptyState } from "@/components/ui/empty-state"
import { useDocument } from "@/hooks/use-document"

/** No issues does not mean a finished house, so it names the disciplines that are still empty. */
export function EmptyIssues(): ReactElement {
  const emptyDisciplines = listEmptyDisciplines(useDocument())
  const hasEmptyDiscipline = emptyDisciplines.length > 0
  return (
    <EmptyState
      icon="check-circle"
      iconTone="pass"
      title="No open issues"
      message={
        hasEmptyDiscipline
          ? "The house is not finished, though. Nothing is placed yet in:"
          : "Every discipline is in place, and every check passes."
      }
    >
      {hasEmptyDiscipline && (
        <View className="-mt-2 flex-row flex-wrap justify-center gap-2">
          {emptyDisciplines.map(({ id }) => (
            <DisciplineBadge key={id} disciplineId={id} />
          ))}
        </View>
      )}
    </EmptyState>
  )
}

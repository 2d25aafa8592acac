import type { ReactElement } from "react"

import { ListRow } from "@/components/ui/list-row"
import { useAppNavigation } from "@/hooks/use-app-navigation"

import { formatSolvedCount } from "./challenge-labels"
import { useSolvedCount } from "./use-solved-count"

/** Home's entry to the challenges. */
export function ChallengesRow(): ReactElement {
  const navigation = useAppNavigation()
  const solvedCount = useSolvedCount()

  return (
    <ListRow
      hasChevron
      hasDivider={false}
      icon="target"
      title="Challenges"
      subtitle={`Find the fault and fix it · ${formatSolvedCount(solvedCount)}`}
      className="rounded-2xl bg-group p-3"
      onPress={() => navigation.navigate("Challenges")}
    />
  )
}

import { listIssues } from "@housewright/domain/commands"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"

export interface ConflictPages {
  /** Undefined once none of the conflicts is open. */
  readonly conflictId: string | undefined
  /** Counts from 1. Resolved conflicts keep their numbers. */
  readonly pageNumber: number
  readonly pageCount: number
  readonly showPrevious: (() => void) | undefined
  readonly showNext: (() => void) | undefined
}

/** Pages through those of `conflictIds` that are open, and closes the route when none is left. */
export function useConflictPages(conflictIds: readonly string[]): ConflictPages {
  const { openConflicts } = listIssues(useDocument())
  const closeRoute = useCloseRoute()
  const isFocused = useIsFocused()
  const [requestedIndex, setRequestedIndex] = useState(0)

  const openIndexes = conflictIds.flatMap((conflictId, index) =>
    openConflicts.some(({ id }) => id === conflictId) ? [index] : [],
  )
  const pageIndex = openIndexes.find((index) => index >= requestedIndex) ?? conflictIds.length
  const previousIndex = openIndexes.filter((index) => index < pageIndex).at(-1)
  const nextIndex = openIndexes.find((index) => index > pageIndex)
  const conflictId = conflictIds[pageIndex]

  useEffect(() => {
    if (isFocused && conflictId === undefined) closeRoute()
  }, [isFocused, conflictId, closeRoute])

  return {
    conflictId,
    pageNumber: pageIndex + 1,
    pageCount: conflictIds.length,
    showPrevious: previousIndex === undefined ? undefined : () => setRequestedIndex(previousIndex),
    showNext: nextIndex === undefined ? undefined : () => setRequestedIndex(nextIndex),
  }
}

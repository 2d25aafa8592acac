import { type ChallengeEvaluation, createProgressCommand } from "@housewright/domain/challenges"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef } from "react"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useHaptics } from "@/hooks/use-haptics"
import { useServices } from "@/hooks/use-services"
import { useCanvasView, useProjects, useToast } from "@/hooks/use-stores"

/**
 * Stores `solvedAt` as soon as the last goal is met, and clears it when one is lost. The solved sheet
 * waits until the learner has closed the sheet that made the change.
 */
export function useSolvedStateSync({ challenge, isSolved }: ChallengeEvaluation): void {
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  const { getTimestamp } = useServices()
  const playHaptic = useHaptics()
  const document = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const selectComponent = useCanvasView((view) => view.selectComponent)
  const dismissToast = useToast((state) => state.dismissToast)
  const isSheetPending = useRef(false)

  const storeSolvedState = useEffectEvent(() => {
    if (isSolved === Boolean(document.project.challenge?.solvedAt)) return
    isSheetPending.current = isSolved
    dispatch(createProgressCommand(document, { solvedAt: isSolved ? getTimestamp() : null }))
  })

  const showPendingSheet = useEffectEvent(() => {
    if (!isSheetPending.current) return
    isSheetPending.current = false
    playHaptic("success")
    selectComponent(null)
    dismissToast()
    navigation.navigate("Challenge", { challengeId: challenge.id })
  })

  // Depends on `isSolved` alone, so a write that fails and rolls back is not retried in a loop.
  useEffect(() => storeSolvedState(), [isSolved])

  useEffect(() => {
    if (isSolved && isFocused) showPendingSheet()
  }, [isSolved, isFocused])
}

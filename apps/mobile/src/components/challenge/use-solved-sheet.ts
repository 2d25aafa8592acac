import type { ChallengeEvaluation } from "@housewright/domain/challenges"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef } from "react"

import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useHaptics } from "@/hooks/use-haptics"
import { useCanvasView, useToast } from "@/hooks/use-stores"

/** Opens the solved sheet once the last goal is met and the sheet that made the change has closed. */
export function useSolvedSheet({ challenge, isSolved }: ChallengeEvaluation): void {
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  const playHaptic = useHaptics()
  const selectComponent = useCanvasView((view) => view.selectComponent)
  const dismissToast = useToast((state) => state.dismissToast)
  const isSheetPending = useRef(false)

  const showPendingSheet = useEffectEvent(() => {
    if (!isSheetPending.current) return
    isSheetPending.current = false
    playHaptic("success")
    selectComponent(null)
    dismissToast()
    navigation.navigate("Challenge", { challengeId: challenge.id })
  })

  useEffect(() => {
    if (!isSolved) isSheetPending.current = true
    else if (isFocused) showPendingSheet()
  }, [isSolved, isFocused])
}

import type { RevealFrame } from "@housewright/domain/tutorial"
import { useEffect, useEffectEvent, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

import { useCanvasView } from "@/hooks/use-stores"
import type { ViewOptions } from "@/stores/canvas-view-store"

const FRAME_DURATION_MS = 400
const LAST_FRAME_DURATION_MS = 900
const WHOLE_HOUSE_VIEW = { hiddenComponentIds: null, showsAllStoreys: true }

interface StepReveal {
  readonly isRevealing: boolean
  readonly startReveal: (frames: readonly RevealFrame[]) => void
}

function getFrameView({ hiddenComponentIds, isCutaway }: RevealFrame): Partial<ViewOptions> {
  return { hiddenComponentIds, showsAllStoreys: !isCutaway, storey: 1 }
}

/** Shows frames on the canvas in turn, then calls `onFinish`. Reduced motion shows only the last. */
export function useStepReveal(onFinish: () => void): StepReveal {
  const isMotionReduced = useReducedMotion()
  const setViewOptions = useCanvasView((view) => view.setViewOptions)
  const [remainingFrames, setRemainingFrames] = useState<readonly RevealFrame[]>([])
  const isRevealing = remainingFrames.length > 0

  function showFrames(frames: readonly RevealFrame[]): void {
    setRemainingFrames(frames)
    const [frame] = frames
    if (frame) setViewOptions(getFrameView(frame))
    else onFinish()
  }

  const showNextFrame = useEffectEvent(() => showFrames(remainingFrames.slice(1)))
  useEffect(() => {
    if (remainingFrames.length === 0) return undefined
    const durationMs = remainingFrames.length > 1 ? FRAME_DURATION_MS : LAST_FRAME_DURATION_MS
    const timer = setTimeout(() => showNextFrame(), durationMs)
    return () => clearTimeout(timer)
  }, [remainingFrames])

  useEffect(() => {
    if (!isRevealing) return undefined
    return () => setViewOptions(WHOLE_HOUSE_VIEW)
  }, [isRevealing, setViewOptions])

  return {
    isRevealing,
    startReveal: (frames) => showFrames(isMotionReduced ? frames.slice(-1) : frames),
  }
}

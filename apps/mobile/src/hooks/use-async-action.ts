import { useRef, useState } from "react"

interface AsyncAction {
  readonly isPending: boolean
  /** Does nothing while an earlier action is pending. */
  readonly runAction: (action: () => Promise<void>) => void
}

export function useAsyncAction(): AsyncAction {
  const [isPending, setIsPending] = useState(false)
  // The ref also blocks a second call that arrives before the next render.
  const isPendingRef = useRef(false)

  function runAction(action: () => Promise<void>): void {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    void action().finally(() => {
      isPendingRef.current = false
      setIsPending(false)
    })
  }

  return { isPending, runAction }
}

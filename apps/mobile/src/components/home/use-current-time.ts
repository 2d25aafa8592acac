import { useEffect, useState } from "react"

import { useServices } from "@/hooks/use-services"

const REFRESH_INTERVAL_MS = 60_000

/** Returns an ISO 8601 timestamp that advances once a minute. */
export function useCurrentTime(): string {
  const { getTimestamp } = useServices()
  const [now, setNow] = useState(getTimestamp)

  useEffect(() => {
    const timer = setInterval(() => setNow(getTimestamp()), REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [getTimestamp])

  return now
}

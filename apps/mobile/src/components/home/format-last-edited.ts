import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { differenceInHours } from "date-fns/differenceInHours"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { format } from "date-fns/format"
import { isSameYear } from "date-fns/isSameYear"

/** Both parameters are ISO 8601 timestamps. */
export function formatLastEdited(updatedAt: string, now: string): string {
  const minuteCount = differenceInMinutes(now, updatedAt)
  const hourCount = differenceInHours(now, updatedAt)
  const dayCount = differenceInCalendarDays(now, updatedAt)
  if (minuteCount < 1) return "Just now"
  if (hourCount < 1) return `${minuteCount} min ago`
  if (dayCount === 0) return `${hourCount} h ago`
  if (dayCount === 1) return "Yesterday"
  return format(updatedAt, isSameYear(now, updatedAt) ? "d MMM" : "d MMM yyyy")
}

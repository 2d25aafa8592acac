import { Indicator as ProgressIndicator, Root as ProgressRoot } from "@rn-primitives/progress"
import type { ReactElement } from "react"

import { mergeClassNames } from "@/lib/merge-class-names"
import { useTheme } from "@/lib/theme"

interface ProgressBarProps {
  readonly accessibilityLabel: string
  /** From 0 to `max`. */
  readonly value: number
  readonly max: number
  /** Defaults to the primary colour. */
  readonly color?: string
  readonly className?: string
}

export function ProgressBar({
  accessibilityLabel,
  value,
  max,
  color,
  className,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  return (
    <ProgressRoot
      aria-label={accessibilityLabel}
      value={value}
      max={max}
      className={mergeClassNames("h-1 overflow-hidden rounded-full bg-border", className)}
    >
      <ProgressIndicator
        className="h-full rounded-full"
        style={{ width: `${(value / max) * 100}%`, backgroundColor: color ?? colors.primary }}
      />
    </ProgressRoot>
  )
}

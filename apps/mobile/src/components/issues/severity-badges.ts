import type { RuleFlag } from "@housewright/domain/project"

import type { BadgeProps } from "@/components/ui/badge"

export const BADGES_BY_SEVERITY = {
  error: { label: "Error", icon: "x-circle", tone: "fail" },
  warning: { label: "Warning", icon: "alert-triangle", tone: "warning" },
} as const satisfies Record<RuleFlag["severity"], BadgeProps>

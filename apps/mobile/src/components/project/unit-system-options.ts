import type { UnitSystem } from "@housewright/domain/units"

import type { Option } from "@/components/ui/single-choice"

export const UNIT_SYSTEM_OPTIONS: readonly Option<UnitSystem>[] = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
]

import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { UNIT_SYSTEM_OPTIONS } from "@/components/project/unit-system-options"
import { SegmentedField } from "@/components/ui/segmented-field"
import { useRunCommand } from "@/hooks/use-run-command"

/** Sets the project's units, so that the result and the plan agree with the card. */
export function UnitToggle({ unitSystem }: { readonly unitSystem: UnitSystem }): ReactElement {
  const runCommand = useRunCommand()
  return (
    <SegmentedField
      label="Units"
      options={UNIT_SYSTEM_OPTIONS}
      value={unitSystem}
      onChange={(units) => runCommand({ type: "updateProject", changes: { units } })}
    />
  )
}

import type { ReactElement } from "react"

import { SegmentedField } from "@/components/ui/segmented-field"
import type { Option } from "@/components/ui/single-choice"
import { SwitchRow } from "@/components/ui/switch-row"
import { useHaptics } from "@/hooks/use-haptics"
import { useSettings } from "@/hooks/use-stores"
import type { TextSize, ThemePreference } from "@/lib/appearance"
import type { Settings } from "@/storage/settings-repository"

import { SettingsGroup } from "./settings-group"

const TEXT_SIZE_OPTIONS: readonly Option<TextSize>[] = [
  { value: "standard", label: "Standard" },
  { value: "large", label: "Large" },
  { value: "presentation", label: "Presentation" },
]

const THEME_OPTIONS: readonly Option<ThemePreference>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
]

export function DisplaySettings(): ReactElement {
  const settings = useSettings((state) => state.settings)
  const updateSettings = useSettings((state) => state.updateSettings)
  const playHaptic = useHaptics()

  function changeSettings(changes: Partial<Settings>): void {
    playHaptic("light")
    updateSettings(changes)
  }

  return (
    <SettingsGroup label="Display and touch">
      <SegmentedField
        label="Text size"
        options={TEXT_SIZE_OPTIONS}
        value={settings.textSize}
        className="border-b border-border py-3"
        onChange={(textSize) => changeSettings({ textSize })}
      />
      <SegmentedField
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        className="border-b border-border py-3"
        onChange={(theme) => changeSettings({ theme })}
      />
      <SwitchRow
        title="Haptics"
        subtitle="Feel each result and blocked move"
        hasDivider={false}
        value={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
    </SettingsGroup>
  )
}

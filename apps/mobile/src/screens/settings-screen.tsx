import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { DisplaySettings } from "@/components/settings/display-settings"
import { SettingsGroup } from "@/components/settings/settings-group"
import { TutorialSettings } from "@/components/settings/tutorial-settings"
import { UnitSettings } from "@/components/settings/unit-settings"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useAppNavigation } from "@/hooks/use-app-navigation"

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollView contentContainerClassName="gap-6 px-4 pt-2 pb-8">
        <UnitSettings />
        <DisplaySettings />
        <TutorialSettings />
        <SettingsGroup label="Housewright">
          <ListRow
            hasChevron
            title="About"
            subtitle="Version, disclaimer and privacy"
            hasDivider={false}
            onPress={() => navigation.navigate("About")}
          />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  )
}

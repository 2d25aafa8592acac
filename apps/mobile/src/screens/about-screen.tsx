import { DISCLAIMER } from "@housewright/domain/report"
import Constants from "expo-constants"
import type { ReactElement } from "react"
import { Image, ScrollView, View } from "react-native"

import { SettingsGroup } from "@/components/settings/settings-group"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useCloseRoute } from "@/hooks/use-close-route"

const LOGO_SIZE = { width: 144, height: 144 }

const SECTIONS = [
  {
    label: "For learning only",
    text: DISCLAIMER,
  },
  {
    label: "Where the numbers come from",
    text: "The tables and limits follow US residential practice. Your local code may ask for something different. Each result says what its calculation leaves out.",
  },
  {
    label: "Privacy",
    text: "Housewright collects no data, has no accounts and never uses the network. Your projects are stored on this device, and in its backups if you have turned them on.",
  },
]

export function AboutScreen(): ReactElement {
  const closeRoute = useCloseRoute()
  return (
    <Screen header={<ScreenHeader title="About" onBack={closeRoute} />}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-6 px-4 pb-8">
        <View className="items-center gap-1">
          <Image
            aria-hidden
            alt=""
            source={require("../../assets/splash-icon.png")}
            style={LOGO_SIZE}
          />
          <Text role="heading" variant="title">
            Housewright
          </Text>
          <Text tone="mutedForeground" className="text-center">
            Construction engineering simulator
          </Text>
          <Text variant="caption">Version {Constants.expoConfig?.version}</Text>
        </View>
        {SECTIONS.map(({ label, text }) => (
          <SettingsGroup key={label} label={label}>
            <Text className="py-3.5">{text}</Text>
          </SettingsGroup>
        ))}
      </ScrollView>
    </Screen>
  )
}

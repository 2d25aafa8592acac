import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "./icon"
import type { Tone } from "./text"

interface IconTileProps {
  readonly name: IconName
  readonly tone?: Tone
}

export function IconTile({ name, tone }: IconTileProps): ReactElement {
  return (
    <View className="size-10 items-center justify-center rounded-xl bg-muted">
      <Icon name={name} tone={tone} />
    </View>
  )
}

import Feather from "@expo/vector-icons/Feather"
import type { ReactElement } from "react"

import { useTheme } from "@/lib/theme"

import type { Tone } from "./text"

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  readonly name: IconName
  readonly size?: number
  readonly tone?: Tone
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = "foreground" }: IconProps): ReactElement {
  const { colors } = useTheme()
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />
}

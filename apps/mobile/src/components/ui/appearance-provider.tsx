import type { ReactElement, ReactNode } from "react"
import { useUniwind } from "uniwind"

import { useSettings } from "@/hooks/use-stores"
import { TEXT_SCALES, TextScaleContext } from "@/lib/appearance"
import { ThemeContext, themesByName } from "@/lib/theme"

/** Subscribes to the theme and the text size once, instead of once for each icon and row. */
export function AppearanceProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const theme = themesByName[useUniwind().theme]
  const textScale = useSettings(({ settings }) => TEXT_SCALES[settings.textSize])
  return (
    <ThemeContext value={theme}>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
    </ThemeContext>
  )
}

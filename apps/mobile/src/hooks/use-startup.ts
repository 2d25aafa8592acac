import { useFonts } from "expo-font"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { setBackgroundColorAsync } from "expo-system-ui"
import { useEffect, useLayoutEffect, useState } from "react"

import { applyAppearance } from "@/lib/appearance"
import { fontSourcesByFamily } from "@/lib/fonts"
import { useTheme } from "@/lib/theme"

import { useProjects, useSettings } from "./use-stores"

/** Loads the fonts, settings and project list behind the splash screen. True once they are ready. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontSourcesByFamily)
  const [isDataLoaded, setIsDataLoaded] = useState(false)
  const loadSettings = useSettings((state) => state.loadSettings)
  const loadList = useProjects((state) => state.loadList)
  const theme = useSettings((state) => state.settings.theme)
  const textSize = useSettings((state) => state.settings.textSize)
  const { background } = useTheme().colors
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void Promise.all([loadSettings(), loadList()]).then(() => setIsDataLoaded(true))
  }, [loadSettings, loadList])

  useLayoutEffect(() => applyAppearance({ theme, textSize }), [theme, textSize])

  // The native root view shows during a rotation or a window resize.
  useEffect(() => {
    void setBackgroundColorAsync(background)
  }, [background])

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  return isReady
}

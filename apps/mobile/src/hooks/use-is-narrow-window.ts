import { useWindowDimensions } from "react-native"

import { useTextScale } from "@/lib/appearance"

/** At the standard text size. */
const MIN_WINDOW_WIDTH_PT = 320

/** True when enlarged text leaves a phone too little width for decoration or the largest type. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / (useTextScale() * fontScale) < MIN_WINDOW_WIDTH_PT
}

import { useWindowDimensions } from "react-native"

import { useTotalTextScale } from "@/lib/appearance"

/** At the standard text size. */
const MIN_WINDOW_WIDTH_PT = 320

/** True when enlarged text leaves a phone too little width for decoration or the largest type. */
export function useIsNarrowWindow(): boolean {
  const { width } = useWindowDimensions()
  return width / useTotalTextScale() < MIN_WINDOW_WIDTH_PT
}

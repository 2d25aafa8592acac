import { useWindowDimensions } from "react-native"

import { useTextScale } from "@/lib/appearance"

/** At the standard text size. */
const MIN_WINDOW_HEIGHT_PT = 700

/** False when a list of goals over the canvas would leave too little of the house in view. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / (useTextScale() * fontScale) >= MIN_WINDOW_HEIGHT_PT
}

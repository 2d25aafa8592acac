import { useWindowDimensions } from "react-native"

import { useTotalTextScale } from "@/lib/appearance"

/** At the standard text size. */
const MIN_WINDOW_HEIGHT_PT = 700

/** False when a list of goals over the canvas would leave too little of the house in view. */
export function useIsTallWindow(): boolean {
  const { height } = useWindowDimensions()
  return height / useTotalTextScale() >= MIN_WINDOW_HEIGHT_PT
}

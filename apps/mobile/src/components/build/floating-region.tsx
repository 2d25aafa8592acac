import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

/** A container over the canvas. Touches between its children reach the canvas. */
export function FloatingRegion({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.region, style]} {...viewProps} />
}

const styles = StyleSheet.create({ region: { pointerEvents: "box-none" } })

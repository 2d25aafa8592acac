import { type ReactElement, useEffect } from "react"
import { AccessibilityInfo, Platform, View, type ViewProps } from "react-native"

interface LiveRegionProps extends ViewProps {
  /** The text of `children`. iOS has no live regions, so VoiceOver is given this instead. */
  readonly announcement: string
}

/** A view whose text a screen reader speaks when it appears or changes. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])
  return <View aria-live="polite" collapsable={false} {...viewProps} />
}

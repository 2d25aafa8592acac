import type { Criterion } from "@housewright/domain/checks"
import type { ReactElement } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

/** The utilization at the end of the track, which leaves room to show an overload. */
const TRACK_RANGE = 1.5

function getTrackPosition(utilization: number): `${number}%` {
  return `${Math.min(utilization / TRACK_RANGE, 1) * 100}%`
}

/** Decorative: the text beside it states the percentage. The tick marks the limit. */
export function UtilizationBar({
  utilization,
  outcome,
}: Pick<Criterion, "utilization" | "outcome">): ReactElement {
  return (
    <View aria-hidden className="h-4 justify-center">
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View
          className={mergeClassNames(
            "h-full rounded-full",
            outcome === "pass" ? "bg-pass" : "bg-fail",
          )}
          style={{ width: getTrackPosition(utilization) }}
        />
      </View>
      <View
        className="absolute top-0 h-4 w-0.5 rounded-full bg-foreground"
        style={{ left: getTrackPosition(1) }}
      />
    </View>
  )
}

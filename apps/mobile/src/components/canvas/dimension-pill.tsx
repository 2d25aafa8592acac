import { describeExtent } from "@housewright/domain/editing"
import type { Point } from "@housewright/domain/geometry"
import type { ComponentDraft } from "@housewright/domain/project"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

interface DimensionPillProps {
  readonly draft: ComponentDraft
  /** The screen point under the middle of the pill's bottom edge. */
  readonly anchor: Point
}

const PILL_BOX = { width: 280, height: 64 }

export function DimensionPill({ draft, anchor }: DimensionPillProps): ReactElement {
  const { units } = useDocument().project
  const position = { left: anchor.x - PILL_BOX.width / 2, top: anchor.y - PILL_BOX.height }
  return (
    <View className="absolute items-center justify-end" style={[PILL_BOX, position]}>
      <View className="rounded-full bg-primary px-2.5 py-0.5">
        <Text variant="secondary" tone="primaryForeground" className="font-medium tabular-nums">
          {formatMessage(describeExtent(draft), units)}
        </Text>
      </View>
    </View>
  )
}

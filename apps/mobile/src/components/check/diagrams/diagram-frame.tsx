import type { CheckEvaluation } from "@housewright/domain/checks"
import type { DerivedInputs } from "@housewright/domain/project"
import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Svg from "react-native-svg"

import { Text } from "@/components/ui/text"
import { mergeClassNames } from "@/lib/merge-class-names"

/** Diagram coordinates are points on a 390 pt phone. The drawing scales to its container. */
export const DIAGRAM_WIDTH = 350
export const CONTENT_LEFT = 18
export const CONTENT_RIGHT = DIAGRAM_WIDTH - CONTENT_LEFT
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT
export const CENTER_X = DIAGRAM_WIDTH / 2

export interface DiagramProps<Evaluation extends CheckEvaluation> {
  readonly evaluation: Evaluation
  /** Lets a diagram draw the terms of a summed input. */
  readonly derivedInputs?: DerivedInputs
  readonly unitSystem: UnitSystem
}

interface LegendEntry {
  /** Without a colour, the entry explains a dashed outline. */
  readonly color?: string
  readonly label: string
}

interface DiagramFrameProps {
  readonly height: number
  /** Keep the entries the same for every input, so that the fields below do not move. */
  readonly legend?: readonly LegendEntry[]
  readonly children: ReactNode
}

export function DiagramFrame({ height, legend = [], children }: DiagramFrameProps): ReactElement {
  return (
    <>
      <View style={{ aspectRatio: DIAGRAM_WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`}>
          {children}
        </Svg>
      </View>
      {legend.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 px-4 pb-3.5">
          {legend.map(({ color, label }, index) => (
            <View key={index} className="max-w-full flex-row items-center gap-1.5">
              <View
                className={mergeClassNames(
                  "size-2.5 rounded-xs",
                  !color && "border border-dashed border-foreground",
                )}
                style={{ backgroundColor: color }}
              />
              <Text variant="caption" className="shrink">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  )
}

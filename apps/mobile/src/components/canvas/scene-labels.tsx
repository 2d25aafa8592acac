import { convertToScreenPoint } from "@housewright/domain/editing"
import type { SceneLabel } from "@housewright/domain/scene"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

import type { LayerProps } from "./scene-layer"

interface SceneLabelsProps extends LayerProps {
  readonly labels: readonly SceneLabel[]
}

/** Each label is centred in a box of this size, which avoids measuring its text. */
const LABEL_BOX = { width: 160, height: 40 }

interface LabelTextProps extends Pick<SceneLabel, "x" | "y" | "isVertical"> {
  readonly text: string
}

/** Its props are primitives, so a redraw renders only the labels that changed. */
function LabelText({ x, y, isVertical, text }: LabelTextProps): ReactElement {
  const position = { left: x - LABEL_BOX.width / 2, top: y - LABEL_BOX.height / 2 }
  return (
    <View
      className="absolute items-center justify-center"
      style={[LABEL_BOX, position, isVertical && { transform: [{ rotate: "-90deg" }] }]}
    >
      <Text variant="caption" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  )
}

export function SceneLabels({ camera, viewport, labels }: SceneLabelsProps): ReactElement[] {
  const { units } = useDocument().project
  return labels.map((label) => (
    <LabelText
      key={label.key}
      text={formatMessage(label.text, units)}
      isVertical={label.isVertical}
      {...convertToScreenPoint(camera, viewport, label)}
    />
  ))
}

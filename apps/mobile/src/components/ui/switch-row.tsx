import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { mergeClassNames } from "@/lib/merge-class-names"
import { MOVEMENT_SPRING } from "@/lib/springs"

import { ListRow } from "./list-row"

const THUMB_TRAVEL_PT = 20

interface SwitchRowProps {
  readonly title: string
  readonly subtitle?: string
  readonly leading?: ReactNode
  readonly value: boolean
  readonly onChange: (value: boolean) => void
  readonly disabled?: boolean
  readonly hasDivider?: boolean
  readonly className?: string
}

/** The whole row is the switch, so that it is one control with one name and a full-size target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL_PT : 0, MOVEMENT_SPRING) }],
  }))
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      ignoresDoubleTap={false}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={mergeClassNames(
            "h-8 w-13 rounded-full p-1",
            value ? "bg-primary" : "bg-selected",
          )}
        >
          <Animated.View
            className={mergeClassNames(
              "size-6 rounded-full",
              value ? "bg-primary-foreground" : "bg-muted-foreground",
            )}
            style={thumbStyle}
          />
        </View>
      }
      {...rowProps}
    />
  )
}

import { getStageIndex, type Stage, STAGE_LABELS, stages } from "@housewright/domain/catalog"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { mergeClassNames } from "@/lib/merge-class-names"
import { MOVEMENT_SPRING } from "@/lib/springs"

interface StageSliderProps {
  readonly stage: Stage
  readonly onChange: (stage: Stage) => void
}

const STOP_COUNT = stages.length
const DRAG_ACTIVATION_PT = 6
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }]

function StageStop({
  stage,
  isReached,
  onChange,
}: StageSliderProps & { readonly isReached: boolean }): ReactElement {
  return (
    <Pressable
      accessibilityLabel={STAGE_LABELS[stage]}
      className="h-11 flex-1 items-center justify-center"
      onPress={() => onChange(stage)}
    >
      <View
        className={mergeClassNames(
          "size-2.5 rounded-full",
          isReached ? "bg-primary" : "bg-muted-foreground",
        )}
      />
    </Pressable>
  )
}

/** Each stop is a button, a drag moves between them, and the thumb is an adjustable control. */
export function StageSlider({ stage, onChange }: StageSliderProps): ReactElement {
  const stageIndex = getStageIndex(stage)
  const stopWidth = useSharedValue(0)
  /** In stops from the first one. It is fractional between stops. */
  const thumbPosition = useSharedValue(stageIndex)
  /** `null` unless a drag is in progress. */
  const draggedIndex = useSharedValue<number | null>(null)

  useEffect(() => {
    if (draggedIndex.get() === null) thumbPosition.set(withSpring(stageIndex, MOVEMENT_SPRING))
  }, [stageIndex, thumbPosition, draggedIndex])

  const selectStop = (index: number): void => {
    const selectedStage = stages[index]
    if (selectedStage) onChange(selectedStage)
  }

  const drag = Gesture.Pan()
    .withTestId("timeline-drag")
    .activeOffsetX([-DRAG_ACTIVATION_PT, DRAG_ACTIVATION_PT])
    .onUpdate(({ x }) => {
      "worklet"
      thumbPosition.set(clamp(x / stopWidth.get() - 0.5, 0, STOP_COUNT - 1))
      const nearestIndex = Math.round(thumbPosition.get())
      if (nearestIndex !== draggedIndex.get()) scheduleOnRN(selectStop, nearestIndex)
      draggedIndex.set(nearestIndex)
    })
    .onEnd(() => {
      "worklet"
      thumbPosition.set(withSpring(Math.round(thumbPosition.get()), MOVEMENT_SPRING))
      draggedIndex.set(null)
    })

  const trackStyle = useAnimatedStyle(() => ({
    left: stopWidth.get() / 2,
    right: stopWidth.get() / 2,
  }))
  const fillStyle = useAnimatedStyle(() => ({ width: thumbPosition.get() * stopWidth.get() }))
  const thumbStyle = useAnimatedStyle(() => ({
    width: stopWidth.get(),
    transform: [{ translateX: thumbPosition.get() * stopWidth.get() }],
  }))

  return (
    <View className="-mt-1 px-1.5 pb-3">
      <GestureDetector gesture={drag}>
        <View
          testID="timeline-track"
          collapsable={false}
          className="h-11 flex-row items-center"
          onLayout={({ nativeEvent }) => stopWidth.set(nativeEvent.layout.width / STOP_COUNT)}
        >
          <Animated.View className="absolute h-1 rounded-full bg-muted" style={trackStyle}>
            <Animated.View className="h-1 rounded-full bg-primary" style={fillStyle} />
          </Animated.View>
          {stages.map((stop, index) => (
            <StageStop
              key={stop}
              stage={stop}
              isReached={index <= stageIndex}
              onChange={onChange}
            />
          ))}
          <Animated.View
            accessible
            role="slider"
            aria-label="Construction stage"
            aria-valuemin={1}
            aria-valuemax={STOP_COUNT}
            aria-valuenow={stageIndex + 1}
            aria-valuetext={STAGE_LABELS[stage]}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              selectStop(stageIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
            }
            className="absolute inset-y-0 left-0 items-center justify-center"
            style={thumbStyle}
          >
            <View className="size-6.5 rounded-full bg-primary" />
          </Animated.View>
        </View>
      </GestureDetector>
      <View aria-hidden className="-mt-1 flex-row justify-between px-2.5">
        <Text variant="caption">{STAGE_LABELS.site}</Text>
        <Text variant="caption">{STAGE_LABELS.complete}</Text>
      </View>
    </View>
  )
}

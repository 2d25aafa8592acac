import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { Icon, type IconName } from "./icon"
import { IconTile } from "./icon-tile"
import { Pressable, type PressableProps } from "./pressable"
import { Text, type Tone } from "./text"

interface ListRowProps extends Omit<PressableProps, "accessibilityLabel" | "children"> {
  readonly title: string
  readonly subtitle?: string
  /** Defaults to `title`, with `subtitle` as the hint. */
  readonly accessibilityLabel?: string
  /** Drawn on a tile before the text. Use `leading` for any other node. */
  readonly icon?: IconName
  readonly leading?: ReactNode
  /** Must not be a control when the row has `onPress`. */
  readonly trailing?: ReactNode
  readonly tone?: Tone
  readonly hasChevron?: boolean
  readonly hasDivider?: boolean
}

/** A flat row above a hairline. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  accessibilityLabel,
  icon,
  leading,
  trailing,
  tone,
  hasChevron = false,
  hasDivider = true,
  className,
  ...pressableProps
}: ListRowProps): ReactElement {
  const rowClassName = mergeClassNames(
    "min-h-14 flex-row items-center gap-3 py-2.5",
    hasDivider && "border-b border-border",
    className,
  )
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" tone="mutedForeground" />}
    </>
  )

  if (!pressableProps.onPress) return <View className={rowClassName}>{content}</View>
  return (
    <Pressable
      isRow
      ignoresDoubleTap
      accessibilityLabel={accessibilityLabel ?? title}
      accessibilityHint={accessibilityLabel ? undefined : subtitle}
      className={rowClassName}
      {...pressableProps}
    >
      {content}
    </Pressable>
  )
}

import { cva } from "class-variance-authority"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"

const getTileClassName = cva("size-10 items-center justify-center rounded-xl", {
  variants: {
    tone: {
      fail: "bg-fail-muted",
      warning: "bg-warning-muted",
      pass: "bg-pass-muted",
      mutedForeground: "bg-muted",
    },
  },
})

const ROW_CLASS_NAME = "flex-row gap-3 py-3"

export interface IssueStatus {
  readonly label: string
  readonly icon: IconName
  readonly tone: "fail" | "warning" | "pass" | "mutedForeground"
}

interface IssueRowProps {
  readonly status: IssueStatus
  readonly title: string
  /** Follows the status word, such as where the component is. */
  readonly detail?: string
  readonly message?: string
  readonly remedy?: string
  readonly onPress?: () => void
  /** A button under the text. */
  readonly action?: ReactNode
}

export function IssueRow({
  status,
  title,
  detail,
  message,
  remedy,
  onPress,
  action,
}: IssueRowProps): ReactElement {
  const content = (
    <>
      <View className={getTileClassName({ tone: status.tone })}>
        <Icon name={status.icon} tone={status.tone} />
      </View>
      <View className="flex-1 gap-1">
        <View>
          <Text className="font-semibold">{title}</Text>
          <Text variant="secondary">
            <Text variant="secondary" tone={status.tone} className="font-semibold">
              {status.label}
            </Text>
            {detail ? ` · ${detail}` : null}
          </Text>
        </View>
        {message ? <Text>{message}</Text> : null}
        {remedy ? <Text variant="secondary">{remedy}</Text> : null}
      </View>
    </>
  )

  return (
    <View className="border-b border-border">
      {onPress ? (
        <Pressable
          isRow
          ignoresDoubleTap
          accessibilityLabel={[`${status.label}: ${title}`, detail, message]
            .filter(Boolean)
            .join(". ")}
          accessibilityHint={remedy}
          className={ROW_CLASS_NAME}
          onPress={onPress}
        >
          {content}
          <View className="h-10 justify-center">
            <Icon name="chevron-right" tone="mutedForeground" />
          </View>
        </Pressable>
      ) : (
        <View className={ROW_CLASS_NAME}>{content}</View>
      )}
      {action ? <View className="flex-row pb-3 pl-13">{action}</View> : null}
    </View>
  )
}

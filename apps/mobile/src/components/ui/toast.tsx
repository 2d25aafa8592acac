import type { ReactElement } from "react"
import Animated, { FadeIn } from "react-native-reanimated"

import { Button } from "./button"
import { Text } from "./text"

interface ToastProps {
  readonly message: string
  readonly action?: { readonly label: string; readonly onPress: () => void }
}

/** The toast's appearance. Its host positions it and controls how long it stays. */
export function Toast({ message, action }: ToastProps): ReactElement {
  return (
    <Animated.View
      role="alert"
      entering={FadeIn}
      className="min-h-12 w-full max-w-md flex-row items-center self-center rounded-2xl bg-primary shadow-lg"
    >
      <Text variant="label" tone="primaryForeground" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {action && (
        <Button
          size="small"
          label={action.label}
          trailingIcon="chevron-right"
          className="gap-0.5 pr-3 pl-0"
          onPress={action.onPress}
        />
      )}
    </Animated.View>
  )
}

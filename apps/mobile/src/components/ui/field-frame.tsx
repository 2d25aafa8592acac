import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

interface FieldFrameProps extends ViewProps {
  readonly isFocused: boolean
  readonly hasError: boolean
}

export function FieldFrame({
  isFocused,
  hasError,
  className,
  ...viewProps
}: FieldFrameProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center rounded-xl border border-transparent bg-muted",
        isFocused && "border-muted-foreground",
        hasError && "border-fail",
        className,
      )}
      {...viewProps}
    />
  )
}

import type { ReactElement } from "react"

import { LiveRegion } from "./live-region"
import { Text } from "./text"

export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <LiveRegion announcement={message}>
      <Text role="alert" variant="secondary" tone="fail">
        {message}
      </Text>
    </LiveRegion>
  )
}

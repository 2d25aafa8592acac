import type { ReactElement } from "react"

import { Text } from "./text"

export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <Text role="alert" aria-live="polite" variant="secondary" tone="fail">
      {message}
    </Text>
  )
}

import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"

import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { ScrollableEmptyState } from "@/components/ui/scrollable-empty-state"

/** Replaces the navigator after a render error. Resetting mounts a new navigator at Home. */
export function ErrorRecovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Housewright" />}>
      <ScrollableEmptyState
        icon="tool"
        title="This screen stopped working"
        message="Your projects are safe. Every change is saved as you make it."
      >
        <Button label="Back to Home" onPress={resetErrorBoundary} />
      </ScrollableEmptyState>
    </Screen>
  )
}

import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

/** Replaces the navigator after a render error. Resetting mounts a new navigator at Home. */
export function ErrorRecovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Housewright" />}>
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState
          icon="tool"
          title="This screen stopped working"
          message="Your projects are safe. Every change is saved as you make it."
        >
          <Button label="Back to Home" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </Screen>
  )
}

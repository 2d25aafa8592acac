import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { EmptyState, type EmptyStateProps } from "./empty-state"

/** An empty state that fills a screen, and scrolls when enlarged text overflows it. */
export function ScrollableEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState {...props} />
    </ScrollView>
  )
}

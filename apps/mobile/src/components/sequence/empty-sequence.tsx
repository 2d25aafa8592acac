import type { ReactElement, ReactNode } from "react"

import { ScrollableEmptyState } from "@/components/ui/scrollable-empty-state"

export function EmptySequence({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollableEmptyState
      icon="list"
      title="Nothing placed yet."
      message="Everything you place is listed here in the order that it would be built."
    >
      {children}
    </ScrollableEmptyState>
  )
}

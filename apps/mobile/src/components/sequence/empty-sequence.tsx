import type { ReactElement, ReactNode } from "react"
import { ScrollView } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"

export function EmptySequence({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState
        icon="list"
        title="Nothing placed yet."
        message="Everything you place is listed here in the order that it would be built."
      >
        {children}
      </EmptyState>
    </ScrollView>
  )
}

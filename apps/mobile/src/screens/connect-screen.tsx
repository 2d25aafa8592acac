import type { ReactElement } from "react"

import { ConnectSheet } from "@/components/connection/connect-sheet"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"
import type { ScreenProps } from "@/navigation/routes"

export function ConnectScreen({ route }: ScreenProps<"Connect">): ReactElement {
  const { componentId, connectionKind } = route.params
  const component = useDocument().analysis.index.componentsById.get(componentId)
  return component ? (
    <ConnectSheet component={component} connectionKind={connectionKind} />
  ) : (
    <Sheet title="Nothing to connect" subtitle="That component is no longer in the project." />
  )
}

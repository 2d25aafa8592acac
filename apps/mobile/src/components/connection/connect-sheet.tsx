import { type ConnectionKind, getCatalogItem } from "@housewright/domain/catalog"
import { listConnections } from "@housewright/domain/commands"
import type { PlacedComponent } from "@housewright/domain/project"
import { type ReactElement, useState } from "react"
import { FlatList } from "react-native"

import { PillGroup } from "@/components/ui/pill-group"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"

import { CandidateRow } from "./candidate-row"
import { CONNECTION_LABELS } from "./connection-labels"
import { PlaceTargetButton } from "./place-target-button"

interface ConnectSheetProps {
  readonly component: PlacedComponent
  /** Limits the sheet to one connection. Without it, pills switch between all of them. */
  readonly connectionKind?: ConnectionKind
}

export function ConnectSheet({ component, connectionKind }: ConnectSheetProps): ReactElement {
  const document = useDocument()
  const closeRoute = useCloseRoute()
  const [selectedKind, setSelectedKind] = useState(connectionKind)

  const connections = listConnections(document, component)
  const connection =
    connections.find(({ definition }) => definition.kind === selectedKind) ?? connections[0]
  const { name } = getCatalogItem(component.itemId)
  if (!connection) return <Sheet title="Nothing to connect" subtitle={name} />

  const { definition, candidates } = connection
  const hasKindChoice = connectionKind === undefined && connections.length > 1

  return (
    <Sheet
      title={hasKindChoice ? "Connections" : CONNECTION_LABELS[definition.kind].action}
      subtitle={name}
      isScrollable={false}
      footer={
        <PlaceTargetButton component={component} definition={definition} className="flex-1" />
      }
    >
      {hasKindChoice && (
        <PillGroup
          accessibilityLabel="Connection"
          options={connections.map(({ definition: { kind } }) => ({
            value: kind,
            label: CONNECTION_LABELS[kind].name,
          }))}
          value={definition.kind}
          className="px-5 pb-1"
          onChange={setSelectedKind}
        />
      )}
      <FlatList
        tabIndex={0}
        data={candidates}
        keyExtractor={(candidate) => candidate.component.id}
        contentContainerClassName="px-5 pb-3"
        renderItem={({ item: candidate }) => (
          <CandidateRow
            component={component}
            candidate={candidate}
            onConnected={hasKindChoice ? undefined : closeRoute}
          />
        )}
        ListEmptyComponent={
          <Text tone="mutedForeground" className="py-4">
            Nothing in the project can make this connection yet.
          </Text>
        }
      />
    </Sheet>
  )
}

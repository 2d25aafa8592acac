import { type ComponentConnection, listConnections } from "@housewright/domain/commands"
import type { PlacedComponent } from "@housewright/domain/project"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { ListRow } from "@/components/ui/list-row"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"

import { CandidateRow } from "./candidate-row"
import { CONNECTION_LABELS } from "./connection-labels"
import { PlaceTargetButton } from "./place-target-button"

const NEAREST_CANDIDATE_COUNT = 2

interface ConnectionListProps {
  readonly componentId: string
  /** Shows only what is connected, with no buttons. */
  readonly isReadOnly: boolean
}

/** The Connections section of a card. It draws nothing for an item that needs no connection. */
export function ConnectionList({
  componentId,
  isReadOnly,
}: ConnectionListProps): ReactElement | null {
  const document = useDocument()
  const component = document.analysis.index.componentsById.get(componentId)
  const connections = component ? listConnections(document, component) : []
  if (!component || connections.length === 0) return null

  return (
    <Section label="Connections" className="gap-3">
      {connections.map((connection) => (
        <ConnectionGroup
          key={connection.definition.kind}
          component={component}
          connection={connection}
          isReadOnly={isReadOnly}
        />
      ))}
    </Section>
  )
}

interface ConnectionGroupProps {
  readonly component: PlacedComponent
  readonly connection: ComponentConnection
  readonly isReadOnly: boolean
}

function ConnectionGroup({
  component,
  connection,
  isReadOnly,
}: ConnectionGroupProps): ReactElement {
  const navigation = useAppNavigation()
  const { definition, connectedTarget, candidates } = connection
  const { name } = CONNECTION_LABELS[definition.kind]
  const listedCandidates = candidates.filter(
    (candidate, index) =>
      (!isReadOnly && index < NEAREST_CANDIDATE_COUNT) || candidate.component === connectedTarget,
  )

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text className="font-semibold">{name}</Text>
        {!connectedTarget && <Badge tone="warning" label="Not connected" />}
      </View>
      {listedCandidates.map((candidate) => (
        <CandidateRow
          key={candidate.component.id}
          component={component}
          candidate={candidate}
          isReadOnly={isReadOnly}
        />
      ))}
      {!isReadOnly && candidates.length === 0 && (
        <PlaceTargetButton
          component={component}
          definition={definition}
          className="mt-2 max-w-full self-start"
        />
      )}
      {!isReadOnly && candidates.length > listedCandidates.length && (
        <ListRow
          hasChevron
          title={`Show all ${candidates.length}`}
          accessibilityLabel={`${name}: show all ${candidates.length}`}
          tone="mutedForeground"
          className="min-h-11"
          onPress={() =>
            navigation.navigate("Connect", {
              componentId: component.id,
              connectionKind: definition.kind,
            })
          }
        />
      )}
    </View>
  )
}

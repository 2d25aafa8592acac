import { getCatalogItem, getItemNoun } from "@housewright/domain/catalog"
import type { ConnectionCandidate } from "@housewright/domain/commands"
import type { PlacedComponent } from "@housewright/domain/project"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage, formatQuantity } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { IconTile } from "@/components/ui/icon-tile"
import { ListRow } from "@/components/ui/list-row"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"
import { useTextScale } from "@/lib/appearance"

const DISTANCE_STEP_M = 0.1

interface CandidateRowProps {
  readonly component: PlacedComponent
  readonly candidate: ConnectionCandidate
  readonly isReadOnly?: boolean
  readonly onConnected?: () => void
}

/** One possible target of `component`, with the button that connects or disconnects it. */
export function CandidateRow({
  component,
  candidate,
  isReadOnly = false,
  onConnected,
}: CandidateRowProps): ReactElement {
  const { project } = useDocument()
  const runCommand = useRunCommand()
  const textScale = useTextScale()

  const target = candidate.component
  const item = getCatalogItem(target.itemId)
  const isConnected = component.connectedTo.includes(target.id)
  const distanceM = Math.round(candidate.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M
  const distance =
    distanceM > 0 ? `${formatQuantity(distanceM, "length", project.units)} away` : "Touching"
  const location = formatMessage(describeComponent(target, project), project.units)
  const subtitle = `${isConnected ? "Connected" : distance} · ${location}`
  const icon = isConnected ? (
    <IconTile name="link" tone="pass" />
  ) : (
    <DisciplineIcon disciplineId={item.disciplineId} />
  )

  function toggleConnection(): void {
    const outcome = runCommand({
      type: isConnected ? "disconnect" : "connect",
      componentId: component.id,
      targetId: target.id,
    })
    if (!isConnected && outcome.status === "applied") onConnected?.()
  }

  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      // Enlarged text needs the icon's width.
      leading={textScale > 1 ? null : icon}
      trailing={
        !isReadOnly && (
          <Button
            size="small"
            variant="secondary"
            label={isConnected ? "Disconnect" : "Connect"}
            accessibilityLabel={`${isConnected ? "Disconnect from" : "Connect to"} ${getItemNoun(item.id)}`}
            accessibilityHint={subtitle}
            onPress={toggleConnection}
          />
        )
      }
    />
  )
}

import { getCatalogItem, STAGE_LABELS } from "@housewright/domain/catalog"
import type { ReactElement } from "react"

import { Icon } from "@/components/ui/icon"
import { LiveRegion } from "@/components/ui/live-region"
import { Text } from "@/components/ui/text"
import { useCanvasView } from "@/hooks/use-stores"

/** Says why the timeline moved forward by itself. */
export function TimelineNote(): ReactElement | null {
  const itemId = useCanvasView((view) => view.timelineRevealedItemId)
  if (!itemId) return null
  const { name, stage } = getCatalogItem(itemId)
  const note = `Timeline moved to ${STAGE_LABELS[stage]} to show “${name}”`
  return (
    <LiveRegion
      role="status"
      announcement={note}
      className="flex-row items-center gap-2 self-center rounded-2xl border border-border bg-floating px-3 py-1.5"
    >
      <Icon name="clock" size={14} tone="mutedForeground" />
      <Text variant="caption" tone="foreground" className="shrink">
        {note}
      </Text>
    </LiveRegion>
  )
}

import { describeBlockedMove } from "@housewright/domain/card"
import { findBlockedMove } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { BlockedMovePicture } from "@/components/card/blocked-move-picture"
import { Button } from "@/components/ui/button"
import { Dialog } from "@/components/ui/dialog"
import { Text } from "@/components/ui/text"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function BlockedMoveScreen({ route, navigation }: ScreenProps<"BlockedMove">): ReactElement {
  const { itemId, hasUnsavedChanges } = route.params
  const closeRoute = useCloseRoute()
  const showCatalogItem = useCanvasView((view) => view.showCatalogItem)
  // A rollback under the open dialog can remove the cause.
  const move = findBlockedMove(useDocument(), itemId)
  const paragraphs = move ? describeBlockedMove(move) : ["Nothing is in the way now. Try again."]
  const prerequisiteId =
    move?.cause === "prerequisite" ? move.missingPrerequisites[0]?.alternatives[0] : undefined

  return (
    <Dialog
      title="Blocked move"
      picture={<BlockedMovePicture itemId={itemId} prerequisiteId={prerequisiteId} />}
      actions={
        <>
          {prerequisiteId && (
            <Button
              label="Show prerequisite"
              onPress={() => {
                showCatalogItem(prerequisiteId)
                navigation.popTo("Build")
              }}
            />
          )}
          <Button
            variant={prerequisiteId ? "secondary" : "primary"}
            label="OK"
            onPress={closeRoute}
          />
        </>
      }
      onClose={closeRoute}
    >
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} className="text-center">
          {paragraph}
        </Text>
      ))}
      {prerequisiteId && hasUnsavedChanges && (
        <Text variant="secondary" className="text-center">
          Showing the prerequisite discards what you entered on the card.
        </Text>
      )}
    </Dialog>
  )
}

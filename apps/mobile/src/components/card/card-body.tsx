import type { CatalogItem } from "@housewright/domain/catalog"
import { isItemLocked } from "@housewright/domain/commands"
import { type ReactElement } from "react"
import { View } from "react-native"

import { CheckDiagram } from "@/components/check/check-diagram"
import { ConnectionList } from "@/components/connection/connection-list"
import { ItemPicture } from "@/components/scene/item-picture"
import { DeferredMount } from "@/components/ui/deferred-mount"
import { Notice } from "@/components/ui/notice"
import { useDocument } from "@/hooks/use-document"

import { CardFlags } from "./card-flags"
import { CardInputs } from "./card-inputs"
import { CardPosition } from "./card-position"
import { CardText, TextSection } from "./card-text"
import type { CardForm } from "./use-card-form"

interface CardBodyProps {
  readonly item: CatalogItem
  readonly componentId: string | undefined
  readonly form: CardForm
  readonly isReadOnly: boolean
}

export function CardBody({ item, componentId, form, isReadOnly }: CardBodyProps): ReactElement {
  const document = useDocument()
  const { evaluation, unitSystem, hasChanges } = form
  const isPlaced = componentId !== undefined

  const picture = (
    <View className="h-44 rounded-2xl bg-muted p-4">
      <ItemPicture itemId={item.id} className="size-full" />
    </View>
  )

  return (
    <View className="gap-6">
      <View className="gap-3.5">
        {isReadOnly && (
          <Notice
            icon="eye-off"
            message="The timeline hides this component, so it cannot be edited."
          />
        )}
        {!isPlaced && isItemLocked(document, item.id) && (
          <Notice
            icon="lock"
            message={`Locked. It belongs to step ${item.tutorialStep} of the tutorial.`}
          />
        )}
        <TextSection label="What it is" text={item.card.whatItIs} />
        {evaluation ? (
          <CheckDiagram
            evaluation={evaluation}
            derivedInputs={form.derivedInputs}
            unitSystem={unitSystem}
          />
        ) : (
          picture
        )}
        <CardInputs item={item} form={form} isReadOnly={isReadOnly} />
      </View>
      <DeferredMount>
        {isPlaced && <CardFlags componentId={componentId} />}
        {/* A connection can open another sheet in place of the card, which would drop its changes. */}
        {isPlaced && (
          <ConnectionList componentId={componentId} isReadOnly={isReadOnly || hasChanges} />
        )}
        {isPlaced && hasChanges && item.connections.length > 0 && (
          <Notice
            icon="link"
            message="To change a connection, first save your changes with Edit."
          />
        )}
        <CardPosition form={form} componentId={componentId} isReadOnly={isReadOnly} />
        {evaluation && picture}
        <CardText card={item.card} />
      </DeferredMount>
    </View>
  )
}

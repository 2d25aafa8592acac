import { getCatalogItem, getStageIndex } from "@housewright/domain/catalog"
import type { ComponentDraft } from "@housewright/domain/project"
import { type ReactElement, useEffect, useState } from "react"
import { View } from "react-native"

import { CheckWorking } from "@/components/check/check-working"
import { Button } from "@/components/ui/button"
import { FieldError } from "@/components/ui/field-error"
import { Sheet } from "@/components/ui/sheet"
import { useCanvasView, useToast } from "@/hooks/use-stores"

import { CardBody } from "./card-body"
import { CardOverline } from "./card-overline"
import { PlaceButton } from "./place-button"
import { PlacedActions } from "./placed-actions"
import { type CardForm, useCardForm } from "./use-card-form"

interface CardSheetProps {
  /** The placed component, or the default draft of an item that is not placed yet. */
  readonly savedDraft: ComponentDraft
  readonly componentId?: string
}

/** A toast's action opens a sheet in place of the card, which would drop the card's changes. */
function useActionToastDismissal(hasChanges: boolean): void {
  const hasActionToast = useToast(({ toast }) => toast?.action !== undefined)
  const dismissToast = useToast((state) => state.dismissToast)
  useEffect(() => {
    if (hasChanges && hasActionToast) dismissToast()
  }, [hasChanges, hasActionToast, dismissToast])
}

export function CardSheet({ savedDraft, componentId }: CardSheetProps): ReactElement {
  const item = getCatalogItem(savedDraft.itemId)
  const form = useCardForm(savedDraft, componentId)
  useActionToastDismissal(form.hasChanges)
  const [showsWorking, setShowsWorking] = useState(false)
  const isReadOnly = useCanvasView(
    ({ timelineStage }) =>
      componentId !== undefined &&
      timelineStage !== null &&
      getStageIndex(item.stage) > getStageIndex(timelineStage),
  )

  // A draft has no stored result for the Check Result route, so the card shows the working itself.
  if (showsWorking && form.evaluation) {
    return (
      <Sheet
        key="working"
        isTall
        title="Check result"
        subtitle={`${item.name} · not placed yet`}
        hasUnsavedChanges={form.hasChanges}
        footer={
          <>
            <Button
              variant="secondary"
              label="Adjust inputs"
              className="grow"
              onPress={() => setShowsWorking(false)}
            />
            <PlaceButton form={form} />
          </>
        }
      >
        <CheckWorking
          evaluation={form.evaluation}
          draft={form.draft}
          derivedInputs={form.derivedInputs}
          onApplyHint={form.changeDraft}
        />
      </Sheet>
    )
  }

  return (
    <Sheet
      key="card"
      isTall
      title={item.name}
      hasUnsavedChanges={form.hasChanges}
      overline={
        <CardOverline
          item={item}
          evaluation={form.hasChanges && !form.error ? form.evaluation : null}
        />
      }
      footer={
        <View className="flex-1 gap-2">
          {form.error !== null && <FieldError message={form.error} />}
          <View className="flex-row flex-wrap gap-2">
            <CardActions
              componentId={componentId}
              form={form}
              isReadOnly={isReadOnly}
              onShowWorking={() => setShowsWorking(true)}
            />
          </View>
        </View>
      }
    >
      <CardBody item={item} componentId={componentId} form={form} isReadOnly={isReadOnly} />
    </Sheet>
  )
}

interface CardActionsProps {
  readonly componentId: string | undefined
  readonly form: CardForm
  readonly isReadOnly: boolean
  readonly onShowWorking: () => void
}

function CardActions({
  componentId,
  form,
  isReadOnly,
  onShowWorking,
}: CardActionsProps): ReactElement {
  const revealItem = useCanvasView((view) => view.revealItem)
  if (isReadOnly) {
    return (
      <Button
        variant="secondary"
        icon="eye"
        label="Show it to edit"
        className="grow"
        onPress={() => revealItem(form.draft.itemId)}
      />
    )
  }
  if (componentId !== undefined) return <PlacedActions componentId={componentId} form={form} />
  return (
    <>
      {form.evaluation && (
        <Button
          variant="secondary"
          label="Run check"
          className="grow"
          disabled={form.error !== null}
          onPress={onShowWorking}
        />
      )}
      <PlaceButton form={form} />
    </>
  )
}

import { hasExtent } from "@housewright/domain/editing"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"

import { FieldList } from "./field-list"
import type { CardForm } from "./use-card-form"

interface CardPositionProps {
  readonly form: CardForm
  readonly componentId: string | undefined
  readonly isReadOnly: boolean
}

/** Selects the component without a touch on the canvas, which leads to Trace and Duplicate. */
function ShowInHouseButton({ componentId }: { readonly componentId: string }): ReactElement {
  const navigation = useAppNavigation()
  const component = useDocument().analysis.index.componentsById.get(componentId)
  const focusComponent = useCanvasView((view) => view.focusComponent)
  return (
    <Button
      size="small"
      variant="secondary"
      icon="crosshair"
      label="Show in the house"
      className="max-w-full self-start"
      onPress={() => {
        if (component) focusComponent(component)
        navigation.popTo("Build")
      }}
    />
  )
}

export function CardPosition({ form, componentId, isReadOnly }: CardPositionProps): ReactElement {
  const isPlaced = componentId !== undefined
  const { draft, fields, unitSystem, hasPosition } = form
  const listProps = { unitSystem, isReadOnly, onValidityChange: form.setFieldValidity }
  return (
    <Section label={hasExtent(draft) ? "Size and position" : "Position"} className="gap-3">
      <FieldList fields={fields.layout} onChange={form.changeDraft} {...listProps} />
      <FieldList fields={fields.coordinates} onChange={form.changePosition} {...listProps} />
      {isPlaced && !form.hasChanges && <ShowInHouseButton componentId={componentId} />}
      {!isPlaced && (
        <Text variant="secondary">
          {hasPosition
            ? "Place puts it at this position."
            : "Type a position to place it there, or leave these as they are and choose on the plan."}
        </Text>
      )}
      {!isPlaced && hasPosition && (
        <Button
          size="small"
          variant="secondary"
          icon="crosshair"
          label="Choose on the plan instead"
          className="max-w-full self-start"
          onPress={form.clearPosition}
        />
      )}
    </Section>
  )
}

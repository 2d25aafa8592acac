import type { CatalogItem } from "@housewright/domain/catalog"
import { formatPercentUsed } from "@housewright/domain/checks"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { LiveRegion } from "@/components/ui/live-region"
import { Notice } from "@/components/ui/notice"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

import { FieldList } from "./field-list"
import { LayerEditor } from "./layer-editor"
import { UnitToggle } from "./unit-toggle"
import type { CardForm } from "./use-card-form"

interface CardInputsProps {
  readonly item: CatalogItem
  readonly form: CardForm
  readonly isReadOnly: boolean
}

export function CardInputs({ item, form, isReadOnly }: CardInputsProps): ReactElement {
  const { fields, evaluation, unitSystem } = form
  const { layers } = form.hostDraft ?? form.draft
  const hasError = form.error !== null
  const listProps = {
    unitSystem,
    isReadOnly,
    onChange: form.changeDraft,
    onValidityChange: form.setFieldValidity,
  }

  return (
    <View className="gap-3">
      <SectionLabel
        label="Inputs"
        className="-mb-1.5 flex-wrap gap-y-1"
        trailing={
          evaluation && (
            <LiveRegion announcement={`Check: ${evaluation.outcome}`} className="max-w-full">
              {/* The verdict is of the last valid values. It keeps its space, so that no field moves. */}
              <View aria-hidden={hasError} className={hasError ? "opacity-0" : undefined}>
                <OutcomeBadge
                  outcome={evaluation.outcome}
                  detail={`${formatPercentUsed(evaluation)} of limit`}
                />
              </View>
            </LiveRegion>
          )
        }
      />
      {(fields.design.length > 0 || layers) && (
        <InputGroup title="Your design">
          <FieldList fields={fields.design} {...listProps} />
          {item.assembly && layers && (
            <LayerEditor
              assembly={item.assembly}
              layers={layers}
              unitSystem={unitSystem}
              isReadOnly={isReadOnly}
              onChange={form.changeLayers}
            />
          )}
        </InputGroup>
      )}
      {fields.given.length > 0 && (
        <InputGroup title="Given">
          <FieldList fields={fields.given} {...listProps} />
        </InputGroup>
      )}
      <Text>{item.card.inputs}</Text>
      {item.assembly && !layers && (
        <Notice
          icon="layers"
          message={`Place it in a ${item.assembly} assembly to edit that assembly’s layers here.`}
        />
      )}
      <UnitToggle unitSystem={unitSystem} />
    </View>
  )
}

function InputGroup({
  title,
  children,
}: {
  readonly title: string
  readonly children: ReactNode
}): ReactElement {
  return (
    <View className="gap-3 py-0.5">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="secondary" tone="foreground" className="font-semibold">
          {title}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {children}
    </View>
  )
}

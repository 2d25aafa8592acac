import {
  addLayer,
  MAX_LAYER_COUNT,
  moveLayer,
  removeLayer,
  replaceLayer,
} from "@housewright/domain/card"
import type { AssemblyKind, AssemblyLayer } from "@housewright/domain/reference"
import type { UnitSystem } from "@housewright/domain/units"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

import { LayerRow } from "./layer-row"

interface LayerEditorProps {
  readonly assembly: AssemblyKind
  readonly layers: readonly AssemblyLayer[]
  readonly unitSystem: UnitSystem
  readonly isReadOnly: boolean
  readonly onChange: (layers: readonly AssemblyLayer[]) => void
}

export function LayerEditor({
  assembly,
  layers,
  unitSystem,
  isReadOnly,
  onChange,
}: LayerEditorProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null)

  function handleAdd(): void {
    const added = addLayer(layers, assembly)
    onChange(added.layers)
    setExpandedIndex(added.index)
  }

  function handleMove(index: number, targetIndex: number): void {
    onChange(moveLayer(layers, index, targetIndex))
    setExpandedIndex(targetIndex)
  }

  function handleRemove(index: number): void {
    onChange(removeLayer(layers, index))
    setExpandedIndex(null)
  }

  return (
    <View>
      <Text variant="caption">{`Layers of the ${assembly} assembly, from inside to outside`}</Text>
      {layers.map((layer, index) => (
        <LayerRow
          key={index}
          layer={layer}
          index={index}
          assembly={assembly}
          unitSystem={unitSystem}
          isExpanded={index === expandedIndex}
          onToggle={
            isReadOnly ? undefined : () => setExpandedIndex(index === expandedIndex ? null : index)
          }
          onChange={(changedLayer) => onChange(replaceLayer(layers, index, changedLayer))}
        >
          <IconButton
            variant="muted"
            icon="arrow-up"
            accessibilityLabel="Move layer inward"
            disabled={index === 0}
            onPress={() => handleMove(index, index - 1)}
          />
          <IconButton
            variant="muted"
            icon="arrow-down"
            accessibilityLabel="Move layer outward"
            disabled={index === layers.length - 1}
            onPress={() => handleMove(index, index + 1)}
          />
          <Button
            size="small"
            variant="destructive"
            label="Remove layer"
            className="ml-auto"
            disabled={layers.length === 1}
            onPress={() => handleRemove(index)}
          />
        </LayerRow>
      ))}
      {!isReadOnly && layers.length < MAX_LAYER_COUNT && (
        <Button
          size="small"
          variant="secondary"
          icon="plus"
          label="Add layer"
          className="mt-3 self-start"
          onPress={handleAdd}
        />
      )}
    </View>
  )
}

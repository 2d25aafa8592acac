import {
  listAssemblyMaterials,
  listLayerThicknesses,
  withLayerMaterial,
} from "@housewright/domain/card"
import {
  type AssemblyKind,
  type AssemblyLayer,
  getLayerMaterial,
  getLayerRsi,
} from "@housewright/domain/reference"
import { formatQuantity, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Picker } from "@/components/ui/picker"

interface LayerRowProps {
  readonly layer: AssemblyLayer
  readonly index: number
  readonly assembly: AssemblyKind
  readonly unitSystem: UnitSystem
  readonly isExpanded: boolean
  /** Absent on a read-only card. */
  readonly onToggle?: () => void
  readonly onChange: (layer: AssemblyLayer) => void
  /** The buttons under the pickers of an expanded layer. */
  readonly children: ReactNode
}

export function LayerRow({
  layer,
  index,
  assembly,
  unitSystem,
  isExpanded,
  onToggle,
  onChange,
  children,
}: LayerRowProps): ReactElement {
  const { name, isContinuous } = getLayerMaterial(layer.materialId)
  const details = [
    formatQuantity(layer.thicknessM, "thickness", unitSystem),
    formatQuantity(getLayerRsi(layer), "thermalResistance", unitSystem),
    ...(isContinuous ? ["continuous"] : []),
  ].join(" · ")

  return (
    <View className="border-b border-border">
      <ListRow
        title={name}
        subtitle={details}
        accessibilityLabel={`Layer ${index + 1}: ${name}`}
        accessibilityHint={details}
        aria-expanded={isExpanded}
        hasDivider={false}
        trailing={
          onToggle && (
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="mutedForeground" />
          )
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <View className="gap-3 pb-3">
          <Picker
            label="Thickness"
            options={listLayerThicknesses(layer).map((value) => ({
              value,
              label: formatQuantity(value, "thickness", unitSystem),
            }))}
            value={layer.thicknessM}
            onChange={(thicknessM) => onChange({ ...layer, thicknessM })}
          />
          <Picker
            label="Material"
            options={listAssemblyMaterials(assembly).map((material) => ({
              value: material.id,
              label: material.name,
              group: material.isInsulation ? "Insulation" : "Other",
            }))}
            value={layer.materialId}
            onChange={(materialId) => onChange(withLayerMaterial(layer, materialId))}
          />
          <View className="flex-row flex-wrap gap-2">{children}</View>
        </View>
      )}
    </View>
  )
}

import { FOOTPRINT_RANGE_M, STOREY_RANGE } from "@housewright/domain/commands"
import { climateZones, getClimateZone } from "@housewright/domain/reference"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Picker } from "@/components/ui/picker"
import { QuantityField } from "@/components/ui/quantity-field"
import { SegmentedField } from "@/components/ui/segmented-field"
import { Text } from "@/components/ui/text"

import { ProjectNameField } from "./project-name-field"
import { UNIT_SYSTEM_OPTIONS } from "./unit-system-options"
import type { ProjectForm } from "./use-project-form"

const FOOTPRINT_STEP_M = 0.5

const FOOTPRINT_FIELDS = [
  { name: "widthM", label: "Width" },
  { name: "depthM", label: "Depth" },
] as const

const STOREY_OPTIONS = Array.from({ length: STOREY_RANGE.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  accessibilityLabel: index === 0 ? "1 storey" : `${index + 1} storeys`,
}))

const CLIMATE_ZONE_OPTIONS = climateZones.map(({ zone, name }) => ({
  value: zone,
  label: `${zone} · ${name}`,
  accessibilityLabel: `Zone ${zone}, ${name}`,
}))

interface ProjectFieldsProps {
  readonly form: ProjectForm
  readonly isSizeLocked?: boolean
  readonly isClimateZoneLocked?: boolean
}

export function ProjectFields({
  form: { values, updateValues, setFieldValidity },
  isSizeLocked = false,
  isClimateZoneLocked = false,
}: ProjectFieldsProps): ReactElement {
  const zoneExample = `Zone ${values.climateZone} has weather like ${getClimateZone(values.climateZone).city}.`
  return (
    <View className="gap-4">
      <ProjectNameField value={values.name} onChangeText={(name) => updateValues({ name })} />
      <SegmentedField
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        value={values.units}
        onChange={(units) => updateValues({ units })}
      />
      {FOOTPRINT_FIELDS.map(({ name, label }) => (
        <QuantityField
          key={name}
          label={label}
          kind="length"
          unitSystem={values.units}
          value={values[name]}
          step={FOOTPRINT_STEP_M}
          disabled={isSizeLocked}
          onChange={(sideM) => updateValues({ [name]: sideM })}
          onValidityChange={(isValid) => setFieldValidity(name, isValid)}
          {...FOOTPRINT_RANGE_M}
        />
      ))}
      <SegmentedField
        label="Storeys"
        options={STOREY_OPTIONS}
        value={values.storeys}
        disabled={isSizeLocked}
        onChange={(storeys) => updateValues({ storeys })}
      />
      {isSizeLocked && (
        <Text variant="secondary">
          The footprint and storeys are fixed, because building has started on this lot.
        </Text>
      )}
      <Picker
        label="Climate zone"
        hint={isClimateZoneLocked ? `${zoneExample} It is fixed in this challenge.` : zoneExample}
        options={CLIMATE_ZONE_OPTIONS}
        value={values.climateZone}
        disabled={isClimateZoneLocked}
        onChange={(climateZone) => updateValues({ climateZone })}
      />
    </View>
  )
}

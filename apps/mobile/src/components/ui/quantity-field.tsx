import {
  formatInputText,
  formatRange,
  getUnitSymbol,
  parseQuantity,
  type QuantityKind,
  stepQuantity,
  type UnitSystem,
} from "@housewright/domain/units"
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react"
import { View } from "react-native"

import { useTotalTextScale } from "@/lib/appearance"
import { mergeClassNames } from "@/lib/merge-class-names"

import { FieldError } from "./field-error"
import { FieldFrame } from "./field-frame"
import { FieldLabel } from "./field-label"
import { IconButton } from "./icon-button"
import { TextInput } from "./text-input"

const INPUT_WIDTHS_PT: Readonly<Record<UnitSystem, number>> = { metric: 88, imperial: 104 }
const MIN_LABEL_WIDTH_PT = 96
/** The label takes a shared row's spare width, so the field grows only on a row of its own. */
const LABEL_FLEX_GROW = 1000
/** The fraction of `step` by which the owner may round a typed value without replacing its text. */
const ROUNDING_TOLERANCE = 0.01

interface QuantityFieldProps {
  readonly label: string
  /** `value`, `min`, `max` and `step` are in the stored unit of `kind`. */
  readonly value: number
  readonly min: number
  readonly max: number
  readonly step: number
  readonly kind: QuantityKind
  readonly unitSystem: UnitSystem
  /** Called for each step and each keystroke that gives a valid value, and never otherwise. */
  readonly onChange: (value: number) => void
  /** Called with `false` when the text becomes invalid, and with `true` when that ends. */
  readonly onValidityChange?: (isValid: boolean) => void
  /** Defaults to the allowed range. */
  readonly hint?: ReactNode
  readonly disabled?: boolean
}

/** Typed text, which is shown for as long as the field keeps this `value` and `unitSystem`. */
interface TypedEntry {
  readonly text: string
  readonly error: string | null
  readonly value: number
  readonly unitSystem: UnitSystem
}

function formatFieldText(value: number, kind: QuantityKind, unitSystem: UnitSystem): string {
  const text = formatInputText(value, kind, unitSystem)
  const hasUnitMarks = kind === "length" && unitSystem === "imperial"
  return hasUnitMarks ? text : `${text} ${getUnitSymbol(kind, unitSystem)}`.trim()
}

export function QuantityField({
  label,
  value,
  min,
  max,
  step,
  kind,
  unitSystem,
  onChange,
  onValidityChange,
  hint,
  disabled = false,
}: QuantityFieldProps): ReactElement {
  const textScale = useTotalTextScale()
  const [isFocused, setIsFocused] = useState(false)
  const [entry, setEntry] = useState<TypedEntry | null>(null)
  const isEntryStale =
    entry !== null &&
    (entry.unitSystem !== unitSystem || Math.abs(entry.value - value) > step * ROUNDING_TOLERANCE)
  if (isEntryStale) setEntry(null)

  const error = entry?.error ?? null
  const hasError = error !== null
  const reportValidity = useEffectEvent((isValid: boolean) => onValidityChange?.(isValid))
  useEffect(() => {
    if (!hasError) return undefined
    reportValidity(false)
    return () => reportValidity(true)
  }, [hasError])

  function handleChangeText(text: string): void {
    const parsed = parseQuantity(text, kind, unitSystem, { min, max })
    if (parsed.isValid) {
      setEntry({ text, error: null, value: parsed.value, unitSystem })
      onChange(parsed.value)
    } else {
      setEntry({ text, error: parsed.reason, value, unitSystem })
    }
  }

  function handleStep(direction: 1 | -1): void {
    setEntry(null)
    onChange(stepQuantity(value, direction, { unit: kind, min, max, step }, unitSystem))
  }

  function handleBlur(): void {
    setIsFocused(false)
    if (!hasError) setEntry(null)
  }

  // The decimal pad has no minus sign, fraction bar, or foot and inch marks.
  const isImperialDistance =
    unitSystem === "imperial" && (kind === "length" || kind === "thickness")
  const needsPunctuation = min < 0 || isImperialDistance

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View style={{ flexBasis: MIN_LABEL_WIDTH_PT * textScale, flexGrow: LABEL_FLEX_GROW }}>
          <FieldLabel label={label} hint={hint ?? formatRange({ min, max }, kind, unitSystem)} />
        </View>
        <FieldFrame
          isFocused={isFocused}
          hasError={hasError}
          className="max-w-full grow justify-between"
        >
          <IconButton
            icon="minus"
            accessibilityLabel={`Decrease ${label}`}
            disabled={disabled || (value <= min && !hasError)}
            onPress={() => handleStep(-1)}
          />
          <View
            className="shrink flex-row"
            style={{ width: INPUT_WIDTHS_PT[unitSystem] * textScale }}
          >
            <TextInput
              selectTextOnFocus
              aria-label={label}
              autoCapitalize="none"
              editable={!disabled}
              keyboardType={needsPunctuation ? "numbers-and-punctuation" : "decimal-pad"}
              value={entry?.text ?? formatFieldText(value, kind, unitSystem)}
              className={mergeClassNames(
                "text-center font-semibold tabular-nums",
                disabled && "text-muted-foreground",
              )}
              onChangeText={handleChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
            />
          </View>
          <IconButton
            icon="plus"
            accessibilityLabel={`Increase ${label}`}
            disabled={disabled || (value >= max && !hasError)}
            onPress={() => handleStep(1)}
          />
        </FieldFrame>
      </View>
      {hasError && <FieldError message={error} />}
    </View>
  )
}

import { useState } from "react"

interface FormValidity {
  readonly isFormValid: boolean
  readonly setFieldValidity: (fieldName: string, isValid: boolean) => void
}

/** Combines the `onValidityChange` reports of a form's fields. */
export function useFormValidity(): FormValidity {
  const [validityByFieldName, setValidityByFieldName] = useState<Record<string, boolean>>({})
  return {
    isFormValid: Object.values(validityByFieldName).every(Boolean),
    setFieldValidity: (fieldName, isValid) =>
      setValidityByFieldName((previous) => ({ ...previous, [fieldName]: isValid })),
  }
}

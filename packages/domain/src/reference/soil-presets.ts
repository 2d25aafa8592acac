import { KPA_PER_PSF } from "../units"

/** Presumptive bearing pressures in kPa, from IRC Table R401.4.1. */
export const soilPresets: readonly { readonly label: string; readonly value: number }[] = [
  { label: "Clay or silt", value: 1500 * KPA_PER_PSF },
  { label: "Sand", value: 2000 * KPA_PER_PSF },
  { label: "Gravel", value: 3000 * KPA_PER_PSF },
  { label: "Soft rock", value: 4000 * KPA_PER_PSF },
]

export const MM_PER_M = 1000
export const M_PER_IN = 0.0254
export const M_PER_FT = 0.3048
export const IN_PER_FT = 12
export const M2_PER_FT2 = M_PER_FT ** 2
export const KN_PER_LB = 0.0044482216152605
export const KPA_PER_PSF = KN_PER_LB / M2_PER_FT2
export const KPA_PER_MPA = 1000
export const MPA_PER_PSI = KN_PER_LB / M_PER_IN ** 2 / KPA_PER_MPA
export const M_PER_S_PER_FPM = M_PER_FT / 60
export const M3_PER_S_PER_CFM = M_PER_FT ** 3 / 60
export const R_PER_RSI = 5.678263

const RELIABLE_DIGIT_COUNT = 13

/** Removes binary floating-point error, so that 0.1 + 0.2 is stored as 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT))
}

export function convertInchesToM(lengthIn: number): number {
  return removeFloatError(lengthIn * M_PER_IN)
}

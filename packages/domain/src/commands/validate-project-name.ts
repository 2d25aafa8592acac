const MAX_NAME_LENGTH = 60

/** One character as a reader counts it: a flag, or a code point with its modifiers and joins. */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200D.|[\u0300-\u036F]|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]){0,10}/gu

export type NameValidation =
  | { readonly isValid: true; readonly value: string }
  | { readonly isValid: false; readonly reason: string }

export function validateProjectName(text: string): NameValidation {
  const value = text.replace(/\s+/g, " ").trim()
  const characterCount = value.match(GRAPHEME_PATTERN)?.length ?? 0
  if (characterCount === 0) return { isValid: false, reason: "Enter a name for the project." }
  if (characterCount > MAX_NAME_LENGTH) {
    return {
      isValid: false,
      reason: `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${characterCount}.`,
    }
  }
  return { isValid: true, value }
}

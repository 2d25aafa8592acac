/** Inserts a zero-width space, so that a long name such as "Voltage/Communications" can wrap. */
export function allowBreakAfterSlash(text: string): string {
  return text.replace("/", "/\u200B")
}

import type { ZodType } from "zod"

/** Returns null for a value that is missing, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  if (text === null) return null
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

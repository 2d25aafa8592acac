import type { Message } from "../../units"
import type { DescribedInput } from "./types"

export function describeInput(name: string, label: string, ...value: Message): DescribedInput {
  return { name, label, value }
}

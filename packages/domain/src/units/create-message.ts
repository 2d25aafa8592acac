import type { Message } from "./types"

/** Template tag that builds a message: createMessage`Use ${quantity} or more.` */
export function createMessage(
  texts: TemplateStringsArray,
  ...parts: readonly (Message | Message[number])[]
): Message {
  return texts
    .flatMap((text, index) => [text, parts[index] ?? ""].flat())
    .filter((part) => part !== "")
}

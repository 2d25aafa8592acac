import type { Message } from "./types"

/** Template tag that builds a message: createMessage`Use ${quantity} or more.` */
export function createMessage(
  texts: TemplateStringsArray,
  ...parts: readonly (Message | Message[number])[]
): Message {
  const message: Message[number][] = []
  texts.forEach((text, index) => {
    const part = parts[index] ?? ""
    message.push(text, ...(Array.isArray(part) ? part : [part]))
  })
  return message.filter((part) => part !== "")
}

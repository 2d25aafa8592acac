import { escapeText } from "../../scene"

/** HTML that is safe to insert as it is. A plain string never is. */
export interface Markup {
  readonly source: string
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[]

function serializeContent(content: Content): string {
  if (content === false || content === null || content === undefined) return ""
  if (typeof content !== "object") return escapeText(String(content))
  return "source" in content ? content.source : content.map(serializeContent).join("")
}

/** Template tag that escapes every interpolated value except other markup. */
export function createMarkup(texts: TemplateStringsArray, ...values: readonly Content[]): Markup {
  return { source: texts.map((text, index) => text + serializeContent(values[index])).join("") }
}

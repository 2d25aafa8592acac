/// <reference lib="dom" />
import type { FileExchange } from "@/services/file-exchange"

function downloadText(fileName: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = fileName
  link.click()
  return Promise.resolve()
}

/** A browser has no share sheet or PDF printer, so files download and a report stays HTML. */
export const browserFileExchange: FileExchange = {
  shareText: ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  sharePdf: ({ fileName, html }) => downloadText(`${fileName}.html`, "text/html", html),
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input")
      input.type = "file"
      input.addEventListener("cancel", () => resolve(null))
      input.addEventListener("change", () => {
        const file = input.files?.[0]
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null)
      })
      input.click()
    }),
}

import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"

const UTI_BY_MIME_TYPE = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
  "application/pdf": "com.adobe.pdf",
} as const

type MimeType = keyof typeof UTI_BY_MIME_TYPE

const PDF_OPTIONS = {
  // iOS takes page margins from this option. Android takes them from the `@page` rule.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Without it, Android scales the text by the system font size.
  textZoom: 100,
}

interface TextFile {
  readonly fileName: string
  readonly mimeType: Exclude<MimeType, "application/pdf">
  readonly text: string
}

interface PdfSource {
  readonly fileName: string
  readonly html: string
}

export interface PickedFile {
  /** Known before the content is read, so that an oversized file is refused without loading it. */
  readonly sizeBytes: number
  readonly readText: () => Promise<string>
}

export interface FileExchange {
  readonly shareText: (file: TextFile) => Promise<void>
  readonly sharePdf: (source: PdfSource) => Promise<void>
  /** Resolves to null when the picker is cancelled. */
  readonly pickFile: () => Promise<PickedFile | null>
}

function shareFile(file: File, mimeType: MimeType): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] })
}

export const deviceFileExchange: FileExchange = {
  shareText: async ({ fileName, mimeType, text }) => {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(text)
    await shareFile(file, mimeType)
  },
  sharePdf: async ({ fileName, html }) => {
    const { uri } = await printToFileAsync({ html, ...PDF_OPTIONS })
    const file = new File(Paths.cache, fileName)
    await new File(uri).move(file, { overwrite: true })
    await shareFile(file, "application/pdf")
  },
  pickFile: async () => {
    // No type filter: mail and messaging apps often save JSON as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0]
    if (!asset) return null
    const file = new File(asset.uri)
    return { sizeBytes: file.size, readText: () => file.text() }
  },
}

import type { ProjectDocument } from "@housewright/domain/commands"
import { createFileName, exportProjectFile } from "@housewright/domain/persistence"
import { renderQuantitiesCsv, renderReportHtml } from "@housewright/domain/report"

import type { IconName } from "@/components/ui/icon"
import type { Services } from "@/services/services"

export interface ShareFormat {
  readonly title: string
  readonly description: string
  readonly icon: IconName
  readonly shareDocument: (document: ProjectDocument, services: Services) => Promise<void>
}

export const SHARE_FORMATS: readonly ShareFormat[] = [
  {
    title: "PDF report",
    description: "Plans, checks with their working, issues and quantities, ready to hand in",
    icon: "file-text",
    shareDocument: (document, { fileExchange, getTimestamp }) =>
      fileExchange.sharePdf({
        fileName: createFileName(document.project.name, "pdf"),
        html: renderReportHtml(document, getTimestamp()),
      }),
  },
  {
    title: "Quantities CSV",
    description: "Materials by discipline, for a spreadsheet",
    icon: "grid",
    shareDocument: (document, { fileExchange }) =>
      fileExchange.shareText({
        fileName: createFileName(document.project.name, "csv"),
        mimeType: "text/csv",
        text: renderQuantitiesCsv(document),
      }),
  },
  {
    title: "Project file",
    description: "A copy to keep, or to import into Housewright on another device",
    icon: "package",
    shareDocument: (document, { fileExchange }) =>
      fileExchange.shareText({ ...exportProjectFile(document), mimeType: "application/json" }),
  },
]

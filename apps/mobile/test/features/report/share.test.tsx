import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { flushUpdates, getButton, pressButton } from "../../support/control-actions"
import { createPickedFile } from "../../support/create-fake-services"
import { readStoredDocument, renderHome } from "../../support/render-app"
import { createFootingDocument } from "../../support/test-documents"

async function renderShareSheet(document = createFootingDocument()) {
  const services = await renderHome(document)
  await pressButton(`Actions for ${document.project.name}`)
  await pressButton("Share")
  return services
}

/** Presses a format's row and returns the file that `share` received. */
async function shareFile(title, share) {
  share.mockClear()
  await pressButton(title)
  await waitFor(() => expect(share).toHaveBeenCalled())
  await flushUpdates()
  return share.mock.calls[0][0]
}

test("the report is shared as a PDF under a safe file name", async () => {
  const { fileExchange } = await renderShareSheet(createFootingDocument({ name: "<b>x" }))
  expect(await shareFile("PDF report", fileExchange.sharePdf)).toEqual({
    fileName: "b x.pdf",
    html: expect.stringContaining("Footing bearing capacity"),
  })
})

test("the quantities are shared as CSV", async () => {
  const { fileExchange } = await renderShareSheet(createFootingDocument({ name: "=1+1" }))
  expect(await shareFile("Quantities CSV", fileExchange.shareText)).toEqual({
    fileName: "=1+1.csv",
    mimeType: "text/csv",
    text: expect.stringContaining(
      `"'=1+1",Structural,Strip footing,"0.30 m wide, 0.25 m deep",0.3,m3`,
    ),
  })
})

test("a shared project file imports as a new project with the same house", async () => {
  const document = createFootingDocument()
  const services = await renderShareSheet(document)
  const { text } = await shareFile("Project file", services.fileExchange.shareText)
  await pressButton("Close")
  services.fileExchange.pickFile.mockResolvedValue(createPickedFile(text))
  await pressButton("Import project")

  const importedDocument = await readStoredDocument(services)
  expect(importedDocument.project.id).not.toBe(document.project.id)
  expect(importedDocument.components).toEqual(document.components)
  expect(importedDocument.analysis.results).toEqual(document.analysis.results)
})

test("the sheet is busy and stays open until the system share sheet closes", async () => {
  const { fileExchange } = await renderShareSheet()
  let closeSystemSheet
  fileExchange.sharePdf.mockReturnValue(new Promise((resolve) => (closeSystemSheet = resolve)))
  await shareFile("PDF report", fileExchange.sharePdf)
  expect(getButton("PDF report")).toBeBusy()
  expect(getButton("Project file")).toBeDisabled()
  fireEvent(getButton("PDF report"), "accessibilityEscape")
  await flushUpdates()
  expect(getButton("Close")).toBeDisabled()

  await act(async () => closeSystemSheet())
  expect(getButton("Close")).toBeEnabled()
})

test("two quick taps share one file", async () => {
  const { fileExchange } = await renderShareSheet()
  const row = getButton("Project file")
  fireEvent.press(row)
  fireEvent.press(row)
  await waitFor(() => expect(row).not.toBeBusy())
  expect(fileExchange.shareText).toHaveBeenCalledTimes(1)
})

test("a failure is shown and the next attempt clears it", async () => {
  const { fileExchange } = await renderShareSheet()
  fileExchange.sharePdf.mockRejectedValueOnce(new Error("ENOSPC"))
  await shareFile("PDF report", fileExchange.sharePdf)
  expect(screen.getByRole("alert")).toHaveTextContent(/PDF report could not be shared/)
  await shareFile("PDF report", fileExchange.sharePdf)
  expect(screen.queryByRole("alert")).toBeNull()
})

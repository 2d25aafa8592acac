import { MAX_COMPONENT_COUNT } from "@housewright/domain/commands"
import { exportProjectFile } from "@housewright/domain/persistence"
import { screen } from "@testing-library/react-native"

import { pressButton } from "../../support/control-actions"
import { createPickedFile } from "../../support/create-fake-services"
import {
  readStoredComponents,
  readStoredDocument,
  renderApp,
  renderHome,
} from "../../support/render-app"
import { createFootingDocument } from "../../support/test-documents"

const document = createFootingDocument()
const fileText = exportProjectFile(document).text
const file = JSON.parse(fileText)
const [footing] = file.components

function rewriteFile(fields) {
  return JSON.stringify({ ...file, ...fields })
}

async function importText({ fileExchange }, text) {
  fileExchange.pickFile.mockResolvedValue(createPickedFile(text))
  await pressButton("Import project")
}

test("a duplicate is a separate project with the same house", async () => {
  const services = await renderHome(document)
  await pressButton("Actions for Test")
  await pressButton("Duplicate")
  const copy = await readStoredDocument(services)
  expect(copy.project.id).not.toBe(document.project.id)
  expect(copy.components).toEqual(document.components)
})

test("a file that an editor saved again imports with its checks run", async () => {
  const services = await renderApp()
  const reorderedFile = Object.fromEntries(Object.entries(file).reverse())
  await importText(
    services,
    `\uFEFF${JSON.stringify(reorderedFile, null, "\t").replace(/\n/g, "\r\n")}`,
  )
  expect(screen.getByText("1 FAIL")).toBeOnTheScreen()
  expect(await readStoredComponents(services)).toEqual(document.components)
})

test.each([
  ["is cut off", /cut off/, fileText.slice(0, -30)],
  ["is empty", /is empty/, ""],
  ["is newer", /newer version/, rewriteFile({ schemaVersion: 999 })],
  [
    "has an unknown item",
    /not in the catalog: “moat”/,
    rewriteFile({ components: [{ ...footing, itemId: "moat" }] }),
  ],
  [
    "has a value out of range",
    /Soil pressure/i,
    rewriteFile({
      components: [{ ...footing, inputs: { widthM: 0.3, allowablePressureKpa: 9000 } }],
    }),
  ],
  [
    "has too many components",
    /a project holds up to/,
    rewriteFile({ components: Array(MAX_COMPONENT_COUNT + 1).fill(footing) }),
  ],
])(
  "a file that %s is refused with its cause and nothing is stored",
  async (_description, expected, text) => {
    const services = await renderApp()
    const expectedValuesByKey = new Map(services.storage.valuesByKey)
    await importText(services, text)
    expect(screen.getByText(expected)).toBeOnTheScreen()
    expect(services.storage.valuesByKey).toEqual(expectedValuesByKey)
  },
)

test("cancelling the picker changes nothing", async () => {
  const { fileExchange } = await renderApp()
  await pressButton("Import project")
  expect(fileExchange.pickFile).toHaveBeenCalledTimes(1)
  expect(screen.queryByText("Could not import this file")).toBeNull()
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
})

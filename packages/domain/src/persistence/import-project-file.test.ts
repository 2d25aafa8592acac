import { createTestContext } from "../../test/create-test-context"
import projectFileV1 from "../../test/fixtures/project-file-v1.json"
import { exportProjectFile } from "./export-project-file"
import { importProjectFile, MAX_FILE_BYTES } from "./import-project-file"

const FILE_TEXT = JSON.stringify(projectFileV1)

function importText(text: string) {
  return importProjectFile(text, createTestContext("imported"))
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...projectFileV1, ...fields })
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value)
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value
}

function exportAsJson(text: string) {
  return JSON.parse(exportProjectFile(importText(text).document).text)
}

test("a version 1 file becomes a new project with recalculated results", () => {
  const { document } = importText(FILE_TEXT)
  expect(document.project).toMatchObject({ id: "imported-1", name: "Lake cabin" })
  expect(document.components).toEqual(projectFileV1.components)
  expect(document.conflicts).toEqual(projectFileV1.conflicts)
  expect(document.resultsByComponentId.get("strip-footing-1").outcome).toBe("fail")
})

test.each([
  ["a byte-order mark", `\uFEFF${FILE_TEXT}`],
  ["CRLF and tabs", JSON.stringify(projectFileV1, null, "\t").replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(projectFileV1, reverseKeys, 4)],
])("a file saved again with %s imports the same", (_name, text) => {
  expect(exportAsJson(text)).toEqual(exportAsJson(FILE_TEXT))
})

test("an overlap that the file calls resolved is reopened", () => {
  const { document } = importText(FILE_TEXT.replaceAll(/"elevationM":-[\d.]+/g, '"elevationM":0'))
  expect(document.conflicts).toMatchObject([{ status: "open" }])
})

const [footing] = projectFileV1.components
const tooManyComponents = Array.from({ length: 2501 }, (_, index) => ({
  ...footing,
  id: `${index}`,
}))

test.each([
  ["an empty file", " \n", "This file is empty."],
  ["a cut-off file", FILE_TEXT.slice(0, 900), "cut off"],
  ["a text file", "name,width\ncabin,10", "not a Housewright project"],
  ["another app's JSON", '{"schemaVersion":1,"walls":[]}', "not a Housewright project"],
  ["UTF-16 text", Buffer.from(`\uFEFF${FILE_TEXT}`, "utf16le").toString(), "Save it as UTF-8"],
  ["a newer file", replaceFields({ schemaVersion: 2 }), "newer version"],
  ["a file without a version", replaceFields({ schemaVersion: undefined }), "no format version"],
  ["a file over 5 MB", FILE_TEXT + " ".repeat(MAX_FILE_BYTES), "larger than 5 MB"],
  ["too many components", replaceFields({ components: tooManyComponents }), "holds up to 2,500"],
  [
    "too much data to store",
    replaceFields({ components: [{ ...footing, generatorKey: "k".repeat(2_000_000) }] }),
    "more data than a project can hold",
  ],
  ["a repeated id", replaceFields({ components: [footing, footing] }), "id is used twice"],
  [
    "a missing field",
    replaceFields({ components: [{ ...footing, x: undefined }] }),
    "“components[0].x” is missing",
  ],
  [
    "an unknown item",
    FILE_TEXT.replace('"itemId":"beam"', '"itemId":"moat"'),
    "not in the catalog: “moat”",
  ],
  [
    "an out-of-range input",
    FILE_TEXT.replace('"widthM":0.3', '"widthM":9'),
    "Strip footing, component 1: Footing width must be from 0.30 m to 2.00 m.",
  ],
  [
    "an out-of-range design load",
    FILE_TEXT.replace('"wallLoadKnPerM":30', '"wallLoadKnPerM":-30'),
    "wallLoadKnPerM",
  ],
  [
    "an out-of-range footprint",
    FILE_TEXT.replace('"depthM":12', '"depthM":120'),
    "Each side of the house",
  ],
  ["a tutorial without steps", FILE_TEXT.replace('"free"', '"tutorial"'), "has 14 steps"],
  ["a blank name", FILE_TEXT.replace("Lake cabin", " "), "project name"],
])("%s gets a message that names the cause", (_name, text, expectedText) => {
  expect(importText(text)).toEqual({
    isValid: false,
    reason: expect.stringContaining(expectedText),
  })
})

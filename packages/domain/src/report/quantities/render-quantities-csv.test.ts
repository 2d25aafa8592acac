import Papa from "papaparse"

import { createTestComponent } from "../../../test/create-test-component"
import { createTestEditor } from "../../../test/create-test-editor"
import { renderQuantitiesCsv } from "./render-quantities-csv"

const subfloor = createTestComponent("subfloor", { area: [0, 0, 10, 12] })

function renderCsv(options = {}) {
  return renderQuantitiesCsv(createTestEditor({ components: [subfloor], ...options }).document)
}

function parseRecords(text) {
  return Papa.parse(text, { header: true, dynamicTyping: true }).data
}

test("the file starts with a byte-order mark", () => {
  expect(renderCsv()).toMatch(/^\uFEFFProject,Discipline,/)
})

test.each([
  ["metric", 120, "m²"],
  ["imperial", 1291.669, "ft²"],
])("a %s quantity is a plain number beside its unit", (units, expectedQuantity, expectedUnit) => {
  expect(parseRecords(renderCsv({ units }))).toMatchObject([
    { Discipline: "Structural", Item: "Subfloor", Quantity: expectedQuantity, Unit: expectedUnit },
  ])
})

test.each(["=1+1", "+1", "-1+2", "@SUM(A1)", "=1+1\nx"])("the name %j stays text", (name) => {
  expect(parseRecords(renderCsv({ name }))[0].Project).toBe(`'${name}`)
})

test("a name with a comma and quotes stays in one cell", () => {
  const name = 'Zoë’s "big" house, v2'
  expect(parseRecords(renderCsv({ name }))).toMatchObject([{ Project: name, Quantity: 120 }])
})

test("an empty project has only the column names", () => {
  expect(renderCsv({ components: [] })).toMatch(/^\uFEFFProject,[^\n]+$/)
})

import Papa from "papaparse"

import { createTestComponent } from "../../../test/create-test-component"
import { createTestEditor } from "../../../test/create-test-editor"
import { itemIds } from "../../catalog"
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
  ["metric", 120, "m2"],
  ["imperial", 1291.669, "ft2"],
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

test("a size is written in ASCII", () => {
  const components = [createTestComponent("beam", { selectedOptions: { section: "lvl-1-9.5" } })]
  expect(parseRecords(renderCsv({ components, units: "imperial" }))[0].Size).toBe(
    "1 3/4 x 9 1/2 in LVL",
  )
})

test.each(["metric", "imperial"])(
  "no catalog item adds a character outside ASCII in %s",
  (units) => {
    const components = itemIds.map((itemId) => createTestComponent(itemId))
    expect(renderCsv({ components, units }).match(/[^ -~\r\n]/g)).toEqual([Papa.BYTE_ORDER_MARK])
  },
)

test("an empty project has only the column names", () => {
  expect(renderCsv({ components: [] })).toMatch(/^\uFEFFProject,[^\n]+$/)
})

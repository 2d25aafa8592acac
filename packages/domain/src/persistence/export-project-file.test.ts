import { createTestContext } from "../../test/create-test-context"
import { createTestEditor } from "../../test/create-test-editor"
import { generateHouse } from "../generator"
import { exportProjectFile } from "./export-project-file"
import { importProjectFile } from "./import-project-file"

test.each([
  { widthM: 4, depthM: 4, storeys: 1, climateZone: 1 },
  { widthM: 10, depthM: 12, storeys: 2, climateZone: 4 },
  { widthM: 30, depthM: 30, storeys: 3, climateZone: 8 },
])("export then import gives the same $widthM × $depthM m house", (settings) => {
  const components = generateHouse(settings, createTestContext("house"))
  const { document } = createTestEditor({ ...settings, components })

  const imported = importProjectFile(
    exportProjectFile(document).text,
    createTestContext("imported"),
  )

  expect(imported.reason).toBeUndefined()
  expect(imported.document.project).toEqual({ ...document.project, id: "imported-1" })
  expect(imported.document.components).toEqual(components)
  expect(imported.document.analysis.results).toEqual(document.analysis.results)
})

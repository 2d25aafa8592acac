import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"
import { listEmptyDisciplines, summarizeProject } from "./summarize-project"

test("the summary counts current results, open flags and open conflicts", () => {
  const components = [
    createTestComponent("beam"),
    createTestComponent("return-duct"),
    createTestComponent("pad-footing", { center: [1, 1], inputs: { widthM: 0.3 } }),
  ]
  const { document } = createTestEditor({ components })
  expect(summarizeProject(document)).toMatchObject({
    componentCount: 3,
    passCount: 2,
    failCount: 1,
    issueCount: document.analysis.flags.length + 1,
  })
})

test("a discipline with a placed component is not listed as empty", () => {
  const { document } = createTestEditor({ components: [createTestComponent("toilet")] })
  const disciplineIds = listEmptyDisciplines(document).map(({ id }) => id)
  expect(disciplineIds).toHaveLength(10)
  expect(disciplineIds).not.toContain("plumbing")
})

import { createTestEditor } from "../../test/create-test-editor"
import { listIssues } from "./list-issues"

function createDocumentWithFlags(flags, projectChanges = {}) {
  const { document } = createTestEditor({ mode: "tutorial" })
  const project = { ...document.project, tutorialStep: 5, ...projectChanges }
  return { ...document, project, analysis: { ...document.analysis, flags } }
}

test("errors are listed before warnings", () => {
  const flags = [
    { severity: "warning", dueStep: null },
    { severity: "error", dueStep: null },
  ]
  expect(listIssues(createDocumentWithFlags(flags)).flags).toEqual([flags[1], flags[0]])
})

test.each([
  ["a later step", 7, {}, 0],
  ["the current step", 5, {}, 0],
  ["a skipped step", 4, {}, 1],
  ["a step that is placed", 5, { stepStatuses: Array(14).fill("placed") }, 1],
  ["a later step, in free build", 7, { mode: "free" }, 1],
])("work due in %s", (_name, dueStep, projectChanges, expectedIssueCount) => {
  const issues = listIssues(
    createDocumentWithFlags([{ severity: "error", dueStep }], projectChanges),
  )
  expect(issues.issueCount).toBe(expectedIssueCount)
  expect(issues.upcomingFlags).toHaveLength(1 - expectedIssueCount)
})

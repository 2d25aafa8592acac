import { type Command, type ProjectDocument, summarizeProject } from "@housewright/domain/commands"
import fc from "fast-check"

import { createPlaceCommand, flushTasks, launchWithProjects } from "../support/launch-stores"
import { createTestDocument } from "../support/test-documents"

const initialDocuments = ["A", "B"].map((name) => createTestDocument({ name }))
const projectIds = initialDocuments.map(({ project }) => project.id)

type CreateCommand = (document: ProjectDocument) => Command

const commandArbitrary = fc.constantFrom<CreateCommand>(
  (document) => createPlaceCommand(document, "strip-footing"),
  (document) => createPlaceCommand(document, "beam"),
  (document) => createPlaceCommand(document, "supply-trunk-duct"),
  ({ components }) => ({ type: "delete", componentId: components[0]?.id ?? "" }),
  ({ project }) => ({
    type: "updateProject",
    changes: { climateZone: (project.climateZone % 8) + 1 },
  }),
  () => ({ type: "undo" }),
  () => ({ type: "redo" }),
)

/** Every write and removal stalls until a step completes it or fails it. A restart abandons it. */
const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: commandArbitrary.map(
      (createCommand) => ({ type: "dispatch", createCommand }) as const,
    ),
  },
  { weight: 16, arbitrary: fc.nat().map((index) => ({ type: "completeKey", index }) as const) },
  { weight: 2, arbitrary: fc.nat().map((index) => ({ type: "failKey", index }) as const) },
  {
    weight: 2,
    arbitrary: fc
      .constantFrom(...projectIds)
      .map((projectId) => ({ type: "open", projectId }) as const),
  },
)

function getContent({ revision, project, components, conflicts, history }: ProjectDocument) {
  return { revision, project, components, conflicts, history }
}

test("after every restart, each project opens whole at its last acknowledged save", async () => {
  const launchesArbitrary = fc.array(fc.array(stepArbitrary, { maxLength: 60, size: "max" }), {
    minLength: 1,
    maxLength: 4,
  })

  await fc.assert(
    fc.asyncProperty(launchesArbitrary, async (launches) => {
      let app = await launchWithProjects(...initialDocuments)
      const acknowledgedById = new Map(
        initialDocuments.map((document) => [document.project.id, document]),
      )

      for (const steps of launches) {
        const documentsByVersion = new Map<string, ProjectDocument>()
        const stalledKeys: { resolve: () => void; reject: (error: Error) => void }[] = []
        app.storage.setInterceptor((operation) =>
          operation === "read"
            ? undefined
            : new Promise((resolve, reject) => stalledKeys.push({ resolve, reject })),
        )
        const { setItem } = app.storage
        jest.spyOn(app.storage, "setItem").mockImplementation(async (key, value) => {
          await setItem(key, value)
          if (!key.startsWith("project:")) return
          const { project, revision } = JSON.parse(value)
          acknowledgedById.set(project.id, documentsByVersion.get(`${project.id}@${revision}`)!)
        })

        for (const step of steps) {
          if (step.type === "open") {
            await app.getProjects().openProject(step.projectId)
          } else if (step.type === "dispatch") {
            app.getProjects().dispatch(step.createCommand(app.getProjects().document!))
            const document = app.getProjects().document!
            documentsByVersion.set(`${document.project.id}@${document.revision}`, document)
          } else if (stalledKeys.length > 0) {
            const [stalledKey] = stalledKeys.splice(step.index % stalledKeys.length, 1)
            if (step.type === "completeKey") stalledKey?.resolve()
            else stalledKey?.reject(new Error("storage operation failed"))
          }
          await flushTasks()
        }

        app = await app.restartStores()
        const { summaries } = app.getProjects()
        for (const projectId of projectIds) {
          await app.getProjects().openProject(projectId)
          const document = app.getProjects().document!
          expect(getContent(document)).toEqual(getContent(acknowledgedById.get(projectId)!))
          expect(summaries).toContainEqual(summarizeProject(document))
        }
        await flushTasks()
      }
    }),
    { seed: 20270109, numRuns: 60 },
  )
})

import { createFileName } from "./create-file-name"

test.each([
  ["Chalet d'été 🏠", "Chalet d'été 🏠.pdf"],
  ['Lab 3/4: "roof" #2?', "Lab 3 4 roof 2.pdf"],
  ["Lab [2] m^2", "Lab 2 m 2.pdf"],
  ["../notes", "notes.pdf"],
  ["???", "Project.pdf"],
  ["🏠".repeat(60), `${"🏠".repeat(50)}.pdf`],
])("%s is saved as %s", (projectName, expectedFileName) => {
  expect(createFileName(projectName, "pdf")).toBe(expectedFileName)
})

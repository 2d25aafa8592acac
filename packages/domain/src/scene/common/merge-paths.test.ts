import { mergePaths } from "./merge-paths"

test("joins the paths of each style in order of first appearance", () => {
  const paths = [
    { d: "M0 0", fill: "#111111" },
    { d: "M1 1", stroke: "#111111" },
    { d: "M2 2", fill: "#111111" },
  ]
  expect(mergePaths(paths)).toEqual([
    { d: "M0 0M2 2", fill: "#111111" },
    { d: "M1 1", stroke: "#111111" },
  ])
})

test("drops a path with no data", () => {
  expect(mergePaths([{ d: "", fill: "#111111" }])).toEqual([])
})

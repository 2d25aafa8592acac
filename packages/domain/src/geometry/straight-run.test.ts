import { mergeRuns, splitIntoRuns } from "./straight-run"

test("a polyline splits at its corners only", () => {
  const path = [
    { x: 4, y: 1 },
    { x: 2, y: 1 },
    { x: 2, y: 1, elevationM: 1 },
    { x: 0, y: 1 },
    { x: 0, y: 3 },
  ]
  expect(splitIntoRuns(path)).toEqual([
    { axis: "x", offsetM: 1, startM: 0, endM: 4 },
    { axis: "y", offsetM: 0, startM: 1, endM: 3 },
  ])
})

test.each([
  [0.15, 1],
  [0.1, 2],
])("a tolerance of %d m leaves %i runs across a 0.15 m gap", (toleranceM, runCount) => {
  const runs = [
    { axis: "x", offsetM: 0, startM: 2.15, endM: 4 },
    { axis: "x", offsetM: 0, startM: 0, endM: 2 },
  ]
  expect(mergeRuns(runs, toleranceM)).toHaveLength(runCount)
})

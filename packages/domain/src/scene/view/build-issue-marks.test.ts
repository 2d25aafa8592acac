import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { analyzeHouse } from "../../analysis"
import { findConflicts } from "../../conflicts"
import { SCENE_PALETTES } from "../common"
import { buildIssueMarks } from "./build-issue-marks"

const { fail, warning } = SCENE_PALETTES.dark
const PLAN = { viewMode: "plan" }
const ISOMETRIC = { viewMode: "isometric", storey: "all", rotation: 0, isXray: false }

function markFlags(components, viewOverrides) {
  const view = { ...createTestPlanOptions(components), ...viewOverrides }
  return buildIssueMarks(view, analyzeHouse(TEST_SETTINGS, components).flags, [])
}

function countShapes(paths, fill) {
  return paths.filter((path) => path.fill === fill).flatMap(({ d }) => d.match(/Z/g)).length
}

describe.each([PLAN, ISOMETRIC])("in the $viewMode view", (viewOverrides) => {
  test("an unsupported beam has one badge and a ring on each end", () => {
    expect(countShapes(markFlags([createTestComponent("beam")], viewOverrides), fail)).toBe(3)
  })

  test("a gap in the perimeter is dashed in the warning colour", () => {
    const wall = createTestComponent("exterior-stud-wall", {
      line: [
        [0, 0],
        [10, 0],
      ],
    })
    expect(markFlags([wall], viewOverrides)).toContainEqual(
      expect.objectContaining({ stroke: warning, strokeDasharray: expect.any(String) }),
    )
  })

  test("a conflict's region is filled", () => {
    const components = [createTestComponent("beam"), createTestComponent("supply-trunk-duct")]
    const view = { ...createTestPlanOptions(components), ...viewOverrides }
    expect(
      countShapes(buildIssueMarks(view, [], findConflicts(TEST_SETTINGS, components)), fail),
    ).toBe(1)
  })

  test("a component that the timeline hides has no mark", () => {
    expect(
      markFlags([createTestComponent("beam")], { ...viewOverrides, lastStage: "site" }),
    ).toEqual([])
  })
})

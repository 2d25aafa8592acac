import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"
import { translateComponent } from "../project"
import { assignHosts } from "./hosts"

const NORTH_WALL = {
  line: [
    [0, 0],
    [10, 0],
  ],
} as const
const WEST_WALL = {
  line: [
    [0, 0],
    [0, 12],
  ],
} as const

function createWallWithOutlet() {
  const editor = createTestEditor()
  const wallId = editor.placeItem("exterior-stud-wall", NORTH_WALL)
  return { editor, wallId, outletId: editor.placeItem("receptacle", { center: [3, 0] }) }
}

test("a placement takes the nearest host", () => {
  const { editor } = createWallWithOutlet()
  const westWallId = editor.placeItem("exterior-stud-wall", WEST_WALL)
  const outletId = editor.placeItem("receptacle", { center: [0, 0.25] })
  expect(editor.getComponent(outletId).hostId).toBe(westWallId)
})

test("a host that is placed later takes the components on it", () => {
  const editor = createTestEditor()
  const outletId = editor.placeItem("receptacle", { center: [3, 0] })
  const wallId = editor.placeItem("exterior-stud-wall", NORTH_WALL)
  expect(editor.getComponent(outletId).hostId).toBe(wallId)
})

test.each(["wallId", "outletId"] as const)("moving %s away clears the host", (movedKey) => {
  const { editor, ...ids } = createWallWithOutlet()
  editor.editComponent(ids[movedKey], (moved) => translateComponent(moved, { x: 0, y: 2 }))
  expect(editor.getComponent(ids.outletId)).not.toHaveProperty("hostId")
})

test("deleting the host clears it and keeps the component", () => {
  const { editor, wallId, outletId } = createWallWithOutlet()
  editor.runCommand({ type: "delete", componentId: wallId })
  expect(editor.getComponent(outletId)).not.toHaveProperty("hostId")
})

test("a wall hosts the beam above it but not an outlet of that storey", () => {
  const wall = createTestComponent("exterior-stud-wall", WEST_WALL)
  const beam = createTestComponent("beam", {
    storey: 2,
    line: [
      [0, 6],
      [4, 6],
    ],
  })
  const outlet = createTestComponent("receptacle", { storey: 2, center: [0, 3] })
  expect(assignHosts([wall, beam, outlet]).map(({ hostId }) => hostId)).toEqual([
    undefined,
    wall.id,
    undefined,
  ])
})

test("of two stacked posts, only the lower hosts the other", () => {
  const posts = [createTestComponent("post"), createTestComponent("post", { storey: 2 })]
  expect(assignHosts(posts).map(({ hostId }) => hostId)).toEqual([undefined, posts[0]!.id])
})

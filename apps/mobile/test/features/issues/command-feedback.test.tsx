import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { createEastWestLine } from "../../../../../packages/domain/test/create-test-frame"
import { tapPlan } from "../../support/canvas-actions"
import { expectVerdict, fillCard, placeItemAt } from "../../support/card-actions"
import { getButton, pressButton, queryButton } from "../../support/control-actions"
import { renderBuild } from "../../support/render-app"
import { createTestDocument, HIDDEN_ISSUES_CHALLENGE } from "../../support/test-documents"

const MIDDLE_POST_X = 4
const MIDSPAN_X = 2.5

/** Selects one part of a beam on three posts. */
async function selectFramePart(x: number, options = {}) {
  const posts = [1, MIDDLE_POST_X, 7].map((postX) =>
    createTestComponent("post", { center: [postX, 5] }),
  )
  const components = [...posts, createEastWestLine("beam", 5, [1, 7])]
  await renderBuild(createTestDocument({ components, ...options }))
  await tapPlan({ x, y: 5 })
}

describe("a deletion", () => {
  test("from the plan names the check that it fails", async () => {
    await selectFramePart(MIDDLE_POST_X)
    await pressButton("Delete")
    expect(screen.getByText("Deleted the post. The beam now fails")).toBeOnTheScreen()
    await pressButton("View")
    expectVerdict("FAIL")
  })

  test("from a card names it too", async () => {
    await selectFramePart(MIDDLE_POST_X)
    await pressButton("Card")
    await pressButton("Delete")
    expect(screen.getByText("Deleted the post. The beam now fails")).toBeOnTheScreen()
  })

  test("counts the flags that it raises, and an undo says what came back", async () => {
    const stack = createTestComponent("drain-stack", { center: [2, 2] })
    const toilet = createTestComponent("toilet", { center: [8, 8], connectedTo: [stack.id] })
    await renderBuild(createTestDocument({ components: [stack, toilet] }))
    await tapPlan({ x: 2, y: 2 })
    await pressButton("Delete")
    expect(screen.getByText("Deleted the drain stack. 1 new issue")).toBeOnTheScreen()
    await pressButton("Undo")
    expect(screen.getByText("Undo restored the drain stack")).toBeOnTheScreen()
  })
})

describe("while a challenge hides its issues", () => {
  test("the selection bar shows no verdict", async () => {
    await selectFramePart(MIDSPAN_X, { challenge: HIDDEN_ISSUES_CHALLENGE })
    expect(getButton("Card")).toBeOnTheScreen()
    expect(screen.queryByText(/PASS|limit/)).toBeNull()
  })

  test("a toast names no failed check", async () => {
    await selectFramePart(MIDDLE_POST_X, { challenge: HIDDEN_ISSUES_CHALLENGE })
    await pressButton("Delete")
    expect(screen.getByText("Deleted the post")).toBeOnTheScreen()
  })
})

test("a toast's action is withdrawn once the card under it has changes", async () => {
  const stack = createTestComponent("drain-stack", { center: [2, 1.5] })
  await renderBuild(createTestDocument({ components: [stack] }))
  await placeItemAt("toilet", { x: 2, y: 2 })
  await pressButton("Card")
  expect(getButton("Change")).toBeOnTheScreen()

  fillCard({ "Distance east": "3" })

  expect(queryButton("Change")).toBeNull()
})

test("a toast is announced once, whatever sheets open under it", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility")
  await selectFramePart(MIDDLE_POST_X)
  announce.mockClear()
  await pressButton("Delete")
  await pressButton("Project menu")
  expect(announce.mock.calls).toEqual([["Deleted the post. The beam now fails"]])
})

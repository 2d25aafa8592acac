import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const post = createTestComponent("post", { center: [2, 2] })

test("a post beside its pad is flagged", () => {
  const pad = createTestComponent("pad-footing", { center: [3, 2] })
  expect(findFlags("unsupported-post", [post, pad])).toMatchObject([
    { componentId: post.id, severity: "warning", action: { itemId: "pad-footing" } },
  ])
})

test.each(["pad-footing", "foundation-wall"])("a %s under it clears the flag", (itemId) => {
  expect(
    findFlags("unsupported-post", [post, createTestComponent(itemId, { center: [2, 2] })]),
  ).toEqual([])
})

test("only the lowest post of a stack is flagged", () => {
  const others = [
    createTestComponent("post", { storey: 2, center: [2, 2] }),
    createTestComponent("pad-footing"),
  ]
  expect(findFlaggedIds("unsupported-post", [post, ...others])).toEqual([post.id])
})

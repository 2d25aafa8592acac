import { applyCommand } from "@housewright/domain/commands"
import { createDraft } from "@housewright/domain/project"
import { screen } from "@testing-library/react-native"

import { openTab, pressButton, selectOption } from "../support/control-actions"
import { createFakeServices } from "../support/create-fake-services"
import { renderApp, renderHome, restartApp } from "../support/render-app"
import { createTestDocument } from "../support/test-documents"

function placeItems(itemIds) {
  return itemIds.reduce((document, itemId) => {
    const command = { type: "place", drafts: [createDraft(itemId, document.project)] }
    return applyCommand(document, command, createFakeServices()).document
  }, createTestDocument())
}

test("acceptance check 10: components placed in any order are listed by stage, then by sequence order", async () => {
  await renderHome(
    placeItems([
      "toilet",
      "floor-joist",
      "foundation-wall",
      "drain-stack",
      "sill-plate",
      "strip-footing",
    ]),
  )

  await openTab("Sequence")

  const rows = screen.getAllByRole("button", { name: /^\d+\. / })
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^1\. Strip footing, Structural.*PASS$/),
    expect.stringMatching(/^2\. Foundation wall/),
    expect.stringMatching(/^3\. Sill plate/),
    expect.stringMatching(/^4\. Floor joist/),
    expect.stringMatching(/^5\. Drain stack, Plumbing/),
    expect.stringMatching(/^6\. Toilet/),
  ])
})

test("a row opens its card", async () => {
  await renderHome(placeItems(["strip-footing"]))
  await openTab("Sequence")
  await pressButton(/^1\. Strip footing/)
  expect(screen.getByRole("heading", { name: "Strip footing" })).toBeOnTheScreen()
})

test("with no project, Sequence is empty", async () => {
  await renderApp()
  await openTab("Sequence")
  expect(screen.getByText("Nothing placed yet.")).toBeOnTheScreen()
})

test("the project chosen in the switcher is shown after a restart", async () => {
  const services = await renderHome(
    placeItems(["strip-footing"]),
    createTestDocument({ name: "Empty" }),
  )
  await openTab("Sequence")
  await pressButton("Switch project, now Empty")
  await selectOption("Test")

  await restartApp(services)
  await openTab("Sequence")

  expect(screen.getByText("Strip footing")).toBeOnTheScreen()
})

test("a long sequence can be narrowed to one stage", async () => {
  await renderApp()
  await pressButton("Open a sample house")
  await screen.findByRole("button", { name: "Catalog" })
  await pressButton("Sequence")

  await selectOption("Foundation")

  expect(screen.getByRole("heading", { name: "Foundation" })).toBeOnTheScreen()
  expect(screen.queryByRole("heading", { name: "Site" })).toBeNull()
})

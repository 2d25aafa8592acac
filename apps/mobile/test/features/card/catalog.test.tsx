import { fireEvent, screen } from "@testing-library/react-native"

import {
  armPlacement,
  fillCard,
  openCatalog,
  openItemCard,
  searchCatalog,
} from "../../support/card-actions"
import { getButton, pressButton, queryButton } from "../../support/control-actions"
import { renderBuild } from "../../support/render-app"
import { createDocumentWithItems, createTestDocument } from "../../support/test-documents"

function renderTutorial() {
  return renderBuild(createTestDocument({ mode: "tutorial" }))
}

test("a group mounts its items when it is expanded, with a count or the check's name", async () => {
  await renderBuild(createDocumentWithItems({ "strip-footing": {} }))
  await openCatalog()
  await pressButton("Structural")
  expect(screen.queryByText("Pad footing", { includeHiddenElements: true })).toBeNull()

  await pressButton("Foundations")
  expect(getButton("Strip footing")).toHaveTextContent(/1 placed/)
  expect(getButton("Pad footing")).toHaveTextContent(/Footing bearing capacity/)
})

test("expanded groups remain after a search and after the catalog is closed", async () => {
  await renderBuild()
  await openCatalog()
  for (const name of ["Plumbing", "Fixtures"]) await pressButton(name)
  await searchCatalog("girder")
  expect(getButton("Beam (girder)")).toBeOnTheScreen()

  for (const name of ["Clear search", "Close catalog", "Catalog"]) await pressButton(name)
  expect(getButton("Toilet")).toBeOnTheScreen()
})

test("the closed drawer is mounted once Build is laid out, hidden from screen readers", async () => {
  await renderBuild()
  fireEvent(screen.getByRole("heading", { name: "Test" }), "layout")
  expect(
    screen.getByLabelText("Search components", { includeHiddenElements: true }),
  ).not.toBeVisible()
})

test("a search without results says so", async () => {
  await renderBuild()
  await searchCatalog("helicopter")
  expect(screen.getByText("No matches")).toBeOnTheScreen()
})

test("the tutorial lists its step's items first and marks later ones with their step", async () => {
  await renderTutorial()
  await openCatalog()
  expect(getButton("Lot boundary and setbacks")).toBeOnTheScreen()
  await searchCatalog("WC")
  expect(getButton("Toilet")).toHaveTextContent(/Step 8/)
})

describe("a blocked move", () => {
  test("highlights the prerequisite, with the chain back to a placeable item", async () => {
    const services = await renderTutorial()
    await armPlacement("floor-joist")
    expect(
      screen.getByText(/^Floor joist needs a foundation wall or sill plate\./),
    ).toBeOnTheScreen()
    expect(services.haptics.playPattern).toHaveBeenLastCalledWith("error")

    await pressButton("Show prerequisite")
    expect(screen.getByLabelText("Highlighted: Foundation wall")).toBeOnTheScreen()
    await pressButton("Start here: Lot boundary and setbacks")
    expect(screen.getByRole("heading", { name: "Lot boundary and setbacks" })).toBeOnTheScreen()
  })

  test("names the step of a locked item, and returns to the card as it was typed", async () => {
    await renderTutorial()
    await openItemCard("drain-stack")
    fillCard({ "Fixture units": "12" })
    await pressButton("Place")
    expect(screen.getByText(/^Drain stack unlocks at step 8/)).toBeOnTheScreen()

    await pressButton("OK")
    expect(screen.getByLabelText("Fixture units")).toHaveDisplayValue("12")
  })
})

test("a free build lists what is ready to build, starting with the lot", async () => {
  await renderBuild()
  await pressButton("Catalog")
  await pressButton("Lot boundary and setbacks")
  await pressButton("Place")
  await pressButton("Fill footprint")
  await pressButton("Catalog")
  expect(getButton("Buried-utility markings")).toBeOnTheScreen()
  expect(queryButton("Lot boundary and setbacks")).toBeNull()
})

import { createTestComponent } from "../../../test/create-test-component"
import { createTestContext } from "../../../test/create-test-context"
import { createTestEditor } from "../../../test/create-test-editor"
import { challenges, createChallengeDocument } from "../../challenges"
import { describeCheck } from "../../checks"
import { generateHouse } from "../../generator"
import { escapeText } from "../../scene"
import { sortByBuildOrder } from "../../sequence"
import { formatMessage } from "../../units"
import { DISCLAIMER } from "./render-cover"
import { renderReportHtml } from "./render-report-html"

const TIMESTAMP = "2026-03-04T12:00:00"

function createTestDocument(options = {}) {
  return createTestEditor(options).document
}

function renderText(document) {
  return renderReportHtml(document, TIMESTAMP)
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, " ")
    .replace(/\s+/g, " ")
}

function listSectionTitles(document) {
  return [...renderReportHtml(document, TIMESTAMP).matchAll(/<\/span> ([^<]+)<\/h2>/g)].map(
    ([, title]) => title,
  )
}

function createFooting(inputs) {
  return createTestComponent("strip-footing", { inputs })
}

/** Expands "3–5, 9" to [3, 4, 5, 9]. */
function expandRanges(text) {
  return text.split(", ").flatMap((range) => {
    const [start, end = start] = range.split("–").map(Number)
    return Array.from({ length: end - start + 1 }, (_, offset) => start + offset)
  })
}

test("an empty project is a dated cover that says what to expect", () => {
  const document = createTestDocument()
  expect(renderText(document)).toMatch(/4 March 2026.*Nothing is placed yet/)
  expect(renderText(document)).toContain(DISCLAIMER)
  expect(listSectionTitles(document)).toEqual([])
})

test("a project name stays text", () => {
  const html = renderReportHtml(createTestDocument({ name: '<b>x & "y"' }), TIMESTAMP)
  expect(html).not.toContain("<b>")
  expect(html).toContain("&#60;b&#62;x &#38; &#34;y&#34;</h1>")
})

test("a failed check shows its working and is an open issue with its fix", () => {
  const text = renderText(createTestDocument({ components: [createFooting({ widthM: 0.3 })] }))
  expect(text).toContain("30 kN/m ÷ 0.30 m = 100 kPa")
  expect(text).toMatch(/Bearing pressure 100 kPa, limit 75 kPa\. [^.]+0\.40 m/)
})

test("a plan widens to show a part outside the footprint", () => {
  const components = [createTestComponent("pad-footing", { center: [-5, 5] })]
  const html = renderReportHtml(createTestDocument({ components }), TIMESTAMP)
  const [, westEdgeText] = html.match(/class="storey-plan">[^]*?viewBox="(\S+)/)
  expect(Number(westEdgeText)).toBeLessThan(components[0].x)
})

test("a changed soil pressure is pointed out", () => {
  const document = createTestDocument({
    components: [createFooting({ allowablePressureKpa: 150 })],
  })
  expect(renderText(document)).toContain("Changed from the default of 75 kPa")
})

test("components with the same inputs share one calculation", () => {
  const document = createTestDocument({ components: [createFooting({}), createFooting({})] })
  expect(renderText(document)).toContain("No. 1–2 · Strip footing 2 alike PASS")
})

test.each([
  ["open", /runs through the beam.*CONFLICT/],
  ["reviewed", /Overlaps accepted as they are.*runs through the beam/],
])("a conflict that is %s is listed", (status, expected) => {
  const [duct, beam] = ["supply-trunk-duct", "beam"].map((itemId) => createTestComponent(itemId))
  const conflict = {
    id: "conflict",
    status,
    region: beam,
    componentAId: duct.id,
    componentBId: beam.id,
    itemAId: duct.itemId,
    itemBId: beam.itemId,
  }
  expect(
    renderText({ ...createTestDocument({ components: [duct, beam] }), conflicts: [conflict] }),
  ).toMatch(expected)
})

describe("the largest house", () => {
  const settings = { widthM: 30, depthM: 30, storeys: 3, climateZone: 8 }
  const components = generateHouse(settings, createTestContext("component"))
  const document = createTestDocument({ ...settings, components, units: "imperial" })
  const html = renderReportHtml(document, TIMESTAMP)

  test("has a plan of each storey", () => {
    expect(html.match(/<h3>Storey \d<\/h3>\s*<div class="storey-plan">/g)).toHaveLength(3)
  })

  test("lists every checked component once", () => {
    const listedNumbers = [...html.matchAll(/>No\. (\d+(?:(?:–|, )\d+)*)/g)].flatMap(([, text]) =>
      expandRanges(text),
    )
    const expectedNumbers = sortByBuildOrder(document.components).flatMap(({ id }, index) =>
      document.resultsByComponentId.has(id) ? [index + 1] : [],
    )
    expect(listedNumbers.sort((first, second) => first - second)).toEqual(expectedNumbers)
  })

  test("shows every step and limit of each calculation in the entry that lists it", () => {
    const orderedComponents = sortByBuildOrder(document.components)
    const missingTexts = html
      .split(">No. ")
      .slice(1)
      .flatMap((entry) => {
        const { id } = orderedComponents[Number.parseInt(entry) - 1]
        const { steps, criteria } = describeCheck(document.resultsByComponentId.get(id))
        const messages = [
          ...steps.flatMap(({ arithmetic, result }) => [arithmetic ?? [], [result]]),
          ...criteria.map(({ limit }) => [limit]),
        ]
        return messages
          .map((message) => escapeText(formatMessage(message, "imperial")))
          .filter((text) => !entry.includes(text))
      })
    expect(missingTexts).toEqual([])
  })

  test("gives the formulas once for each checked item", () => {
    const checkedItemIds = components
      .filter(({ id }) => document.resultsByComponentId.has(id))
      .map(({ itemId }) => itemId)
    expect(html.match(/<article/g)).toHaveLength(new Set(checkedItemIds).size)
  })

  test("refers to nothing outside the page", () => {
    expect(html).not.toMatch(/https?:|\b(src|href)=|url\(|@import|<script|<link/)
  })

  test("uses only the project's units", () => {
    expect(html.replace(/<[^>]+>/g, " ").match(/\d (m|mm|kPa|MPa|kN|L\/s)\b/g)).toBeNull()
  })

  test("has no missing value", () => {
    expect(html.match(/undefined|NaN|Infinity|\[object/g)).toBeNull()
  })
})

describe("a challenge", () => {
  function startChallenge(challenge) {
    return createChallengeDocument(challenge, "metric", createTestContext())
  }

  test("has its result before every other section", () => {
    expect(listSectionTitles(startChallenge(challenges[0]))).toEqual([
      "Challenge result",
      "Open issues",
      "Plans",
      "Checks and working",
      "Build sequence",
      "Quantities",
    ])
  })

  test("is marked from the house and not from the stored solve time", () => {
    const document = startChallenge(challenges[0])
    const challenge = { ...document.project.challenge, solvedAt: TIMESTAMP, revealedHintCount: 2 }
    const text = renderText({ ...document, project: { ...document.project, challenge } })
    expect(text).toMatch(/Soft ground NOT SOLVED.*2 hints opened/)
  })

  test("does not report its own soil as the learner's change", () => {
    const text = renderText(startChallenge(challenges[0]))
    expect(text).toContain("60 kPa Set by the challenge")
    expect(text).not.toContain("Changed from")
  })

  test("that hides its faults does not reveal them", () => {
    const document = startChallenge(challenges.find(({ hidesIssues }) => hidesIssues))
    expect(renderText(document)).not.toMatch(/PASS|FAIL|checks? failed|[Oo]pen issues?/)
  })
})

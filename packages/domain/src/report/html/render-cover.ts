import { disciplines, TUTORIAL_STEP_COUNT } from "../../catalog"
import { evaluateChallenge } from "../../challenges"
import { listEmptyDisciplines, type ProjectDocument, summarizeProject } from "../../commands"
import { getClimateZone } from "../../reference"
import {
  buildHousePicture,
  buildIsometricScene,
  isItemVisible,
  NO_FILTERS,
  type Scene,
} from "../../scene"
import { formatCount, formatFootprint, formatNumber, formatQuantity } from "../../units"
import { renderChallengeBadge } from "./create-challenge-section"
import { type Content, createMarkup, type Markup } from "./markup"
import { renderScene, type Tone } from "./render-elements"
import type { ReportContext, ReportSection } from "./report-context"

export const DISCLAIMER =
  "Assumptions are simplified for teaching. Results are not construction documents and do not replace professional engineering. Have real work designed and inspected by qualified people."

const EMPTY_PROJECT_TEXT =
  "Nothing is placed yet. Plans, checks, the build sequence and quantities appear in this report as the house is built."

const PICTURE_HEIGHT_PX = 410
const PICTURE_WIDTH_PX = 660
/** Screen points per metre, which sets the line widths of a site picture. */
const SITE_PICTURE_SCALE = 25
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(" ")

/** The date in the device's time zone, with the month in words so that it reads one way. */
function formatDate(timestamp: string): string {
  const date = new Date(timestamp)
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`
}

function renderFigure(count: number, label: string, tone?: Tone): Markup {
  return createMarkup`<div><strong class="${count > 0 && tone}">${formatNumber(count)}</strong>${label}</div>`
}

function renderFigures({ document, showsResults }: ReportContext): Markup {
  const { componentCount, passCount, failCount, issueCount } = summarizeProject(document)
  const resultFigures = [
    renderFigure(passCount, `${passCount === 1 ? "check" : "checks"} passed`, "pass"),
    renderFigure(failCount, `${failCount === 1 ? "check" : "checks"} failed`, "fail"),
    renderFigure(issueCount, issueCount === 1 ? "open issue" : "open issues", "warning"),
  ]
  const disciplineCount = disciplines.length - listEmptyDisciplines(document).length
  return createMarkup`<div class="figures">
    ${renderFigure(componentCount, componentCount === 1 ? "component" : "components")}
    ${renderFigure(disciplineCount, `of ${disciplines.length} disciplines`)}
    ${showsResults && resultFigures}
  </div>`
}

/** The house picture omits work below grade, so a project without a frame shows its site. */
function buildCoverPicture({ project, components }: ProjectDocument): Scene {
  const groundwork = { ...NO_FILTERS, lastStage: "foundation" } as const
  if (components.some(({ itemId }) => !isItemVisible(itemId, groundwork))) {
    return buildHousePicture(project, components, "light")
  }
  return buildIsometricScene({
    ...groundwork,
    settings: project,
    components,
    theme: "light",
    scale: SITE_PICTURE_SCALE,
    storey: 1,
    rotation: 0,
    isXray: false,
  })
}

function renderProgress(document: ProjectDocument): Content {
  const { mode, tutorialStep, completedAt } = document.project
  const evaluation = evaluateChallenge(document)
  if (evaluation) return ["Challenge ", renderChallengeBadge(evaluation)]
  if (mode === "free") return "Free build"
  return completedAt
    ? "Tutorial, complete"
    : `Tutorial, step ${tutorialStep} of ${TUTORIAL_STEP_COUNT}`
}

function renderFacts(document: ProjectDocument): Markup[] {
  const { widthM, depthM, storeys, climateZone, units } = document.project
  const floorArea = formatQuantity(widthM * depthM * storeys, "area", units)
  return Object.entries({
    Project: renderProgress(document),
    Footprint: formatFootprint(widthM, depthM, units),
    Height: formatCount(storeys, "storey"),
    "Floor area": floorArea,
    "Climate zone": `${climateZone}, like ${getClimateZone(climateZone).city}`,
    Units: units === "metric" ? "Metric" : "Imperial",
  }).map(
    ([label, value]) =>
      createMarkup`<div class="entry"><span class="fact-label">${label}</span>${value}</div>`,
  )
}

export function renderCover(
  context: ReportContext,
  sections: readonly ReportSection[],
  timestamp: string,
): Markup {
  const { project } = context.document
  const contents = sections.map(
    ({ title }, index) =>
      createMarkup`<div class="entry"><span class="entry-number">${index + 1}</span>${title}</div>`,
  )
  return createMarkup`<header class="cover">
    <div class="masthead"><strong>Housewright</strong><span>${formatDate(timestamp)}</span></div>
    <div class="overline">Design and calculation report</div>
    <h1 dir="auto">${project.name}</h1>
    ${renderScene(buildCoverPicture(context.document), project.units, PICTURE_HEIGHT_PX, PICTURE_WIDTH_PX)}
    ${renderFigures(context)}
    <div class="columns">
      <div><div class="overline">The house</div>${renderFacts(context.document)}</div>
      <div><div class="overline">Contents</div>${contents.length > 0 ? contents : createMarkup`<p class="entry">${EMPTY_PROJECT_TEXT}</p>`}</div>
    </div>
    <p class="note muted"><strong>For learning only.</strong> ${DISCLAIMER}</p>
  </header>`
}

import {
  type DisciplineId,
  disciplines,
  getCatalogItem,
  hasTrait,
  type ItemShape,
} from "../../catalog"
import { expandRectangle, type Rectangle, uniteRectangles } from "../../geometry"
import { getFootprint, isOnStorey, type PlacedComponent } from "../../project"
import { buildPlanScene, NO_FILTERS, type Scene } from "../../scene"
import { addIssueMarks } from "./add-issue-marks"
import { listReportIssues, MAX_MARKED_ISSUE_COUNT } from "./list-report-issues"
import { type Content, createMarkup, type Markup } from "./markup"
import { renderDiscipline, renderScene } from "./render-elements"
import type { ReportContext, ReportSection } from "./report-context"

interface TradePlan {
  readonly title: string
  readonly disciplineIds: readonly DisciplineId[]
}

const TRADE_PLANS: readonly TradePlan[] = [
  { title: "Structure", disciplineIds: ["structural"] },
  { title: "Pipes and ducts", disciplineIds: ["hvac", "plumbing", "fireProtection"] },
  { title: "Wiring", disciplineIds: ["electrical", "lifeSafety", "lowVoltage", "renewable"] },
]

/** Sheets would fade the framing that they cover, and an escape window is not wiring. */
const OMITTED_TRADE_SHAPES: readonly ItemShape[] = ["deck", "roofPlane", "window"]

const STOREY_PLAN_SIZE_PX = 490
const TRADE_PLAN_SIZE_PX = 215
/** The screen sizes of the footprint that line widths and symbols are drawn for. */
const STOREY_FOOTPRINT_SIZE_PT = 430
const TRADE_FOOTPRINT_SIZE_PT = 330
/** Crops the dimension lines. */
const TRADE_PLAN_MARGIN_RATIO = 0.05
const SYMBOL_MARGIN_M = 0.1
/** A storey with fewer components is legible on one plan. */
const MIN_TRADE_PLAN_COMPONENT_COUNT = 30

function buildPlan(
  { document }: ReportContext,
  storey: number,
  components: readonly PlacedComponent[],
  footprintSizePt: number,
): Scene {
  const { project } = document
  return buildPlanScene({
    settings: project,
    components,
    storey,
    theme: "light",
    ...NO_FILTERS,
    scale: footprintSizePt / Math.max(project.widthM, project.depthM),
  })
}

/** Site work may stay cropped, because the whole lot would shrink the house. */
function extendToComponents(bounds: Rectangle, components: readonly PlacedComponent[]): Rectangle {
  const componentBounds = components
    .filter(({ itemId }) => getCatalogItem(itemId).disciplineId !== "site")
    .map((component) => expandRectangle(component, SYMBOL_MARGIN_M))
  return uniteRectangles([bounds, ...componentBounds])
}

function isInTrade({ itemId }: PlacedComponent, { disciplineIds }: TradePlan): boolean {
  const { disciplineId, shape, appearance } = getCatalogItem(itemId)
  // Fireblocking would read as a sprinkler pipe.
  if (appearance.kind === "blocking") return false
  return disciplineIds.includes(disciplineId) && !OMITTED_TRADE_SHAPES.includes(shape)
}

function renderTradePlans(
  context: ReportContext,
  storey: number,
  components: readonly PlacedComponent[],
): Markup[] {
  // The plan draws the walls of the storey below in grey, which suits a background.
  const wallsBelow = components
    .filter(({ itemId }) => hasTrait(itemId, "wall"))
    .map((wall) => ({ ...wall, storey: storey - 1 }))
  const footprint = getFootprint(context.document.project)
  const marginM = Math.max(footprint.w, footprint.h) * TRADE_PLAN_MARGIN_RATIO
  const bounds = extendToComponents(expandRectangle(footprint, marginM), components)
  return TRADE_PLANS.flatMap((trade) => {
    const tradeComponents = components.filter((component) => isInTrade(component, trade))
    if (tradeComponents.length === 0) return []
    const scene = buildPlan(
      context,
      storey,
      [...wallsBelow, ...tradeComponents],
      TRADE_FOOTPRINT_SIZE_PT,
    )
    return createMarkup`<figure>
      ${renderScene({ ...scene, labels: [], bounds }, context.document.project.units, TRADE_PLAN_SIZE_PX)}
      <figcaption class="overline">Storey ${storey} · ${trade.title}</figcaption>
    </figure>`
  })
}

function renderStorey(context: ReportContext, storey: number): Content[] {
  const { project, components } = context.document
  const storeyComponents = components.filter((component) => isOnStorey(component, storey))
  if (storeyComponents.length === 0) {
    return [
      createMarkup`<div class="unbroken"><h3>Storey ${storey}</h3><p class="muted">Nothing is placed on this storey.</p></div>`,
    ]
  }
  const issues = listReportIssues(context)
    .slice(0, MAX_MARKED_ISSUE_COUNT)
    .filter((issue) => issue.components[0]?.storey === storey)
  const plan = buildPlan(context, storey, components, STOREY_FOOTPRINT_SIZE_PT)
  const bounds = extendToComponents(plan.bounds, storeyComponents)
  const scene = addIssueMarks({ ...plan, bounds }, issues)
  const disciplineIds = new Set(
    storeyComponents.map(({ itemId }) => getCatalogItem(itemId).disciplineId),
  )
  const tradePlans =
    storeyComponents.length < MIN_TRADE_PLAN_COMPONENT_COUNT
      ? []
      : renderTradePlans(context, storey, storeyComponents)
  const storeyPlan = createMarkup`<div class="unbroken">
    <h3>Storey ${storey}</h3>
    <div class="storey-plan">
      ${renderScene(scene, project.units, STOREY_PLAN_SIZE_PX)}
      <div class="legend note">${disciplines.filter(({ id }) => disciplineIds.has(id)).map(renderDiscipline)}</div>
    </div>
  </div>`
  return [
    storeyPlan,
    tradePlans.length > 1 && createMarkup`<div class="trade-plans unbroken">${tradePlans}</div>`,
  ]
}

export function createPlansSection(context: ReportContext): ReportSection {
  const storeys = Array.from({ length: context.document.project.storeys }, (_, index) => index + 1)
  return {
    title: "Plans",
    introduction:
      "North is up and the street is to the south. Dimensions are to the centre lines of the exterior walls.",
    blocks: storeys.flatMap((storey) => renderStorey(context, storey)),
  }
}

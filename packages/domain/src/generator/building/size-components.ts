import { analyzeHouse } from "../../analysis"
import { getCatalogItem, type ItemId } from "../../catalog"
import { evaluateComponent } from "../../evaluation"
import { roundToMillimeters } from "../../geometry"
import {
  type ComponentDraft,
  type DerivedInputs,
  getStoredInput,
  type HouseSettings,
  type PlacedComponent,
  withInputs,
  withOptions,
} from "../../project"
import { ductSizes } from "../../reference"
import { filterByTrait } from "../../systems"

/** Either an option with its choices in order, or an input that grows from its current value. */
type SizeSeries =
  | { readonly optionName: string; readonly choiceIds: readonly string[] }
  | { readonly inputName: string }

function defineSections(...choiceIds: readonly string[]): SizeSeries {
  return { optionName: "section", choiceIds }
}

const MIN_TRUNK_HEIGHT_M = 0.2
const TRUNK_SIZE_IDS = ductSizes
  .filter(({ shape, heightM }) => shape === "rectangular" && heightM >= MIN_TRUNK_HEIGHT_M)
  .map(({ id }) => id)
const TRUNK_SIZES: SizeSeries = {
  optionName: "ductSize",
  choiceIds: [...TRUNK_SIZE_IDS, "round-24"],
}
const BREAKER_SIZES: SizeSeries = { inputName: "breakerRatingA" }
const DRAIN_SIZES: SizeSeries = { inputName: "nominalDiameterMm" }

/** No beam here is deeper than 310 mm, which is the depth that ducts and drains pass under. */
const SIZE_SERIES_BY_ITEM_ID: Readonly<Partial<Record<ItemId, SizeSeries>>> = {
  "strip-footing": { inputName: "widthM" },
  "pad-footing": { inputName: "widthM" },
  "floor-joist": defineSections("spf-1-2x8", "spf-1-2x10", "spf-1-2x12"),
  beam: defineSections(
    "spf-2-2x10",
    "spf-3-2x10",
    "lvl-2-9.5",
    "lvl-3-9.5",
    "lvl-3-11.875",
    "steel-W8x18",
    "steel-W10x22",
    "steel-W12x26",
  ),
  header: defineSections(
    "spf-2-2x6",
    "spf-2-2x8",
    "spf-2-2x10",
    "lvl-2-9.5",
    "lvl-2-11.875",
    "lvl-3-11.875",
  ),
  "supply-trunk-duct": TRUNK_SIZES,
  "duct-riser": TRUNK_SIZES,
  "return-duct": TRUNK_SIZES,
  "supply-branch-duct": {
    optionName: "ductSize",
    choiceIds: ["round-6", "round-7", "round-8", "round-9", "round-10"],
  },
  "branch-drain": DRAIN_SIZES,
  "drain-stack": DRAIN_SIZES,
  "building-drain": DRAIN_SIZES,
  "service-panel": { inputName: "panelRatingA" },
  "appliance-circuit-240v": BREAKER_SIZES,
  "ev-circuit": BREAKER_SIZES,
}

function* generateInputValues(draft: ComponentDraft, inputName: string): Generator<number> {
  const currentValue = getStoredInput(draft, inputName)
  for (const { name, options, max, step } of getCatalogItem(draft.itemId).inputSchema) {
    if (name !== inputName) continue
    if (options) yield* options.filter((value) => value >= currentValue)
    else for (let value = currentValue; value <= max; value += step) yield roundToMillimeters(value)
  }
}

function* generateSizes<Draft extends ComponentDraft>(
  draft: Draft,
  series: SizeSeries,
): Generator<Draft> {
  if ("optionName" in series) {
    for (const id of series.choiceIds) yield withOptions(draft, { [series.optionName]: id })
  } else {
    for (const value of generateInputValues(draft, series.inputName)) {
      yield withInputs(draft, { [series.inputName]: value })
    }
  }
}

/** `draft` at the first standard size that passes its check, or at the largest when none does. */
export function selectPassingSize<Draft extends ComponentDraft>(
  draft: Draft,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
): Draft {
  const series = SIZE_SERIES_BY_ITEM_ID[draft.itemId]
  let sizedDraft = draft
  for (sizedDraft of series ? generateSizes(draft, series) : []) {
    if (evaluateComponent(sizedDraft, derivedInputs, settings)?.outcome === "pass") break
  }
  return sizedDraft
}

/**
 * The components that the tutorial places before some of their load. Only these store a design
 * demand, because the figure of such a component no longer falls when a learner removes load.
 */
function findIdsLoadedLater(components: readonly PlacedComponent[]): Set<string> {
  const getStep = ({ itemId }: PlacedComponent): number => getCatalogItem(itemId).tutorialStep
  const stepsById = new Map(components.map((component) => [component.id, getStep(component)]))
  const footingIds = filterByTrait(components, "footing").map(({ id }) => id)
  const circuitIds = filterByTrait(components, "electricalLoad").flatMap((load) =>
    load.connectedTo.filter((id) => (stepsById.get(id) ?? 0) < getStep(load)),
  )
  return new Set([...footingIds, ...circuitIds])
}

function withDesignInputs(
  component: PlacedComponent,
  derivedInputs: DerivedInputs,
): PlacedComponent {
  const demands = getCatalogItem(component.itemId).inputSchema.flatMap(({ name, isDemand }) => {
    const demand = derivedInputs[name]
    return isDemand && demand ? [[name, demand.value] as const] : []
  })
  return demands.length > 0
    ? { ...component, designInputs: Object.fromEntries(demands) }
    : component
}

/** Sizes every component for the finished house. No demand depends on a size, so one pass is enough. */
export function sizeComponents(
  settings: HouseSettings,
  components: readonly PlacedComponent[],
): PlacedComponent[] {
  const { getDerivedInputs } = analyzeHouse(settings, components)
  const idsLoadedLater = findIdsLoadedLater(components)
  return components.map((component) => {
    if (getCatalogItem(component.itemId).checkType === null) return component
    const derivedInputs = getDerivedInputs(component.id)
    const sized = selectPassingSize(component, derivedInputs, settings)
    return idsLoadedLater.has(component.id) ? withDesignInputs(sized, derivedInputs) : sized
  })
}

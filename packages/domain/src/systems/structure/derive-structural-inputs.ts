import { hasTrait } from "../../catalog"
import {
  createPointInterval,
  getAreaRun,
  getIntervalCenter,
  getIntervalLength,
  type Interval,
  subtractIntervals,
} from "../../geometry"
import { type DerivedInput, type DerivedInputs, getStoredInput } from "../../project"
import { createQuantity } from "../../units"
import { createDerivedInput } from "../common/derived-input"
import { FOOTING_SPREAD_M, MIN_SPAN_M, SUPPORT_TOLERANCE_M } from "./assumptions"
import { listLoadedStrips } from "./framing"
import { collectOrigins, describeOrigins } from "./load-origins"
import { computeEquivalentLoadKnPerM, computePeakMeanLoadKnPerM, type Load } from "./statics"
import type { LoadedMember } from "./types"

const SUPPORT_GAP_SOURCE = "The largest gap between its supports"

function describeLoadSource(members: readonly LoadedMember[]): string {
  if (members[0]?.member.kind === "header") {
    return "From the wall above and what it carries at this opening"
  }
  return describeOrigins(collectOrigins(members))
}

/** The largest value over the runs of one component, or no input when nothing bears on it. */
function deriveLoad(
  inputName: string,
  members: readonly LoadedMember[],
  computeLoad: (member: LoadedMember) => number,
): DerivedInputs {
  const load = Math.max(...members.map(computeLoad))
  return load > 0 ? { [inputName]: createDerivedInput(load, describeLoadSource(members)) } : {}
}

function getLargestSpanM(spans: readonly Interval[]): number {
  return Math.max(MIN_SPAN_M, ...spans.map(getIntervalLength))
}

function hasIntermediateBearing({ member: { run }, bearings }: LoadedMember): boolean {
  return bearings.some(
    ({ startM, endM }) =>
      endM > run.startM + SUPPORT_TOLERANCE_M && startM < run.endM - SUPPORT_TOLERANCE_M,
  )
}

function computeGoverningLoadKnPerM(
  loads: readonly Load[],
  spans: readonly Interval[],
  spanM: number,
): number {
  return Math.max(0, ...spans.map((span) => computeEquivalentLoadKnPerM(loads, span, spanM)))
}

/** Without an intermediate support, a beam or header spans the length that was drawn or typed. */
function listBeamSpans(beam: LoadedMember): Interval[] {
  const { kind, run } = beam.member
  if (kind === "header" || !hasIntermediateBearing(beam)) return [run]
  const spans = subtractIntervals(run, beam.bearings)
  return spans.length > 0 ? spans : [{ startM: run.startM, endM: run.startM + MIN_SPAN_M }]
}

function deriveBeamInputs(members: readonly LoadedMember[]): DerivedInputs {
  const spanM = Math.max(...members.flatMap(listBeamSpans).map(getIntervalLength))
  const loadInputs = deriveLoad("loadKnPerM", members, (member) =>
    computeGoverningLoadKnPerM(member.loads, listBeamSpans(member), spanM),
  )
  const isDivided =
    members.length > 1 ||
    members.some((beam) => beam.member.kind === "beam" && hasIntermediateBearing(beam))
  return isDivided
    ? { ...loadInputs, spanM: createDerivedInput(spanM, SUPPORT_GAP_SOURCE) }
    : loadInputs
}

function listFramingSpans(framing: LoadedMember, bearings: readonly Interval[]): Interval[] {
  const extent = getAreaRun(framing.member.bounds, framing.member.run.axis)
  if (hasTrait(framing.member.component.itemId, "rafter")) {
    return subtractIntervals(extent, [
      ...bearings,
      createPointInterval(getIntervalCenter(framing.member.run)),
    ])
  }
  return hasIntermediateBearing(framing) ? subtractIntervals(extent, bearings) : [extent]
}

/** The default dead load plus the uniform load that is equivalent to the walls on the joists. */
function deriveDeadLoad(framing: LoadedMember, spanM: number): DerivedInput | null {
  if (framing.imposedLoads.length === 0) return null
  const wallLoadKpa = Math.max(
    ...listLoadedStrips(framing.strips, framing.imposedLoads).map((strip) => {
      const spans = listFramingSpans(framing, strip.bearings)
      return computeGoverningLoadKnPerM(strip.imposedLoads, spans, spanM) / getIntervalLength(strip)
    }),
  )
  if (wallLoadKpa <= 0) return null
  const defaultKpa = getStoredInput({ ...framing.member.component, inputs: {} }, "deadLoadKpa")
  return createDerivedInput(
    defaultKpa + wallLoadKpa,
    "The floor’s own weight, plus ",
    createQuantity(wallLoadKpa, "pressure"),
    " for a bearing wall that stands on these joists",
  )
}

function deriveFramingInputs(framing: LoadedMember): DerivedInputs {
  const spanM = getLargestSpanM(
    framing.strips.flatMap((strip) => listFramingSpans(framing, strip.bearings)),
  )
  const inputs: Record<string, DerivedInput> = {}
  if (hasTrait(framing.member.component.itemId, "rafter")) {
    inputs.spanM = createDerivedInput(
      spanM,
      "The largest level distance between a support and the ridge",
    )
  } else if (hasIntermediateBearing(framing)) {
    inputs.spanM = createDerivedInput(spanM, SUPPORT_GAP_SOURCE)
  }
  const deadLoad = deriveDeadLoad(framing, spanM)
  if (deadLoad) inputs.deadLoadKpa = deadLoad
  return inputs
}

/** The line load on the most heavily loaded stretch of a wall or strip footing. */
export function computeLineLoadKnPerM({ loads, member }: LoadedMember): number {
  return computePeakMeanLoadKnPerM(loads, member.run, FOOTING_SPREAD_M)
}

/** Derives the inputs of one component from its loaded members, or null when it has no check. */
export function deriveStructuralInputs(members: readonly LoadedMember[]): DerivedInputs | null {
  const firstMember = members[0]
  switch (firstMember?.member.kind) {
    case "framing":
      return deriveFramingInputs(firstMember)
    case "beam":
    case "header":
      return deriveBeamInputs(members)
    case "stripFooting":
      return deriveLoad("wallLoadKnPerM", members, computeLineLoadKnPerM)
    case "padFooting":
      return deriveLoad("columnLoadKn", members, (member) => member.totalKn)
    default:
      return null
  }
}

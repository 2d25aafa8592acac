import { getCatalogItem, hasTrait } from "../../catalog"
import { splitIntoRuns } from "../../geometry"
import { getBodySize, getSelectedOption, getSpanAxis, type PlacedComponent } from "../../project"
import { type BeamSection, beamSections, getBeamSection } from "../../reference"
import {
  convertInchesToM,
  createMessage,
  createQuantity,
  isAtMost,
  type Message,
} from "../../units"
import { countSpacedMembers, countSpacedMembersOnPath, getRunLengthM } from "./member-geometry"
import { getSlopeFactor } from "./roof-geometry"
import type { Measurement, MeasurementMethod } from "./types"

/** One bottom plate and a doubled top plate. */
const PLATE_COUNT = 3
const PLATE_THICKNESS_M = convertInchesToM(1.5)

const singlePlySections = beamSections.filter(({ plyCount }) => plyCount === 1)
const boardSections = singlePlySections.filter(({ material }) => material === "spf")

function createLumber(size: Message, lengthM: number, pieceCount?: number): Measurement {
  return { amount: { kind: "decimalLength", value: lengthM }, size, pieceCount, material: "Lumber" }
}

/** The trade name of the largest board that fits in `depthM`, such as "2×6". */
function describeBoard(depthM: number): Message {
  return boardSections
    .filter((section) => isAtMost(section.depthM, depthM))
    .slice(-1)
    .map(({ label }) => label)
}

function getPlySection(section: BeamSection): BeamSection {
  if (section.plyCount === 1) return section
  const { material, depthM } = section
  return (
    singlePlySections.find((ply) => ply.material === material && ply.depthM === depthM) ?? section
  )
}

function getSection(component: PlacedComponent): BeamSection {
  return getBeamSection(getSelectedOption(component, "section"))
}

function measureBeam(component: PlacedComponent): Measurement {
  const section = getSection(component)
  const lengthM = getRunLengthM(component) * section.plyCount
  const pieceCount = splitIntoRuns(component.path ?? []).length * section.plyCount
  const measurement = createLumber([getPlySection(section).name], lengthM, pieceCount)
  return section.material === "steel" ? { ...measurement, material: undefined } : measurement
}

function getMemberLayout(area: PlacedComponent): { spanM: number; memberCount: number } {
  const [spanM, widthM] = getSpanAxis(area) === "x" ? [area.w, area.h] : [area.h, area.w]
  return { spanM, memberCount: countSpacedMembers(area, widthM) }
}

export const memberMethod: MeasurementMethod = {
  name: "Beams, posts and boards",
  assumption:
    "Length as drawn, with each ply of a built-up beam as a piece. Steel is not in the lumber total.",
  measureComponent: (component) => {
    if (getCatalogItem(component.itemId).body.sizedBy === "section") return [measureBeam(component)]
    const { widthM, heightM } = getBodySize(component)
    const lengthM = getRunLengthM(component)
    return hasTrait(component.itemId, "post")
      ? [createLumber(createMessage`${createQuantity(widthM, "thickness")} square`, lengthM, 1)]
      : [createLumber(describeBoard(Math.max(widthM, heightM)), lengthM)]
  },
}

export const joistMethod: MeasurementMethod = {
  name: "Joists and rafters",
  assumption:
    "One at each spacing and one to finish, across the whole area. Rafters follow the slope. Laps, blocking and ridge boards are not added.",
  measureComponent: (component, { index }) => {
    const { spanM, memberCount } = getMemberLayout(component)
    const size = [getSection(component).name]
    const planLengthM = memberCount * spanM
    return hasTrait(component.itemId, "rafter")
      ? [createLumber(size, planLengthM * getSlopeFactor(component, index))]
      : [createLumber(size, planLengthM)]
  },
}

export const studWallMethod: MeasurementMethod = {
  name: "Stud walls",
  assumption:
    "One stud at each spacing and one to finish each straight wall, with one bottom and two top plates. Studs at openings stay in, to stand for jack and cripple studs.",
  measureComponent: (component) => {
    const { widthM, heightM } = getBodySize(component)
    const board = describeBoard(widthM)
    const studCount = countSpacedMembersOnPath(component)
    const studLengthM = heightM - PLATE_COUNT * PLATE_THICKNESS_M
    return [
      createLumber(createMessage`${board} studs`, studCount * studLengthM, studCount),
      createLumber(createMessage`${board} plates`, PLATE_COUNT * getRunLengthM(component)),
    ]
  },
}

export const spacedCountMethod: MeasurementMethod = {
  name: "Trusses, bolts and ties",
  assumption:
    "One at each spacing and one to finish each straight row. Trusses are bought whole, so they are not in the lumber total.",
  measureComponent: (component) => {
    if (component.path)
      return [{ amount: { kind: "count", value: countSpacedMembersOnPath(component) } }]
    const { spanM, memberCount } = getMemberLayout(component)
    const size = createMessage`${createQuantity(spanM, "length")} long`
    return [{ amount: { kind: "count", value: memberCount }, size }]
  },
}

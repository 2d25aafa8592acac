import { getCatalogItem } from "../../catalog"
import type { ProjectDocument } from "../../commands"
import type { PlacedComponent } from "../../project"
import { describeComponent, sortByBuildOrder } from "../../sequence"
import { formatMessage, type Message } from "../../units"
import type { Content } from "./markup"

export interface ReportContext {
  readonly document: ProjectDocument
  /** False while a challenge hides its faults, so that the report does not reveal them. */
  readonly showsResults: boolean
  readonly formatText: (message: Message) => string
  /** The position in the build sequence, from 1. It identifies a component throughout the report. */
  readonly getSequenceNumber: (component: PlacedComponent) => number
}

export interface ReportSection {
  readonly title: string
  readonly introduction: string
  /** The first block stays on the page of the heading, so it must be shorter than a page. */
  readonly blocks: readonly Content[]
}

export function createReportContext(document: ProjectDocument): ReportContext {
  const { project, components } = document
  const sequenceNumbersById = new Map(
    sortByBuildOrder(components).map(({ id }, index) => [id, index + 1]),
  )
  return {
    document,
    showsResults: !project.challenge?.hidesIssues,
    formatText: (message) => formatMessage(message, project.units),
    getSequenceNumber: ({ id }) => {
      const sequenceNumber = sequenceNumbersById.get(id)
      if (!sequenceNumber)
        throw new RangeError(`component must be in the document, received "${id}"`)
      return sequenceNumber
    },
  }
}

/** "No. 12 · Strip footing". */
export function formatReference(component: PlacedComponent, context: ReportContext): string {
  return `No. ${context.getSequenceNumber(component)} · ${getCatalogItem(component.itemId).name}`
}

export function formatLocation(component: PlacedComponent, context: ReportContext): string {
  return context.formatText(describeComponent(component, context.document.project))
}

/** Joins consecutive sequence numbers into ranges: "3–6, 9". */
export function formatSequenceNumbers(
  components: readonly PlacedComponent[],
  context: ReportContext,
): string {
  const ranges: { start: number; end: number }[] = []
  const sequenceNumbers = components
    .map(context.getSequenceNumber)
    .sort((first, second) => first - second)
  for (const sequenceNumber of sequenceNumbers) {
    const lastRange = ranges.at(-1)
    if (lastRange?.end === sequenceNumber - 1) lastRange.end = sequenceNumber
    else ranges.push({ start: sequenceNumber, end: sequenceNumber })
  }
  return ranges.map(({ start, end }) => (start === end ? start : `${start}–${end}`)).join(", ")
}

import { getCatalogItem } from "../catalog"
import { groupValues } from "../collections"
import type { ProjectDocument } from "../commands"
import type { CheckResult, PlacedComponent } from "../project"
import { sortByBuildOrder } from "../sequence"
import type { ResultGroup } from "./types"

interface CheckedComponent {
  readonly component: PlacedComponent
  readonly result: CheckResult
}

function createGroup(members: readonly CheckedComponent[]): ResultGroup {
  const governing = members.reduce((worst, member) =>
    member.result.utilization > worst.result.utilization ? member : worst,
  )
  return {
    governingResult: governing.result,
    governingComponent: governing.component,
    components: members.map(({ component }) => component),
    failCount: members.filter(({ result }) => result.outcome === "fail").length,
    isViewed: members.every(({ result }) => result.viewedAt !== null),
  }
}

function groupResults(
  { resultsByComponentId }: ProjectDocument,
  components: readonly PlacedComponent[],
  getKey: (member: CheckedComponent) => string,
): ResultGroup[] {
  const members = components.flatMap((component) => {
    const result = resultsByComponentId.get(component.id)
    return result ? { component, result } : []
  })
  return [...groupValues(members, getKey).values()].map(createGroup)
}

function getStepNumber({ itemId }: PlacedComponent): number {
  return getCatalogItem(itemId).tutorialStep
}

/** The current step's results in build order, one group per item. An array shares its inverter's. */
export function listStepResultGroups(document: ProjectDocument): ResultGroup[] {
  const stepComponents = document.components.filter(
    (component) => getStepNumber(component) === document.project.tutorialStep,
  )
  return groupResults(document, sortByBuildOrder(stepComponents), ({ component, result }) =>
    result.checkType === "solar" ? result.checkType : component.itemId,
  )
}

export function areStepResultsViewed(document: ProjectDocument): boolean {
  return listStepResultGroups(document).every((group) => group.isViewed)
}

/** All results of the house, one group per kind of check, in the order that the steps teach them. */
export function listCheckTypeGroups(document: ProjectDocument): ResultGroup[] {
  const components = [...document.components].sort(
    (first, second) => getStepNumber(first) - getStepNumber(second),
  )
  return groupResults(document, components, ({ result }) => result.checkType)
}

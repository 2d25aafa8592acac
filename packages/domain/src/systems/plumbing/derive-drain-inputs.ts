import { hasTrait, type ItemId } from "../../catalog"
import { memoizeByReference, sumValues } from "../../collections"
import { type DerivedInputs, getStoredInput, type PlacedComponent } from "../../project"
import { createDerivedInput, type DerivedInputsById } from "../common/derived-input"
import { describeItemCounts, type ItemCount } from "../common/describe-components"
import { findLoops, listServedComponents, type Network } from "../common/network"

const SERVES_TOILET = createDerivedInput(1, "A toilet drains through this pipe")

/** The fixtures of one item that drain through a pipe. */
interface FixtureTotal extends ItemCount {
  readonly fixtureUnits: number
  /** The breadth-first index of the nearest one, which orders the totals. */
  readonly nearestIndex: number
}

type FixtureTotals = readonly FixtureTotal[]

function mergeTotals(first: FixtureTotals | undefined, second: FixtureTotals): FixtureTotals {
  if (!first) return second
  const totalsByItemId = new Map<ItemId, FixtureTotal>()
  for (const total of [...first, ...second]) {
    const earlier = totalsByItemId.get(total.itemId)
    totalsByItemId.set(total.itemId, earlier ? addTotals(earlier, total) : total)
  }
  return [...totalsByItemId.values()]
}

function addTotals(first: FixtureTotal, second: FixtureTotal): FixtureTotal {
  return {
    itemId: first.itemId,
    count: first.count + second.count,
    fixtureUnits: first.fixtureUnits + second.fixtureUnits,
    nearestIndex: Math.min(first.nearestIndex, second.nearestIndex),
  }
}

/** Passes each fixture's total down to `outlet`, visiting every component once. */
function sumFixtures(
  drainage: Network,
  outlet: PlacedComponent,
): Map<PlacedComponent, FixtureTotals> {
  const totalsByComponent = new Map<PlacedComponent, FixtureTotals>()
  const farthestFirst = [...listServedComponents(drainage, outlet).entries()].reverse()
  for (const [nearestIndex, component] of farthestFirst) {
    const { itemId } = component
    const totals = hasTrait(itemId, "fixture")
      ? [
          {
            itemId,
            count: 1,
            fixtureUnits: getStoredInput(component, "fixtureUnits"),
            nearestIndex,
          },
        ]
      : totalsByComponent.get(component)
    const target = drainage.targetsByComponent.get(component)
    if (totals && target)
      totalsByComponent.set(target, mergeTotals(totalsByComponent.get(target), totals))
  }
  return totalsByComponent
}

const deriveFromTotals = memoizeByReference((totals: FixtureTotals): DerivedInputs => {
  const nearestFirst = [...totals].sort((first, second) => first.nearestIndex - second.nearestIndex)
  const fixtureUnits = createDerivedInput(
    sumValues(totals, (total) => total.fixtureUnits),
    `From ${describeItemCounts(nearestFirst)}`,
  )
  const servesToilet = totals.some(({ itemId }) => hasTrait(itemId, "toilet"))
  return servesToilet ? { fixtureUnits, servesToilet: SERVES_TOILET } : { fixtureUnits }
})

/** A drain carries every fixture upstream of it, once each. The pipes of a loop carry the same. */
export function deriveDrainInputs(drainage: Network): DerivedInputsById {
  const derivedInputsById = new Map<string, DerivedInputs>()
  function setInputs(totals: FixtureTotals | undefined, { id, itemId }: PlacedComponent): void {
    if (totals && hasTrait(itemId, "drain")) derivedInputsById.set(id, deriveFromTotals(totals))
  }

  for (const outlet of drainage.servedByComponent.keys()) {
    if (!drainage.targetsByComponent.has(outlet)) sumFixtures(drainage, outlet).forEach(setInputs)
  }
  for (const [outlet, ...otherPipes] of findLoops(drainage)) {
    if (!outlet) continue
    const totalsByComponent = sumFixtures(drainage, outlet)
    totalsByComponent.forEach(setInputs)
    for (const pipe of otherPipes) setInputs(totalsByComponent.get(outlet), pipe)
  }
  return derivedInputsById
}

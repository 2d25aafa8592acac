import {
  clampToInterval,
  compareIntervals,
  createPointInterval,
  getAreaRun,
  getCrossAxis,
  getIntervalCenter,
  getIntervalLength,
  intersectIntervals,
  type Interval,
  isNearInterval,
  type StraightRun,
  subtractIntervals,
} from "../../geometry"
import { getStoredInput } from "../../project"
import { JOIST_SPREAD_M, SUPPORT_TOLERANCE_M } from "./assumptions"
import { addPointBearing } from "./bearings"
import type { Load } from "./statics"
import type { Bearing, FramingStrip, ImposedLoad, Member } from "./types"

interface LoadedStrip extends FramingStrip {
  /** The strip's share of each wall that stands on it. */
  readonly imposedLoads: readonly Load[]
}

function getCrossRun(framing: Member): StraightRun {
  return getAreaRun(framing.bounds, getCrossAxis(framing.run.axis))
}

/** Splits `width` where a support starts or ends. A cut that would leave a sliver is skipped. */
function splitAtSupportEnds(width: Interval, supports: readonly Member[]): Interval[] {
  const ends = supports
    .flatMap(({ run }) => [run.startM, run.endM])
    .sort((first, second) => first - second)
  const cuts: Interval[] = []
  let previousM = width.startM
  for (const positionM of ends) {
    if (Math.min(positionM - previousM, width.endM - positionM) <= SUPPORT_TOLERANCE_M) continue
    cuts.push(createPointInterval(positionM))
    previousM = positionM
  }
  return subtractIntervals(width, cuts)
}

export function findFramingStrips(framing: Member, supports: readonly Member[]): FramingStrip[] {
  return splitAtSupportEnds(getCrossRun(framing), supports).map((width) => {
    const bearings: Bearing[] = []
    for (const support of supports) {
      if (isNearInterval(getIntervalCenter(width), support.run, 0)) {
        addPointBearing(bearings, support, clampToInterval(support.run.offsetM, framing.run))
      }
    }
    return { ...width, bearings: bearings.sort(compareIntervals) }
  })
}

export function getAreaLoadKpa({ component }: Member): number {
  return getStoredInput(component, "liveLoadKpa") + getStoredInput(component, "deadLoadKpa")
}

/** Converts a load along `wallRun` to the coordinates of the joists that the wall stands on. */
export function createImposedLoad(framing: Member, wallRun: StraightRun, load: Load): ImposedLoad {
  const wallLine = createPointInterval(wallRun.offsetM)
  const [along, contact] = wallRun.axis === framing.run.axis ? [load, wallLine] : [wallLine, load]
  const width = getCrossRun(framing)
  const marginM = Math.max(0, JOIST_SPREAD_M - getIntervalLength(contact)) / 2
  return {
    startM: along.startM,
    endM: along.endM,
    totalKn: load.totalKn,
    across: {
      startM: clampToInterval(contact.startM - marginM, width),
      endM: clampToInterval(contact.endM + marginM, width),
    },
  }
}

function shareImposedLoads(imposedLoads: readonly ImposedLoad[], width: Interval): Load[] {
  return imposedLoads.flatMap(({ startM, endM, totalKn, across }) => {
    const overlap = intersectIntervals(across, width)
    if (!overlap) return []
    return [
      { startM, endM, totalKn: (totalKn * getIntervalLength(overlap)) / getIntervalLength(across) },
    ]
  })
}

/** The parts of `strips` that carry an imposed load, split so that each is loaded evenly across. */
export function listLoadedStrips(
  strips: readonly FramingStrip[],
  imposedLoads: readonly ImposedLoad[],
): LoadedStrip[] {
  const cuts = imposedLoads
    .flatMap(({ across }) => [across.startM, across.endM])
    .map(createPointInterval)
  return strips
    .flatMap((strip) =>
      subtractIntervals(strip, cuts).map((width) => ({
        ...width,
        bearings: strip.bearings,
        imposedLoads: shareImposedLoads(imposedLoads, width),
      })),
    )
    .filter((strip) => strip.imposedLoads.length > 0)
}

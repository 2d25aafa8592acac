import { getItemIdsWithTrait, type ItemTrait } from "../../catalog"
import { MIN_SMALL_APPLIANCE_CIRCUIT_COUNT } from "../../checks"
import { findMinimum, groupValues } from "../../collections"
import {
  type DerivedInput,
  type DerivedInputs,
  getDistanceBetween,
  type HouseSettings,
  type PlacedComponent,
} from "../../project"
import { createQuantity, formatCount } from "../../units"
import {
  createDerivedInput,
  type DerivedInputsById,
  deriveSum,
  sumStoredInputs,
} from "../common/derived-input"
import { describeComponents } from "../common/describe-components"
import { filterByTrait } from "../common/filter-by-trait"
import type { Network } from "../common/network"
import { findPanel } from "./find-panel"

const BACKUP_HEAT_PERCENT = 65

const SERVICE_LOAD_TRAITS: readonly ItemTrait[] = [
  "smallApplianceCircuit",
  "fixedAppliance",
  "heatPump",
  "backupHeat",
]
const serviceLoadItemIds = new Set(SERVICE_LOAD_TRAITS.flatMap(getItemIdsWithTrait))

function deriveFloorArea(
  { widthM, depthM, storeys }: HouseSettings,
  panelCount: number,
): DerivedInput {
  return createDerivedInput(
    (widthM * depthM * storeys) / panelCount,
    `From ${formatCount(storeys, "storey")} of `,
    createQuantity(widthM * depthM, "area"),
    panelCount > 1 ? `, shared among ${panelCount} panels` : "",
  )
}

function deriveHeating(
  heatPumps: readonly PlacedComponent[],
  heaters: readonly PlacedComponent[],
): DerivedInput {
  const backupVa = (sumStoredInputs(heaters, "loadVa") * BACKUP_HEAT_PERCENT) / 100
  const phrases = [
    heatPumps.length > 0 && describeComponents(heatPumps),
    heaters.length > 0 &&
      `${BACKUP_HEAT_PERCENT}% of the backup heat in ${describeComponents(heaters)}`,
  ]
  return createDerivedInput(
    sumStoredInputs(heatPumps, "loadVa") + backupVa,
    `From ${phrases.filter(Boolean).join(" plus ")}`,
  )
}

function deriveServiceLoads(loads: readonly PlacedComponent[]): DerivedInputs {
  const circuits = filterByTrait(loads, "smallApplianceCircuit")
  const appliances = filterByTrait(loads, "fixedAppliance")
  const heatPumps = filterByTrait(loads, "heatPump")
  const heaters = filterByTrait(loads, "backupHeat")
  const inputs: Record<string, DerivedInput> = {}
  if (circuits.length >= MIN_SMALL_APPLIANCE_CIRCUIT_COUNT) {
    inputs.smallApplianceCircuitCount = createDerivedInput(
      circuits.length,
      `From ${describeComponents(circuits)}`,
    )
  }
  if (appliances.length > 0) inputs.fixedApplianceVa = deriveSum(appliances, "loadVa")
  if (heatPumps.length > 0) inputs.coolingVa = deriveSum(heatPumps, "loadVa")
  if (heatPumps.length + heaters.length > 0) inputs.heatingVa = deriveHeating(heatPumps, heaters)
  return inputs
}

/** A placed appliance counts on the panel that feeds it or, until it is wired, on the nearest one. */
export function derivePanelInputs(power: Network, settings: HouseSettings): DerivedInputsById {
  const panels = filterByTrait(power.components, "panel")
  if (panels.length === 0) return new Map()
  const loadsByPanel = groupValues(
    power.components.filter((component) => serviceLoadItemIds.has(component.itemId)),
    (load) =>
      findPanel(power, load) ?? findMinimum(panels, (panel) => getDistanceBetween(load, panel)),
  )
  const floorAreaM2 = deriveFloorArea(settings, panels.length)
  return new Map(
    panels.map((panel) => [
      panel.id,
      { floorAreaM2, ...deriveServiceLoads(loadsByPanel.get(panel) ?? []) },
    ]),
  )
}

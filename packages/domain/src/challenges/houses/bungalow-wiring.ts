import type { ItemId } from "../../catalog"
import type { CompassDirection } from "../../geometry"
import type { StartingComponent } from "../types"
import { type ComponentFields, type Coordinates, createLine, createPoint } from "./create-component"

const PANEL_CENTER: Coordinates = [9.85, 4.25]

/** A circuit that leaves the panel along the east wall, and then runs west to `end`. */
export function createCircuit(
  itemId: ItemId,
  end: Coordinates,
  fields: ComponentFields = {},
): StartingComponent {
  return createLine(itemId, [PANEL_CENTER, [PANEL_CENTER[0], end[1]], end], {
    connectedTo: ["service-panel"],
    ...fields,
  })
}

/** The circuit "branch-circuit/<label>" and the devices of the bedroom whose north wall is at `northY`. */
function createBedroomWiring(label: string, northY: number): StartingComponent[] {
  const circuitId = `branch-circuit/${label}`
  const connectedTo = [circuitId]
  const centerY = northY + 1.75
  const centersByFacing: Record<CompassDirection, Coordinates> = {
    east: [0.1, centerY],
    west: [3.4, centerY + 0.5],
    south: [0.75, northY + 0.1],
    north: [2.75, northY + 3.4],
  }
  return [
    createCircuit("branch-circuit", centersByFacing.east, {
      id: circuitId,
      verticalZone: "ceilingCavity",
    }),
    ...Object.entries(centersByFacing).map(([facing, center]) =>
      createPoint("receptacle", center, {
        id: `receptacle/${label}-${facing}`,
        selectedOptions: { facing },
        connectedTo,
      }),
    ),
    createPoint("light-fixture", [1.75, centerY], { id: `light-fixture/${label}`, connectedTo }),
  ]
}

/** The service, the two bedroom circuits and the smoke alarms. */
export function createBasicWiring(): StartingComponent[] {
  return [
    createPoint("meter-base", [10.2, 4.25], { selectedOptions: { facing: "east" } }),
    createPoint("grounding-electrode", [10.75, 4.25], { connectedTo: ["meter-base"] }),
    createPoint("service-panel", PANEL_CENTER, {
      selectedOptions: { facing: "west" },
      connectedTo: ["meter-base"],
    }),
    ...createBedroomWiring("north", 0),
    ...createBedroomWiring("south", 3.5),
    createLine(
      "alarm-cable",
      [
        [1, 2],
        [1, 4.5],
      ],
      { connectedTo: ["branch-circuit/north"] },
    ),
    createPoint("smoke-alarm", [1, 2.75], {
      id: "smoke-alarm/north",
      connectedTo: ["alarm-cable"],
    }),
    createPoint("smoke-alarm", [1, 4.5], { id: "smoke-alarm/south", connectedTo: ["alarm-cable"] }),
  ]
}

const KITCHEN_OUTLET_CENTERS: Readonly<Record<string, Coordinates>> = {
  "gfci-receptacle/west": [7.75, 0.1],
  "gfci-receptacle/middle": [8.5, 0.1],
  "gfci-receptacle/east": [9.25, 0.1],
}

export const KITCHEN_OUTLET_IDS: readonly string[] = Object.keys(KITCHEN_OUTLET_CENTERS)

/** Three counter outlets on one small-appliance circuit. */
export function createKitchenWiring(): StartingComponent[] {
  return [
    createCircuit("small-appliance-circuit", [7.75, 0.1]),
    ...Object.entries(KITCHEN_OUTLET_CENTERS).map(([id, center]) =>
      createPoint("gfci-receptacle", center, { id, connectedTo: ["small-appliance-circuit"] }),
    ),
  ]
}

import type { ConnectionKind } from "@housewright/domain/catalog"

interface ConnectionLabels {
  readonly name: string
  /** The label of a button that makes the connection. */
  readonly action: string
}

export const CONNECTION_LABELS: Readonly<Record<ConnectionKind, ConnectionLabels>> = {
  power: { name: "Power", action: "Connect power" },
  ground: { name: "Ground", action: "Connect the ground" },
  solar: { name: "Solar power", action: "Connect solar power" },
  drain: { name: "Drain", action: "Connect a drain" },
  vent: { name: "Vent", action: "Connect the vent" },
  coldWater: { name: "Cold water", action: "Connect cold water" },
  hotWater: { name: "Hot water", action: "Connect hot water" },
  sprinkler: { name: "Sprinkler water", action: "Connect sprinkler water" },
  air: { name: "Air", action: "Connect the air supply" },
  exhaust: { name: "Exhaust", action: "Connect the exhaust" },
  refrigerant: { name: "Refrigerant", action: "Connect refrigerant" },
  control: { name: "Control", action: "Connect the control wire" },
  data: { name: "Data", action: "Connect data" },
}

export type DisciplineId =
  | "site"
  | "structural"
  | "architectural"
  | "electrical"
  | "hvac"
  | "plumbing"
  | "fireProtection"
  | "lifeSafety"
  | "lowVoltage"
  | "envelope"
  | "renewable"

export interface Discipline {
  readonly id: DisciplineId
  readonly name: string
  readonly colorHex: string
}

const disciplinesById: Readonly<Record<DisciplineId, Discipline>> = {
  site: { id: "site", name: "Site/Civil", colorHex: "#8A9A52" },
  structural: { id: "structural", name: "Structural", colorHex: "#E3954A" },
  architectural: { id: "architectural", name: "Architectural", colorHex: "#BDB6AB" },
  electrical: { id: "electrical", name: "Electrical", colorHex: "#F7D12E" },
  hvac: { id: "hvac", name: "HVAC", colorHex: "#22C3D6" },
  plumbing: { id: "plumbing", name: "Plumbing", colorHex: "#2F6FED" },
  fireProtection: { id: "fireProtection", name: "Fire Protection", colorHex: "#E0312F" },
  lifeSafety: { id: "lifeSafety", name: "Fire Alarm/Life Safety", colorHex: "#D63FD2" },
  lowVoltage: { id: "lowVoltage", name: "Low Voltage/Communications", colorHex: "#A99BFF" },
  envelope: { id: "envelope", name: "Energy/Envelope", colorHex: "#F7A1B8" },
  renewable: { id: "renewable", name: "Renewable/EV", colorHex: "#1FBF83" },
}

export const disciplines: readonly Discipline[] = Object.values(disciplinesById)

export function getDiscipline(disciplineId: DisciplineId): Discipline {
  return disciplinesById[disciplineId]
}

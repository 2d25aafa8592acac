import { createCenteredRectangle, createPlanIndex, getCenter } from "../geometry"
import { getSelectedOption, type PlacedComponent } from "../project"

/** The bedrooms that have none of `devices` centred within `marginM` of their area, on their storey. */
export function findBedroomsWithout(
  rooms: readonly PlacedComponent[],
  devices: readonly PlacedComponent[],
  marginM: number,
): PlacedComponent[] {
  const searchDevices = createPlanIndex(devices, (device) =>
    createCenteredRectangle(getCenter(device), 0, 0),
  )
  return rooms.filter(
    (room) =>
      getSelectedOption(room, "use") === "bedroom" &&
      !searchDevices(room, marginM).some((device) => device.storey === room.storey),
  )
}

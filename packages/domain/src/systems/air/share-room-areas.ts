import { groupValues } from "../../collections"
import { createCenteredRectangle, createPlanIndex, getArea, getCenter } from "../../geometry"
import type { PlacedComponent } from "../../project"

export interface RoomShare {
  readonly room: PlacedComponent
  readonly registerCount: number
  readonly areaM2: number
}

/** Shares each room equally among its registers. In nested rooms a register serves the smallest. */
export function shareRoomAreas(
  rooms: readonly PlacedComponent[],
  registers: readonly PlacedComponent[],
): ReadonlyMap<PlacedComponent, RoomShare> {
  const searchRooms = createPlanIndex(
    [...rooms].sort((first, second) => getArea(first) - getArea(second)),
    (room) => room,
  )
  const registersByRoom = groupValues(registers, (register) =>
    searchRooms(createCenteredRectangle(getCenter(register), 0, 0), 0).find(
      (room) => room.storey === register.storey,
    ),
  )
  const sharesByRegister = new Map<PlacedComponent, RoomShare>()
  for (const [room, roomRegisters] of registersByRoom) {
    if (!room) continue
    const registerCount = roomRegisters.length
    const share = { room, registerCount, areaM2: getArea(room) / registerCount }
    for (const register of roomRegisters) sharesByRegister.set(register, share)
  }
  return sharesByRegister
}

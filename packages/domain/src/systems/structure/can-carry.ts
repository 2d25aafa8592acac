import { hasTrait } from "../../catalog"
import { isOnStorey } from "../../project"
import type { Member } from "./types"

export function restsOnSoil({ kind }: Member): boolean {
  return kind === "stripFooting" || kind === "padFooting" || kind === "slab"
}

function isWall({ kind }: Member): boolean {
  return kind === "wall" || kind === "foundationWall"
}

/** True for a beam in `level`, or a wall or foundation wall under it. */
function isLineSupport(support: Member, level: number): boolean {
  return support.topLevel === level && (support.kind === "beam" || isWall(support))
}

function reachesLevel(post: Member, level: number): boolean {
  return post.baseLevel < level && level <= post.topLevel
}

function canCarryFraming(support: Member, framing: Member): boolean {
  if (!isLineSupport(support, framing.baseLevel)) return false
  if (support.run.axis === framing.run.axis) return false
  // Rafters rise clear of the interior walls.
  const isInteriorWall =
    support.kind === "wall" && !hasTrait(support.component.itemId, "exteriorWall")
  return !(isInteriorWall && hasTrait(framing.component.itemId, "rafter"))
}

function canCarryBeam(support: Member, { baseLevel }: Member): boolean {
  if (support.kind === "post") return reachesLevel(support, baseLevel)
  return isWall(support) && support.topLevel === baseLevel
}

function canCarryWall(support: Member, wall: Member): boolean {
  if (support.topLevel !== wall.baseLevel) return false
  if (support.kind === "stripFooting") return true
  if (wall.kind === "foundationWall") return false
  return (
    isLineSupport(support, wall.baseLevel) ||
    support.kind === "slab" ||
    hasTrait(support.component.itemId, "floorFraming")
  )
}

function canCarryPost(support: Member, { baseLevel }: Member): boolean {
  if (support.kind === "post") return reachesLevel(support, baseLevel)
  if (support.kind === "beam" || support.kind === "wall") return support.topLevel === baseLevel
  return (
    baseLevel <= 1 &&
    (support.kind === "foundationWall" || hasTrait(support.component.itemId, "footing"))
  )
}

/** True when kinds and levels let `member` rest on `support`, whatever their plan positions. */
export function canCarry(support: Member, member: Member): boolean {
  switch (member.kind) {
    case "framing":
      return canCarryFraming(support, member)
    case "header":
      return support.kind === "wall" && support.baseLevel === member.baseLevel
    case "beam":
      return canCarryBeam(support, member)
    case "post":
      return canCarryPost(support, member)
    case "wall":
    case "foundationWall":
      return canCarryWall(support, member)
    case "stripFooting":
    case "padFooting":
    case "slab":
      return false
  }
}

/** True for a post or wall of the beam's storey, or of the one below, that reaches its level. */
export function canHoldBeamEnd(support: Member, { baseLevel }: Member): boolean {
  return (
    (support.kind === "post" || isWall(support)) &&
    support.topLevel >= baseLevel &&
    (isOnStorey(support.component, baseLevel) || isOnStorey(support.component, baseLevel - 1))
  )
}

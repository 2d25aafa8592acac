/** A member bears on a support whose centre line is at most this far away. */
export const SUPPORT_TOLERANCE_M = 0.3
/** Framing may cantilever, and a wall may bridge, this far without a flag. */
export const MAX_OVERHANG_M = 0.6
/** A beam that lies on a stud wall still spans from stud to stud. */
export const MIN_SPAN_M = 0.4

export const STUD_WALL_WEIGHT_KN_PER_M = 1.5
/** The concrete stem wall and the footing under it. */
export const FOUNDATION_WALL_WEIGHT_KN_PER_M = 5

/** The length of strip footing that shares a concentrated load, such as the end of a girder. */
export const FOOTING_SPREAD_M = 2.4
/** The width of floor that shares the load of a wall parallel to the joists. */
export const JOIST_SPREAD_M = 1.2

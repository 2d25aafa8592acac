export const PAVING_JOINT_SPACING_M = 1.5
export const SOLAR_RAIL_SPACING_M = 0.85

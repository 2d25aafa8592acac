import { catalogItems } from "../catalog"

const inputNames = catalogItems
  .flatMap((item) => item.inputSchema)
  .filter((input) => input.role === "given")
  .map((input) => input.name)

/** The `lockedInputs` that state a problem: the climate zone, and every soil, load and demand. */
export const GIVEN_INPUTS: readonly string[] = ["climateZone", ...new Set(inputNames)]

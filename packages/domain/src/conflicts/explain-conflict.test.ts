import { explainConflict } from "./explain-conflict"

test("the run is the subject, whichever was placed last", () => {
  const explanation = explainConflict("beam", "supply-trunk-duct")
  expect(explanation).toMatch(/^The supply trunk duct runs through the beam\. .*strength/)
  expect(explainConflict("supply-trunk-duct", "beam")).toBe(explanation)
})

test("two pieces of equipment take the same space", () => {
  expect(explainConflict("water-heater", "air-handler")).toMatch(
    /^The water heater takes the same space as the air handler\. /,
  )
})

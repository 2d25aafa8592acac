import { formatCount } from "./phrases"

test.each([
  ["toilet", "2 toilets"],
  ["junction box", "2 junction boxes"],
  ["roof truss", "2 roof trusses"],
  ["wall assembly", "2 wall assemblies"],
  ["driveway", "2 driveways"],
  ["rafters", "2 rafters"],
])("formatCount pluralizes %s", (noun, expectedText) => {
  expect(formatCount(2, noun)).toBe(expectedText)
})

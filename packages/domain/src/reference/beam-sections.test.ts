import { beamSections, getAllowableBendingMpa, getBeamSection } from "."
import { M_PER_FT, M_PER_IN, MPA_PER_PSI } from "../units"

function getBendingPsi(sectionId, spanM, spacingM?) {
  return getAllowableBendingMpa(getBeamSection(sectionId), spanM, spacingM) / MPA_PER_PSI
}

describe("beam sections", () => {
  test("have unique ids", () => {
    expect(new Set(beamSections.map(({ id }) => id)).size).toBe(beamSections.length)
  })

  test("use dressed lumber sizes", () => {
    const section = getBeamSection("spf-1-2x10")
    expect(section.sectionModulusM3 / M_PER_IN ** 3).toBeCloseTo(21.391, 3)
    expect(section.momentOfInertiaM4 / M_PER_IN ** 4).toBeCloseTo(98.932, 3)
  })

  test("carry shear in the web alone when they are steel", () => {
    expect(getBeamSection("steel-W8x10").shearAreaM2 / M_PER_IN ** 2).toBeCloseTo(7.89 * 0.17)
  })

  test("reject an unknown id", () => {
    expect(() => getBeamSection("oak")).toThrow('sectionId must be a listed id, received "oak"')
  })
})

describe("getAllowableBendingMpa", () => {
  test("applies only the size factor to a lone sawn beam", () => {
    expect(getBendingPsi("spf-3-2x10", 3)).toBeCloseTo(875 * 1.1)
  })

  test("adds the repetitive-member factor up to 24 in spacing", () => {
    expect(getBendingPsi("spf-1-2x10", 3, 0.6096)).toBeCloseTo(875 * 1.1 * 1.15)
    expect(getBendingPsi("spf-1-2x10", 3, 0.8)).toBeCloseTo(875 * 1.1)
  })

  test("reduces a large glulam by its volume factor and never raises a small one", () => {
    expect(getBendingPsi("glulam-6.75-24", 21 * M_PER_FT)).toBeCloseTo(2178, 0)
    expect(getBendingPsi("glulam-3.5-9", 3)).toBeCloseTo(2400)
  })
})
